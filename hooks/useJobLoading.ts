import { useEffect, useState } from 'react';

import { useOpenWorkspace } from './useOpenWorkspace';

/**
 * Keeps a job's child records in memory while the component is mounted, without re-rendering
 * when they change. Returns why storage could not be read, or null.
 */
export function useJobLoading(jobId: string): Error | null {
  const { replica, reader } = useOpenWorkspace();
  const [failure, setFailure] = useState<{ jobId: string; error: Error } | null>(null);

  useEffect(() => {
    reader.readJobRecords(jobId).catch((error: Error) => setFailure({ jobId, error }));
    return replica.retainJob(jobId);
  }, [replica, reader, jobId]);

  return failure?.jobId === jobId ? failure.error : null;
}
