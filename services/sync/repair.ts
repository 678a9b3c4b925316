import { groupItems } from '@/models/collections';

import { shallow } from 'zustand/vanilla/shallow';

import { isLimitErrorCode, listDependants, type OutboxChange } from './OutboxChange';
import type { CreateId } from './ports';
import type { SyncContext } from './SyncContext';

/**
 * Returns the unapplied `change` as a pending one that agrees with the later edits of its record, or
 * null if they do not affect it. A creation takes their values; an update loses the fields they set.
 */
export function repairChange(
  change: OutboxChange,
  changes: OutboxChange[],
  createId: CreateId,
): OutboxChange | null {
  const fields = { ...change.fields };
  for (const later of changes) {
    if (later.id !== change.id || later.sequence <= change.sequence) continue;
    for (const [field, value] of Object.entries(later.fields)) {
      if (!change.isCreation) delete fields[field];
      else if (field !== 'deletedAt') fields[field] = value;
    }
  }
  if (shallow(fields, change.fields)) return null;
  // An earlier attempt may have been applied, and the server ignores a repeated `changeId`.
  return { ...change, changeId: createId(), fields, rejection: undefined };
}

/** Returns false for a creation that a plan limit refused, since no edit brings it under the limit. */
export function isRepairable({ isCreation, rejection }: OutboxChange): boolean {
  return !(isCreation && rejection && isLimitErrorCode(rejection.errorCode));
}

/**
 * Repairs the rejected changes and those that wait behind them. Otherwise a job that no longer
 * refers to a rejected assignee would still wait for it. Call within `runExclusive`.
 */
export async function repairBlockedChanges({ replica, ports }: SyncContext): Promise<void> {
  const { changes } = replica.outbox;
  const rejected = changes.filter((change) => change.rejection);
  if (rejected.length === 0) return;
  const blocked = new Set([...rejected, ...listDependants(rejected, changes)]);
  const changesById = groupItems(changes, (change) => change.id);
  const repairs = [...blocked]
    .filter((change) => !change.acknowledgement && isRepairable(change))
    .flatMap((change) => repairChange(change, changesById.get(change.id)!, ports.createId) ?? []);
  if (repairs.length === 0) return;
  await replica.outbox.replace(repairs);
  replica.publish(repairs);
}
