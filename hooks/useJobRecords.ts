import { useEffect, useMemo, useState } from 'react';

import { groupJobRecords, type JobRecords } from '@/models/records';

import { useOpenWorkspace, useRecordState } from './useOpenWorkspace';

const NO_RECORDS = groupJobRecords([]);

export interface JobRecordsResult extends JobRecords {
  isLoading: boolean;
  /** Why storage could not be read, or null. */
  error: Error | null;
}

/** Loads a job's child records and keeps them in memory while the component is mounted. */
export function useJobRecords(jobId: string): JobRecordsResult {
  const { replica, reader } = useOpenWorkspace();
  const records = useRecordState((state) => state.loadedJobs.get(jobId)?.records);
  const [failure, setFailure] = useState<{ jobId: string; error: Error } | null>(null);

  useEffect(() => {
    reader.readJobRecords(jobId).catch((error: Error) => setFailure({ jobId, error }));
    return replica.retainJob(jobId);
  }, [replica, reader, jobId]);

  const error = !records && failure?.jobId === jobId ? failure.error : null;
  return useMemo(
    () => ({ ...(records ?? NO_RECORDS), isLoading: !records && !error, error }),
    [records, error],
  );
}
