import { buildMember } from '@/test/factories';

import { countUsedSeats, getAccessState } from './team';

const NOW = new Date('2027-01-10T12:00:00Z');
const invitee = buildMember({ userId: null, inviteState: 'pending' });
const invite = { memberId: invitee.id, expiresAt: '2027-01-11T12:00:00Z', mailState: 'sent' };

test('active and invited members take a seat, and removed ones do not', () => {
  expect(countUsedSeats([buildMember(), invitee, buildMember({ active: false })])).toBe(2);
});

test.each([
  ['hasLogin', { userId: 'user', inviteState: 'accepted' }, []],
  ['removed', { userId: 'user', inviteState: 'accepted', active: false }, []],
  ['noLogin', { inviteState: null }, []],
  ['noLogin', { inviteState: 'revoked' }, []],
  ['invited', {}, undefined],
  ['invited', {}, [invite]],
  ['inviteQueued', {}, [{ ...invite, mailState: 'queued' }]],
  ['inviteBounced', {}, [{ ...invite, mailState: 'failed' }]],
  ['inviteExpired', {}, [{ ...invite, expiresAt: NOW.toISOString() }]],
  ['inviteExpired', {}, []],
])('the access state is %s for %j with invites %j', (expectedState, fields, invites) => {
  expect(getAccessState({ ...invitee, ...fields }, invites, NOW)).toBe(expectedState);
});
