import { groupByDay } from './dayGroups';

test('groups entries with the newest day first and keeps their order within a day', () => {
  const entries = ['2027-01-08 a', '2027-01-11 b', '2027-01-08 c'];
  expect(groupByDay(entries, (entry) => entry.slice(0, 10))).toEqual([
    { date: '2027-01-11', entries: ['2027-01-11 b'] },
    { date: '2027-01-08', entries: ['2027-01-08 a', '2027-01-08 c'] },
  ]);
});
