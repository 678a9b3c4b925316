import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A day without a time zone, as `YYYY-MM-DD`. Two of them compare as strings. */
export type CalendarDate = string;

/** A wall-clock time, as `HH:mm`. */
export type ClockTime = string;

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
