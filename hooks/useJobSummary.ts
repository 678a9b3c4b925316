import { useShallow } from 'zustand/react/shallow';

import type { JobSummary } from '@/models/jobSummary';

import { useRecordState } from './useOpenWorkspace';

export function useJobSummary(jobId: string): Pick<JobSummary, 'taskCount' | 'doneTaskCount'> {
  return useRecordState(
    useShallow((state) => {
      const { taskCount = 0, doneTaskCount = 0 } = state.summaries.get(jobId) ?? {};
      return { taskCount, doneTaskCount };
    }),
  );
}
