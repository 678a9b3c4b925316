import { type CalendarDate, toCalendarDate } from '../dates';
import type { MaterialLine, TimeEntry, Trip } from '../records';
import { sortByField } from '../sorting';
import { calculateMinutes, sumMinutes } from '../totals';

export interface ReportEntries {
  timeEntries: TimeEntry[];
  materialLines: MaterialLine[];
  trips: Trip[];
}

/** Each id that is set narrows the entries. Only trips have a vehicle. */
export interface EntryFilter {
  memberId?: string;
  jobId?: string;
  vehicleId?: string;
}

export type Dimension = keyof EntryFilter;

export interface BreakdownRow {
  id: string;
  entries: ReportEntries;
  minutes: number;
}

type Entry = TimeEntry | MaterialLine | Trip;

export function createEmptyEntries(): ReportEntries {
  return { timeEntries: [], materialLines: [], trips: [] };
}

export function countEntries({ timeEntries, materialLines, trips }: ReportEntries): number {
  return timeEntries.length + materialLines.length + trips.length;
}

function getDimensionId(entry: Entry, dimension: Dimension): string | undefined {
  if (dimension === 'jobId') return entry.jobId;
  if (dimension === 'vehicleId') return 'vehicleId' in entry ? entry.vehicleId : undefined;
  return 'memberId' in entry ? entry.memberId : entry.addedBy;
}

export function filterEntries(entries: ReportEntries, filter: EntryFilter): ReportEntries {
  const dimensions = (['memberId', 'jobId', 'vehicleId'] as const).filter((name) => filter[name]);
  const isMatch = (entry: Entry): boolean =>
    dimensions.every((dimension) => getDimensionId(entry, dimension) === filter[dimension]);
  return {
    timeEntries: entries.timeEntries.filter(isMatch),
    materialLines: entries.materialLines.filter(isMatch),
    trips: entries.trips.filter(isMatch),
  };
}

function groupEntries(entries: ReportEntries, dimension: Dimension): Map<string, ReportEntries> {
  const groups = new Map<string, ReportEntries>();
  function getGroup(entry: Entry): ReportEntries | undefined {
    const id = getDimensionId(entry, dimension);
    if (id === undefined) return undefined;
    if (!groups.has(id)) groups.set(id, createEmptyEntries());
    return groups.get(id);
  }
  for (const entry of entries.timeEntries) getGroup(entry)?.timeEntries.push(entry);
  for (const line of entries.materialLines) getGroup(line)?.materialLines.push(line);
  for (const trip of entries.trips) getGroup(trip)?.trips.push(trip);
  return groups;
}

/** Returns the entries per employee, job or vehicle: most hours first, then most entries. */
export function listBreakdownRows(entries: ReportEntries, dimension: Dimension): BreakdownRow[] {
  return Array.from(groupEntries(entries, dimension), ([id, group]) => ({
    id,
    entries: group,
    minutes: sumMinutes(group.timeEntries),
  })).sort(
    (first, second) =>
      second.minutes - first.minutes ||
      countEntries(second.entries) - countEntries(first.entries) ||
      (first.id < second.id ? -1 : 1),
  );
}

export type ReportListItem =
  | { kind: 'day'; id: CalendarDate; minutes: number }
  | { kind: 'timeEntry'; id: string; record: TimeEntry }
  | { kind: 'materialLine'; id: string; record: MaterialLine }
  | { kind: 'trip'; id: string; record: Trip };

/** Returns each day's heading followed by its entries, newest first. */
export function listEntriesByDay(entries: ReportEntries): ReportListItem[] {
  function createDatedItem(
    item: ReportListItem,
    instant: string,
    date = toCalendarDate(new Date(instant)),
  ) {
    return { id: item.id, item, date, sortKey: `${date} ${instant}` };
  }
  const datedItems = [
    ...entries.timeEntries.map((record) =>
      createDatedItem({ kind: 'timeEntry', id: record.id, record }, record.start, record.date),
    ),
    ...entries.materialLines.map((record) =>
      createDatedItem({ kind: 'materialLine', id: record.id, record }, record.createdAt),
    ),
    ...entries.trips.map((record) =>
      createDatedItem({ kind: 'trip', id: record.id, record }, record.startAt),
    ),
  ];

  const items: ReportListItem[] = [];
  let day: (ReportListItem & { kind: 'day' }) | undefined;
  for (const { item, date } of sortByField(datedItems, 'sortKey').reverse()) {
    if (day?.id !== date) {
      day = { kind: 'day', id: date, minutes: 0 };
      items.push(day);
    }
    if (item.kind === 'timeEntry') day.minutes += calculateMinutes(item.record);
    items.push(item);
  }
  return items;
}
