import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useLastSyncedAt } from '@/hooks/useLastSyncedAt';
import { useLocale } from '@/hooks/useLocale';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useToday } from '@/hooks/useToday';
import { formatDay, formatInstant } from '@/models/dateFormat';
import { toCalendarDate } from '@/models/dates';

const SUMMARIES = {
  storageFull: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: 'The phone’s storage is full',
    message: 'Free up some space, then sync again.',
  },
  offline: {
    icon: 'cloud-offline-outline',
    tone: 'warning',
    title: 'You’re offline',
    message: 'Keep working. Everything is saved on this phone and is sent when you’re back online.',
  },
  rejected: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: 'Some changes weren’t accepted',
    message: 'They stay on this phone until they go through or you discard them.',
  },
  pending: {
    icon: 'cloud-upload-outline',
    tone: 'primary',
    title: 'Some changes are waiting',
    message: 'They’re saved on this phone, so you can keep working.',
  },
  synced: {
    icon: 'cloud-done-outline',
    tone: 'success',
    title: 'Everything is synced',
    message: 'All that you logged on this phone has reached your team.',
  },
} as const;

function getSummaryKey(status: ReturnType<typeof useSyncStatus>): keyof typeof SUMMARIES {
  if (status.hasStorageError) return 'storageFull';
  if (!status.isOnline) return 'offline';
  if (status.rejectedChangeCount > 0) return 'rejected';
  return status.pendingChangeCount > 0 ? 'pending' : 'synced';
}

export function SyncSummaryCard(): ReactElement {
  const locale = useLocale();
  const today = useToday();
  const status = useSyncStatus();
  const lastSyncedAt = useLastSyncedAt();
  const { refreshing, onRefresh } = useSyncRefresh();
  const { icon, tone, title, message } = SUMMARIES[getSummaryKey(status)];

  function formatSyncTime(time: Date): string {
    const day = formatDay(toCalendarDate(time), today, locale);
    return `${day}, ${formatInstant(time, 'time', locale)}`;
  }

  return (
    <Card style={styles.card}>
      <View aria-live="polite" style={styles.summary}>
        <IconTile icon={icon} tone={tone} size={60} isRound />
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text variant="detail" color="secondary" isCentered>
          {message}
        </Text>
      </View>
      <Button
        title="Sync now"
        icon="sync"
        variant="tinted"
        isLoading={refreshing}
        onPress={onRefresh}
      />
      {lastSyncedAt !== null && (
        <Text variant="caption" color="secondary" isCentered>
          Last synced: {formatSyncTime(new Date(lastSyncedAt))}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.space.gap, marginBottom: theme.space.gap },
  summary: { alignItems: 'center', gap: 6, paddingVertical: 6 },
}));
