import { formatInstant } from './dateFormat';
import { type ClockTime, toInstant } from './dates';
import type { Labels } from './labels';

/** A day without a daylight-saving change, on which every wall-clock time exists. */
const REFERENCE_DATE = '2001-01-10';

export function createReminderContent({ time, material }: Labels): { title: string; body: string } {
  return {
    title: 'Close out the day',
    body: `Log today's ${time.lower} and ${material.lowerPlural} before you close out.`,
  };
}

/** Returns "Weekdays at 5:00 PM". */
export function describeSchedule(
  { time, includeWeekends }: { time: ClockTime; includeWeekends: boolean },
  locale: string,
): string {
  const clockTime = formatInstant(toInstant(REFERENCE_DATE, time), 'time', locale);
  return `${includeWeekends ? 'Every day' : 'Weekdays'} at ${clockTime}`;
}
