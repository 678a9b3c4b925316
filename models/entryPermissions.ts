import type { Member } from './records';

/** A time entry or a trip has an employee in `memberId`; a note has only an author. */
export interface AttributedEntry {
  createdBy: string;
  memberId?: string;
}

/** An entry is changed by its author, its employee or the owner. The server has the same rule. */
export function canChangeEntry(
  member: Pick<Member, 'id' | 'role'>,
  entry: AttributedEntry,
): boolean {
  return member.role === 'owner' || member.id === entry.createdBy || member.id === entry.memberId;
}
