import { buildJob, MEMBER_ID } from '@/test/factories';

import { createFilterPredicate } from './jobFilter';

const context = {
  memberId: MEMBER_ID,
  today: '2027-01-13',
  week: { startDate: '2027-01-11', endDate: '2027-01-17' },
};

test.each([
  [MEMBER_ID, true],
  ['another-member', false],
  [null, false],
])('"mine" for assigneeId %s is %s', (assigneeId, expected) => {
  expect(createFilterPredicate('mine', context)(buildJob({ assigneeId }), false)).toBe(expected);
});

test.each([
  ['overdue', '2027-01-12', true],
  ['overdue', '2027-01-13', false],
  ['overdue', null, false],
  ['dueThisWeek', '2027-01-10', false],
  ['dueThisWeek', '2027-01-11', true],
  ['dueThisWeek', '2027-01-17', true],
  ['dueThisWeek', '2027-01-18', false],
  ['dueThisWeek', null, false],
] as const)('"%s" for an open job with deadline %s is %s', (filter, deadline, expected) => {
  expect(createFilterPredicate(filter, context)(buildJob({ deadline }), false)).toBe(expected);
});

test.each(['overdue', 'dueThisWeek'] as const)('"%s" excludes a closed job', (filter) => {
  const job = buildJob({ deadline: '2027-01-12' });
  expect(createFilterPredicate(filter, context)(job, true)).toBe(false);
});
