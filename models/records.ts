import type * as Api from '@/services/api/generated/types.gen';

export type Workspace = Api.WorkspaceRecord;
export type Member = Api.MemberRecord;
export type Label = Api.LabelRecord;
export type Status = Api.StatusRecord;
export type Customer = Api.CustomerRecord;
/** `number` is null until the server has assigned it. */
export type Job = Omit<Api.JobRecord, 'number'> & { number: number | null };
export type Task = Api.TaskRecord;
export type MaterialLine = Api.MaterialLineRecord;
export type TimeEntry = Api.TimeEntryRecord;
export type Vehicle = Api.VehicleRecord;
export type Trip = Api.TripRecord;
export type Photo = Api.PhotoRecord;
export type Note = Api.NoteRecord;

export type Entity = Api.EntityName;

export interface RecordByEntity {
  workspace: Workspace;
  member: Member;
  label: Label;
  status: Status;
  customer: Customer;
  job: Job;
  task: Task;
  materialLine: MaterialLine;
  timeEntry: TimeEntry;
  vehicle: Vehicle;
  trip: Trip;
  photo: Photo;
  note: Note;
}

export interface CreationFieldsByEntity {
  workspace: Api.WorkspaceFields;
  member: Api.MemberFields;
  label: Api.LabelFields;
  status: Api.StatusFields;
  customer: Api.CustomerFields;
  job: Api.JobFields;
  task: Api.TaskFields;
  materialLine: Api.MaterialLineFields;
  timeEntry: Api.TimeEntryFields;
  vehicle: Api.VehicleFields;
  trip: Api.TripFields;
  photo: Api.PhotoFields;
  note: Api.NoteFields;
}

export type FieldsByEntity = { [E in Entity]: Partial<CreationFieldsByEntity[E]> };
export type Fields = Record<string, unknown>;
export type AnyRecord = RecordByEntity[Entity];

/** Entities whose records are all in memory. */
export const ROOT_ENTITIES = [
  'workspace',
  'member',
  'label',
  'status',
  'customer',
  'job',
  'vehicle',
] as const;

/** Entities whose records belong to one job and are loaded with it. */
export const CHILD_ENTITIES = [
  'task',
  'materialLine',
  'timeEntry',
  'trip',
  'photo',
  'note',
] as const;

export type RootEntity = (typeof ROOT_ENTITIES)[number];
export type ChildEntity = (typeof CHILD_ENTITIES)[number];

/** A child record with its entity. */
export type JobChild = [entity: ChildEntity, record: RecordByEntity[ChildEntity]];

/** The non-deleted child records of one job. */
export type JobRecords = { [E in ChildEntity]: RecordByEntity[E][] };

export function isChildEntity(entity: Entity): entity is ChildEntity {
  return (CHILD_ENTITIES as readonly Entity[]).includes(entity);
}

export function groupJobRecords(children: Iterable<JobChild>): JobRecords {
  const groups: JobRecords = {
    task: [],
    materialLine: [],
    timeEntry: [],
    trip: [],
    photo: [],
    note: [],
  };
  for (const [entity, record] of children) {
    if (record.deletedAt === null) (groups[entity] as AnyRecord[]).push(record);
  }
  return groups;
}
