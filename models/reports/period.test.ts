import { formatRange, getPeriodRange } from './period';

test.each([
  ['day', -1, 1, '2027-03-30', '2027-03-30'],
  ['week', 0, 1, '2027-03-29', '2027-04-04'],
  ['week', -1, 0, '2027-03-21', '2027-03-27'],
  ['month', -1, 1, '2027-02-01', '2027-02-28'],
] as const)(
  'the %s at offset %i with first weekday %i',
  (unit, offset, weekday, startDate, endDate) => {
    expect(getPeriodRange(unit, offset, '2027-03-31', weekday)).toEqual({ startDate, endDate });
  },
);

test.each([
  ['2027-03-31', '2027-03-31', 'Today, Mar 31'],
  ['2027-02-01', '2027-02-28', 'February 2027'],
  ['2026-12-28', '2027-01-03', 'Dec 28, 2026 – Jan 3'],
])('the range %s to %s reads "%s"', (startDate, endDate, expected) => {
  expect(formatRange({ startDate, endDate }, '2027-03-31', 'en-US')).toBe(expected);
});
