import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/hooks/useServices';

import { useSavePhotos } from './useSavePhotos';

/** Holds the id of the job for which the camera or the library is open. */
const PICKER_JOB_KEY = 'jobslip/photoPickerJobId';

/** Returns a function that runs `openPicker` so that `usePhotoRecovery` can find its job. */
export function useTrackPicker(
  jobId: string,
): <Result>(openPicker: () => Promise<Result>) => Promise<Result> {
  const { storage, reportError } = useServices();
  return async (openPicker) => {
    await storage.setItem(PICKER_JOB_KEY, jobId).catch(reportError);
    try {
      return await openPicker();
    } finally {
      await storage.removeItem(PICKER_JOB_KEY).catch(reportError);
    }
  };
}

/** Saves the photos of a picker that returned after Android had destroyed the app's activity. */
export function usePhotoRecovery(): void {
  const { imageSource, storage, reportError } = useServices();
  const navigation = useNavigation();
  const { savePhotos } = useSavePhotos();

  const recoverPhotos = useEffectEvent(async () => {
    const jobId = await storage.getItem(PICKER_JOB_KEY);
    if (jobId === null) return;
    const uris = await imageSource.takePendingPhotos();
    if (uris.length > 0) {
      navigation.navigate('JobDetail', { jobId, screen: 'Photos' });
      await savePhotos(jobId, uris);
    }
    await storage.removeItem(PICKER_JOB_KEY);
  });

  useEffect(() => {
    recoverPhotos().catch(reportError);
  }, [reportError]);
}
