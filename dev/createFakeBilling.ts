import { submitPurchase } from '@/services/api/generated';
import type { Billing, BillingContext } from '@/services/billing/Billing';
import { createHostedBilling } from '@/services/billing/createHostedBilling';

/** Buys Pro for nothing, with a receipt that only the development server accepts. */
export function createFakeBilling(context: BillingContext): Billing {
  const { client, workspaceId } = context;
  return {
    ...createHostedBilling(context),
    async purchase() {
      const body = { store: 'appStore', receipt: `fake-receipt:${workspaceId}` } as const;
      return (await submitPurchase({ client, body, throwOnError: true })).data;
    },
  };
}
