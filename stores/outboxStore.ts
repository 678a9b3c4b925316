import { createStore, type StoreApi } from 'zustand/vanilla';

import type { OutboxChange } from '@/services/sync/OutboxChange';

export type UploadState = 'pending' | 'uploading' | 'failed' | 'uploaded';

interface OutboxState {
  /** The changes that the server has not acknowledged. */
  changes: OutboxChange[];
  unsentRecordIds: ReadonlySet<string>;
  /** By media address. A file that no change waits for is absent. */
  uploadStates: ReadonlyMap<string, UploadState>;
}

type OutboxStore = StoreApi<OutboxState>;

export function createOutboxStore(): OutboxStore {
  return createStore<OutboxState>(() => ({
    changes: [],
    unsentRecordIds: new Set(),
    uploadStates: new Map(),
  }));
}
