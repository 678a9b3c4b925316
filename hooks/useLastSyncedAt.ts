import { useStore } from 'zustand';

import { useOpenWorkspace } from './useOpenWorkspace';

/** Returns Unix milliseconds. Re-renders whenever a change arrives. */
export function useLastSyncedAt(): number | null {
  return useStore(useOpenWorkspace().replica.statusStore, (status) => status.lastSyncedAt);
}
