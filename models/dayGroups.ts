import { groupItems } from './collections';
import type { CalendarDate } from './dates';

export interface DayGroup<Entry> {
  date: CalendarDate;
  entries: Entry[];
}

/** Groups `entries` with the newest day first. Each day keeps the order of `entries`. */
export function groupByDay<Entry>(
  entries: readonly Entry[],
  getDate: (entry: Entry) => CalendarDate,
): DayGroup<Entry>[] {
  return Array.from(groupItems(entries, getDate), ([date, group]) => ({
    date,
    entries: group,
  })).sort((first, second) => (first.date < second.date ? 1 : -1));
}
