import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import { ScrollContent } from '@/components/ui/ScrollContent';
import { useRecord } from '@/hooks/useRecord';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';

import { JobRecordsGate } from '../JobRecordsGate';
import { JobFacts } from './JobFacts';
import { JobHeaderCard } from './JobHeaderCard';
import { JobTotals } from './JobTotals';
import { QuickActions } from './QuickActions';

export function OverviewTab({ jobId }: { jobId: string }): ReactElement | null {
  const job = useRecord('job', jobId);
  const refreshProps = useSyncRefresh();
  if (!job) return null;
  return (
    <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
      <JobHeaderCard job={job} />
      <QuickActions jobId={jobId} />
      <JobRecordsGate jobId={jobId}>
        <JobTotals jobId={jobId} />
        <JobFacts job={job} />
      </JobRecordsGate>
    </ScrollContent>
  );
}
