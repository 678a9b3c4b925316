import { useEffect } from 'react';

import { getJobSearchText } from '@/models/board/jobSearch';
import type { Customer, Job } from '@/models/records';

const BATCH_SIZE = 250;

/** Prepares the search texts while the app is idle, so that the first keystroke does not wait. */
export function useSearchIndexing(
  jobs: readonly Job[],
  customersById: ReadonlyMap<string, Customer>,
): void {
  useEffect(() => {
    let index = 0;
    let callbackId = requestIdleCallback(indexJobs);

    function indexJobs(deadline: IdleDeadline): void {
      do {
        for (const job of jobs.slice(index, index + BATCH_SIZE)) {
          getJobSearchText(job, customersById);
        }
        index += BATCH_SIZE;
      } while (index < jobs.length && deadline.timeRemaining() > 0);
      if (index < jobs.length) callbackId = requestIdleCallback(indexJobs);
    }
    return () => cancelIdleCallback(callbackId);
  }, [jobs, customersById]);
}
