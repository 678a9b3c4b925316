import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SyncStatus {
  /** The device is connected and the server answered the last request. */
  isOnline: boolean;
  isSyncing: boolean;
  /** Records with unsent changes, rejected ones included. */
  pendingChangeCount: number;
  rejectedChangeCount: number;
  /** Unix milliseconds. */
  lastSyncedAt: number | null;
  /** From 0 to 1 until the workspace is complete on this device, then null. */
  firstSyncProgress: number | null;
  /** The last sync failed because the device could not store its result. */
  hasStorageError: boolean;
}

type SyncStatusStore = StoreApi<SyncStatus>;

export function createSyncStatusStore(): SyncStatusStore {
  return createStore<SyncStatus>(() => ({
    isOnline: true,
    isSyncing: false,
    pendingChangeCount: 0,
    rejectedChangeCount: 0,
    lastSyncedAt: null,
    firstSyncProgress: 0,
    hasStorageError: false,
  }));
}
