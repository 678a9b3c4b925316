import { useMemo } from 'react';

import { useCurrentMember } from '@/hooks/useCurrentMember';
import { useFirstWeekday } from '@/hooks/useFirstWeekday';
import { useRecordMap, useRecords } from '@/hooks/useRecords';
import { useStatuses } from '@/hooks/useStatuses';
import { useToday } from '@/hooks/useToday';
import { type BoardColumn, groupJobsByStatus } from '@/models/board/columns';
import { createFilterPredicate, type JobFilter } from '@/models/board/jobFilter';
import { createSearchPredicate } from '@/models/board/jobSearch';
import { getWeekRange } from '@/models/dates';

import { useSearchIndexing } from './useSearchIndexing';

/** Returns a column for each status, with the jobs that match `query` and `filter`. */
export function useBoardColumns(query: string, filter: JobFilter): BoardColumn[] {
  const jobs = useRecords('job');
  const customersById = useRecordMap('customer');
  const statuses = useStatuses();
  const memberId = useCurrentMember().id;
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  useSearchIndexing(jobs, customersById);

  const columns = useMemo(() => groupJobsByStatus(jobs, statuses), [jobs, statuses]);
  return useMemo(() => {
    const week = getWeekRange(today, firstWeekday);
    const matchesFilter = createFilterPredicate(filter, { memberId, today, week });
    const matchesSearch = createSearchPredicate(query, customersById);
    return columns.map(({ status, jobs: statusJobs }) => ({
      status,
      jobs: statusJobs.filter((job) => matchesFilter(job, status.isClosed) && matchesSearch(job)),
    }));
  }, [columns, customersById, filter, firstWeekday, memberId, query, today]);
}
