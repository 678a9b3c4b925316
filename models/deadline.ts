import { formatShortDate } from './dateFormat';
import type { CalendarDate } from './dates';

export type DeadlineState = 'overdue' | 'dueToday' | 'upcoming' | 'closed';

/** A job in a closed status is never overdue or due. */
export function getDeadlineState(
  deadline: CalendarDate,
  isClosed: boolean,
  today: CalendarDate,
): DeadlineState {
  if (isClosed) return 'closed';
  if (deadline === today) return 'dueToday';
  return deadline < today ? 'overdue' : 'upcoming';
}

/** Returns "Overdue · Jan 8", "Due today" or "Jan 14". */
export function describeDeadline(
  deadline: CalendarDate,
  state: DeadlineState,
  today: CalendarDate,
  locale: string,
): string {
  if (state === 'dueToday') return 'Due today';
  const date = formatShortDate(deadline, today, locale);
  return state === 'overdue' ? `Overdue · ${date}` : date;
}
