import { Big } from 'big.js';
import { addMinutes } from 'date-fns/addMinutes';
import { max as getLatestDate } from 'date-fns/max';

import type { CalendarDate, ClockTime } from './dates';
import type { DistanceUnit } from './numberFormat';
import { formatDecimalInput, parseDecimal } from './numberParser';
import type { Trip } from './records';
import {
  isSkippedTime,
  resolveInstant,
  SKIPPED_TIME_MESSAGE,
  toWallClock,
  type WallClock,
} from './wallClock';

/** An open trip has an empty `endOdometer` and an empty `endTime`. */
export interface TripValues {
  vehicleId: string;
  memberId: string;
  startOdometer: string;
  endOdometer: string;
  startDate: CalendarDate;
  startTime: ClockTime;
  endDate: CalendarDate;
  endTime: ClockTime;
}

type TripErrors = Partial<Record<keyof TripValues, string>>;

export type TripFields = Pick<
  Trip,
  'vehicleId' | 'memberId' | 'startOdometer' | 'endOdometer' | 'unit' | 'startAt' | 'endAt'
>;

type TripInstants = Pick<Trip, 'startAt' | 'endAt'>;

/** Proposes a trip that starts `now`. */
export function createTripValues(
  defaults: Pick<TripValues, 'vehicleId' | 'memberId' | 'startOdometer'>,
  now: Date,
): TripValues {
  const { date, time } = toWallClock(now);
  return {
    ...defaults,
    endOdometer: '',
    startDate: date,
    startTime: time,
    endDate: date,
    endTime: '',
  };
}

export function toTripValues(trip: TripFields, locale: string): TripValues {
  const start = toWallClock(trip.startAt);
  const end = toWallClock(trip.endAt);
  return {
    vehicleId: trip.vehicleId,
    memberId: trip.memberId,
    startOdometer: formatDecimalInput(trip.startOdometer, locale),
    endOdometer: formatDecimalInput(trip.endOdometer, locale),
    startDate: start.date,
    startTime: start.time,
    endDate: end.date || start.date,
    endTime: end.time,
  };
}

/** Returns the arrival that finishes an open trip `now`, at least a minute after it left. */
export function proposeArrival(
  startAt: string,
  now: Date,
): Pick<TripValues, 'endDate' | 'endTime'> {
  const { date, time } = toWallClock(getLatestDate([now, addMinutes(startAt, 1)]));
  return { endDate: date, endTime: time };
}

function getDeparture(values: TripValues): WallClock {
  return { date: values.startDate, time: values.startTime };
}

function getArrival(values: TripValues): WallClock {
  return { date: values.endDate, time: values.endTime };
}

function resolveInstants(values: TripValues, savedTrip?: TripInstants): TripInstants {
  return {
    startAt: resolveInstant(getDeparture(values), savedTrip?.startAt),
    endAt: values.endTime ? resolveInstant(getArrival(values), savedTrip?.endAt) : null,
  };
}

function validateReadings(values: TripValues, locale: string): TripErrors {
  const start = parseDecimal(values.startOdometer, 'odometer', locale);
  const end = parseDecimal(values.endOdometer, 'odometer', locale);
  const errors: TripErrors = start.status === 'valid' ? {} : { startOdometer: start.message };
  if (end.status === 'empty') {
    if (values.endTime) errors.endOdometer = 'Enter the reading on arrival.';
  } else if (end.status !== 'valid') {
    errors.endOdometer = end.message;
  } else if (start.status === 'valid' && new Big(end.value).lt(start.value)) {
    errors.endOdometer = 'The end reading can’t be below the start.';
  }
  return errors;
}

function validateTimes(values: TripValues, savedTrip?: TripInstants): TripErrors {
  if (isSkippedTime(getDeparture(values))) return { startTime: SKIPPED_TIME_MESSAGE };
  const { startAt, endAt } = resolveInstants(values, savedTrip);
  if (endAt === null)
    return values.endOdometer.trim() ? { endTime: 'Enter when you arrived.' } : {};
  if (isSkippedTime(getArrival(values))) return { endTime: SKIPPED_TIME_MESSAGE };
  return endAt > startAt ? {} : { endTime: 'Arrival must be later than leaving.' };
}

export function validateTrip(
  values: TripValues,
  savedTrip: TripInstants | undefined,
  locale: string,
): TripErrors {
  return { ...validateReadings(values, locale), ...validateTimes(values, savedTrip) };
}

/** Returns the fields to store, or null while the start reading is not a number. */
export function toTripFields(
  values: TripValues,
  { unit, savedTrip, locale }: { unit: DistanceUnit; savedTrip?: TripInstants; locale: string },
): TripFields | null {
  const start = parseDecimal(values.startOdometer, 'odometer', locale);
  const end = parseDecimal(values.endOdometer, 'odometer', locale);
  if (start.status !== 'valid') return null;
  return {
    vehicleId: values.vehicleId,
    memberId: values.memberId,
    startOdometer: start.value,
    endOdometer: end.status === 'valid' ? end.value : null,
    unit,
    ...resolveInstants(values, savedTrip),
  };
}
