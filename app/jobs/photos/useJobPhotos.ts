import { useMemo } from 'react';

import { useJobRecords } from '@/hooks/useJobRecords';
import type { Photo } from '@/models/records';
import { sortByField } from '@/models/sorting';

/** Returns the job's photos, newest first. */
export function useJobPhotos(jobId: string): Photo[] {
  const { photo } = useJobRecords(jobId);
  return useMemo(() => sortByField(photo, 'createdAt').reverse(), [photo]);
}
