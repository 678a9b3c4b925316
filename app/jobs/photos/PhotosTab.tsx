import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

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
  const { theme } = useUnistyles();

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
      <FlashList
        {...refreshProps}
        data={items}
        numColumns={Math.max(MIN_COLUMN_COUNT, Math.floor(width / TABLET_TILE_WIDTH))}
        keyExtractor={(photo, index) => photo?.id ?? `preparing-${index}`}
        getItemType={(photo) => (photo ? 'photo' : 'preparing')}
        renderItem={({ item, index }) =>
          item ? (
            <PhotoTile
              photo={item}
              accessibilityLabel={`${labels.photo.singular} ${index - preparingCount + 1} of ${photos.length}`}
            />
          ) : (
            <PreparingTile />
          )
        }
        ListEmptyComponent={emptyState}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: theme.space.gutter - TILE_PADDING,
          paddingTop: theme.space.gutter - TILE_PADDING,
          paddingBottom: FLOATING_BUTTON_CLEARANCE,
        }}
      />
      <FloatingButton
        icon="camera-outline"
        accessibilityLabel={addTitle}
        onPress={openAddPhotoSheet}
      />
    </JobRecordsGate>
  );
}
