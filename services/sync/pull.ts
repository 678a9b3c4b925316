import type { AnyRecord, Entity } from '@/models/records';
import { pullChanges } from '@/services/api/generated/sdk.gen';
import type { PulledChanges, PullResponse } from '@/services/api/generated/types.gen';

import type { RecordKey } from './RecordView';
import type { SyncContext } from './SyncContext';

/** A page without rows is stored only if the checkpoint is older than this, or the clock moved. */
const CHECKPOINT_INTERVAL_MS = 60_000;

function listRecordKeys(changes: PulledChanges): RecordKey[] {
  return (Object.entries(changes) as [Entity, AnyRecord[]][]).flatMap(([entity, records]) =>
    records.map((record) => ({
      entity,
      id: record.id,
      jobId: 'jobId' in record ? record.jobId : null,
    })),
  );
}

/** Stores the rows of a page or frame, then the cursor, then releases the confirmed changes. */
export function applyPage(context: SyncContext, since: number, page: PullResponse): Promise<void> {
  const { replica, ports } = context;
  const { checkpoint, repository, outbox } = replica;
  const { changes, cursor, latestVersion, restoreGeneration } = page;
  return replica.runExclusive(async () => {
    // A lower cursor comes from a restored database that the operator has not marked yet.
    if (checkpoint.values.cursor !== since || cursor < since) return;
    const keys = listRecordKeys(changes);
    const isComplete = !page.hasMore && cursor >= latestVersion;
    const now = ports.clock.getTime();
    const checkpointAgeMs = Math.abs(now - (checkpoint.values.lastSyncedAt ?? 0));
    try {
      if (keys.length > 0) await repository.storeRecords(changes);
      // Storing the rows resets the cursor if it finds a corrupt shard.
      if (checkpoint.values.cursor !== since) return;
      if (cursor > since || checkpointAgeMs >= CHECKPOINT_INTERVAL_MS || checkpoint.hasClockMoved) {
        const completion = isComplete && { isFirstSyncComplete: true, lastSyncedAt: now };
        await checkpoint.update({ cursor, restoreGeneration, ...completion });
      }
      if (isComplete) keys.push(...(await outbox.archive(cursor)));
    } finally {
      replica.publish(keys);
    }
  });
}

/** Queues the history again and drops the server state from before the restore. Idempotent. */
export function completeRecovery({ replica }: SyncContext): Promise<void> {
  return replica.runExclusive(async () => {
    replica.publish([]);
    await replica.outbox.replayHistory();
    await replica.repository.clear();
    await replica.publishAll();
    await replica.checkpoint.update({ isRecoveryPending: false });
  });
}

/** Pulls every page. Stops, with `isRecoveryPending` set, if the server has been restored. */
export async function pullPages(context: SyncContext, timeoutMs: number): Promise<void> {
  const { api, replica, ports, signal } = context;
  const { checkpoint, statusStore } = replica;
  for (;;) {
    const { cursor: since, restoreGeneration } = checkpoint.values;
    const query = { workspaceId: replica.author.workspaceId, since };
    const { data } = await pullChanges({
      client: api.client,
      query,
      signal,
      timeout: timeoutMs,
      throwOnError: true,
    });
    checkpoint.recordServerTime(data.serverTime, ports.clock.getTime());
    if (restoreGeneration !== null && data.restoreGeneration !== restoreGeneration) {
      return replica.runExclusive(() => checkpoint.startRecovery(data.restoreGeneration));
    }
    await applyPage(context, since, data);
    if (checkpoint.values.cursor >= data.latestVersion) return;
    if (statusStore.getState().firstSyncProgress !== null) {
      statusStore.setState({ firstSyncProgress: data.cursor / data.latestVersion });
    }
  }
}
