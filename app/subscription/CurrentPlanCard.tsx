import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useLabels } from '@/hooks/useLabels';
import { useLocale } from '@/hooks/useLocale';
import { formatInstant } from '@/models/dateFormat';
import { describeJobUsage } from '@/models/jobLimit';
import { formatCount } from '@/models/labels';
import { PLAN_NAMES } from '@/models/plans';

import { PlanCard } from './PlanCard';
import { usePlanUsage } from './usePlanUsage';

/** `expiresAt` is the end of the period paid through a store. */
export function CurrentPlanCard({ expiresAt }: { expiresAt?: string | null }): ReactElement {
  const labels = useLabels();
  const locale = useLocale();
  const { plan, jobCount, jobLimit, seatCount, seatLimit } = usePlanUsage();
  const isPaid = jobLimit === null;
  const features = isPaid
    ? [`Unlimited ${labels.job.lowerPlural} · ${formatCount(jobCount, labels.job)} so far`]
    : [];

  return (
    <PlanCard
      name={`${PLAN_NAMES[plan]} plan`}
      caption="Your plan"
      isHighlighted={isPaid}
      features={features}
    >
      {isPaid ? (
        <Meter text={`${seatCount} of ${seatLimit} seats used`} fraction={seatCount / seatLimit} />
      ) : (
        <>
          <Meter text={describeJobUsage(jobCount, labels)} fraction={jobCount / jobLimit} />
          <Text variant="detail" color="secondary">
            {seatCount > seatLimit
              ? `${seatCount} seats in use. Everyone keeps their access, but nobody can be added.`
              : 'One seat, for the owner.'}
          </Text>
        </>
      )}
      {expiresAt ? (
        <Text variant="detail" color="secondary">
          Paid until {formatInstant(expiresAt, 'date', locale)}. Change or cancel it in the store
          where you bought it.
        </Text>
      ) : null}
    </PlanCard>
  );
}

function Meter({ text, fraction }: { text: string; fraction: number }): ReactElement {
  return (
    <View style={styles.meter}>
      <Text variant="detail" weight="semibold">
        {text}
      </Text>
      <ProgressBar
        fraction={fraction}
        accessibilityLabel={text}
        color={fraction >= 1 ? 'warning' : 'primaryFill'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: 8 },
});
