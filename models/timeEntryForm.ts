import { addHours } from 'date-fns/addHours';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import { TimeEntryFieldsSchema } from '@/services/api/generated/schemas.gen';

import { addCalendarDays, type CalendarDate, type ClockTime } from './dates';
import { getFieldErrors } from './formErrors';
import type { TimeEntry } from './records';
import { trimToNull } from './text';
import type { TimeSpan } from './timer';
import { calculateMinutes } from './totals';
import { resolveInstant, SKIPPED_TIME_MESSAGE, isSkippedTime, toWallClock } from './wallClock';

const MINUTES_PER_DAY = 24 * 60;

/** The date and the times are in the phone's time zone. */
export interface TimeEntryValues {
  memberId: string;
  date: CalendarDate;
  startTime: ClockTime;
  /** Empty for a running timer. */
  endTime: ClockTime;
  note: string;
}

type SpanValues = Pick<TimeEntryValues, 'date' | 'startTime' | 'endTime'>;

function toSpanValues({ start, end }: Pick<TimeSpan, 'start' | 'end'>): SpanValues {
  const { date, time } = toWallClock(start);
  return { date, startTime: time, endTime: toWallClock(end).time };
}

export function toTimeEntryValues(entry: TimeEntry): TimeEntryValues {
  return { memberId: entry.memberId, ...toSpanValues(entry), note: entry.note ?? '' };
}

/** Proposes the hour that has just passed. */
export function createTimeEntryValues(memberId: string, now: Date): TimeEntryValues {
  const end = roundToNearestMinutes(now, { nearestTo: 5, roundingMethod: 'floor' });
  const span = { start: addHours(end, -1).toISOString(), end: end.toISOString() };
  return { memberId, ...toSpanValues(span), note: '' };
}

function countDaysSpanned({ start, end }: TimeSpan): number {
  return differenceInCalendarDays(end ?? start, start);
}

/** An end before the start is on the next day. An entry of several days keeps an unedited end. */
function getEndDate(values: SpanValues, savedSpan?: TimeSpan): CalendarDate {
  const keepsLongEnd =
    savedSpan &&
    calculateMinutes(savedSpan) >= MINUTES_PER_DAY &&
    values.endTime === toWallClock(savedSpan.end).time;
  if (keepsLongEnd) return addCalendarDays(values.date, countDaysSpanned(savedSpan));
  return values.endTime < values.startTime ? addCalendarDays(values.date, 1) : values.date;
}

function isSpanUnedited(values: SpanValues, savedSpan: TimeSpan): boolean {
  const { date, startTime, endTime } = toSpanValues(savedSpan);
  return values.date === date && values.startTime === startTime && values.endTime === endTime;
}

/**
 * Returns the instants that `values` mean. What the user did not edit stays as in `savedSpan`,
 * including a `date` that was recorded in another time zone.
 */
export function resolveTimeSpan(values: SpanValues, savedSpan?: TimeSpan): TimeSpan {
  if (savedSpan && isSpanUnedited(values, savedSpan)) {
    return { date: savedSpan.date, start: savedSpan.start, end: savedSpan.end };
  }
  const keepsDate = savedSpan && values.date === toWallClock(savedSpan.start).date;
  return {
    date: keepsDate ? savedSpan.date : values.date,
    start: resolveInstant({ date: values.date, time: values.startTime }, savedSpan?.start),
    end: values.endTime
      ? resolveInstant(
          { date: getEndDate(values, savedSpan), time: values.endTime },
          savedSpan?.end,
        )
      : null,
  };
}

export function toTimeEntryFields(
  values: TimeEntryValues,
  savedSpan?: TimeSpan,
): TimeSpan & Pick<TimeEntry, 'memberId' | 'note'> {
  const span = resolveTimeSpan(values, savedSpan);
  return { memberId: values.memberId, ...span, note: trimToNull(values.note) };
}

export function validateTimeEntry(
  values: TimeEntryValues,
  savedSpan: TimeSpan | undefined,
  now: Date,
): Partial<Record<keyof TimeEntryValues, string>> {
  const errors = getFieldErrors(TimeEntryFieldsSchema, { date: values.date, note: values.note });
  if (savedSpan && isSpanUnedited(values, savedSpan)) return errors;

  const span = resolveTimeSpan(values, savedSpan);
  if (isSkippedTime({ date: values.date, time: values.startTime })) {
    return { ...errors, startTime: SKIPPED_TIME_MESSAGE };
  }
  if (span.end === null) {
    const startsLater = new Date(span.start) > now;
    return startsLater ? { ...errors, startTime: 'A timer can’t start in the future.' } : errors;
  }
  if (isSkippedTime({ date: getEndDate(values, savedSpan), time: values.endTime })) {
    return { ...errors, endTime: SKIPPED_TIME_MESSAGE };
  }
  if (calculateMinutes(span) <= 0) {
    return { ...errors, endTime: 'The end must be later than the start.' };
  }
  return errors;
}

/** Returns "Ends the next day" or "Ends 2 days later", or null for an end on the same day. */
export function describeEndDay(span: TimeSpan): string | null {
  const dayCount = countDaysSpanned(span);
  if (dayCount === 0) return null;
  return dayCount === 1 ? 'Ends the next day' : `Ends ${dayCount} days later`;
}

export function hasClockChange({ start, end }: TimeSpan): boolean {
  return new Date(start).getTimezoneOffset() !== new Date(end ?? start).getTimezoneOffset();
}
