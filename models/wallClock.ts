import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { formatInstant, formatShortDate } from './dateFormat';
import { type CalendarDate, type ClockTime, toCalendarDate, toClockTime, toInstant } from './dates';

const MS_PER_MINUTE = 60_000;

export const SKIPPED_TIME_MESSAGE = 'The clocks skip this time on that day.';

/** An instant as a form shows it, in the phone's time zone. */
export interface WallClock {
  date: CalendarDate;
  time: ClockTime;
}

/** Returns empty strings for a missing `instant`. */
export function toWallClock(instant: Date | string | null | undefined): WallClock {
  if (!instant) return { date: '', time: '' };
  return { date: toCalendarDate(new Date(instant)), time: toClockTime(new Date(instant)) };
}

function isSameWallClock(first: WallClock, second: WallClock): boolean {
  return first.date === second.date && first.time === second.time;
}

/**
 * Returns the ISO instant of `wallClock`, in whole minutes. The hour that repeats when daylight
 * saving ends has two: `savedInstant` if it is one of them, otherwise the first.
 */
export function resolveInstant(wallClock: WallClock, savedInstant?: string | null): string {
  if (!savedInstant || !isSameWallClock(wallClock, toWallClock(savedInstant))) {
    return toInstant(wallClock.date, wallClock.time).toISOString();
  }
  // `Date.setSeconds`, which date-fns rounds with, would jump to the first of two repeated hours.
  const savedMs = Date.parse(savedInstant);
  return new Date(savedMs - (savedMs % MS_PER_MINUTE)).toISOString();
}

/** True for a time in the hour that is left out when daylight saving begins. */
export function isSkippedTime({ date, time }: WallClock): boolean {
  return toClockTime(toInstant(date, time)) !== time;
}

/** Returns "Since 9:00 AM", or "Since Jan 8, 9:00 AM" for a `start` on another day than `today`. */
export function formatOpenRange(start: string, today: CalendarDate, locale: string): string {
  const { date } = toWallClock(start);
  const time = formatInstant(start, 'time', locale);
  return date === today
    ? `Since ${time}`
    : `Since ${formatShortDate(date, today, locale)}, ${time}`;
}

/** Returns "9:00 AM – 11:30 AM", with "(+1 day)" after an end on a later day. */
export function formatTimeRange(start: string, end: string, locale: string): string {
  const range = `${formatInstant(start, 'time', locale)} – ${formatInstant(end, 'time', locale)}`;
  const dayCount = differenceInCalendarDays(end, start);
  return dayCount === 0 ? range : `${range} (+${dayCount} ${dayCount === 1 ? 'day' : 'days'})`;
}
