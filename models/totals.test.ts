import * as fc from 'fast-check';

import { sumDecimals } from './money';
import { calculateLineTotal, calculateMinutes, calculateTotals } from './totals';

const pricing = {
  currency: 'USD',
  members: [
    { id: 'rate40', hourlyRate: '40' },
    { id: 'rate55', hourlyRate: '55' },
    { id: 'rate0', hourlyRate: '0' },
    { id: 'noRate', hourlyRate: null },
  ],
};

function buildEntry(memberId, minutes, jobId = 'job') {
  const start = '2027-01-15T09:00:00Z';
  const end = new Date(Date.parse(start) + minutes * 60_000).toISOString();
  return { jobId, memberId, start, end };
}

function calculateTotalsOf(records) {
  return calculateTotals({ timeEntries: [], materialLines: [], trips: [], ...records }, pricing);
}

describe('time', () => {
  test('22:30 to 01:00 at 40 is 150 minutes and 100.00', () => {
    const span = { start: '2027-01-15T22:30:00-08:00', end: '2027-01-16T01:00:00-08:00' };
    const totals = calculateTotalsOf({ timeEntries: [{ ...buildEntry('rate40', 0), ...span }] });
    expect(totals).toMatchObject({ minutes: 150, labourCost: '100.00' });
  });

  test('a duration across a clock change is the elapsed time', () => {
    const span = { start: '2027-03-14T01:30:00-08:00', end: '2027-03-14T03:30:00-07:00' };
    expect(calculateMinutes(span)).toBe(60);
  });

  test('40 minutes at 55 cost 36.67, from minutes and not from rounded hours', () => {
    expect(calculateTotalsOf({ timeEntries: [buildEntry('rate55', 40)] }).labourCost).toBe('36.67');
  });

  test("a member's entries on a job are added before rounding", () => {
    const timeEntries = [1, 2, 3].map(() => buildEntry('rate55', 40));
    expect(calculateTotalsOf({ timeEntries }).labourCost).toBe('110.00');
  });

  test('a running timer is outside the totals', () => {
    const totals = calculateTotalsOf({ timeEntries: [{ ...buildEntry('noRate', 0), end: null }] });
    expect(totals).toMatchObject({ minutes: 0, labourByMember: [], hasMissingRate: false });
  });

  test('labour has no cost when nobody who worked has a rate', () => {
    const totals = calculateTotalsOf({ timeEntries: [buildEntry('noRate', 60)] });
    expect(totals).toMatchObject({ minutes: 60, labourCost: null, hasMissingRate: true });
  });

  test('a member without a rate is flagged beside the cost of the others', () => {
    const timeEntries = [buildEntry('noRate', 60), buildEntry('rate40', 30)];
    const totals = calculateTotalsOf({ timeEntries });
    expect(totals).toMatchObject({ labourCost: '20.00', hasMissingRate: true });
  });

  test('a rate of 0 is a rate', () => {
    const totals = calculateTotalsOf({ timeEntries: [buildEntry('rate0', 60)] });
    expect(totals).toMatchObject({ labourCost: '0.00', hasMissingRate: false });
  });
});

describe('materials', () => {
  test('3 × 12.50 and 1 × 5 total 42.50', () => {
    const materialLines = [
      { quantity: '3', unitPrice: '12.50' },
      { quantity: '1', unitPrice: '5' },
    ];
    expect(calculateTotalsOf({ materialLines }).materialCost).toBe('42.50');
  });

  test('two lines of 0.5 × 2.01 are 1.01 each and 2.02 in total', () => {
    const line = { quantity: '0.5', unitPrice: '2.01' };
    expect(calculateLineTotal(line, 'USD')).toBe('1.01');
    expect(calculateTotalsOf({ materialLines: [line, line] }).materialCost).toBe('2.02');
  });

  test('80 lines of 1 × 1.25 total 100.00', () => {
    const materialLines = Array(80).fill({ quantity: '1', unitPrice: '1.25' });
    expect(calculateTotalsOf({ materialLines }).materialCost).toBe('100.00');
  });
});

describe('mileage', () => {
  test('kilometres and miles are added separately', () => {
    const trips = [
      { startOdometer: '1200.1', endOdometer: '1200.3', unit: 'km' },
      { startOdometer: '0', endOdometer: '0.1', unit: 'km' },
      { startOdometer: '50', endOdometer: '68.4', unit: 'mi' },
    ];
    expect(calculateTotalsOf({ trips }).mileage).toEqual({ km: '0.3', mi: '18.4' });
  });

  test('an open trip is outside the totals', () => {
    const trips = [{ startOdometer: '1200', endOdometer: null, unit: 'km' }];
    expect(calculateTotalsOf({ trips }).mileage).toEqual({});
  });
});

test('the total cost of many jobs equals the sum of their total costs', () => {
  const memberId = fc.constantFrom(...pricing.members.map((member) => member.id));
  const decimal = fc.integer({ min: 1, max: 99_999 }).map((value) => String(value / 1000));
  const job = fc.record({
    work: fc.array(fc.tuple(memberId, fc.integer({ min: 1, max: 600 }))),
    materialLines: fc.array(fc.record({ quantity: decimal, unitPrice: decimal })),
  });
  const property = fc.property(fc.array(job), (jobs) => {
    const recordsPerJob = jobs.map(({ work, materialLines }, index) => ({
      timeEntries: work.map(([id, minutes]) => buildEntry(id, minutes, `job${index}`)),
      materialLines,
    }));
    const jobCosts = recordsPerJob.map((records) => calculateTotalsOf(records).totalCost);
    const combinedTotals = calculateTotalsOf({
      timeEntries: recordsPerJob.flatMap((records) => records.timeEntries),
      materialLines: recordsPerJob.flatMap((records) => records.materialLines),
    });
    expect(combinedTotals.totalCost).toBe(sumDecimals(jobCosts).toFixed(2));
  });
  fc.assert(property, { seed: 1 });
});
