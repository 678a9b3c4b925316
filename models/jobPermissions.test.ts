import { canDeleteJob } from './jobPermissions';

test.each([
  ['owner', 'another-member', true],
  ['member', 'creator', true],
  ['member', 'another-member', false],
] as const)('for role %s and id %s, canDeleteJob is %s', (role, id, expected) => {
  expect(canDeleteJob({ createdBy: 'creator' }, { id, role })).toBe(expected);
});
