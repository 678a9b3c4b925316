import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { OverlayProvider } from '@/components/ui/overlays';

/** Requests fail at once when offline, so that a screen can say so. */
const QUERY_OPTIONS = {
  queries: { networkMode: 'always', retry: false },
  mutations: { networkMode: 'always' },
} as const;

/** Holds navigation, overlays and cached queries. All three end when the session status changes. */
export function NavigationRoot({ children }: { children: ReactNode }): ReactElement {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_OPTIONS }));
  const { colors, isDark } = useUnistyles().theme;
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [colors, isDark],
  );
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
        <OverlayProvider>{children}</OverlayProvider>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
