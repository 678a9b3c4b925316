import { selectEditedFields } from '@/models/fieldSchemas';
import { toMediaAddress } from '@/models/mediaAddress';
import {
  type CreationFieldsByEntity,
  type Entity,
  type Fields,
  type FieldsByEntity,
  isChildEntity,
} from '@/models/records';
import { validateCreationFields, validateFields } from '@/models/validation';
import { selectRecord } from '@/stores/recordStore';

import type { OutboxChange } from './OutboxChange';
import { repairBlockedChanges } from './repair';
import type { SyncContext } from './SyncContext';

export type RecordWrite =
  | {
      [E in Entity]: { action: 'create'; entity: E; id: string; fields: CreationFieldsByEntity[E] };
    }[Entity]
  | {
      [E in Entity]: { action: 'update'; entity: E; id: string; fields: FieldsByEntity[E] };
    }[Entity]
  | { action: 'delete' | 'restore'; entity: Entity; id: string };

/** Each write resolves once it is in storage. If it rejects, nothing was written. */
export interface RecordWriter {
  createId(): string;
  /** Resolves with the id of the new record. */
  createRecord<E extends Entity>(entity: E, fields: CreationFieldsByEntity[E]): Promise<string>;
  /** Sends only the fields that differ from the record as it is shown. */
  updateRecord<E extends Entity>(entity: E, id: string, fields: FieldsByEntity[E]): Promise<void>;
  deleteRecord(entity: Entity, id: string): Promise<void>;
  restoreRecord(entity: Entity, id: string): Promise<void>;
  /** Stores all of `writes` or none. The server accepts or rejects each on its own. */
  writeRecords(writes: RecordWrite[]): Promise<void>;
  /** Takes over an image and returns its address. A change with that address waits for the upload. */
  storeMedia(sourceUri: string): Promise<string>;
}

type Draft = Omit<OutboxChange, 'sequence'>;

function getFields(write: RecordWrite, record: Fields | undefined, timestamp: number): Fields {
  if (!('fields' in write)) {
    const deletedAt = record?.deletedAt ?? new Date(timestamp).toISOString();
    return { deletedAt: write.action === 'delete' ? deletedAt : null };
  }
  return Object.fromEntries(
    Object.entries(write.fields).filter(([, value]) => value !== undefined),
  );
}

function buildDrafts({ replica, ports }: SyncContext, writes: RecordWrite[]): Draft[] {
  const state = replica.view.store.getState();
  const writtenRecords = new Map<string, Fields>();
  const drafts: Draft[] = [];
  let updatedAt = replica.outbox.changes.reduce(
    (latest, change) => Math.max(latest, change.updatedAt + 1),
    replica.checkpoint.estimateServerTime(ports.clock.getTime()),
  );
  for (const write of writes) {
    const { entity, id } = write;
    const record: Fields | undefined = writtenRecords.get(id) ?? selectRecord(state, entity, id);
    // Repeating a creation, as a second tap on Save does, edits the record that it made.
    const isCreation = write.action === 'create' && !record;
    // The workspace can be edited before the first sync delivers it.
    if (!record && !isCreation && entity !== 'workspace') {
      throw new Error(`Cannot ${write.action} ${entity} ${id}: the record is not loaded`);
    }
    // An edit is newer than the value that it replaces, whatever the device clock says.
    if (record?.updatedAt) updatedAt = Math.max(updatedAt, Date.parse(String(record.updatedAt)));
    const fields = selectEditedFields(entity, record ?? {}, getFields(write, record, updatedAt));
    for (const field of Object.keys(fields)) fields[field] ??= null;
    if (isCreation) validateCreationFields(entity, fields);
    else validateFields(entity, fields);
    if (Object.keys(fields).length === 0) continue;

    const writtenRecord = { ...record, ...fields };
    const jobId = isChildEntity(entity) ? String(writtenRecord.jobId) : null;
    writtenRecords.set(id, writtenRecord);
    drafts.push({ changeId: ports.createId(), entity, id, fields, updatedAt, isCreation, jobId });
    updatedAt += 1;
  }
  return drafts;
}

export function createRecordWriter(context: SyncContext, onWrite: () => void): RecordWriter {
  const { replica, ports, files } = context;

  const writeRecords = (writes: RecordWrite[]): Promise<void> =>
    replica.runExclusive(async () => {
      const drafts = buildDrafts(context, writes);
      if (drafts.length === 0) return;
      await replica.loadJobs(drafts.flatMap((draft) => draft.jobId ?? []));
      await replica.outbox.append(drafts);
      // The write has succeeded. A repair that fails here is repeated by the next write.
      await repairBlockedChanges(context).catch(ports.reportError);
      replica.publish(drafts);
      onWrite();
    });

  return {
    createId: () => ports.createId(),
    writeRecords,
    async createRecord(entity, fields) {
      const id = ports.createId();
      await writeRecords([{ action: 'create', entity, id, fields } as RecordWrite]);
      return id;
    },
    updateRecord: (entity, id, fields) =>
      writeRecords([{ action: 'update', entity, id, fields } as RecordWrite]),
    deleteRecord: (entity, id) => writeRecords([{ action: 'delete', entity, id }]),
    restoreRecord: (entity, id) => writeRecords([{ action: 'restore', entity, id }]),
    async storeMedia(sourceUri) {
      const mediaId = ports.createId();
      await files.storeFile(mediaId, sourceUri);
      return toMediaAddress(mediaId);
    },
  };
}
