import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { useMediaUri } from '@/hooks/useMediaUri';

import { FileImage, type FileImageProps } from './FileImage';

interface MediaImageProps extends Pick<FileImageProps, 'accessibilityLabel' | 'contentFit'> {
  /** A `/photos/{id}` address. */
  address: string;
  variant?: 'thumbnail' | 'full';
  /** Shown until the file is on the phone. Defaults to a spinner, or an icon when unavailable. */
  fallback?: ReactNode;
  /** Must give the image its size. */
  style: StyleProp<ViewStyle>;
}

/** Shows a photo, logo or signature from the phone's copy, which it downloads when necessary. */
export function MediaImage({
  address,
  variant = 'full',
  fallback,
  style,
  ...imageProps
}: MediaImageProps): ReactElement {
  const { uri, hasFailed } = useMediaUri(address, variant);
  const defaultFallback = hasFailed ? <Icon name="cloud-offline-outline" size={24} /> : <Spinner />;
  // A touch belongs to the surrounding control, and would be lost when its target is replaced.
  return (
    <View pointerEvents="none" style={[styles.frame, style]}>
      {uri ? (
        <FileImage uri={uri} recyclingKey={address} {...imageProps} />
      ) : (
        (fallback ?? defaultFallback)
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
