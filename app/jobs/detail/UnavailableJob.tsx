import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import { useLabels } from '@/hooks/useLabels';
import { canDeleteJob } from '@/models/jobPermissions';
import type { Job } from '@/models/records';

import { useRestoreJob } from '../deleted/useRestoreJob';

/** Stands for a job that was deleted, or whose unsent creation was discarded (`job` undefined). */
export function UnavailableJob({ job }: { job: Job | undefined }): ReactElement {
  const navigation = useNavigation();
  const labels = useLabels();
  const member = useCurrentMember();
  const restoreJob = useRestoreJob();
  const canRestore = job !== undefined && canDeleteJob(job, member);
  const restoreHint = canRestore
    ? 'Everything logged on it is kept, and comes back if you restore it.'
    : 'Everything logged on it is kept. The owner or its creator can restore it.';
  return (
    <ScrollContent>
      <EmptyState
        icon="trash-outline"
        tone="warning"
        title={`This ${labels.job.lower} ${job ? 'was deleted' : 'no longer exists'}`}
        message={job && restoreHint}
      >
        {canRestore && <Button title="Restore" onPress={() => restoreJob(job)} />}
        <Button title="Go back" variant="plain" onPress={navigation.goBack} />
      </EmptyState>
    </ScrollContent>
  );
}
