import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useLabels } from '@/hooks/useLabels';
import { useRecords } from '@/hooks/useRecords';
import { sortByField } from '@/models/sorting';

/** The board's counts as of now, whatever the report's period. */
export const JobsByStatus = memo(function JobsByStatus(): ReactElement {
  const labels = useLabels();
  const jobs = useRecords('job');
  const statuses = useRecords('status');
  const rows = useMemo(
    () =>
      sortByField(statuses, 'order').map((status) => ({
        status,
        jobCount: jobs.filter((job) => job.statusId === status.id).length,
      })),
    [jobs, statuses],
  );

  return (
    <>
      <SectionHeading title={`${labels.job.plural} by status`} value="Now" />
      <Card style={styles.card}>
        {rows.map(({ status, jobCount }) => (
          <View key={status.id} style={styles.row}>
            <View style={styles.texts}>
              <Text variant="detail" style={styles.name}>
                {status.name}
              </Text>
              <Text variant="detail" weight="semibold" isNumeric>
                {jobCount}
              </Text>
            </View>
            <ProgressBar
              fraction={jobCount / Math.max(1, jobs.length)}
              color={status.isClosed ? 'success' : 'primaryFill'}
              accessibilityLabel={status.name}
            />
          </View>
        ))}
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  card: { gap: 14 },
  row: { gap: 6 },
  texts: { flexDirection: 'row', gap: 8 },
  name: { flex: 1 },
});
