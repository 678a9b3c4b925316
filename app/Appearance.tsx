import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useLayoutEffect } from 'react';
import { Appearance as NativeAppearance } from 'react-native';
import { UnistylesRuntime, useUnistyles } from 'react-native-unistyles';

import { useDeviceSettings } from '@/hooks/useDeviceSettings';

/** Applies the appearance setting to the theme, the native controls, the root view and the status bar. */
export function Appearance(): ReactElement {
  const { appearance } = useDeviceSettings().settings;
  const { theme } = useUnistyles();

  useLayoutEffect(() => {
    NativeAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    UnistylesRuntime.setAdaptiveThemes(appearance === 'system');
    if (appearance !== 'system') UnistylesRuntime.setTheme(appearance);
  }, [appearance]);

  useLayoutEffect(() => {
    UnistylesRuntime.setRootViewBackgroundColor(theme.colors.background);
  }, [theme]);

  return <StatusBar style={theme.isDark ? 'light' : 'dark'} />;
}
