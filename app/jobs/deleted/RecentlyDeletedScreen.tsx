import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { useLabels } from '@/hooks/useLabels';
import { useDeletedRecords } from '@/hooks/useRecords';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import type { Job } from '@/models/records';
import { sortByField } from '@/models/sorting';

import { DeletedJobRow } from './DeletedJobRow';
import { useRestoreJob } from './useRestoreJob';

function isDeleted(job: Job): job is Job & { deletedAt: string } {
  return job.deletedAt !== null;
}

export function RecentlyDeletedScreen(): ReactElement {
  const labels = useLabels();
  const restoreJob = useRestoreJob();
  const refreshProps = useSyncRefresh();
  const deletedJobs = useDeletedRecords('job');
  const jobs = useMemo(
    () => sortByField(deletedJobs.filter(isDeleted), 'deletedAt').reverse(),
    [deletedJobs],
  );
  const explanation = `Restored ${labels.job.lowerPlural} come back with everything that was logged on them.`;

  return (
    <Screen title="Recently deleted">
      <List
        data={jobs}
        keyExtractor={(job) => job.id}
        renderItem={({ item }) => <DeletedJobRow job={item} onRestore={restoreJob} />}
        ListHeaderComponent={
          jobs.length > 0 ? (
            <Text variant="detail" color="secondary" style={styles.explanation}>
              {explanation}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="trash-outline"
            title={`No deleted ${labels.job.lowerPlural}`}
            message="If one is deleted by mistake, you can restore it here."
          />
        }
        {...refreshProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  explanation: { paddingHorizontal: 4, paddingBottom: theme.space.gutter },
}));
