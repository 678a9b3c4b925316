import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/toasts';
import { useAction } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLabels } from '@/hooks/useLabels';
import { listPlanFeatures, PLAN_NAMES } from '@/models/plans';

import { PlanCard } from './PlanCard';
import { useBilling } from './useBilling';
import { useRequestPlan } from './useRequestPlan';

export function ProOfferCard(): ReactElement {
  const labels = useLabels();
  const isOnline = useIsOnline();
  const { planQuery, purchase } = useBilling();
  const requestPlan = useRequestPlan();
  const [hasLeftCheckout, setHasLeftCheckout] = useState(false);
  const { checkoutUrl, contactEmail, proPrice } = planQuery.data ?? {};

  const upgrade = useAction(async () => {
    const { plan } = await purchase();
    if (plan === 'free') setHasLeftCheckout(true);
    else showToast({ message: `You’re on the ${PLAN_NAMES[plan]} plan.` });
  });

  const advice = contactEmail ? `Write to ${contactEmail}` : 'Ask your Jobslip provider';
  return (
    <PlanCard
      name={PLAN_NAMES.pro}
      caption={proPrice ?? 'For growing businesses'}
      features={listPlanFeatures('pro', labels)}
      isHighlighted
    >
      {checkoutUrl === null ? (
        <>
          <Notice message={`Online checkout isn’t set up. ${advice} to switch to Pro.`} />
          {contactEmail ? (
            <Button
              title="Ask for Pro"
              icon="mail-outline"
              onPress={() => requestPlan('pro', contactEmail)}
            />
          ) : null}
        </>
      ) : (
        <>
          {hasLeftCheckout && (
            <Notice message="If you’ve paid, Pro switches on by itself once the payment is confirmed. There’s no need to pay again." />
          )}
          <Button
            title="Upgrade to Pro"
            onPress={upgrade.run}
            isLoading={upgrade.isRunning}
            isDisabled={!isOnline}
          />
        </>
      )}
    </PlanCard>
  );
}
