import { openBrowserAsync, WebBrowserResultType } from 'expo-web-browser';

import { getPlan, type PlanDetails, restorePurchases } from '@/services/api/generated';
import type { ForegroundState } from '@/services/sync/ports';

import type { Billing, BillingContext } from './Billing';

/** Resolves when the browser closes. iOS reports that; on Android the app becomes active again. */
async function openCheckout(url: string, foregroundState: ForegroundState): Promise<void> {
  let unsubscribe = (): void => {};
  const returnToApp = new Promise<void>((resolve) => {
    unsubscribe = foregroundState.subscribe((isForeground) => isForeground && resolve());
  });
  try {
    const { type } = await openBrowserAsync(url);
    if (type === WebBrowserResultType.OPENED) await returnToApp;
  } finally {
    unsubscribe();
  }
}

/** Sells Pro through the checkout page that the server names. */
export function createHostedBilling({ client, foregroundState }: BillingContext): Billing {
  async function fetchPlan(): Promise<PlanDetails> {
    return (await getPlan({ client, throwOnError: true })).data;
  }

  return {
    getPlan: fetchPlan,
    async purchase() {
      const details = await fetchPlan();
      if (details.plan !== 'free' || details.checkoutUrl === null) return details;
      await openCheckout(details.checkoutUrl, foregroundState);
      return fetchPlan();
    },
    async restore() {
      return (await restorePurchases({ client, throwOnError: true })).data;
    },
  };
}
