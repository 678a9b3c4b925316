import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { useSession } from '@/hooks/useSession';

import { RunningTimerBar } from './RunningTimerBar';
import { SyncBar } from './SyncBar';
import { SyncIndicator } from './SyncIndicator';

interface ScreenProps {
  title: string;
  /** Defaults to Back on a pushed screen. */
  headerLeft?: ReactNode;
  /** Defaults to the connection state on a main tab. */
  headerRight?: ReactNode;
  /** A bar at the bottom edge, which pads itself for the safe area. */
  bottomBar?: ReactNode;
  /** Set when `children` is a tab navigator, whose bar holds the running timer. */
  hasOwnTabs?: boolean;
  children: ReactNode;
}

/** The frame of a screen: header, offline bar, running timer and safe areas. */
export function Screen({
  title,
  headerLeft,
  headerRight,
  bottomBar,
  hasOwnTabs = false,
  children,
}: ScreenProps): ReactElement {
  const navigation = useNavigation();
  const route = useRoute();
  const insets = useSafeAreaInsets();
  const hasWorkspace = useSession().status === 'ready';
  const isMainTab = use(BottomTabBarHeightContext) !== undefined;
  const isFirstRoute = useNavigationState((state) => state.routes[0]?.key === route.key);
  const backButton = !isMainTab && !isFirstRoute && (
    <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={navigation.goBack} />
  );

  return (
    <View style={styles.screen}>
      <Header
        title={title}
        left={headerLeft ?? backButton}
        right={headerRight ?? (isMainTab && <SyncIndicator />)}
      />
      {hasWorkspace && route.name !== 'SyncStatus' && <SyncBar />}
      <View style={styles.body}>{children}</View>
      {!isMainTab && !hasOwnTabs && (
        <>
          {hasWorkspace && <RunningTimerBar />}
          {bottomBar ?? <View style={{ height: insets.bottom }} />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  body: { flex: 1 },
}));
