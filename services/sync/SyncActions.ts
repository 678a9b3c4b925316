import { toMediaId } from '@/models/mediaAddress';

import { getMediaAddress, listDependants } from './OutboxChange';
import { repairChange } from './repair';
import type { SyncContext } from './SyncContext';
import type { SyncEngine } from './SyncEngine';

export interface SyncActions {
  /** Never rejects: the outcome is in the sync status. */
  syncNow(): Promise<void>;
  /** Sends a rejected change again. */
  retryChange(changeId: string): Promise<void>;
  /** Removes a rejected change and the changes that depend on it. */
  discardChange(changeId: string): Promise<void>;
  retryUpload(address: string): void;
}

export function createSyncActions(context: SyncContext, engine: SyncEngine): SyncActions {
  const { replica, files, ports } = context;
  const { outbox } = replica;
  return {
    syncNow() {
      engine.uploader.restartAll();
      return engine.sync();
    },

    retryChange: (changeId) =>
      replica.runExclusive(async () => {
        const change = outbox.findChange(changeId);
        if (!change?.rejection) return;
        const repaired = repairChange(change, outbox.changes, ports.createId);
        await outbox.replace([repaired ?? { ...change, rejection: undefined }]);
        replica.publish([change]);
        engine.uploader.restartAll();
        engine.requestSync();
      }),

    discardChange: (changeId) =>
      replica.runExclusive(async () => {
        const change = outbox.findChange(changeId);
        if (!change?.rejection) return;
        const dependants = listDependants([change], outbox.changes);
        const discarded = [...dependants, change];
        try {
          // Dependants go first, so that an interruption leaves none without its parent.
          await outbox.remove([...dependants].reverse());
          await outbox.remove([change]);
        } finally {
          replica.publish(discarded);
        }
        const usedAddresses = new Set(outbox.changes.map(getMediaAddress));
        for (const address of discarded.map(getMediaAddress)) {
          if (address && !usedAddresses.has(address)) await files.deleteFile(toMediaId(address));
        }
        engine.requestSync();
      }),

    retryUpload(address) {
      engine.uploader.restart(address);
      void engine.sync();
    },
  };
}
