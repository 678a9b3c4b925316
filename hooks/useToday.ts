import { useSyncExternalStore } from 'react';

import { type CalendarDate, toCalendarDate } from '@/models/dates';

const CHECK_INTERVAL_MS = 30_000;

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, CHECK_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Returns today's date, and re-renders after midnight. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, () => toCalendarDate(new Date()));
}
