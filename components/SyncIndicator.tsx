import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useHasFailedUpload } from '@/hooks/useUploadState';

const APPEARANCES = {
  storageFull: { text: 'Not synced', icon: 'alert-circle-outline', color: 'danger' },
  offline: { text: 'Offline', icon: 'cloud-offline-outline', color: 'warning' },
  notSent: { text: 'Not sent', icon: 'alert-circle-outline', color: 'danger' },
  syncing: { text: 'Syncing', icon: 'cloud-upload-outline', color: 'primary' },
  synced: { text: 'Synced', icon: 'cloud-done-outline', color: 'success' },
} as const;

function getSyncState(
  status: ReturnType<typeof useSyncStatus>,
  hasFailedUpload: boolean,
): keyof typeof APPEARANCES {
  if (status.hasStorageError) return 'storageFull';
  if (!status.isOnline) return 'offline';
  if (status.rejectedChangeCount > 0 || hasFailedUpload) return 'notSent';
  return status.pendingChangeCount > 0 || status.isSyncing ? 'syncing' : 'synced';
}

/** The connection state at the right of the header. */
export function SyncIndicator(): ReactElement {
  const navigation = useNavigation();
  const { text, icon, color } = APPEARANCES[getSyncState(useSyncStatus(), useHasFailedUpload())];
  return (
    <Touchable
      aria-label={text}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.button}
    >
      <Icon name={icon} size={19} color={color} />
      <Text variant="label" color={color} maxFontSizeMultiplier={1.2}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 8 },
});
