import { MenuSheet } from '@/components/ui/MenuSheet';
import { useOpenOverlay } from '@/components/ui/overlays';
import { showToast } from '@/components/ui/toasts';
import { useLabels } from '@/hooks/useLabels';
import { useServices } from '@/hooks/useServices';

import { CameraPermissionSheet } from './CameraPermissionSheet';
import { useTrackPicker } from './usePhotoRecovery';
import { useSavePhotos } from './useSavePhotos';

interface AddPhotos {
  /** Offers the camera and the library. */
  openAddPhotoSheet: () => void;
  /** How many chosen images are still being resized and stored. */
  preparingCount: number;
}

export function useAddPhotos(jobId: string): AddPhotos {
  const { imageSource, reportError } = useServices();
  const labels = useLabels();
  const openOverlay = useOpenOverlay();
  const { savePhotos, preparingCount } = useSavePhotos();
  const trackPicker = useTrackPicker(jobId);

  async function addFromLibrary(): Promise<void> {
    try {
      await savePhotos(jobId, await trackPicker(imageSource.pickPhotos));
    } catch (error) {
      reportError(error);
      showToast({ message: 'The library couldn’t be read. Try again.', isError: true });
    }
  }

  async function addFromCamera(): Promise<void> {
    try {
      const result = await trackPicker(imageSource.capturePhoto);
      if (result.status === 'captured') await savePhotos(jobId, [result.uri]);
      if (result.status === 'permissionDenied') {
        openOverlay(<CameraPermissionSheet onChooseFromLibrary={addFromLibrary} />);
      }
    } catch (error) {
      reportError(error);
      showToast({ message: 'The camera couldn’t be opened. Try the library.', isError: true });
    }
  }

  function openAddPhotoSheet(): void {
    openOverlay(
      <MenuSheet
        title={`Add ${labels.photo.lowerPlural}`}
        items={[
          { title: `Take ${labels.photo.lower}`, icon: 'camera-outline', onPress: addFromCamera },
          {
            title: 'Choose from library',
            description: 'Pick one or several',
            icon: 'images-outline',
            onPress: addFromLibrary,
          },
        ]}
      />,
    );
  }

  return { openAddPhotoSheet, preparingCount };
}
