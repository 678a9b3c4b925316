import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { JobTabParams } from '@/app/navigation/routes';
import { TotalsTiles } from '@/components/TotalsTiles';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useJobRecords } from '@/hooks/useJobRecords';
import { useJobSummary } from '@/hooks/useJobSummary';
import { useLabels } from '@/hooks/useLabels';
import { useLocale } from '@/hooks/useLocale';
import { usePricing } from '@/hooks/usePricing';
import { describeTaskProgress } from '@/models/describeJob';
import { formatMoney } from '@/models/money';
import { calculateTotals } from '@/models/totals';

import { MissingRateNotice } from './MissingRateNotice';

const TABS_BY_TILE = {
  hours: 'Time',
  labour: 'Time',
  materials: 'Materials',
  mileage: 'Trips',
} as const;

/** The tiles of hours, labour, materials and mileage, then the total and the task progress. */
export function JobTotals({ jobId }: { jobId: string }): ReactElement {
  const navigation = useNavigation<NavigationProp<JobTabParams>>();
  const labels = useLabels();
  const locale = useLocale();
  const pricing = usePricing();
  const { timeEntry: timeEntries, materialLine: materialLines, trip: trips } = useJobRecords(jobId);
  const summary = useJobSummary(jobId);
  const totals = useMemo(
    () => calculateTotals({ timeEntries, materialLines, trips }, pricing),
    [timeEntries, materialLines, trips, pricing],
  );

  const hasRunningTimer = timeEntries.some(({ end }) => end === null);
  const hasOpenTrip = trips.some(({ endAt }) => endAt === null);
  const taskProgress = describeTaskProgress(summary, labels.task);

  return (
    <>
      <TotalsTiles
        totals={totals}
        notes={{
          hours: hasRunningTimer ? 'Timer still running' : undefined,
          mileage: hasOpenTrip ? `${labels.trip.singular} still open` : undefined,
        }}
        onPressTile={(tile) => navigation.navigate(TABS_BY_TILE[tile])}
      />
      <Card>
        <View style={styles.row}>
          <Text weight="semibold" style={styles.fill}>
            Total cost
          </Text>
          <Text variant="title">{formatMoney(totals.totalCost, pricing.currency, locale)}</Text>
        </View>
        {summary.taskCount > 0 && (
          <Touchable
            aria-label={taskProgress}
            onPress={() => navigation.navigate('Tasks')}
            style={[styles.row, styles.progress]}
          >
            <View style={styles.fill}>
              <ProgressBar
                fraction={summary.doneTaskCount / summary.taskCount}
                accessibilityLabel={taskProgress}
              />
            </View>
            <Text variant="detail" color="secondary">
              {taskProgress}
            </Text>
          </Touchable>
        )}
      </Card>
      <MissingRateNotice labourByMember={totals.labourByMember} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: theme.space.gap },
  fill: { flexGrow: 1, minWidth: 90 },
  progress: {
    alignContent: 'center',
    rowGap: 6,
    paddingVertical: 12,
    marginTop: -4,
    marginBottom: -12,
  },
}));
