import { useMemo } from 'react';

import { groupJobRecords, type JobRecords } from '@/models/records';

import { useJobLoading } from './useJobLoading';
import { useRecordState } from './useOpenWorkspace';

const NO_RECORDS = groupJobRecords([]);

interface JobRecordsResult extends JobRecords {
  isLoading: boolean;
  /** Why storage could not be read, or null. */
  error: Error | null;
}

/** Loads a job's child records and keeps them in memory while the component is mounted. */
export function useJobRecords(jobId: string): JobRecordsResult {
  const loadingError = useJobLoading(jobId);
  const records = useRecordState((state) => state.loadedJobs.get(jobId)?.records);
  const error = records ? null : loadingError;
  return useMemo(
    () => ({ ...(records ?? NO_RECORDS), isLoading: !records && !error, error }),
    [records, error],
  );
}
