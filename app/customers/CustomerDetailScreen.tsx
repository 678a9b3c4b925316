import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ScreenProps } from '@/app/navigation/routes';
import { JobCard } from '@/components/JobCard';
import { Screen } from '@/components/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useRunAction } from '@/hooks/useAction';
import { useLabels } from '@/hooks/useLabels';
import { useRecord } from '@/hooks/useRecord';
import { useRecords } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useStartNewJob } from '@/hooks/useStartNewJob';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { sortByField } from '@/models/sorting';

import { CustomerActions } from './CustomerActions';
import { CustomerProfile } from './CustomerProfile';

export function CustomerDetailScreen({ route }: ScreenProps<'CustomerDetail'>): ReactElement {
  const { customerId } = route.params;
  const labels = useLabels();
  const writer = useRecordWriter();
  const runAction = useRunAction();
  const startNewJob = useStartNewJob();
  const refreshProps = useSyncRefresh();
  const customer = useRecord('customer', customerId);
  const allJobs = useRecords('job');
  const jobs = useMemo(() => {
    const customerJobs = allJobs.filter((job) => job.customerId === customerId);
    return sortByField(customerJobs, 'createdAt').reverse();
  }, [allJobs, customerId]);

  if (!customer || customer.deletedAt !== null) {
    return (
      <Screen title={labels.customer.singular}>
        <ScrollContent>
          <EmptyState
            icon="trash-outline"
            tone="warning"
            title={`This ${labels.customer.lower} was deleted`}
            message={customer?.name}
          >
            {customer && (
              <Button
                title="Restore"
                onPress={() => runAction(() => writer.restoreRecord('customer', customerId))}
              />
            )}
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      title={labels.customer.singular}
      headerRight={<CustomerActions customer={customer} jobCount={jobs.length} />}
    >
      <List
        data={jobs}
        keyExtractor={(job) => job.id}
        renderItem={({ item }) => <JobCard job={item} showsStatus />}
        ListHeaderComponent={
          <View style={styles.header}>
            <CustomerProfile customer={customer} />
            <Button
              title={`New ${labels.job.lower}`}
              icon="add"
              onPress={() => startNewJob(customerId)}
            />
            <SectionHeading title={labels.job.plural} value={String(jobs.length || '')} />
          </View>
        }
        ListEmptyComponent={
          <Text variant="detail" color="secondary" isCentered style={styles.emptyText}>
            No {labels.job.lowerPlural} for this {labels.customer.lower} yet.
          </Text>
        }
        {...refreshProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.space.gap, paddingBottom: theme.space.gap },
  emptyText: { paddingVertical: 24 },
}));
