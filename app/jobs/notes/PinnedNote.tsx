import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { TextSheet } from '@/app/jobs/TextSheet';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useOpenOverlay } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { useLabels } from '@/hooks/useLabels';
import { useRecord } from '@/hooks/useRecord';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { getFieldErrors } from '@/models/formErrors';
import { trimToNull } from '@/models/text';
import { JobFieldsSchema } from '@/services/api/generated/schemas.gen';

const PROMPT = 'Gate codes, parking, who to ask for…';

/** `Job.notes`: the one text that stays on top and that every member edits. */
export function PinnedNote({ jobId }: { jobId: string }): ReactElement {
  const labels = useLabels();
  const pinnedText = useRecord('job', jobId)?.notes ?? '';
  const writer = useRecordWriter();
  const openOverlay = useOpenOverlay();
  const title = `Pinned ${labels.note.lower}`;

  function openSheet(): void {
    openOverlay(
      <TextSheet
        title={title}
        label={labels.note.singular}
        initialText={pinnedText}
        placeholder={PROMPT}
        hint="Stays on top. Anyone on the team can change it."
        isMultiline
        shouldFocus={pinnedText === ''}
        validate={(notes) => getFieldErrors(JobFieldsSchema, { notes }).notes}
        onSave={(text) => writer.updateRecord('job', jobId, { notes: trimToNull(text) })}
      />,
    );
  }

  return (
    <Card onPress={openSheet} style={[styles.card, pinnedText !== '' && styles.filledCard]}>
      <View style={styles.titleRow}>
        <Icon name="bookmark" size={16} color="primary" />
        <Text variant="label" color="primary" style={styles.title}>
          {title}
        </Text>
        <Icon name="create-outline" size={18} color="primary" />
      </View>
      <Text color={pinnedText ? 'text' : 'secondary'}>{pinnedText || PROMPT}</Text>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: 6, marginBottom: theme.space.gap },
  filledCard: { backgroundColor: theme.colors.primaryTint },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
}));
