import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useJobRecords } from '@/hooks/useJobRecords';
import { useLabels } from '@/hooks/useLabels';

interface JobRecordsGateProps {
  jobId: string;
  children: ReactNode;
}

/** Shows `children` once the job's child records are read from storage. */
export function JobRecordsGate({ jobId, children }: JobRecordsGateProps): ReactElement {
  const { isLoading, error } = useJobRecords(jobId);
  const labels = useLabels();
  if (error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={`This ${labels.job.lower} couldn’t be read`}
        message="Nothing is lost. Go back and open it again."
      />
    );
  }
  return isLoading ? <LoadingState /> : <>{children}</>;
}
