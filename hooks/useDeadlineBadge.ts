import type { Tone } from '@/constants/theme';
import { type DeadlineState, describeDeadline, getDeadlineState } from '@/models/deadline';
import type { Job } from '@/models/records';

import { useLocale } from './useLocale';
import { useRecord } from './useRecord';
import { useToday } from './useToday';

const TONES: Record<DeadlineState, Tone | 'neutral'> = {
  overdue: 'danger',
  dueToday: 'warning',
  upcoming: 'primary',
  closed: 'neutral',
};

/** Returns the props of the `Badge` for the deadline of `job`, or null when it has none. */
export function useDeadlineBadge(job: Job): { text: string; tone: Tone | 'neutral' } | null {
  const isClosed = useRecord('status', job.statusId)?.isClosed ?? false;
  const today = useToday();
  const locale = useLocale();
  if (job.deadline === null) return null;
  const state = getDeadlineState(job.deadline, isClosed, today);
  return { text: describeDeadline(job.deadline, state, today, locale), tone: TONES[state] };
}
