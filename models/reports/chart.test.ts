import { buildTimeEntry } from '@/test/factories';

import { calculateHoursBars } from './chart';

const timeEntries = [
  buildTimeEntry({ date: '2027-01-04' }),
  buildTimeEntry({ date: '2027-01-06' }),
];

test('each day of a short range has a bar, also without hours', () => {
  const bars = calculateHoursBars(timeEntries, { startDate: '2027-01-04', endDate: '2027-01-07' });

  expect(bars.map((bar) => bar.minutes)).toEqual([150, 0, 150, 0]);
});

test('a year has one bar per week', () => {
  const bars = calculateHoursBars(timeEntries, { startDate: '2027-01-01', endDate: '2027-12-31' });

  expect([bars[0], bars.at(-1)]).toEqual([
    { startDate: '2027-01-01', endDate: '2027-01-07', minutes: 300 },
    { startDate: '2027-12-31', endDate: '2027-12-31', minutes: 0 },
  ]);
});
