import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useSyncActions } from '@/hooks/useSyncActions';
import { useUploadState } from '@/hooks/useUploadState';
import type { UnsentChange } from '@/services/sync/listUnsentChanges';

import { ChangeSummary } from './ChangeSummary';

const UPLOAD_BADGES = {
  pending: { text: 'Waiting to upload', icon: 'cloud-upload-outline' },
  uploading: { text: 'Uploading', icon: 'cloud-upload-outline' },
  failed: { text: 'Upload failed', icon: 'alert-circle-outline', tone: 'danger' },
} as const;

export function PendingChangeCard({ change }: { change: UnsentChange }): ReactElement {
  const { mediaAddress } = change;
  const { retryUpload } = useSyncActions();
  const uploadState = useUploadState(mediaAddress);
  return (
    <Card>
      <ChangeSummary change={change}>
        {mediaAddress && uploadState !== 'uploaded' ? (
          <View style={styles.upload}>
            <Badge {...UPLOAD_BADGES[uploadState]} />
            {uploadState === 'failed' && (
              <Button
                title="Retry upload"
                icon="refresh"
                variant="plain"
                isCompact
                onPress={() => retryUpload(mediaAddress)}
              />
            )}
          </View>
        ) : null}
      </ChangeSummary>
    </Card>
  );
}

const styles = StyleSheet.create({
  upload: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4, marginTop: 4 },
});
