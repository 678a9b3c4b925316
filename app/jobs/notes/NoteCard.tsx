import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { UnsentMark } from '@/app/jobs/EntryValue';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useOpenOverlay } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import { useLabels } from '@/hooks/useLabels';
import { useLocale } from '@/hooks/useLocale';
import { useRecord } from '@/hooks/useRecord';
import { useToday } from '@/hooks/useToday';
import { formatDay, formatInstant } from '@/models/dateFormat';
import { toCalendarDate } from '@/models/dates';
import { canChangeEntry } from '@/models/entryPermissions';
import type { Note } from '@/models/records';
import { joinDetails } from '@/models/text';

import { NoteSheet } from './NoteSheet';

export function NoteCard({ note }: { note: Note }): ReactElement {
  const labels = useLabels();
  const locale = useLocale();
  const today = useToday();
  const currentMember = useCurrentMember();
  const authorName = useRecord('member', note.createdBy)?.name ?? '';
  const openOverlay = useOpenOverlay();
  const createdAt = new Date(note.createdAt);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Avatar name={authorName} />
        <View style={styles.author}>
          <Text weight="semibold">{authorName}</Text>
          <Text variant="caption" color="secondary">
            {joinDetails(
              formatDay(toCalendarDate(createdAt), today, locale),
              formatInstant(createdAt, 'time', locale),
            )}
          </Text>
        </View>
        <UnsentMark recordId={note.id} />
        {canChangeEntry(currentMember, note) && (
          <IconButton
            icon="create-outline"
            color="secondary"
            accessibilityLabel={`Edit ${labels.note.lower} by ${authorName}`}
            onPress={() => openOverlay(<NoteSheet jobId={note.jobId} note={note} />)}
          />
        )}
      </View>
      <Text selectable>{note.text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: 6, paddingTop: theme.space.gap },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.gap,
    minHeight: theme.touchTarget,
    marginRight: -8,
  },
  author: { flex: 1 },
}));
