import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useOpenOverlay } from '@/components/ui/overlays';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useDeadlineBadge } from '@/hooks/useDeadlineBadge';
import { useJobSummary } from '@/hooks/useJobSummary';
import { useLabels } from '@/hooks/useLabels';
import { useRecord } from '@/hooks/useRecord';
import { useRecordReader } from '@/hooks/useRecordReader';
import { useServices } from '@/hooks/useServices';
import { formatJobNumber } from '@/models/jobNumber';
import {
  describeJob,
  describeTaskProgress,
  describeWork,
  getFirstLine,
} from '@/models/describeJob';
import type { Job } from '@/models/records';

import { JobStatusSheet } from './JobStatusSheet';

/** Screen readers list this action, which does what the long press does. */
const ACCESSIBILITY_ACTIONS = [{ name: 'move', label: 'Move to another status' }];

interface JobCardProps {
  job: Job;
  /** For a list that mixes statuses. */
  showsStatus?: boolean;
}

/** A press opens the job, and a long press moves it to another status. */
export const JobCard = memo(function JobCard({ job, showsStatus }: JobCardProps): ReactElement {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const { haptics } = useServices();
  const reader = useRecordReader();
  const labels = useLabels();
  const customer = useRecord('customer', job.customerId);
  const assignee = useRecord('member', job.assigneeId);
  const status = useRecord('status', showsStatus ? job.statusId : null);
  const deadlineBadge = useDeadlineBadge(job);
  const summary = useJobSummary(job.id);

  const isWaiting = job.number === null;
  const work = describeWork(job);
  const address = getFirstLine(job.address);
  const taskProgress = summary.taskCount > 0 && describeTaskProgress(summary, labels.task);
  const avatar = assignee && <Avatar name={assignee.name} size={28} />;
  const spokenParts = [
    describeJob(job, customer),
    status?.name,
    isWaiting && 'Waiting',
    deadlineBadge?.text,
    work,
    address,
    taskProgress,
    assignee?.name,
  ];

  /** Lets the job open complete. If the read fails, its screen repeats it and shows the error. */
  function preloadRecords(): void {
    reader.readJobRecords(job.id).catch(() => undefined);
  }

  function openStatusSheet(): void {
    haptics.playFeedback('impact');
    openOverlay(<JobStatusSheet jobId={job.id} />);
  }

  return (
    <Card
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={openStatusSheet}
      onPressIn={preloadRecords}
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
      onLongPress={openStatusSheet}
      style={styles.card}
    >
      <View style={styles.header}>
        <View style={styles.title}>
          <Text variant="detail" weight="bold" color="primary" isNumeric>
            {formatJobNumber(job.number)}
          </Text>
          <Text weight="semibold" numberOfLines={2} style={styles.name}>
            {customer?.name}
          </Text>
        </View>
        {status && <Badge text={status.name} tone={status.isClosed ? 'success' : 'neutral'} />}
        {isWaiting && <Badge text="Waiting" icon="cloud-upload-outline" />}
        {deadlineBadge && <Badge {...deadlineBadge} />}
        {address === '' && !taskProgress && avatar}
      </View>
      {work !== '' && (
        <Text variant="detail" numberOfLines={2}>
          {work}
        </Text>
      )}
      {address !== '' && (
        <View style={styles.addressRow}>
          <Icon name="location-outline" size={15} />
          <Text variant="detail" color="secondary" numberOfLines={1} style={styles.fill}>
            {address}
          </Text>
          {!taskProgress && avatar}
        </View>
      )}
      {taskProgress && (
        <View style={styles.progressRow}>
          <View style={styles.fill}>
            <ProgressBar
              fraction={summary.doneTaskCount / summary.taskCount}
              accessibilityLabel={taskProgress}
            />
          </View>
          <Text variant="detail" color="secondary" isNumeric>
            {summary.doneTaskCount}/{summary.taskCount}
          </Text>
          {avatar}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create((theme) => ({
  card: { gap: 5 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  title: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 8,
    flexGrow: 1,
    flexShrink: 1,
  },
  name: { flexShrink: 1 },
  addressRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: theme.space.gap, marginTop: 2 },
  fill: { flex: 1 },
}));
