import { Big } from 'big.js';
import Papa from 'papaparse';

import { toCalendarDate, toClockTime } from '../dates';
import type { Labels } from '../labels';
import { roundMoney } from '../money';
import { formatDecimalInput } from '../numberParser';
import type { Customer, Job, Member, Vehicle } from '../records';
import { sortByField } from '../sorting';
import {
  calculateDistance,
  calculateLabourCost,
  calculateLineTotal,
  calculateMinutes,
} from '../totals';
import type { ReportEntries } from './report';

const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's own pattern misses a formula that has a line break or leading spaces. */
const FORMULA_START = /^(\s*[=+\-@]|[\t\r])/;

interface CsvContext {
  currency: string;
  locale: string;
  labels: Labels;
  jobs: ReadonlyMap<string, Job>;
  customers: ReadonlyMap<string, Customer>;
  members: ReadonlyMap<string, Member>;
  vehicles: ReadonlyMap<string, Vehicle>;
}

type Cell = string | number | null | undefined;

/** Where the decimal separator is a comma, Excel splits columns at semicolons. */
function serializeRows(rows: Cell[][], locale: string): string {
  const delimiter = formatDecimalInput('0.5', locale).includes(',') ? ';' : ',';
  return BYTE_ORDER_MARK + Papa.unparse(rows, { delimiter, escapeFormulae: FORMULA_START });
}

function formatDateTime(instant: string | null): string {
  if (instant === null) return '';
  return `${toCalendarDate(new Date(instant))} ${toClockTime(new Date(instant))}`;
}

function getSharedHeaders({ labels }: CsvContext): Cell[] {
  return ['Date', labels.employee.singular, labels.job.singular, labels.customer.singular];
}

function getSharedCells(
  date: string,
  memberId: string,
  jobId: string,
  context: CsvContext,
): Cell[] {
  const job = context.jobs.get(jobId);
  const customer = job && context.customers.get(job.customerId);
  return [date, context.members.get(memberId)?.name, job?.number, customer?.name];
}

/**
 * Labour is rounded once per employee and job. Each row holds the step in that running total, so
 * the column adds up to the report's figure.
 */
export function createTimesheetCsv({ timeEntries }: ReportEntries, context: CsvContext): string {
  const { currency, locale, labels } = context;
  const runningMinutes = new Map<string, number>();
  const finishedEntries = timeEntries.filter((entry) => entry.end !== null);

  const rows = sortByField(finishedEntries, 'start').map((entry) => {
    const minutes = calculateMinutes(entry);
    const key = `${entry.memberId} ${entry.jobId}`;
    const earlierMinutes = runningMinutes.get(key) ?? 0;
    runningMinutes.set(key, earlierMinutes + minutes);

    const rate = context.members.get(entry.memberId)?.hourlyRate ?? null;
    const cost =
      rate &&
      roundMoney(
        new Big(calculateLabourCost(earlierMinutes + minutes, rate, currency)).minus(
          calculateLabourCost(earlierMinutes, rate, currency),
        ),
        currency,
      );
    const decimals = [new Big(minutes).div(60).toFixed(4), rate, cost];
    return [
      ...getSharedCells(entry.date, entry.memberId, entry.jobId, context),
      formatDateTime(entry.start),
      formatDateTime(entry.end),
      minutes,
      ...decimals.map((value) => formatDecimalInput(value, locale)),
      entry.note,
    ];
  });

  const headers = [
    'Start',
    'End',
    'Minutes',
    'Hours',
    `Rate (${currency})`,
    `Labour (${currency})`,
  ];
  return serializeRows(
    [[...getSharedHeaders(context), ...headers, labels.note.singular], ...rows],
    locale,
  );
}

export function createMileageCsv({ trips }: ReportEntries, context: CsvContext): string {
  const { locale, labels } = context;
  const rows = sortByField(trips, 'startAt').map((trip) => {
    const vehicle = context.vehicles.get(trip.vehicleId);
    const decimals = [trip.startOdometer, trip.endOdometer, calculateDistance(trip)];
    return [
      ...getSharedCells(toCalendarDate(new Date(trip.startAt)), trip.memberId, trip.jobId, context),
      vehicle?.name,
      vehicle?.plate,
      formatDateTime(trip.startAt),
      formatDateTime(trip.endAt),
      ...decimals.map((value) => formatDecimalInput(value, locale)),
      trip.unit,
    ];
  });

  const headers = [
    'Plate',
    'Left',
    'Arrived',
    'Start odometer',
    'End odometer',
    'Distance',
    'Unit',
  ];
  return serializeRows(
    [[...getSharedHeaders(context), labels.vehicle.singular, ...headers], ...rows],
    locale,
  );
}

export function createMaterialsCsv({ materialLines }: ReportEntries, context: CsvContext): string {
  const { currency, locale, labels } = context;
  const rows = sortByField(materialLines, 'createdAt').map((line) => [
    ...getSharedCells(toCalendarDate(new Date(line.createdAt)), line.addedBy, line.jobId, context),
    line.name,
    formatDecimalInput(line.quantity, locale),
    line.unit,
    formatDecimalInput(line.unitPrice, locale),
    formatDecimalInput(calculateLineTotal(line, currency), locale),
  ]);

  const headers = ['Quantity', 'Unit', `Unit price (${currency})`, `Total (${currency})`];
  return serializeRows(
    [[...getSharedHeaders(context), labels.material.singular, ...headers], ...rows],
    locale,
  );
}
