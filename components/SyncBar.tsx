import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Tone } from '@/constants/theme';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { CHANGE_NOUN, formatCount } from '@/models/labels';

function getMessage(status: ReturnType<typeof useSyncStatus>): { text: string; tone: Tone } | null {
  if (status.hasStorageError) return { text: 'The phone’s storage is full', tone: 'danger' };
  if (!status.isOnline) {
    const count = status.pendingChangeCount;
    const changes = count === 0 ? 'no changes' : formatCount(count, CHANGE_NOUN);
    return { text: `Offline – ${changes} pending`, tone: 'warning' };
  }
  if (status.rejectedChangeCount > 0) {
    const changes = formatCount(status.rejectedChangeCount, CHANGE_NOUN);
    return { text: `Needs attention – ${changes} not sent`, tone: 'danger' };
  }
  return null;
}

/** The bar below the header while work cannot be sent. */
export function SyncBar(): ReactElement | null {
  const navigation = useNavigation();
  const message = getMessage(useSyncStatus());
  if (!message) return null;
  return (
    <Touchable onPress={() => navigation.navigate('SyncStatus')} style={styles.bar(message.tone)}>
      <Text variant="detail" weight="semibold" color={message.tone} style={styles.text}>
        {message.text}
      </Text>
      <Icon name="chevron-forward" size={18} color={message.tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: (tone: Tone) => ({
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: theme.space.card,
    paddingVertical: 6,
    backgroundColor: theme.colors[`${tone}Tint`],
  }),
  text: { flex: 1 },
}));
