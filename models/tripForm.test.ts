/**
 * @jest-environment ./test/TimeZoneEnvironment.ts
 * @time-zone America/New_York
 */
import { buildTrip } from '@/test/factories';

import { proposeArrival, toTripFields, toTripValues, validateTrip } from './tripForm';

const VALUES = {
  vehicleId: 'vehicle',
  memberId: 'member',
  startOdometer: '1200',
  endOdometer: '1218.4',
  startDate: '2027-01-15',
  startTime: '08:20',
  endDate: '2027-01-15',
  endTime: '08:55',
};

test.each([
  ['a finished trip', {}],
  ['an open trip', { endOdometer: '', endTime: '' }],
  ['equal readings', { endOdometer: '1200' }],
  ['an end reading with more digits', { startOdometer: '999', endOdometer: '1001' }],
  ['an earlier time on a later day', { endDate: '2027-01-16', endTime: '01:00' }],
])('accepts %s', (_, changes) => {
  expect(validateTrip({ ...VALUES, ...changes }, undefined, 'en-US')).toEqual({});
});

test.each([
  [{ endOdometer: '1150' }, { endOdometer: 'The end reading can’t be below the start.' }],
  [{ startOdometer: '' }, { startOdometer: 'Enter a number.' }],
  [{ endOdometer: '' }, { endOdometer: 'Enter the reading on arrival.' }],
  [{ endTime: '' }, { endTime: 'Enter when you arrived.' }],
  [{ endTime: '08:20' }, { endTime: 'Arrival must be later than leaving.' }],
  [{ endDate: '2027-01-14' }, { endTime: 'Arrival must be later than leaving.' }],
  [
    { endDate: '2027-03-14', endTime: '02:30' },
    { endTime: 'The clocks skip this time on that day.' },
  ],
])('refuses %j', (changes, expectedErrors) => {
  expect(validateTrip({ ...VALUES, ...changes }, undefined, 'en-US')).toEqual(expectedErrors);
});

test('an open trip stores no end reading and no arrival', () => {
  const values = { ...VALUES, endOdometer: '', endTime: '' };
  expect(toTripFields(values, { unit: 'mi', locale: 'en-US' })).toMatchObject({
    startAt: '2027-01-15T13:20:00.000Z',
    endOdometer: null,
    endAt: null,
  });
});

test('a saved trip reads back unchanged on a German phone', () => {
  const trip = buildTrip({ startOdometer: '1200.5', endOdometer: '1218.4' });
  const values = toTripValues(trip, 'de-DE');
  expect(trip).toMatchObject(
    toTripFields(values, { unit: 'km', savedTrip: trip, locale: 'de-DE' }),
  );
});

test.each([
  ['2027-01-16T00:10:00-05:00', { endDate: '2027-01-16', endTime: '00:10' }],
  ['2027-01-15T23:30:20-05:00', { endDate: '2027-01-15', endTime: '23:31' }],
])('finishing at %s a trip that left at 23:30 proposes %j', (now, expectedArrival) => {
  expect(proposeArrival('2027-01-16T04:30:00.000Z', new Date(now))).toEqual(expectedArrival);
});
