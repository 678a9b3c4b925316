import type { Job, Status } from '../records';

export interface BoardColumn {
  status: Status;
  /** Unsorted, so that only a column on screen pays for `sortColumnJobs`. */
  jobs: readonly Job[];
}

/** A job whose status was deleted goes to the first column, where the server will put it. */
export function groupJobsByStatus(
  jobs: readonly Job[],
  statuses: readonly Status[],
): BoardColumn[] {
  const columns = statuses.map((status) => ({ status, jobs: [] as Job[] }));
  const columnsByStatusId = new Map(columns.map((column) => [column.status.id, column]));
  for (const job of jobs) (columnsByStatusId.get(job.statusId) ?? columns[0])?.jobs.push(job);
  return columns;
}

/** Newest first. A job that the server has not numbered yet is newer than any that it has. */
function compareJobsByRecency(first: Job, second: Job): number {
  if (first.number === second.number) return first.createdAt < second.createdAt ? 1 : -1;
  return (second.number ?? Infinity) - (first.number ?? Infinity);
}

function compareJobsByUrgency(first: Job, second: Job): number {
  if (first.deadline === second.deadline) return compareJobsByRecency(first, second);
  if (first.deadline === null || second.deadline === null) return first.deadline === null ? 1 : -1;
  return first.deadline < second.deadline ? -1 : 1;
}

/** Open jobs are listed by deadline, and closed jobs newest first. */
export function sortColumnJobs(jobs: readonly Job[], isClosed: boolean): Job[] {
  return [...jobs].sort(isClosed ? compareJobsByRecency : compareJobsByUrgency);
}
