import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import { useLocale } from '@/hooks/useLocale';
import { useRecord } from '@/hooks/useRecord';
import { formatInstant } from '@/models/dateFormat';
import { canDeleteJob } from '@/models/jobPermissions';
import { describeJob, describeWork } from '@/models/describeJob';
import type { Job } from '@/models/records';

interface DeletedJobRowProps {
  job: Job & { deletedAt: string };
  onRestore: (job: Job) => void;
}

export function DeletedJobRow({ job, onRestore }: DeletedJobRowProps): ReactElement {
  const locale = useLocale();
  const title = describeJob(job, useRecord('customer', job.customerId));
  const canRestore = canDeleteJob(job, useCurrentMember());
  const work = describeWork(job);
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text weight="semibold">{title}</Text>
        {work !== '' && (
          <Text variant="detail" numberOfLines={2}>
            {work}
          </Text>
        )}
        <Text variant="caption" color="secondary">
          Deleted {formatInstant(job.deletedAt, 'dateAndTime', locale)}
        </Text>
        {!canRestore && (
          <Text variant="caption" color="secondary">
            Only the owner or its creator can restore it.
          </Text>
        )}
      </View>
      {canRestore && (
        <Button
          title="Restore"
          accessibilityLabel={`Restore ${title}`}
          variant="tinted"
          isCompact
          onPress={() => onRestore(job)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: theme.space.gap },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 160 * runtime.fontScale, gap: 3 },
}));
