import { type ReactElement, type Ref, useState } from 'react';
import { FlatList } from 'react-native';

import { useLabels } from '@/hooks/useLabels';
import type { Photo } from '@/models/records';

import { PhotoPage } from './PhotoPage';

interface PhotoPagerProps {
  photos: Photo[];
  currentIndex: number;
  onIndexChange: (index: number) => void;
  size: { width: number; height: number };
  listRef: Ref<FlatList<Photo>>;
}

/** Pages sideways and keeps three full-size images in memory. */
export function PhotoPager({
  photos,
  currentIndex,
  onIndexChange,
  size,
  listRef,
}: PhotoPagerProps): ReactElement {
  const labels = useLabels();
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);
  if (zoomedIndex !== null && zoomedIndex !== currentIndex) setZoomedIndex(null);

  function updateIndex(scrollOffset: number): void {
    const index = Math.round(scrollOffset / size.width);
    if (index !== currentIndex && photos[index]) onIndexChange(index);
  }

  return (
    <FlatList
      ref={listRef}
      data={photos}
      tabIndex={0}
      horizontal
      pagingEnabled
      scrollEnabled={zoomedIndex === null}
      showsHorizontalScrollIndicator={false}
      initialScrollIndex={currentIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_, index) => ({ index, length: size.width, offset: index * size.width })}
      onScroll={(event) => updateIndex(event.nativeEvent.contentOffset.x)}
      scrollEventThrottle={16}
      renderItem={({ item, index }) => (
        <PhotoPage
          address={item.remoteUrl}
          accessibilityLabel={`${labels.photo.singular} ${index + 1}`}
          size={size}
          isCurrent={index === currentIndex}
          isZoomed={index === zoomedIndex}
          onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? index : null)}
        />
      )}
    />
  );
}
