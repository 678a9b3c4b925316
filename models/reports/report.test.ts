import { buildMaterialLine, buildTimeEntry, buildTrip } from '@/test/factories';

import { sumDecimals } from '../money';
import { calculateTotals } from '../totals';
import { listBreakdownRows, filterEntries, listEntriesByDay } from './report';

const pricing = {
  currency: 'USD',
  members: [
    { id: 'maya', hourlyRate: '55' },
    { id: 'jon', hourlyRate: '41' },
  ],
};

function buildFortyMinutes(memberId: string, jobId: string, date = '2027-01-04') {
  const [start, end] = [`${date}T12:00:00.000Z`, `${date}T12:40:00.000Z`];
  return buildTimeEntry({ id: `${memberId}-${jobId}`, memberId, jobId, date, start, end });
}

const entries = {
  timeEntries: [
    buildFortyMinutes('maya', 'boiler'),
    buildFortyMinutes('maya', 'sink', '2027-01-06'),
    buildFortyMinutes('jon', 'sink', '2027-01-06'),
  ],
  materialLines: [
    buildMaterialLine({
      id: 'pipe',
      jobId: 'sink',
      addedBy: 'jon',
      createdAt: '2027-01-06T13:00:00.000Z',
    }),
  ],
  trips: [
    buildTrip({
      id: 'drive',
      jobId: 'boiler',
      memberId: 'maya',
      vehicleId: 'van',
      startAt: '2027-01-04T11:30:00.000Z',
    }),
  ],
};

test.each(['jobId', 'memberId'] as const)('the rows by %s add up to the total', (dimension) => {
  const rowCosts = listBreakdownRows(entries, dimension).map(
    (row) => calculateTotals(row.entries, pricing).totalCost,
  );

  expect(sumDecimals(rowCosts).toFixed(2)).toBe(calculateTotals(entries, pricing).totalCost);
});

test('rows with more hours come first', () => {
  const rows = listBreakdownRows(entries, 'jobId');

  expect(rows.map((row) => row.id)).toEqual(['sink', 'boiler']);
});

test('a vehicle’s row holds only trips', () => {
  const [row] = listBreakdownRows(entries, 'vehicleId');

  expect(row.entries).toEqual({ timeEntries: [], materialLines: [], trips: entries.trips });
});

test('an employee’s entries include the materials that they added', () => {
  expect(filterEntries(entries, { memberId: 'jon' })).toEqual({
    timeEntries: [entries.timeEntries[2]],
    materialLines: entries.materialLines,
    trips: [],
  });
});

test('entries are listed newest first below their day', () => {
  expect(listEntriesByDay(entries).map((item) => item.id)).toEqual([
    ...['2027-01-06', 'pipe', 'maya-sink', 'jon-sink'],
    ...['2027-01-04', 'maya-boiler', 'drive'],
  ]);
});
