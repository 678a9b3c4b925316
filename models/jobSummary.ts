import type { CalendarDate } from './dates';
import type { JobRecords, TimeEntry, Trip } from './records';

const MS_PER_DAY = 86_400_000;

export interface OdometerReading {
  vehicleId: string;
  odometer: string;
  unit: Trip['unit'];
  /** The start of the trip that gave the reading. */
  startAt: string;
}

/** What the app knows about a job's child records without loading them. */
export interface JobSummary {
  jobId: string;
  taskCount: number;
  doneTaskCount: number;
  runningTimers: TimeEntry[];
  openTrips: Trip[];
  /** The latest reading of each vehicle. */
  odometerReadings: OdometerReading[];
  /** UTC days since 1970 that have a time entry, a trip or a material line, ascending. */
  activityDays: number[];
}

function toDayNumber(dateOrInstant: string): number {
  return Math.floor(Date.parse(dateOrInstant) / MS_PER_DAY);
}

function isLaterReading(reading: OdometerReading, other: OdometerReading | undefined): boolean {
  if (!other) return true;
  const differenceMs = Date.parse(reading.startAt) - Date.parse(other.startAt);
  return differenceMs === 0 ? Number(reading.odometer) > Number(other.odometer) : differenceMs > 0;
}

function listLatestReadings(trips: Trip[]): OdometerReading[] {
  const readings = new Map<string, OdometerReading>();
  for (const { vehicleId, startOdometer, endOdometer, unit, startAt } of trips) {
    const reading = { vehicleId, odometer: endOdometer ?? startOdometer, unit, startAt };
    if (isLaterReading(reading, readings.get(vehicleId))) readings.set(vehicleId, reading);
  }
  return [...readings.values()];
}

export function summarizeJob(jobId: string, records: JobRecords): JobSummary {
  const activityDays = new Set([
    ...records.timeEntry.map((entry) => toDayNumber(entry.date)),
    ...records.trip.map((trip) => toDayNumber(trip.startAt)),
    ...records.materialLine.map((line) => toDayNumber(line.createdAt)),
  ]);
  return {
    jobId,
    taskCount: records.task.length,
    doneTaskCount: records.task.filter((task) => task.done).length,
    runningTimers: records.timeEntry.filter((entry) => entry.end === null),
    openTrips: records.trip.filter((trip) => trip.endAt === null),
    odometerReadings: listLatestReadings(records.trip),
    activityDays: [...activityDays].sort((first, second) => first - second),
  };
}

export function isSameSummary(first: JobSummary | undefined, second: JobSummary): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

export function findLastOdometer(
  summaries: Iterable<JobSummary>,
  vehicleId: string,
): OdometerReading | undefined {
  let latest: OdometerReading | undefined;
  for (const summary of summaries) {
    for (const reading of summary.odometerReadings) {
      if (reading.vehicleId === vehicleId && isLaterReading(reading, latest)) latest = reading;
    }
  }
  return latest;
}

/** Returns every job with activity from `from` to `to` in any time zone, and a few more. */
export function findActiveJobIds(
  summaries: Iterable<JobSummary>,
  from: CalendarDate,
  to: CalendarDate,
): string[] {
  const firstDay = toDayNumber(from) - 1;
  const lastDay = toDayNumber(to) + 1;
  return [...summaries]
    .filter((summary) => summary.activityDays.some((day) => day >= firstDay && day <= lastDay))
    .map((summary) => summary.jobId);
}
