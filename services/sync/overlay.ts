import { groupItems } from '@/models/collections';
import { getDefaultFields } from '@/models/fieldSchemas';
import type { AnyRecord, ChildEntity, Entity, Fields, JobChild } from '@/models/records';

import { isDeletion, type OutboxChange } from './OutboxChange';

export interface Author {
  workspaceId: string;
  memberId: string;
}

function predictServerFields(entity: Entity, author: Author, createdAt: string): Fields {
  const { workspaceId, memberId } = author;
  switch (entity) {
    case 'member':
      return { workspaceId, userId: null, role: 'member', inviteState: null };
    case 'job':
      return { workspaceId, number: null, createdBy: memberId, createdAt };
    case 'task':
      return {};
    case 'materialLine':
      return { addedBy: memberId, createdAt };
    case 'timeEntry':
    case 'note':
      return { createdBy: memberId, createdAt };
    case 'trip':
      return { createdBy: memberId };
    case 'photo':
      return { takenBy: memberId, createdAt };
    default:
      return { workspaceId };
  }
}

/** Returns the record that the server will make from the creation `change`, at version 0. */
export function predictRecord(
  change: Pick<OutboxChange, 'entity' | 'id' | 'fields' | 'updatedAt'>,
  author: Author,
): AnyRecord {
  const updatedAt = new Date(change.updatedAt).toISOString();
  return {
    id: change.id,
    version: 0,
    updatedAt,
    deletedAt: null,
    ...getDefaultFields(change.entity),
    ...predictServerFields(change.entity, author, updatedAt),
    ...change.fields,
  } as AnyRecord;
}

/** Returns `serverRecord` with `changes`, which all belong to that record, applied in order. */
export function applyChanges(
  serverRecord: AnyRecord | undefined,
  changes: OutboxChange[],
  author: Author,
): AnyRecord | undefined {
  let record = serverRecord;
  for (const change of changes) {
    // A record whose deletion was refused is still in use, such as a status that holds jobs.
    if (change.rejection && isDeletion(change)) continue;
    if (record) record = { ...record, ...change.fields };
    else if (change.isCreation) record = predictRecord(change, author);
    const number = change.acknowledgement?.jobNumber;
    if (record && number !== undefined) record = { ...record, number };
  }
  return record;
}

/** Returns the children of one job, by id, with the `changes` of that job applied. */
export function applyChildChanges(
  serverChildren: JobChild[],
  changes: OutboxChange[],
  author: Author,
): Map<string, JobChild> {
  const children = new Map(serverChildren.map((child) => [child[1].id, child]));
  for (const [id, recordChanges] of groupItems(changes, (change) => change.id)) {
    const record = applyChanges(children.get(id)?.[1], recordChanges, author);
    if (record) children.set(id, [recordChanges[0]!.entity as ChildEntity, record as JobChild[1]]);
  }
  return children;
}
