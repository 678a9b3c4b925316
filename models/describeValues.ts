import { formatDate, formatInstant } from './dateFormat';
import { toCalendarDate } from './dates';
import type { Labels } from './labels';
import { formatPrice } from './money';
import { formatDurationWithUnits, formatOdometer, formatQuantity } from './numberFormat';
import type { Customer, Entity, FieldsByEntity, Job, Member, Status, Vehicle } from './records';
import { calculateMinutes } from './totals';

export interface ChangeContext {
  labels: Labels;
  locale: string;
  currency: string;
  jobsById: ReadonlyMap<string, Job>;
  customersById: ReadonlyMap<string, Customer>;
  membersById: ReadonlyMap<string, Member>;
  statusesById: ReadonlyMap<string, Status>;
  vehiclesById: ReadonlyMap<string, Vehicle>;
}

type EntityFields = FieldsByEntity[Entity];
type FieldName<Candidate = EntityFields> = Candidate extends object ? keyof Candidate : never;
type FieldValue<Name, Candidate = EntityFields> = Candidate extends object
  ? Candidate[Name & keyof Candidate]
  : never;

/** The writable fields of all entities. */
type Values = { [Name in FieldName]?: FieldValue<Name> };

type Phrase = string | null | undefined | false;

function describeSpan(start: string, end: string | null | undefined, locale: string): string {
  const startText = formatInstant(start, 'dateAndTime', locale);
  if (!end) return `From ${startText}`;
  const isSameDay = toCalendarDate(new Date(start)) === toCalendarDate(new Date(end));
  const endText = formatInstant(end, isSameDay ? 'time' : 'dateAndTime', locale);
  return `${startText} – ${endText} (${formatDurationWithUnits(calculateMinutes({ start, end }))})`;
}

function describeLoggedWork(values: Values, { locale, currency }: ChangeContext): Phrase[] {
  const { start, end, startAt, endAt, quantity, unit = '', unitPrice } = values;
  const readings = [values.startOdometer, values.endOdometer].flatMap((reading) =>
    reading ? formatOdometer(reading, locale) : [],
  );
  const amounts = [
    quantity && formatQuantity(quantity, unit, locale),
    unitPrice && formatPrice(unitPrice, currency, locale),
  ];
  return [
    start && describeSpan(start, end, locale),
    startAt && describeSpan(startAt, endAt, locale),
    readings.length > 0 && `Odometer ${readings.join(' – ')} ${unit}`.trim(),
    amounts.filter(Boolean).join(' × '),
  ];
}

/** What a creation would only repeat: defaults, empty fields and positions. */
function describeEdits(values: Values, { labels }: ChangeContext): Phrase[] {
  const describeFlag = (flag: boolean | undefined, whenTrue: string, whenFalse: string) =>
    flag !== undefined && (flag ? whenTrue : whenFalse);
  const describeSetting = (flag: boolean | undefined, name: string) =>
    describeFlag(flag, `${name} on`, `${name} off`);
  const clearableFields = [
    [values.assigneeId, 'Assignment'],
    [values.address, labels.address.singular],
    [values.itemDetails, labels.item.singular],
    [values.issue, labels.issue.singular],
    [values.deadline, labels.deadline.singular],
    [values.trackingNumber, labels.trackingNumber.singular],
    [values.signatureUrl, labels.signature.singular],
    [values.notes, labels.note.singular],
    [values.note, labels.note.singular],
    [values.phone, 'Phone'],
    [values.email, 'E-mail'],
    [values.hourlyRate, 'Hourly rate'],
    [values.plate, 'Plate'],
    [values.logoUrl, 'Logo'],
  ];
  return [
    describeFlag(values.done, 'Done', 'Not done'),
    describeFlag(values.active, 'Back on the team', 'Removed from the team'),
    describeFlag(values.archived, 'Archived', 'Back in use'),
    describeFlag(values.isClosed, 'Counts as closed', 'Counts as open'),
    describeSetting(values.trackingEnabled, labels.trackingNumber.singular),
    describeSetting(values.signatureEnabled, labels.signature.singular),
    values.order !== undefined && 'Moved in the list',
    ...clearableFields.map(([value, name]) => value === null && `${name} removed`),
  ];
}

/** Returns a phrase for each of `values` that a user entered, and a falsy item for the others. */
export function describeValues(values: Values, isEdit: boolean, context: ChangeContext): Phrase[] {
  const { labels, locale, currency, membersById } = context;
  const assignee = membersById.get(values.assigneeId ?? '');
  return [
    values.name,
    values.title,
    membersById.get(values.memberId ?? '')?.name,
    context.vehiclesById.get(values.vehicleId ?? '')?.name,
    ...describeLoggedWork(values, context),
    values.itemDetails,
    values.issue,
    values.address,
    values.phone,
    values.email,
    values.plate,
    values.currency,
    values.text,
    values.pluralText,
    values.note,
    values.notes,
    context.statusesById.get(values.statusId ?? '')?.name,
    assignee && `Assigned to ${assignee.name}`,
    values.deadline && `${labels.deadline.singular} ${formatDate(values.deadline, 'date', locale)}`,
    values.trackingNumber && `${labels.trackingNumber.singular} ${values.trackingNumber}`,
    values.hourlyRate && `${formatPrice(values.hourlyRate, currency, locale)} an hour`,
    values.signedAt && `Signed ${formatInstant(values.signedAt, 'dateAndTime', locale)}`,
    values.logoUrl && 'New logo',
    ...(isEdit ? describeEdits(values, context) : []),
  ];
}
