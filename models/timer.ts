import { addMinutes } from 'date-fns/addMinutes';

import { toCalendarDate } from './dates';
import type { TimeEntry } from './records';
import { calculateMinutes } from './totals';

/** A longer entry is usually a typing mistake or a forgotten timer, so the app asks about it. */
export const LONG_ENTRY_MINUTES = 12 * 60;

/** The fields of a time entry that must agree, and that sync merges as one group. */
export type TimeSpan = Pick<TimeEntry, 'date' | 'start' | 'end'>;

export function createRunningSpan(now: Date): TimeSpan {
  return { date: toCalendarDate(now), start: now.toISOString(), end: null };
}

/** Returns the `end` that rounds a timer's duration to the nearest minute, at least 1. */
export function calculateTimerEnd(start: string, now: Date): string {
  const minutes = Math.max(1, calculateMinutes({ start, end: now.toISOString() }));
  return addMinutes(start, minutes).toISOString();
}
