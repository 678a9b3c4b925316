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
  const groups = new Map<CalendarDate, DayGroup<Entry>>();
  for (const entry of entries) {
    const date = getDate(entry);
    const group = groups.get(date) ?? { date, entries: [] };
    group.entries.push(entry);
    groups.set(date, group);
  }
  return Array.from(groups.values()).sort((first, second) => (first.date < second.date ? 1 : -1));
}
