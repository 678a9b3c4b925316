import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import type { ScreenProps } from '@/app/navigation/routes';
import { RunningTimerBar } from '@/components/RunningTimerBar';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/components/ui/useConfirm';
import { useAction } from '@/hooks/useAction';
import { useLabels } from '@/hooks/useLabels';
import { useLocale } from '@/hooks/useLocale';
import { useRecord } from '@/hooks/useRecord';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { formatInstant } from '@/models/dateFormat';
import type { Photo } from '@/models/records';

import { PhotoPager } from './PhotoPager';
import { UploadBadge } from './UploadBadge';
import { useJobPhotos } from './useJobPhotos';

export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>): ReactElement {
  const labels = useLabels();
  const insets = useSafeAreaInsets();
  const confirm = useConfirm();
  const writer = useRecordWriter();
  const photos = useJobPhotos(route.params.jobId);
  const listRef = useRef<FlatList<Photo>>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [selection, setSelection] = useState(() => {
    const id = route.params.photoId;
    return {
      id,
      index: Math.max(
        0,
        photos.findIndex((photo) => photo.id === id),
      ),
    };
  });

  // The selection follows its photo when a teammate adds one, and its position after a deletion.
  const selectedIndex = photos.findIndex((photo) => photo.id === selection.id);
  const index = selectedIndex >= 0 ? selectedIndex : Math.min(selection.index, photos.length - 1);
  const photo = photos[index];

  useEffect(() => {
    if (!photo) navigation.goBack();
  }, [photo, navigation]);

  function selectIndex(nextIndex: number): void {
    setSelection({ id: photos[nextIndex]?.id ?? '', index: nextIndex });
  }

  function jumpToIndex(nextIndex: number): void {
    selectIndex(nextIndex);
    listRef.current?.scrollToIndex({ index: nextIndex, animated: false });
  }

  const deletePhoto = useAction(async (photoId: string) => {
    const isConfirmed = await confirm({
      title: `Delete this ${labels.photo.lower}?`,
      message: 'It is removed for everyone on the team.',
      confirmTitle: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await writer.deleteRecord('photo', photoId);
  });

  if (!photo) return <View style={styles.screen} />;
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <View style={styles.bar}>
        <IconButton
          icon="close"
          color="paper"
          accessibilityLabel="Close"
          onPress={navigation.goBack}
        />
        <Text role="heading" variant="heading" color="paper" isCentered style={styles.fill}>
          {index + 1} of {photos.length}
        </Text>
        <IconButton
          icon="trash-outline"
          color="paper"
          accessibilityLabel={`Delete ${labels.photo.lower}`}
          onPress={() => deletePhoto.run(photo.id)}
        />
      </View>
      <View
        style={styles.fill}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
      >
        {size.width > 0 && (
          <PhotoPager
            // A rotation, an addition or a deletion moves every offset, so the pager reopens.
            key={`${size.width} ${photos.length}`}
            photos={photos}
            currentIndex={index}
            onIndexChange={selectIndex}
            size={size}
            listRef={listRef}
          />
        )}
        <View pointerEvents="box-none" style={styles.badge}>
          <UploadBadge address={photo.remoteUrl} />
        </View>
      </View>
      <View style={styles.bar}>
        <IconButton
          icon="chevron-back"
          color="paper"
          accessibilityLabel="Previous"
          isDisabled={index === 0}
          onPress={() => jumpToIndex(index - 1)}
        />
        <PhotoCaption photo={photo} />
        <IconButton
          icon="chevron-forward"
          color="paper"
          accessibilityLabel="Next"
          isDisabled={index === photos.length - 1}
          onPress={() => jumpToIndex(index + 1)}
        />
      </View>
      <RunningTimerBar />
    </View>
  );
}

function PhotoCaption({ photo }: { photo: Photo }): ReactElement {
  const locale = useLocale();
  const author = useRecord('member', photo.takenBy);
  return (
    <View style={styles.fill}>
      <Text variant="detail" weight="semibold" color="paper" isCentered numberOfLines={1}>
        {author?.name}
      </Text>
      <Text variant="caption" color="paper" isCentered>
        {formatInstant(photo.createdAt, 'dateAndTime', locale)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.ink },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 4 },
  fill: { flex: 1 },
  badge: { position: 'absolute', bottom: 0, alignSelf: 'center' },
}));
