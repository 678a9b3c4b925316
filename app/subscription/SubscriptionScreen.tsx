import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { Screen } from '@/components/Screen';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useIsOwner } from '@/hooks/useIsOwner';
import { useLabels } from '@/hooks/useLabels';
import { useRecords } from '@/hooks/useRecords';
import { describeLimit } from '@/models/plans';

import { CurrentPlanCard } from './CurrentPlanCard';
import { OwnerPlans } from './OwnerPlans';
import { usePlanUsage } from './usePlanUsage';

export function SubscriptionScreen({ route }: ScreenProps<'Subscription'>): ReactElement {
  const labels = useLabels();
  const usage = usePlanUsage();
  const isOwner = useIsOwner();
  const owner = useRecords('member').find((member) => member.role === 'owner');
  const reason = route.params?.reason;
  const limitMessage = reason && describeLimit(reason, usage, labels);

  return (
    <Screen title="Subscription">
      <ScrollContent>
        {limitMessage ? <Notice tone="warning" message={limitMessage} /> : null}
        {isOwner ? (
          <OwnerPlans />
        ) : (
          <>
            <Notice
              icon="person-outline"
              message={`Only the owner can change the plan. Ask ${owner?.name ?? 'them'}.`}
            />
            <CurrentPlanCard />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
