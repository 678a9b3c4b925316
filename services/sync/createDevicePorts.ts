import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';

import type { SessionPorts } from '@/services/auth/SessionPorts';

import { openWebSocket } from './openWebSocket';
import { systemClock } from './systemClock';

type DevicePorts = Pick<
  SessionPorts,
  'connectivity' | 'foregroundState' | 'clock' | 'openSocket' | 'createId'
>;

export function createDevicePorts(): DevicePorts {
  // The engine's own requests show whether the API is reachable; NetInfo would probe a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    connectivity: {
      subscribe: (listener) =>
        NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    },
    foregroundState: {
      subscribe(listener) {
        const subscription = AppState.addEventListener('change', (state) =>
          listener(state !== 'background'),
        );
        return () => subscription.remove();
      },
    },
    clock: systemClock,
    openSocket: openWebSocket,
    createId: randomUUID,
  };
}
