import type { ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { JobRecordsGate } from '@/app/jobs/JobRecordsGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/FloatingButton';
import { useLabels } from '@/hooks/useLabels';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';

import { PhotoTile, PreparingTile, TILE_PADDING } from './PhotoTile';
import { useAddPhotos } from './useAddPhotos';
import { useJobPhotos } from './useJobPhotos';

const MIN_COLUMN_COUNT = 3;
const TABLET_TILE_WIDTH = 160;

export function PhotosTab({ jobId }: { jobId: string }): ReactElement {
  const labels = useLabels();
  const photos = useJobPhotos(jobId);
  const { openAddPhotoSheet, preparingCount } = useAddPhotos(jobId);
  const refreshProps = useSyncRefresh();
  const { width } = useWindowDimensions();

  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / TABLET_TILE_WIDTH));
  const items = [...Array<null>(preparingCount).fill(null), ...photos];
  const addTitle = `Add ${labels.photo.lower}`;
  const emptyState = (
    <EmptyState
      icon="images-outline"
      title={`No ${labels.photo.lowerPlural} yet`}
      message="Show the work, before and after."
    />
  );

  return (
    <JobRecordsGate jobId={jobId}>
      <FlatList
        {...refreshProps}
        // FlatList cannot change its column count while mounted.
        key={columnCount}
        numColumns={columnCount}
        data={items}
        keyExtractor={(photo, index) => photo?.id ?? `preparing-${index}`}
        initialNumToRender={6}
        windowSize={3}
        renderItem={({ item, index }) => (
          <View style={{ width: `${100 / columnCount}%` }}>
            {item ? (
              <PhotoTile
                photo={item}
                accessibilityLabel={`${labels.photo.singular} ${index - preparingCount + 1} of ${photos.length}`}
              />
            ) : (
              <PreparingTile />
            )}
          </View>
        )}
        ListEmptyComponent={emptyState}
        contentContainerStyle={styles.grid}
      />
      <FloatingButton
        icon="camera-outline"
        accessibilityLabel={addTitle}
        onPress={openAddPhotoSheet}
      />
    </JobRecordsGate>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: {
    paddingHorizontal: theme.space.gutter - TILE_PADDING,
    paddingTop: theme.space.gutter - TILE_PADDING,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
}));
