import { useCalendars, Weekday as CalendarWeekday } from 'expo-localization';

import type { Weekday } from '@/models/dates';

/** Returns the day on which the phone's calendar starts a week. */
export function useFirstWeekday(): Weekday {
  const firstWeekday = useCalendars()[0].firstWeekday ?? CalendarWeekday.MONDAY;
  return (firstWeekday - CalendarWeekday.SUNDAY) as Weekday;
}
