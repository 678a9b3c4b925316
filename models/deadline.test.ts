import { describeDeadline, getDeadlineState } from './deadline';

const TODAY = '2027-01-11';

test.each([
  ['2027-01-10', 'Overdue · Jan 10'],
  ['2027-01-11', 'Due today'],
  ['2027-01-12', 'Jan 12'],
  ['2026-12-31', 'Overdue · Dec 31, 2026'],
])('an open job with deadline %s reads "%s"', (deadline, expected) => {
  const state = getDeadlineState(deadline, false, TODAY);
  expect(describeDeadline(deadline, state, TODAY, 'en-US')).toBe(expected);
});

test.each(['2027-01-10', TODAY])('a closed job with deadline %s is not due', (deadline) => {
  expect(getDeadlineState(deadline, true, TODAY)).toBe('closed');
});
