/**
 * @jest-environment ./test/TimeZoneEnvironment.ts
 * @time-zone America/New_York
 */
import { calculateTimerEnd, createRunningSpan } from './timer';

const START = '2027-01-15T09:00:40.000Z';

test.each([
  ['2027-01-15T09:00:42Z', '2027-01-15T09:01:40.000Z'],
  ['2027-01-15T09:48:09Z', '2027-01-15T09:47:40.000Z'],
  ['2027-01-15T09:48:10Z', '2027-01-15T09:48:40.000Z'],
])('a timer stopped at %s ends at %s', (now, expectedEnd) => {
  expect(calculateTimerEnd(START, new Date(now))).toBe(expectedEnd);
});

test('a timer lasts one minute when the clock was set back before its start', () => {
  expect(calculateTimerEnd(START, new Date('2027-01-15T08:00:00Z'))).toBe(
    '2027-01-15T09:01:40.000Z',
  );
});

test('a timer is dated by the local day of its start', () => {
  expect(createRunningSpan(new Date('2027-01-16T03:00:00Z')).date).toBe('2027-01-15');
});
