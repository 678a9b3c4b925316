import { FREE_JOB_LIMIT } from './jobLimit';
import type { Labels } from './labels';
import type { Workspace } from './records';

type Plan = Workspace['plan'];

const PRO_SEAT_LIMIT = 25;

export const PLAN_NAMES: Record<Plan, string> = { free: 'Free', pro: 'Pro', custom: 'Custom' };

export interface PlanUsage {
  plan: Plan;
  jobCount: number;
  /** Null on a paid plan. */
  jobLimit: number | null;
  seatCount: number;
  seatLimit: number;
}

export type LimitReason = 'jobLimit' | 'seatLimit';

export function listPlanFeatures(plan: 'pro' | 'custom', { job, employee }: Labels): string[] {
  return plan === 'pro'
    ? [
        `Unlimited ${job.lowerPlural}`,
        `${PRO_SEAT_LIMIT} seats for you and your ${employee.lowerPlural}`,
        `Everyone logs to the same ${job.lowerPlural}, live`,
        'One subscription for the whole company',
      ]
    : ['Everything in Pro', `More than ${PRO_SEAT_LIMIT} seats, sized to your team`];
}

/** Says which limit stopped the user, or returns null once that limit no longer applies. */
export function describeLimit(
  reason: LimitReason,
  usage: PlanUsage,
  labels: Labels,
): string | null {
  const { job, employee } = labels;
  if (reason === 'jobLimit') {
    if (usage.jobLimit === null || usage.jobCount < usage.jobLimit) return null;
    return `The free plan holds ${FREE_JOB_LIMIT} ${job.lowerPlural}, and it’s full. The ones you have stay editable.`;
  }
  if (usage.plan === 'free') return `Adding ${employee.lowerPlural} needs the Pro plan.`;
  if (usage.seatCount < usage.seatLimit) return null;
  return `All ${usage.seatLimit} seats are taken. Remove someone, or ask for a custom plan with more seats.`;
}
