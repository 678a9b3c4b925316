import { type CalendarDate, toCalendarDate } from '@/models/dates';

import { useClockValue } from './useClockValue';

const CHECK_INTERVAL_MS = 30_000;

/** Returns today's date, and re-renders after midnight. */
export function useToday(): CalendarDate {
  return useClockValue(() => toCalendarDate(new Date()), CHECK_INTERVAL_MS);
}
