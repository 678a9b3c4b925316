import { type ApiError, isContentRefusal } from '@/services/api/errors';
import { pushChanges } from '@/services/api/generated/sdk.gen';
import type { ChangeResult, PushResponse } from '@/services/api/generated/types.gen';

import { type Acknowledgement, dependsOnAny, type OutboxChange } from './OutboxChange';
import { isRepairable, repairBlockedChanges, repairChange } from './repair';
import type { SyncContext } from './SyncContext';

/** Called for each change that was rejected, with its state before the rejection. */
type RejectionListener = (change: OutboxChange, result: ChangeResult) => void;

/** Stores the rejections among `results`. Call within `runExclusive`. */
export async function storeRejections(
  context: SyncContext,
  results: ChangeResult[],
  onRejection?: RejectionListener,
): Promise<void> {
  const { replica, ports } = context;
  const { outbox, checkpoint } = replica;
  const uncreatedIds = new Set<string>();
  const replacements: OutboxChange[] = [];
  const rejections: Parameters<RejectionListener>[] = [];
  for (const result of results) {
    const change = result.statusCode === 200 ? undefined : outbox.findChange(result.changeId);
    if (!change) continue;
    const isWaiting = dependsOnAny(change, uncreatedIds);
    if (change.isCreation) uncreatedIds.add(change.id);
    if (isWaiting) continue;

    const { statusCode, field, message } = result;
    const errorCode = result.errorCode ?? 'bad_request';
    const rejection = { statusCode, errorCode, field, message, cursor: checkpoint.values.cursor };
    const rejected = { ...change, rejection };
    const repaired = isRepairable(rejected)
      ? repairChange(change, outbox.changes, ports.createId)
      : null;
    replacements.push(repaired ?? rejected);
    if (!repaired) rejections.push([change, result]);
  }
  if (replacements.length === 0) return;
  await outbox.replace(replacements);
  replica.publish(replacements);
  for (const rejection of rejections) onRejection?.(...rejection);
  await repairBlockedChanges(context);
}

function acknowledgeChanges(context: SyncContext, batch: OutboxChange[], response: PushResponse) {
  const { results, jobNumbers, version, serverTime } = response;
  const appliedIds = new Set(
    results.filter((result) => result.statusCode === 200).map((result) => result.changeId),
  );
  const applied = batch.filter((change) => appliedIds.has(change.changeId));
  const acknowledgements = applied.map(({ changeId, id }): [string, Acknowledgement] => [
    changeId,
    { version, serverTime, jobNumber: jobNumbers[id] },
  ]);
  context.replica.outbox.acknowledge(new Map(acknowledgements));
  context.replica.publish(applied.filter((change) => change.rejection || change.entity === 'job'));
}

/** Sends `batch` and records each result. Returns false if the server refused it as a whole. */
export async function pushBatch(
  context: SyncContext,
  batch: OutboxChange[],
  timeoutMs: number,
  onRejection: RejectionListener,
): Promise<boolean> {
  const { api, replica, ports, signal } = context;
  const body = {
    workspaceId: replica.author.workspaceId,
    restoreGeneration: replica.checkpoint.values.restoreGeneration,
    changes: batch.map(({ changeId, entity, id, fields, updatedAt }) => ({
      changeId,
      entity,
      id,
      fields,
      updatedAt,
    })),
  };
  try {
    const { data } = await pushChanges({
      client: api.client,
      body,
      signal,
      timeout: timeoutMs,
      throwOnError: true,
    });
    replica.checkpoint.recordServerTime(data.serverTime, ports.clock.getTime());
    await replica.runExclusive(async () => {
      acknowledgeChanges(context, batch, data);
      await storeRejections(context, data.results, onRejection);
    });
  } catch (error) {
    if (!isContentRefusal(error)) throw error;
    if (batch.length > 1) return false;
    const results = batch.map((change) => toRefusalResult(change, error));
    await replica.runExclusive(() => storeRejections(context, results, onRejection));
  }
  return true;
}

export function toRefusalResult({ changeId }: OutboxChange, error: ApiError): ChangeResult {
  const { errorCode, field, message } = error;
  return { changeId, statusCode: 422, errorCode, field, message };
}
