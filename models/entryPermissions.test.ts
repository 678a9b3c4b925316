import { canChangeEntry } from './entryPermissions';

const entry = { createdBy: 'author', memberId: 'employee' };

test.each([
  ['author', 'member', true],
  ['employee', 'member', true],
  ['other', 'owner', true],
  ['other', 'member', false],
])('member %s with role %s may change an entry: %s', (id, role, expected) => {
  expect(canChangeEntry({ id, role }, entry)).toBe(expected);
});
