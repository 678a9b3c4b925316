import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { FONT_ASSETS } from '@/constants/fonts';
import { useDeviceSettings } from '@/hooks/useDeviceSettings';
import { useSession } from '@/hooks/useSession';

/** Hides the splash screen, which the entry holds, once the first screen can be drawn in its fonts and theme. */
export function SplashGate({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const areSettingsLoaded = useDeviceSettings().isLoaded;
  const isSessionLoaded = useSession().status !== 'loading';
  const canRender = (areFontsLoaded || fontError !== null) && areSettingsLoaded;

  useEffect(() => {
    if (canRender && isSessionLoaded) SplashScreen.hide();
  }, [canRender, isSessionLoaded]);

  return canRender && children;
}
