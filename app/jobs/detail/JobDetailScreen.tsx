import { type ReactElement, useMemo } from 'react';

import { JobTabs } from '@/app/navigation/JobTabs';
import type { ScreenProps } from '@/app/navigation/routes';
import { Screen } from '@/components/Screen';
import { useLabels } from '@/hooks/useLabels';
import { useRecord } from '@/hooks/useRecord';
import { formatJobNumber } from '@/models/jobNumber';

import { JobToolbar } from './JobToolbar';
import { UnavailableJob } from './UnavailableJob';

/** Beside the toolbar, a longer label would push the job number out of the header. */
const MAX_TITLE_LABEL_LENGTH = 10;

export function JobDetailScreen({ route }: ScreenProps<'JobDetail'>): ReactElement {
  const { jobId } = route.params;
  const labels = useLabels();
  const job = useRecord('job', jobId);
  const tabs = useMemo(() => <JobTabs key={jobId} jobId={jobId} />, [jobId]);
  const jobNumber = formatJobNumber(job?.number ?? null);
  const label = labels.job.singular;
  const title = label.length > MAX_TITLE_LABEL_LENGTH ? jobNumber : `${label} ${jobNumber}`;

  if (!job || job.deletedAt !== null) {
    return (
      <Screen title={title}>
        <UnavailableJob job={job} />
      </Screen>
    );
  }
  return (
    <Screen title={title} headerRight={<JobToolbar job={job} />} hasOwnTabs>
      {tabs}
    </Screen>
  );
}
