import { useState } from 'react';

import { MenuSheet } from '@/components/ui/MenuSheet';
import { useOpenOverlay } from '@/components/ui/overlays';
import { showToast } from '@/components/ui/toasts';
import { useLabels } from '@/hooks/useLabels';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useServices } from '@/hooks/useServices';
import { formatCount } from '@/models/labels';

import { CameraPermissionSheet } from './CameraPermissionSheet';

interface AddPhotos {
  /** Offers the camera and the library. */
  openAddPhotoSheet: () => void;
  /** How many chosen images are still being resized and stored. */
  preparingCount: number;
}

export function useAddPhotos(jobId: string): AddPhotos {
  const { imageSource, reportError } = useServices();
  const writer = useRecordWriter();
  const labels = useLabels();
  const openOverlay = useOpenOverlay();
  const [preparingCount, setPreparingCount] = useState(0);

  /** Saves one at a time, which bounds memory and keeps the saved ones when a later one fails. */
  async function savePhotos(uris: string[]): Promise<void> {
    const failedUris: string[] = [];
    setPreparingCount((count) => count + uris.length);
    for (const uri of uris) {
      try {
        const remoteUrl = await writer.storeMedia(await imageSource.resizePhoto(uri));
        await writer.createRecord('photo', { jobId, remoteUrl });
      } catch (error) {
        reportError(error);
        failedUris.push(uri);
      }
      setPreparingCount((count) => count - 1);
    }
    if (failedUris.length > 0) {
      const message = `${formatCount(failedUris.length, labels.photo)} couldn’t be saved. The file may be damaged, or the phone full.`;
      const action = { title: 'Try again', onPress: () => savePhotos(failedUris) };
      showToast({ message, isError: true, action });
    } else if (uris.length > 0) {
      showToast({ message: `${formatCount(uris.length, labels.photo)} added` });
    }
  }

  async function addFromLibrary(): Promise<void> {
    try {
      await savePhotos(await imageSource.pickPhotos());
    } catch (error) {
      reportError(error);
      showToast({ message: 'The library couldn’t be read. Try again.', isError: true });
    }
  }

  async function addFromCamera(): Promise<void> {
    try {
      const result = await imageSource.capturePhoto();
      if (result.status === 'captured') await savePhotos([result.uri]);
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
