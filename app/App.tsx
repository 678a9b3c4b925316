import { useFonts } from 'expo-font';
import { type ReactElement, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ui/toasts';
import { FONT_ASSETS } from '@/constants/fonts';
import { SessionProvider } from '@/hooks/SessionProvider';
import { DeviceSettingsContext } from '@/hooks/useDeviceSettings';
import { ServicesContext } from '@/hooks/useServices';
import { createSession } from '@/services/auth/createSession';
import type { Services } from '@/services/Services';
import { createDeviceSettingsStore } from '@/stores/deviceSettings';

import { Appearance } from './Appearance';
import { RecoveryScreen } from './RecoveryScreen';
import { SessionRouter } from './SessionRouter';

export function App({ services }: { services: Services }): ReactElement {
  const [session] = useState(() => createSession(services));
  const [settingsStore] = useState(() => createDeviceSettingsStore(services.storage));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  useEffect(() => {
    settingsStore.getState().loadSettings().catch(services.reportError);
  }, [settingsStore, services]);

  // The session sits above the error boundary, so the outbox keeps syncing after a crash.
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <DeviceSettingsContext value={settingsStore}>
              <SessionProvider session={session}>
                <Appearance />
                <ErrorBoundary
                  onError={services.reportError}
                  fallbackRender={({ resetErrorBoundary }) => (
                    <RecoveryScreen onRestart={resetErrorBoundary} />
                  )}
                >
                  {(areFontsLoaded || fontError) && <SessionRouter />}
                </ErrorBoundary>
                <ToastHost />
              </SessionProvider>
            </DeviceSettingsContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
