import type { Labels } from './labels';
import type { Workspace } from './records';

export const FREE_JOB_LIMIT = 10;

export interface JobAllowance {
  /** Jobs that are not deleted, closed ones included. */
  jobCount: number;
  /** Null on a paid plan. */
  jobLimit: number | null;
  isAtLimit: boolean;
}

export function getJobAllowance(plan: Workspace['plan'], jobCount: number): JobAllowance {
  const jobLimit = plan === 'free' ? FREE_JOB_LIMIT : null;
  return { jobCount, jobLimit, isAtLimit: jobLimit !== null && jobCount >= jobLimit };
}

/** Returns "7 of 10 free jobs used". */
export function describeJobUsage(jobCount: number, labels: Labels): string {
  return `${jobCount} of ${FREE_JOB_LIMIT} free ${labels.job.lowerPlural} used`;
}
