import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useSessionContext } from './SessionProvider';

/** While a workspace is syncing, this is also false if the server does not answer. */
export function useIsOnline(): boolean {
  const { store } = useSessionContext();
  const isConnected = useStore(store, (state) => state.isConnected);
  const statusStore = useStore(store, ({ status, workspace }) =>
    status === 'ready' || status === 'firstSync' ? workspace?.replica.statusStore : undefined,
  );
  const subscribe = useCallback(
    (listener: () => void) => statusStore?.subscribe(listener) ?? (() => undefined),
    [statusStore],
  );
  return useSyncExternalStore(subscribe, () => statusStore?.getState().isOnline ?? isConnected);
}
