import type { CreationFieldsByEntity, Job, Member } from './records';

/**
 * Returns the fields of a repeat of `job`. The deadline, tracking number and signature belong to
 * one visit and are left out, as is an `assignee` who has left the team.
 */
export function copyJobFields(
  job: Job,
  statusId: string,
  assignee: Pick<Member, 'id' | 'active'> | undefined,
): CreationFieldsByEntity['job'] {
  const { customerId, address, itemDetails, issue, notes } = job;
  const assigneeId = assignee?.active ? assignee.id : null;
  return { customerId, statusId, assigneeId, address, itemDetails, issue, notes };
}
