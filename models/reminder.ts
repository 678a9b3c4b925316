import { formatClockTime } from './dateFormat';
import type { ClockTime } from './dates';
import type { Labels } from './labels';

export const PERMISSION_REFUSED_MESSAGE =
  'Your reminder is off because notifications aren’t allowed.';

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
  const clockTime = formatClockTime(time, locale);
  return `${includeWeekends ? 'Every day' : 'Weekdays'} at ${clockTime}`;
}
