import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useLabels } from '@/hooks/useLabels';
import { useLocale } from '@/hooks/useLocale';
import { useRecord } from '@/hooks/useRecord';
import { useWorkspace } from '@/hooks/useWorkspace';
import { formatDate, formatInstant } from '@/models/dateFormat';
import type { Job } from '@/models/records';
import { joinDetails } from '@/models/text';

/** The job's own fields, and whether the customer has signed. */
export function JobFacts({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();
  const labels = useLabels();
  const locale = useLocale();
  const { trackingEnabled, signatureEnabled } = useWorkspace();
  const assignee = useRecord('member', job.assigneeId);
  const creator = useRecord('member', job.createdBy);

  const facts = [
    [labels.item.singular, job.itemDetails],
    [labels.issue.singular, job.issue],
    [`Pinned ${labels.note.lower}`, job.notes],
    [labels.trackingNumber.singular, trackingEnabled && job.trackingNumber],
    [labels.deadline.singular, job.deadline && formatDate(job.deadline, 'weekdayAndDate', locale)],
    ['Assigned to', assignee?.name],
    ['Created', joinDetails(formatInstant(job.createdAt, 'date', locale), creator?.name)],
  ];

  return (
    <>
      <RowGroup>
        {facts.map(([title, value], index) =>
          value ? (
            <View key={index} style={styles.fact}>
              <Text variant="label" weight="regular" color="secondary">
                {title}
              </Text>
              <Text selectable>{value}</Text>
            </View>
          ) : null,
        )}
        <Button
          title="Edit details"
          icon="create-outline"
          variant="plain"
          isCompact
          onPress={() => navigation.navigate('JobEdit', { jobId: job.id })}
        />
      </RowGroup>
      {signatureEnabled && (
        <RowGroup>
          <ListRow
            icon={job.signedAt ? 'checkmark-circle-outline' : 'pencil'}
            tone={job.signedAt ? 'success' : 'primary'}
            title={job.signedAt ? 'Signed' : 'Not signed yet'}
            description={
              job.signedAt
                ? formatInstant(job.signedAt, 'dateAndTime', locale)
                : `Ask the ${labels.customer.lower} to sign`
            }
            onPress={() => navigation.navigate('Signature', { jobId: job.id })}
          />
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fact: { gap: 3, paddingVertical: 11 },
});
