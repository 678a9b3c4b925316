import * as schemas from '@/services/api/generated/schemas.gen';

import type { Entity, Fields } from './records';

interface FieldsSchema {
  properties: Record<string, object>;
  required: readonly string[];
}

export const FIELDS_SCHEMAS: Record<Entity, FieldsSchema> = {
  workspace: schemas.WorkspaceFieldsSchema,
  member: schemas.MemberFieldsSchema,
  label: schemas.LabelFieldsSchema,
  status: schemas.StatusFieldsSchema,
  customer: schemas.CustomerFieldsSchema,
  job: schemas.JobFieldsSchema,
  task: schemas.TaskFieldsSchema,
  materialLine: schemas.MaterialLineFieldsSchema,
  timeEntry: schemas.TimeEntryFieldsSchema,
  vehicle: schemas.VehicleFieldsSchema,
  trip: schemas.TripFieldsSchema,
  photo: schemas.PhotoFieldsSchema,
  note: schemas.NoteFieldsSchema,
};

/** Fields that must agree. A change carries all fields of a group or none. */
export const FIELD_GROUPS: Partial<Record<Entity, string[][]>> = {
  job: [['signatureUrl', 'signedAt']],
  timeEntry: [['date', 'start', 'end']],
  trip: [
    ['startOdometer', 'endOdometer', 'unit'],
    ['startAt', 'endAt'],
  ],
};

/** Fields that hold the id of another record. */
export const REFERENCE_FIELDS = [
  'jobId',
  'customerId',
  'statusId',
  'assigneeId',
  'memberId',
  'vehicleId',
];

/** Returns the values that the server gives to the fields that a creation omits. */
export function getDefaultFields(entity: Entity): Fields {
  const defaults: Fields = {};
  for (const [field, schema] of Object.entries(FIELDS_SCHEMAS[entity].properties)) {
    if ('default' in schema) defaults[field] = schema.default;
  }
  return defaults;
}

/** Returns the `fields` that differ from `record`, with the rest of each group that they touch. */
export function selectEditedFields(entity: Entity, record: Fields, fields: Fields): Fields {
  const edited = Object.fromEntries(
    Object.entries(fields).filter(([field, value]) => value !== record[field]),
  );
  for (const group of FIELD_GROUPS[entity] ?? []) {
    if (!group.some((field) => field in edited)) continue;
    for (const field of group) {
      if (!(field in edited)) edited[field] = record[field];
    }
  }
  return edited;
}
