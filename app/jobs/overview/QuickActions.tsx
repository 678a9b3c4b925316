import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/ui/Button';
import { useOpenOverlay } from '@/components/ui/overlays';
import { useLabels } from '@/hooks/useLabels';
import { useTimer } from '@/hooks/useTimer';

import { MaterialSheet } from '../materials/MaterialSheet';
import { useAddPhotos } from '../photos/useAddPhotos';

export function QuickActions({ jobId }: { jobId: string }): ReactElement {
  const labels = useLabels();
  const openOverlay = useOpenOverlay();
  const { runningTimer, startTimer, stopTimer } = useTimer();
  const { openAddPhotoSheet, preparingCount } = useAddPhotos(jobId);
  const isTiming = runningTimer?.jobId === jobId;
  const sharedProps = { variant: 'tinted', isCompact: true, style: styles.action } as const;

  return (
    <View style={styles.row}>
      <Button
        {...sharedProps}
        title={isTiming ? 'Stop timer' : 'Start timer'}
        icon={isTiming ? 'stop' : 'play'}
        tone="success"
        onPress={() => (isTiming ? stopTimer() : startTimer(jobId))}
      />
      <Button
        {...sharedProps}
        title={labels.material.singular}
        accessibilityLabel={`Add ${labels.material.lower}`}
        icon="cube-outline"
        onPress={() => openOverlay(<MaterialSheet jobId={jobId} />)}
      />
      <Button
        {...sharedProps}
        title={labels.photo.singular}
        accessibilityLabel={`Add ${labels.photo.lower}`}
        icon="camera-outline"
        isLoading={preparingCount > 0}
        onPress={openAddPhotoSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, minWidth: '28%', maxWidth: '100%', minHeight: 48, paddingHorizontal: 3 },
});
