import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Badge } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/Touchable';
import { useSyncActions } from '@/hooks/useSyncActions';
import { useUploadState } from '@/hooks/useUploadState';

/** Shows an unfinished upload, and retries a failed one when pressed. */
export function UploadBadge({ address }: { address: string }): ReactElement | null {
  const uploadState = useUploadState(address);
  const { retryUpload } = useSyncActions();
  if (uploadState === 'uploaded') return null;
  if (uploadState === 'failed') {
    return (
      <Touchable
        aria-label="Upload failed. Retry"
        onPress={() => retryUpload(address)}
        style={styles.container}
      >
        <Badge text="Retry" tone="danger" icon="refresh" />
      </Touchable>
    );
  }
  const text = uploadState === 'uploading' ? 'Sending' : 'Waiting';
  return (
    <View pointerEvents="none" style={styles.container}>
      <Badge text={text} icon="cloud-upload-outline" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end', alignItems: 'flex-start', padding: 6 },
});
