import { useEffect } from 'react';

import { getJobSearchText } from '@/models/board/jobSearch';
import type { Customer, Job } from '@/models/records';

/** Leaves the first paint, or a burst of changes, to finish first. */
const START_DELAY_MS = 150;
/** Small enough for a batch to fit in one frame. */
const BATCH_SIZE = 500;

/** Prepares the search texts in the background, so that the first keystroke does not wait. */
export function useSearchIndexing(
  jobs: readonly Job[],
  customersById: ReadonlyMap<string, Customer>,
): void {
  useEffect(() => {
    let timeoutId = setTimeout(() => indexBatch(0), START_DELAY_MS);

    function indexBatch(startIndex: number): void {
      const endIndex = startIndex + BATCH_SIZE;
      for (const job of jobs.slice(startIndex, endIndex)) getJobSearchText(job, customersById);
      if (endIndex < jobs.length) timeoutId = setTimeout(() => indexBatch(endIndex), 0);
    }
    return () => clearTimeout(timeoutId);
  }, [jobs, customersById]);
}
