import { useState } from 'react';

import { showToast } from '@/components/ui/toasts';
import { useLabels } from '@/hooks/useLabels';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useServices } from '@/hooks/useServices';
import { formatCount } from '@/models/labels';

interface SavePhotos {
  /** Never rejects: a failure is shown as a toast with a retry. */
  savePhotos: (jobId: string, uris: string[]) => Promise<void>;
  /** How many images are still being resized and stored. */
  preparingCount: number;
}

export function useSavePhotos(): SavePhotos {
  const { imageSource, reportError } = useServices();
  const writer = useRecordWriter();
  const labels = useLabels();
  const [preparingCount, setPreparingCount] = useState(0);

  /** Saves one at a time, which bounds memory and keeps the saved ones when a later one fails. */
  async function savePhotos(jobId: string, uris: string[]): Promise<void> {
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
      const action = { title: 'Try again', onPress: () => savePhotos(jobId, failedUris) };
      showToast({ message, isError: true, action });
    } else if (uris.length > 0) {
      showToast({ message: `${formatCount(uris.length, labels.photo)} added` });
    }
  }

  return { savePhotos, preparingCount };
}
