import type { Job, Member } from './records';

/** The owner or the job's creator deletes and restores it. */
export function canDeleteJob(
  job: Pick<Job, 'createdBy'>,
  member: Pick<Member, 'id' | 'role'>,
): boolean {
  return member.role === 'owner' || job.createdBy === member.id;
}
