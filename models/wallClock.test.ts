/**
 * @jest-environment ./test/TimeZoneEnvironment.ts
 * @time-zone Europe/London
 */
import { formatOpenRange, formatTimeRange } from './wallClock';

const START = '2027-01-15T22:30:00Z';

test.each([
  ['2027-01-15T23:15:00Z', '22:30 – 23:15'],
  ['2027-01-16T10:00:00Z', '22:30 – 10:00 (+1 day)'],
  ['2027-01-18T10:00:00Z', '22:30 – 10:00 (+3 days)'],
])('a range that ends at %s reads %s', (end, expectedText) => {
  expect(formatTimeRange(START, end, 'en-GB')).toBe(expectedText);
});

test.each([
  ['2027-01-15', 'Since 22:30'],
  ['2027-01-18', 'Since 15 Jan, 22:30'],
])('on %s an open range reads %s', (today, expectedText) => {
  expect(formatOpenRange(START, today, 'en-GB')).toBe(expectedText);
});
