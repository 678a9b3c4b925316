import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';

import { formatDate, formatDay, formatShortDate } from '../dateFormat';
import {
  addCalendarDays,
  type CalendarDate,
  type DateRange,
  getWeekRange,
  toCalendarDate,
  toInstant,
  type Weekday,
} from '../dates';

export type PeriodUnit = 'day' | 'week' | 'month';

/** Returns the day, week or month that lies `offset` units from the one that holds `today`. */
export function getPeriodRange(
  unit: PeriodUnit,
  offset: number,
  today: CalendarDate,
  firstWeekday: Weekday,
): DateRange {
  if (unit === 'week') return getWeekRange(addCalendarDays(today, 7 * offset), firstWeekday);
  if (unit === 'day') {
    const date = addCalendarDays(today, offset);
    return { startDate: date, endDate: date };
  }
  const instant = addMonths(toInstant(today), offset);
  return {
    startDate: toCalendarDate(startOfMonth(instant)),
    endDate: toCalendarDate(endOfMonth(instant)),
  };
}

export function formatRange(range: DateRange, today: CalendarDate, locale: string): string {
  const { startDate, endDate } = range;
  if (startDate === endDate) return formatDay(startDate, today, locale);
  const month = getPeriodRange('month', 0, startDate, 0);
  if (month.startDate === startDate && month.endDate === endDate) {
    return formatDate(startDate, 'monthAndYear', locale);
  }
  return [startDate, endDate].map((date) => formatShortDate(date, today, locale)).join(' – ');
}
