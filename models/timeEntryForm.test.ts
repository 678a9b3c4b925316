/**
 * @jest-environment ./test/TimeZoneEnvironment.ts
 * @time-zone America/New_York
 */
import { buildTimeEntry } from '@/test/factories';

import {
  createTimeEntryValues,
  describeEndDay,
  hasClockChange,
  resolveTimeSpan,
  toTimeEntryValues,
  validateTimeEntry,
} from './timeEntryForm';
import { calculateMinutes } from './totals';

const NOW = new Date('2027-01-15T17:03:20-05:00');

function buildValues(date, startTime, endTime) {
  return { memberId: 'member', date, startTime, endTime, note: '' };
}

function buildEntry(date, start, end) {
  return buildTimeEntry({
    date,
    start: new Date(start).toISOString(),
    end: end && new Date(end).toISOString(),
  });
}

function editEntry(entry, changes) {
  return resolveTimeSpan({ ...toTimeEntryValues(entry), ...changes }, entry);
}

describe('a new entry', () => {
  test('proposes the past hour', () => {
    expect(createTimeEntryValues('member', NOW)).toEqual(
      buildValues('2027-01-15', '16:00', '17:00'),
    );
  });

  test('proposes the previous day just after midnight', () => {
    const values = createTimeEntryValues('member', new Date('2027-01-16T00:20:00-05:00'));
    expect(values).toEqual(buildValues('2027-01-15', '23:20', '00:20'));
  });

  test('ends on the next day when the end is before the start', () => {
    const span = resolveTimeSpan(buildValues('2027-01-15', '22:30', '01:00'));
    expect(span).toEqual({
      date: '2027-01-15',
      start: '2027-01-16T03:30:00.000Z',
      end: '2027-01-16T06:00:00.000Z',
    });
    expect(describeEndDay(span)).toBe('Ends the next day');
  });

  test('is refused when the end equals the start', () => {
    expect(validateTimeEntry(buildValues('2027-01-15', '09:00', '09:00'), undefined, NOW)).toEqual({
      endTime: 'The end must be later than the start.',
    });
  });
});

describe('daylight saving', () => {
  test.each([
    ['begins', '2027-03-13', 7 * 60],
    ['ends', '2027-11-06', 9 * 60],
  ])('a night shift counts the real hours when it %s', (_, date, expectedMinutes) => {
    const span = resolveTimeSpan(buildValues(date, '22:00', '06:00'));
    expect(calculateMinutes(span)).toBe(expectedMinutes);
    expect(hasClockChange(span)).toBe(true);
  });

  test.each([
    ['startTime', buildValues('2027-03-14', '02:30', '05:00')],
    ['endTime', buildValues('2027-03-13', '22:00', '02:30')],
  ])('a skipped %s is refused', (field, values) => {
    expect(validateTimeEntry(values, undefined, NOW)).toEqual({
      [field]: 'The clocks skip this time on that day.',
    });
  });

  test('a start in the repeated hour stays when the end is edited', () => {
    const entry = buildEntry(
      '2027-11-07',
      '2027-11-07T01:30:00-05:00',
      '2027-11-07T03:00:00-05:00',
    );
    expect(calculateMinutes(editEntry(entry, { endTime: '04:00' }))).toBe(150);
  });
});

describe('editing only the note', () => {
  test.each([
    ['with seconds', '2027-01-15', '2027-01-15T09:00:40-05:00', '2027-01-15T09:47:40-05:00'],
    ['of exactly one day', '2027-01-15', '2027-01-15T09:00:00-05:00', '2027-01-16T09:00:00-05:00'],
    ['of three days', '2027-01-15', '2027-01-15T09:00:00-05:00', '2027-01-18T11:00:00-05:00'],
    ['from Auckland', '2027-01-15', '2027-01-15T09:00:00+13:00', '2027-01-15T11:00:00+13:00'],
    [
      'across the repeated hour',
      '2027-11-07',
      '2027-11-07T01:45:00-04:00',
      '2027-11-07T01:15:00-05:00',
    ],
    ['that is running', '2027-01-15', '2027-01-15T09:00:40-05:00', null],
  ])('keeps the instants and the date of an entry %s', (_, date, start, end) => {
    const entry = buildEntry(date, start, end);
    expect(editEntry(entry, { note: 'Bled radiators' })).toEqual({
      date,
      start: entry.start,
      end: entry.end,
    });
    expect(validateTimeEntry(toTimeEntryValues(entry), entry, NOW)).toEqual({});
  });
});

describe('editing the times', () => {
  const forgottenTimer = buildEntry(
    '2027-01-15',
    '2027-01-15T09:00:40-05:00',
    '2027-01-18T11:00:40-05:00',
  );

  test('a new end brings a forgotten timer back to its first day', () => {
    expect(calculateMinutes(editEntry(forgottenTimer, { endTime: '17:00' }))).toBe(8 * 60);
  });

  test('a new start keeps the last day of a long entry', () => {
    expect(describeEndDay(editEntry(forgottenTimer, { startTime: '10:00' }))).toBe(
      'Ends 3 days later',
    );
  });

  test('a new date moves the start and the end', () => {
    const entry = buildEntry(
      '2027-01-15',
      '2027-01-15T09:00:00-05:00',
      '2027-01-15T11:00:00-05:00',
    );
    expect(editEntry(entry, { date: '2027-01-12' })).toEqual({
      date: '2027-01-12',
      start: '2027-01-12T14:00:00.000Z',
      end: '2027-01-12T16:00:00.000Z',
    });
  });

  test('a new end keeps the date that was recorded in another time zone', () => {
    const entry = buildEntry(
      '2027-01-15',
      '2027-01-15T09:00:00+13:00',
      '2027-01-15T11:00:00+13:00',
    );
    expect(editEntry(entry, { endTime: '17:30' })).toEqual({
      date: '2027-01-15',
      start: entry.start,
      end: '2027-01-14T22:30:00.000Z',
    });
  });

  test('a running timer cannot start in the future', () => {
    const entry = buildEntry('2027-01-15', '2027-01-15T09:00:00-05:00', null);
    const values = { ...toTimeEntryValues(entry), startTime: '18:00' };
    expect(validateTimeEntry(values, entry, NOW)).toEqual({
      startTime: 'A timer can’t start in the future.',
    });
  });
});
