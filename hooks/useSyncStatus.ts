import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { SyncStatus } from '@/stores/syncStatusStore';

import { useOpenWorkspace } from './useOpenWorkspace';

/** Re-renders on every sync. Call it in a small component, or use `useIsOnline`. */
export function useSyncStatus(): Omit<SyncStatus, 'lastSyncedAt'> {
  return useStore(
    useOpenWorkspace().replica.statusStore,
    useShallow(({ lastSyncedAt: _, ...status }) => status),
  );
}
