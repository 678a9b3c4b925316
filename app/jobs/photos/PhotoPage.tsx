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
  const { uri, hasFailed, reload } = useMediaUri(address);
  const thumbnail = useMediaUri(address, 'thumbnail');
  const shownUri = uri ?? thumbnail.uri;

  return (
    <View aria-hidden={!isCurrent} style={size}>
      <ZoomableView {...size} isZoomed={isCurrent && isZoomed} onZoomChange={onZoomChange}>
        {shownUri && (
          <FileImage
            uri={shownUri}
            accessibilityLabel={accessibilityLabel}
            contentFit="contain"
            isZoomable
          />
        )}
      </ZoomableView>
      {uri === null && (
        <View pointerEvents="box-none" style={styles.status}>
          {hasFailed ? (
            <View style={styles.failure}>
              <Icon name="cloud-offline-outline" size={28} />
              <Text variant="detail" isCentered>
                The full-size {labels.photo.lower} isn’t on this phone yet. It needs a connection.
              </Text>
              <Button title="Try again" variant="tinted" isCompact onPress={reload} />
            </View>
          ) : (
            <Spinner size="large" color="paper" />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  status: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  failure: {
    alignItems: 'center',
    gap: theme.space.gap,
    maxWidth: 280,
    padding: 20,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surface,
  },
}));
