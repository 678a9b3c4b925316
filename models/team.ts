import type { InviteSummary } from '@/services/api/generated/types.gen';

import type { Member } from './records';

/** What an employee can do with the app. */
export type AccessState =
  | 'hasLogin'
  | 'noLogin'
  | 'invited'
  | 'inviteQueued'
  | 'inviteBounced'
  | 'inviteExpired'
  | 'removed';

/** Every active member takes a seat: the owner and those with a pending invite too. */
export function countUsedSeats(members: readonly Member[]): number {
  return members.filter((member) => member.active).length;
}

/** `invites` is undefined where the server's list is unavailable: offline, and for a member. */
export function getAccessState(
  member: Member,
  invites: readonly InviteSummary[] | undefined,
  now: Date,
): AccessState {
  if (!member.active) return 'removed';
  if (member.userId) return 'hasLogin';
  if (member.inviteState !== 'pending') return 'noLogin';
  if (!invites) return 'invited';

  // The list omits an invite that a change of the e-mail address has voided.
  const invite = invites.find(({ memberId }) => memberId === member.id);
  if (!invite || new Date(invite.expiresAt) <= now) return 'inviteExpired';
  const states = { sent: 'invited', queued: 'inviteQueued', failed: 'inviteBounced' } as const;
  return states[invite.mailState];
}

/** Returns a copy of `items` in the alphabetical order of `locale`. */
export function sortByName<Item extends { name: string }>(
  items: readonly Item[],
  locale: string,
): Item[] {
  const { compare } = new Intl.Collator(locale, { numeric: true });
  return [...items].sort((first, second) => compare(first.name, second.name));
}
