import { groupItems } from '@/models/collections';
import type { AnyRecord, Entity, Fields } from '@/models/records';
import { type RecordState, selectRecord } from '@/stores/recordStore';

import {
  getMediaAddress,
  isDeletion,
  listDependants,
  type OutboxChange,
  type Rejection,
} from './OutboxChange';

export interface UnsentChange {
  changeId: string;
  entity: Entity;
  id: string;
  /** The parent of a child record. */
  jobId: string | null;
  action: 'create' | 'update' | 'delete' | 'restore';
  fields: Fields;
  /** Unix milliseconds. */
  updatedAt: number;
  /** The record as it is shown now. */
  record: AnyRecord | undefined;
  mediaAddress: string | null;
}

export interface RejectedChange extends UnsentChange {
  rejection: Rejection;
  /** The other records that Discard removes too. */
  dependants: UnsentChange[];
}

export interface UnsentChanges {
  /** One for each record that has no rejected change. */
  pendingChanges: UnsentChange[];
  rejectedChanges: RejectedChange[];
}

function getAction(first: OutboxChange, last: OutboxChange): UnsentChange['action'] {
  if (isDeletion(last)) return 'delete';
  if (first.isCreation) return 'create';
  return last.fields.deletedAt === null ? 'restore' : 'update';
}

/** Describes the `changes` of one record as one change. */
function describeChanges(changes: OutboxChange[], state: RecordState): UnsentChange {
  const first = changes[0]!;
  const last = changes[changes.length - 1]!;
  const { changeId, entity, id, jobId } = first;
  const fields: Fields = Object.assign({}, ...changes.map((change) => change.fields));
  return {
    changeId,
    entity,
    id,
    jobId,
    fields,
    action: getAction(first, last),
    updatedAt: last.updatedAt,
    record: jobId
      ? state.loadedJobs.get(jobId)?.children.get(id)?.[1]
      : selectRecord(state, entity, id),
    mediaAddress: getMediaAddress({ ...first, fields }),
  };
}

export function listUnsentChanges(changes: OutboxChange[], state: RecordState): UnsentChanges {
  const describeRecords = (selection: OutboxChange[]): UnsentChange[] =>
    [...groupItems(selection, (change) => change.id).values()].map((group) =>
      describeChanges(group, state),
    );
  const rejectedChanges = changes.flatMap((change) => {
    if (!change.rejection) return [];
    const dependants = listDependants([change], changes).filter((other) => other.id !== change.id);
    const { rejection } = change;
    return {
      ...describeChanges([change], state),
      rejection,
      dependants: describeRecords(dependants),
    };
  });
  const rejectedIds = new Set(rejectedChanges.map((change) => change.id));
  const pendingChanges = describeRecords(changes.filter((change) => !rejectedIds.has(change.id)));
  return { pendingChanges, rejectedChanges };
}
