import Papa from 'papaparse';

import {
  buildCustomer,
  buildJob,
  buildMaterialLine,
  buildMember,
  buildTimeEntry,
  buildTrip,
  buildVehicle,
  CUSTOMER_ID,
  JOB_ID,
  MEMBER_ID,
  VEHICLE_ID,
} from '@/test/factories';

import { createLabels } from '../labels';
import { createMaterialsCsv, createMileageCsv, createTimesheetCsv } from './csv';
import { createEmptyEntries } from './report';

const context = {
  currency: 'USD',
  locale: 'en-US',
  labels: createLabels([]),
  jobs: new Map([[JOB_ID, buildJob({ number: 42 })]]),
  customers: new Map([[CUSTOMER_ID, buildCustomer()]]),
  members: new Map([[MEMBER_ID, buildMember({ hourlyRate: '55' })]]),
  vehicles: new Map([[VEHICLE_ID, buildVehicle()]]),
};

function readRows(csv: string) {
  return Papa.parse<Record<string, string>>(csv, { header: true }).data;
}

function createTimesheet(timeEntries, changes = {}) {
  return createTimesheetCsv({ ...createEmptyEntries(), timeEntries }, { ...context, ...changes });
}

test('a file starts with the byte-order mark that makes Excel read UTF-8', () => {
  expect(createTimesheet([]).startsWith('\uFEFFDate,')).toBe(true);
});

test('a timesheet row holds the employee, job, hours and labour', () => {
  expect(readRows(createTimesheet([buildTimeEntry()]))).toMatchObject([
    {
      Date: '2027-01-04',
      Employee: 'Sam Okafor',
      Job: '42',
      Hours: '2.5',
      'Labour (USD)': '137.5',
    },
  ]);
});

test('the labour column adds up to the report’s rounded figure', () => {
  const fortyMinutes = () => buildTimeEntry({ end: '2027-01-04T09:40:00.000Z' });

  const rows = readRows(createTimesheet([fortyMinutes(), fortyMinutes(), fortyMinutes()]));

  expect(rows.map((row) => row['Labour (USD)'])).toEqual(['36.67', '36.66', '36.67']);
});

test('a running timer is not on the timesheet', () => {
  expect(createTimesheet([buildTimeEntry({ end: null })])).toBe(createTimesheet([]));
});

test('a note with a comma and quotes stays one cell', () => {
  const [row] = readRows(createTimesheet([buildTimeEntry({ note: 'tap, "cold"' })]));

  expect(row.Note).toBe('tap, "cold"');
});

test.each(['=2+2', '+2', '-2', '@SUM(A1)', ' =2+2', '=2+2\nsecond line'])(
  'the note %j opens as text',
  (note) => {
    const [row] = readRows(createTimesheet([buildTimeEntry({ note })]));

    expect(row.Note).toBe(`'${note}`);
  },
);

test('a German phone writes semicolons and decimal commas', () => {
  expect(createTimesheet([buildTimeEntry()], { locale: 'de-DE' })).toContain(';150;2,5;55;137,5;');
});

test('the mileage log holds the distance and its unit', () => {
  const csv = createMileageCsv({ ...createEmptyEntries(), trips: [buildTrip()] }, context);

  expect(readRows(csv)).toMatchObject([{ Vehicle: 'Transit', Distance: '18', Unit: 'km' }]);
});

test('a material’s total is rounded as on screen', () => {
  const materialLines = [buildMaterialLine({ quantity: '0.5', unitPrice: '2.01' })];

  const csv = createMaterialsCsv({ ...createEmptyEntries(), materialLines }, context);

  expect(readRows(csv)).toMatchObject([{ 'Total (USD)': '1.01' }]);
});
