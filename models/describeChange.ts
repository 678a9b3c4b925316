import { type ChangeContext, describeValues } from './describeValues';
import { describeJob } from './describeJob';
import type { Labels } from './labels';
import type { Entity, Fields } from './records';
import { joinDetails } from './text';

const VERBS = { create: 'added', update: 'changed', delete: 'deleted', restore: 'restored' };

/** The fields by which a user recognises a record, whether or not they changed. */
const IDENTIFYING_FIELDS = ['name', 'title', 'memberId', 'vehicleId'];
/** Fields that are worded together, or that complete each other's meaning. */
const COMPANION_FIELDS = ['start', 'end', 'quantity', 'unit', 'unitPrice'];

interface DescribedChange {
  entity: Entity;
  id: string;
  jobId: string | null;
  action: keyof typeof VERBS;
  fields: Fields;
  record: object | undefined;
}

export interface ChangeDescription {
  /** "Material added". */
  title: string;
  /** "#42 Alder Street Bakery", or the empty string for a change outside a job. */
  jobTitle: string;
  /** Every value of the change: "Copper pipe · 3 m × $12.50". */
  valueText: string;
  /** `jobTitle` and `valueText` on one line. */
  detail: string;
}

function getEntityName(entity: Entity, labels: Labels): string {
  const names: Record<Entity, string> = {
    workspace: 'Company settings',
    label: 'Label',
    status: 'Status',
    member: labels.employee.singular,
    customer: labels.customer.singular,
    job: labels.job.singular,
    task: labels.task.singular,
    materialLine: labels.material.singular,
    timeEntry: labels.time.singular,
    vehicle: labels.vehicle.singular,
    trip: labels.trip.singular,
    photo: labels.photo.singular,
    note: labels.note.singular,
  };
  return names[entity];
}

/** Puts an unsent change in the user's words, completely enough to enter it again elsewhere. */
export function describeChange(change: DescribedChange, context: ChangeContext): ChangeDescription {
  const { entity, action, fields, record = {} } = change;
  const job = context.jobsById.get(change.jobId ?? change.id);
  const storedValues = Object.entries(record).filter(
    ([name]) => IDENTIFYING_FIELDS.includes(name) || COMPANION_FIELDS.includes(name),
  );
  // A new record is described as it is now, which includes later edits.
  const values =
    action === 'create'
      ? { ...fields, ...record }
      : { ...Object.fromEntries(storedValues), ...fields };
  const title = `${getEntityName(entity, context.labels)} ${VERBS[action]}`;
  const jobTitle = job ? describeJob(job, context.customersById.get(job.customerId)) : '';
  const valueText = joinDetails(...describeValues(values, action === 'update', context));
  return { title, jobTitle, valueText, detail: joinDetails(jobTitle, valueText) };
}
