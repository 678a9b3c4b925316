import { Image, type ImageContentFit } from 'expo-image';
import type { ReactElement } from 'react';

// A plain object, because expo-image does not take Unistyles styles.
const IMAGE_STYLE = { width: '100%', height: '100%' } as const;

export interface FileImageProps {
  uri: string;
  /** Omit when a surrounding control has the accessible name. */
  accessibilityLabel?: string;
  contentFit?: ImageContentFit;
  /** Decodes every pixel instead of only as many as the view shows. */
  isZoomable?: boolean;
  /** Clears the previous image when a list reuses the view. */
  recyclingKey?: string;
}

/** Fills its parent with an image file from the phone. */
export function FileImage({
  uri,
  accessibilityLabel = '',
  contentFit = 'cover',
  isZoomable = false,
  recyclingKey,
}: FileImageProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      recyclingKey={recyclingKey}
      contentFit={contentFit}
      allowDownscaling={!isZoomable}
      // A copy in the disk cache would outlive a sign-out.
      cachePolicy="memory"
      accessible={accessibilityLabel !== ''}
      accessibilityLabel={accessibilityLabel}
      style={IMAGE_STYLE}
    />
  );
}
