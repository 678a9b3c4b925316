import { ImageManipulator, SaveFormat, type SaveOptions } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Linking } from 'react-native';

import type { ImageSource } from './ImageSource';

const PHOTO_LONG_EDGE = 2000;
const PHOTO_QUALITY = 0.8;
const LOGO_LONG_EDGE = 600;

/** Dimensions come from the decoded image, which is upright; a picker's may ignore EXIF. */
async function resizeImage(uri: string, longEdge: number, options: SaveOptions): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  try {
    const { width, height } = image;
    if (Math.max(width, height) > longEdge) {
      const original = image;
      context.resize(width >= height ? { width: longEdge } : { height: longEdge });
      image = await context.renderAsync();
      original.release();
    }
    return (await image.saveAsync(options)).uri;
  } finally {
    // A 12-megapixel bitmap holds 48 MB of native memory until it is released.
    image.release();
    context.release();
  }
}

export function createNativeImageSource(): ImageSource {
  return {
    async capturePhoto() {
      const { granted } = await requestCameraPermissionsAsync();
      if (!granted) return { status: 'permissionDenied' };
      const { assets } = await launchCameraAsync({ mediaTypes: ['images'], quality: 1 });
      return assets?.[0] ? { status: 'captured', uri: assets[0].uri } : { status: 'cancelled' };
    },
    async pickPhotos() {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        quality: 1,
        allowsMultipleSelection: true,
        orderedSelection: true,
      });
      return assets?.map((asset) => asset.uri) ?? [];
    },
    async takePendingPhotos() {
      const result = await getPendingResultAsync();
      const assets = result && 'assets' in result ? result.assets : null;
      return assets?.map((asset) => asset.uri) ?? [];
    },

    resizePhoto: (uri) =>
      resizeImage(uri, PHOTO_LONG_EDGE, { format: SaveFormat.JPEG, compress: PHOTO_QUALITY }),
    async pickLogo() {
      const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
      if (!assets?.[0]) return null;
      return resizeImage(assets[0].uri, LOGO_LONG_EDGE, { format: SaveFormat.PNG });
    },
    openPermissionSettings: () => Linking.openSettings(),
  };
}
