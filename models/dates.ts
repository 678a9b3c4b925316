import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

/** A day without a time zone, as `YYYY-MM-DD`. Two of them compare as strings. */
export type CalendarDate = string;

/** A wall-clock time, as `HH:mm`. */
export type ClockTime = string;

/** Both ends are included. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** Returns the day on which `instant` falls in the phone's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function toClockTime(instant: Date): ClockTime {
  return lightFormat(instant, 'HH:mm');
}

/** Returns the instant of `time` on `date` in the phone's time zone. */
export function toInstant(date: CalendarDate, time: ClockTime = '12:00'): Date {
  return parseISO(`${date}T${time}`);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toInstant(date), dayCount));
}

export function getWeekRange(date: CalendarDate, firstWeekday: Weekday): DateRange {
  const startDate = toCalendarDate(startOfWeek(toInstant(date), { weekStartsOn: firstWeekday }));
  return { startDate, endDate: addCalendarDays(startDate, 6) };
}
