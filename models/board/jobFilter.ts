import type { CalendarDate, DateRange } from '../dates';
import { getDeadlineState } from '../deadline';
import type { Job } from '../records';

export type JobFilter = 'all' | 'mine' | 'overdue' | 'dueThisWeek';

/** `isClosed` is that of the job's column. */
type JobPredicate = (job: Job, isClosed: boolean) => boolean;

interface FilterContext {
  memberId: string;
  today: CalendarDate;
  week: DateRange;
}

export function createFilterPredicate(
  filter: JobFilter,
  { memberId, today, week }: FilterContext,
): JobPredicate {
  const predicates: Record<JobFilter, JobPredicate> = {
    all: () => true,
    mine: (job) => job.assigneeId === memberId,
    overdue: ({ deadline }, isClosed) =>
      deadline !== null && getDeadlineState(deadline, isClosed, today) === 'overdue',
    dueThisWeek: ({ deadline }, isClosed) =>
      !isClosed && deadline !== null && deadline >= week.startDate && deadline <= week.endDate,
  };
  return predicates[filter];
}
