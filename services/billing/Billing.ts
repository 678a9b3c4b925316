import type { PlanDetails } from '@/services/api/generated';
import type { Client } from '@/services/api/generated/client';
import type { ForegroundState } from '@/services/sync/ports';

/** Each method is for the owner, needs a connection, and resolves to the server's current plan. */
export interface Billing {
  getPlan(): Promise<PlanDetails>;
  /** Resolves when the owner returns from checkout, whether or not they paid. */
  purchase(): Promise<PlanDetails>;
  restore(): Promise<PlanDetails>;
}

export interface BillingContext {
  client: Client;
  workspaceId: string;
  foregroundState: ForegroundState;
}

export type CreateBilling = (context: BillingContext) => Billing;
