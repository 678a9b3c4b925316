import type { ReactElement } from 'react';

import { OfflineNotice } from '@/components/OfflineNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toasts';
import { useConfirm } from '@/components/ui/useConfirm';
import { useAction } from '@/hooks/useAction';
import { useDescribeError } from '@/hooks/useDescribeError';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLabels } from '@/hooks/useLabels';
import { useWorkspace } from '@/hooks/useWorkspace';
import { listPlanFeatures, PLAN_NAMES } from '@/models/plans';

import { CurrentPlanCard } from './CurrentPlanCard';
import { PlanCard } from './PlanCard';
import { ProOfferCard } from './ProOfferCard';
import { useBilling } from './useBilling';
import { useRequestPlan } from './useRequestPlan';

/** The current plan, the plans above it, and Restore. */
export function OwnerPlans(): ReactElement {
  const labels = useLabels();
  const { plan } = useWorkspace();
  const isOnline = useIsOnline();
  const { planQuery, restore } = useBilling();
  const requestPlan = useRequestPlan();
  const describeError = useDescribeError();
  const confirm = useConfirm();
  const contactEmail = planQuery.data?.contactEmail;

  const restorePurchase = useAction(async () => {
    const details = await restore();
    if (details.plan !== 'free') {
      return showToast({ message: `Your ${PLAN_NAMES[details.plan]} plan is active.` });
    }
    await confirm({
      title: 'Nothing to restore',
      message: 'We found no active subscription for this company.',
      confirmTitle: 'OK',
      cancelTitle: null,
    });
  });

  return (
    <>
      <OfflineNotice action="Changing or restoring a plan" />
      {isOnline && planQuery.isError && (
        <Notice tone="danger" message={describeError(planQuery.error)}>
          <Button
            title="Try again"
            variant="plain"
            tone="danger"
            isCompact
            isLoading={planQuery.isFetching}
            onPress={planQuery.refetch}
          />
        </Notice>
      )}
      <CurrentPlanCard expiresAt={planQuery.data?.expiresAt} />
      {plan === 'free' && <ProOfferCard />}
      <PlanCard
        name={plan === 'custom' ? 'More seats' : PLAN_NAMES.custom}
        caption="On request"
        features={
          plan === 'custom'
            ? ['Your plan can grow with your team']
            : listPlanFeatures('custom', labels)
        }
      >
        {contactEmail === null ? (
          <Text variant="detail" color="secondary">
            Ask your Jobslip provider to arrange it.
          </Text>
        ) : (
          <Button
            title={plan === 'custom' ? 'Request more seats' : 'Request a custom plan'}
            variant="tinted"
            icon="mail-outline"
            isLoading={planQuery.isLoading}
            isDisabled={contactEmail === undefined}
            onPress={() => contactEmail && requestPlan('custom', contactEmail)}
          />
        )}
      </PlanCard>
      <Button
        title="Restore purchase"
        variant="plain"
        onPress={restorePurchase.run}
        isLoading={restorePurchase.isRunning}
        isDisabled={!isOnline}
      />
    </>
  );
}
