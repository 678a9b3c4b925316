import { createNativeImageSource } from '@/services/media/createNativeImageSource';
import type { ImageSource } from '@/services/media/ImageSource';

/**
 * The real picker and resizing, with a camera permission that can be denied:
 * `localStorage.cameraPermission = 'denied'`. Opening the settings grants it again.
 */
export function createFakeImageSource(): ImageSource {
  const imageSource = createNativeImageSource();
  return {
    ...imageSource,
    capturePhoto: async () =>
      localStorage.getItem('cameraPermission') === 'denied'
        ? { status: 'permissionDenied' }
        : imageSource.capturePhoto(),
    openPermissionSettings: async () => localStorage.removeItem('cameraPermission'),
  };
}
