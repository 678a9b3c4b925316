import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MaterialSheet } from '@/app/jobs/materials/MaterialSheet';
import { TimeEntrySheet } from '@/app/jobs/time/TimeEntrySheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useOpenOverlay } from '@/components/ui/overlays';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useJobTitle } from '@/hooks/useJobTitle';
import { useLabels } from '@/hooks/useLabels';
import { getFirstLine } from '@/models/describeJob';
import type { Job } from '@/models/records';

const INITIAL_JOB_COUNT = 5;
const PAGE_SIZE = 20;

/** The open jobs assigned to the current member on which they logged nothing today. */
export function UnloggedJobs({ jobs }: { jobs: readonly Job[] }): ReactElement | null {
  const [visibleCount, setVisibleCount] = useState(INITIAL_JOB_COUNT);
  if (jobs.length === 0) return null;
  return (
    <>
      <SectionHeading title="Assigned to you, nothing logged today" />
      <RowGroup>
        {jobs.slice(0, visibleCount).map((job) => (
          <UnloggedJobRow key={job.id} job={job} />
        ))}
        {jobs.length > visibleCount && (
          <Button
            title={`Show ${Math.min(PAGE_SIZE, jobs.length - visibleCount)} more`}
            variant="plain"
            isCompact
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </>
  );
}

function UnloggedJobRow({ job }: { job: Job }): ReactElement {
  const labels = useLabels();
  const jobTitle = useJobTitle(job.id);
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  return (
    <View style={styles.row}>
      <View style={styles.job}>
        <ListRow
          title={jobTitle}
          description={getFirstLine(job.itemDetails ?? job.issue)}
          trailing={null}
          onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
        />
      </View>
      <IconButton
        icon="cube-outline"
        isTinted
        accessibilityLabel={`Add ${labels.material.lower} to ${jobTitle}`}
        onPress={() => openOverlay(<MaterialSheet jobId={job.id} />)}
      />
      <IconButton
        icon="time-outline"
        isTinted
        accessibilityLabel={`Log ${labels.time.lower} on ${jobTitle}`}
        onPress={() => openOverlay(<TimeEntrySheet jobId={job.id} />)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  job: { flex: 1 },
});
