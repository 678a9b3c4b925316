import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MediaImage } from '@/components/MediaImage';
import { Spinner } from '@/components/ui/Spinner';
import { Touchable } from '@/components/ui/Touchable';
import type { Photo } from '@/models/records';

import { UploadBadge } from './UploadBadge';

/** Half of the gap between two tiles. */
export const TILE_PADDING = 3;

interface PhotoTileProps {
  photo: Photo;
  accessibilityLabel: string;
}

export const PhotoTile = memo(function PhotoTile({ photo, accessibilityLabel }: PhotoTileProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={accessibilityLabel}
        onPress={() =>
          navigation.navigate('PhotoViewer', { jobId: photo.jobId, photoId: photo.id })
        }
      >
        <MediaImage address={photo.remoteUrl} variant="thumbnail" style={styles.tile} />
      </Touchable>
      <View pointerEvents="box-none" style={styles.badge}>
        <UploadBadge address={photo.remoteUrl} />
      </View>
    </View>
  );
});

/** Stands for an image that is still being resized. */
export function PreparingTile(): ReactElement {
  return (
    <View style={styles.cell}>
      <View style={styles.tile}>
        <Spinner />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  cell: { padding: TILE_PADDING },
  tile: {
    aspectRatio: 1,
    justifyContent: 'center',
    borderRadius: theme.radius.input,
    backgroundColor: theme.colors.border,
  },
  badge: { position: 'absolute', left: TILE_PADDING, bottom: TILE_PADDING, maxWidth: '100%' },
}));
