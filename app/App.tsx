import { type ReactElement, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ui/toasts';
import { LocaleProvider } from '@/hooks/LocaleProvider';
import { SessionProvider } from '@/hooks/SessionProvider';
import { DeviceSettingsContext } from '@/hooks/useDeviceSettings';
import { ServicesContext } from '@/hooks/useServices';
import { createSession } from '@/services/auth/createSession';
import type { Services } from '@/services/Services';
import { createDeviceSettingsStore } from '@/stores/deviceSettings';

import { Appearance } from './Appearance';
import { RecoveryScreen } from './RecoveryScreen';
import { SessionRouter } from './SessionRouter';
import { SplashGate } from './SplashGate';

export function App({ services }: { services: Services }): ReactElement {
  const [session] = useState(() => createSession(services));
  const [settingsStore] = useState(() => createDeviceSettingsStore(services.storage));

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
                <SplashGate>
                  <ErrorBoundary
                    onError={services.reportError}
                    fallbackRender={({ resetErrorBoundary }) => (
                      <RecoveryScreen onRestart={resetErrorBoundary} />
                    )}
                  >
                    <LocaleProvider>
                      <SessionRouter />
                    </LocaleProvider>
                  </ErrorBoundary>
                </SplashGate>
                <ToastHost />
              </SessionProvider>
            </DeviceSettingsContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
