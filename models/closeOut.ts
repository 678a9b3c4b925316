import type { Job, Status } from './records';
import { sortByField } from './sorting';

const NO_DEADLINE = '9999-12-31';

interface UnloggedJobsQuery {
  jobs: readonly Job[];
  statuses: readonly Status[];
  memberId: string;
  /** The member's entries of the day, with those that are still open. */
  entries: readonly { jobId: string }[];
}

/** Returns the open jobs assigned to `memberId` that have no entry, earliest deadline first. */
export function findUnloggedJobs({ jobs, statuses, memberId, entries }: UnloggedJobsQuery): Job[] {
  const closedStatusIds = new Set(statuses.filter(({ isClosed }) => isClosed).map(({ id }) => id));
  const loggedJobIds = new Set(entries.map((entry) => entry.jobId));
  const unloggedJobs = jobs.filter(
    (job) =>
      job.assigneeId === memberId &&
      !closedStatusIds.has(job.statusId) &&
      !loggedJobIds.has(job.id),
  );
  return sortByField(
    unloggedJobs.map((job) => ({
      id: job.id,
      sortKey: `${job.deadline ?? NO_DEADLINE} ${job.createdAt}`,
      job,
    })),
    'sortKey',
  ).map(({ job }) => job);
}
