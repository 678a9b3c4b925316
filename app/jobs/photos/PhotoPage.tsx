import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { FileImage } from '@/components/FileImage';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useLabels } from '@/hooks/useLabels';
import { useMediaUri } from '@/hooks/useMediaUri';

import { ZoomableView } from './ZoomableView';

interface PhotoPageProps {
  address: string;
  accessibilityLabel: string;
  size: { width: number; height: number };
  isCurrent: boolean;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** One page of the viewer. The grid's thumbnail stands in until the full image is on the phone. */
export function PhotoPage({
  address,
  accessibilityLabel,
  size,
  isCurrent,
  isZoomed,
  onZoomChange,
}: PhotoPageProps): ReactElement {
  const labels = useLabels();
  const { uri, isLoading, hasFailed, reload } = useMediaUri(address);
  const thumbnail = useMediaUri(address, 'thumbnail');
  const shownUri = uri ?? thumbnail.uri;

  return (
    <View aria-hidden={!isCurrent} style={size}>
      <ZoomableView {...size} isZoomed={isZoomed} onZoomChange={onZoomChange}>
        {shownUri && (
          <FileImage
            uri={shownUri}
            accessibilityLabel={accessibilityLabel}
            contentFit="contain"
            isZoomable
          />
        )}
      </ZoomableView>
      {isLoading && (
        <View pointerEvents="none" style={styles.spinner}>
          <Spinner size="large" color="paper" />
        </View>
      )}
      {hasFailed && (
        <View style={styles.failure}>
          <Icon name="cloud-offline-outline" />
          <Text variant="detail" style={styles.message}>
            The full-size {labels.photo.lower} needs a connection.
          </Text>
          <Button title="Try again" variant="plain" isCompact onPress={reload} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  spinner: { position: 'absolute', top: '50%', alignSelf: 'center' },
  failure: {
    position: 'absolute',
    bottom: 4,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.gap,
    width: '92%',
    maxWidth: theme.maxContentWidth,
    paddingLeft: theme.space.card,
    paddingVertical: 6,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surface,
  },
  message: { flex: 1 },
}));
