import { Big } from 'big.js';

import { roundMoney, sumDecimals } from './money';
import type { DistanceUnit, Mileage } from './numberFormat';

interface TimeSpan {
  start: string;
  end: string | null;
}

interface PricedQuantity {
  quantity: string;
  unitPrice: string;
}

interface OdometerReadings {
  startOdometer: string;
  endOdometer: string | null;
  unit: DistanceUnit;
}

/** Records that are not deleted, from one job or from many. */
interface WorkRecords {
  timeEntries: readonly (TimeSpan & { jobId: string; memberId: string })[];
  materialLines: readonly PricedQuantity[];
  trips: readonly OdometerReadings[];
}

export interface Pricing {
  currency: string;
  /** Includes removed members, whose entries still count. */
  members: readonly { id: string; hourlyRate: string | null }[];
}

export interface MemberLabour {
  memberId: string;
  minutes: number;
  /** Null when the member has no hourly rate, which is different from a rate of 0. */
  cost: string | null;
}

/** Money is a decimal string in the currency's minor unit. */
export interface Totals {
  minutes: number;
  /** In the order of each member's first entry. */
  labourByMember: MemberLabour[];
  /** The cost of the members who have a rate; null when time is logged and none of them has one. */
  labourCost: string | null;
  /** True when `labourCost` and `totalCost` leave out the time of a member without a rate. */
  hasMissingRate: boolean;
  materialCost: string;
  mileage: Mileage;
  totalCost: string;
}

/** Returns whole minutes between the instants; 0 for a running timer. */
export function calculateMinutes({ start, end }: TimeSpan): number {
  return end === null ? 0 : Math.round((Date.parse(end) - Date.parse(start)) / 60_000);
}

export function sumMinutes(timeEntries: readonly TimeSpan[]): number {
  return timeEntries.reduce((sum, entry) => sum + calculateMinutes(entry), 0);
}

export function calculateLabourCost(minutes: number, hourlyRate: string, currency: string): string {
  return roundMoney(new Big(hourlyRate).times(minutes).div(60), currency);
}

export function calculateLineTotal(line: PricedQuantity, currency: string): string {
  return roundMoney(new Big(line.quantity).times(line.unitPrice), currency);
}

function sumMoney(amounts: readonly string[], currency: string): string {
  return roundMoney(sumDecimals(amounts), currency);
}

export function calculateMaterialCost(lines: readonly PricedQuantity[], currency: string): string {
  const lineTotals = lines.map((line) => calculateLineTotal(line, currency));
  return sumMoney(lineTotals, currency);
}

/** Returns the distance in the trip's unit; null for an open trip. */
export function calculateDistance({ startOdometer, endOdometer }: OdometerReadings): string | null {
  return endOdometer === null ? null : new Big(endOdometer).minus(startOdometer).toFixed();
}

export function calculateMileage(trips: readonly OdometerReadings[]): Mileage {
  const mileage: Mileage = {};
  for (const trip of trips) {
    const distance = calculateDistance(trip);
    if (distance === null) continue;
    mileage[trip.unit] = sumDecimals([mileage[trip.unit] ?? '0', distance]).toFixed();
  }
  return mileage;
}

/** Rounds once per member and job, so that a total over many jobs is the sum of their totals. */
function calculateLabourByMember(
  timeEntries: WorkRecords['timeEntries'],
  { currency, members }: Pricing,
): MemberLabour[] {
  const minutesByMemberAndJob = new Map<string, Map<string, number>>();
  for (const entry of timeEntries) {
    if (entry.end === null) continue;
    const minutesByJob = minutesByMemberAndJob.get(entry.memberId) ?? new Map<string, number>();
    minutesByJob.set(entry.jobId, (minutesByJob.get(entry.jobId) ?? 0) + calculateMinutes(entry));
    minutesByMemberAndJob.set(entry.memberId, minutesByJob);
  }
  return Array.from(minutesByMemberAndJob, ([memberId, minutesByJob]) => {
    const jobMinutes = Array.from(minutesByJob.values());
    const minutes = jobMinutes.reduce((sum, value) => sum + value, 0);
    const hourlyRate = members.find((member) => member.id === memberId)?.hourlyRate ?? null;
    if (hourlyRate === null) return { memberId, minutes, cost: null };
    const jobCosts = jobMinutes.map((value) => calculateLabourCost(value, hourlyRate, currency));
    return { memberId, minutes, cost: sumMoney(jobCosts, currency) };
  });
}

/** The one calculation behind the Overview, the printed ticket, reports and CSV files. */
export function calculateTotals(records: WorkRecords, pricing: Pricing): Totals {
  const { currency } = pricing;
  const labourByMember = calculateLabourByMember(records.timeEntries, pricing);
  const memberCosts = labourByMember.flatMap((labour) => labour.cost ?? []);
  const hasMissingRate = memberCosts.length < labourByMember.length;
  const materialCost = calculateMaterialCost(records.materialLines, currency);
  return {
    minutes: labourByMember.reduce((sum, labour) => sum + labour.minutes, 0),
    labourByMember,
    labourCost: hasMissingRate && memberCosts.length === 0 ? null : sumMoney(memberCosts, currency),
    hasMissingRate,
    materialCost,
    mileage: calculateMileage(records.trips),
    totalCost: sumMoney([...memberCosts, materialCost], currency),
  };
}
