import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useLabels } from '@/hooks/useLabels';
import { useDeletedRecords } from '@/hooks/useRecords';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';

export function EmptyBoard({ onCreateJob }: { onCreateJob: () => void }): ReactElement {
  const navigation = useNavigation();
  const { job, time, material, photo } = useLabels();
  const hasDeletedJobs = useDeletedRecords('job').length > 0;
  return (
    <ScrollContent hasFloatingButton refreshControl={<RefreshControl {...useSyncRefresh()} />}>
      <EmptyState
        icon="clipboard-outline"
        title={`No ${job.lowerPlural} yet – create your first.`}
        message={`Keep ${time.lowerPlural}, ${material.lowerPlural} and ${photo.lowerPlural} in one place, with or without signal.`}
      >
        <Button title={`Create ${job.lower}`} icon="add" onPress={onCreateJob} />
        {hasDeletedJobs && (
          <Button
            title="Recently deleted"
            variant="plain"
            onPress={() => navigation.navigate('RecentlyDeleted')}
          />
        )}
      </EmptyState>
    </ScrollContent>
  );
}
