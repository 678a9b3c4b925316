import { dependsOnAny, getMediaAddress, isRetryDue, type OutboxChange } from './OutboxChange';

const MAX_BATCH_CHANGE_COUNT = 500;
/** At 3 bytes a character this is well under the server's 2 MB, and sendable within the timeout. */
const MAX_BATCH_LENGTH = 250_000;

/** Returns the next changes to push, in order. Changes that must wait are passed by the others. */
export function selectBatch(
  changes: OutboxChange[],
  cursor: number,
  isUploaded: (address: string) => boolean,
): OutboxChange[] {
  const unsent = changes.filter((change) => !change.acknowledgement);
  const uncreatedIds = new Set(unsent.filter((each) => each.isCreation).map((each) => each.id));
  // Edits of one field must arrive in order: the server breaks a tie by arrival.
  const waitingFields = new Set<string>();
  const batch: OutboxChange[] = [];
  let batchLength = 0;

  for (const change of unsent) {
    if (change.rejection && !isRetryDue(change, cursor)) continue;
    const address = getMediaAddress(change);
    const fieldKeys = Object.keys(change.fields).map((field) => `${change.id}.${field}`);
    if (
      (address !== null && !isUploaded(address)) ||
      dependsOnAny(change, uncreatedIds) ||
      (!change.isCreation && fieldKeys.some((key) => waitingFields.has(key)))
    ) {
      for (const key of fieldKeys) waitingFields.add(key);
      continue;
    }
    batchLength += JSON.stringify(change.fields).length;
    if (batch.length > 0 && batchLength > MAX_BATCH_LENGTH) break;
    batch.push(change);
    if (batch.length === MAX_BATCH_CHANGE_COUNT) break;
    if (change.isCreation && !change.rejection) uncreatedIds.delete(change.id);
  }
  return batch;
}
