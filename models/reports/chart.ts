import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { addCalendarDays, type CalendarDate, type DateRange, toInstant } from '../dates';
import type { TimeEntry } from '../records';
import { calculateMinutes } from '../totals';

/** More bars than this are too thin to read on a phone. */
const MAX_BAR_COUNT = 62;

interface HoursBar extends DateRange {
  minutes: number;
}

function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(toInstant(endDate), toInstant(startDate));
}

/** Returns one bar per day of `range`. In a long range, a bar covers one or more whole weeks. */
export function calculateHoursBars(
  timeEntries: readonly TimeEntry[],
  range: DateRange,
): HoursBar[] {
  const dayCount = countDaysBetween(range.startDate, range.endDate) + 1;
  const daysPerBar = dayCount <= MAX_BAR_COUNT ? 1 : 7 * Math.ceil(dayCount / 7 / MAX_BAR_COUNT);
  const bars = Array.from({ length: Math.ceil(dayCount / daysPerBar) }, (_, index) => ({
    startDate: addCalendarDays(range.startDate, index * daysPerBar),
    endDate: addCalendarDays(range.startDate, Math.min(dayCount, (index + 1) * daysPerBar) - 1),
    minutes: 0,
  }));
  for (const entry of timeEntries) {
    const bar = bars.find(
      ({ startDate, endDate }) => startDate <= entry.date && entry.date <= endDate,
    );
    if (bar) bar.minutes += calculateMinutes(entry);
  }
  return bars;
}
