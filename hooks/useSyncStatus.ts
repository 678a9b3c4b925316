import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { SyncStatus } from '@/stores/syncStatusStore';

import { useOpenWorkspace } from './useOpenWorkspace';

/** Re-renders on every sync. Call it in a small component, or use `useIsOnline`. */
export function useSyncStatus(): SyncStatus {
  return useStore(
    useOpenWorkspace().replica.statusStore,
    useShallow((status) => status),
  );
}
