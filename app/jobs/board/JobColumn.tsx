import type { ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';

import { JobCard } from '@/components/JobCard';
import { List } from '@/components/ui/List';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { type BoardColumn, sortColumnJobs } from '@/models/board/columns';
import { rankExactNumberFirst } from '@/models/board/jobSearch';
import type { Job } from '@/models/records';

import { useBoardFilter } from './useBoardFilter';

const LIST_PADDING = { paddingTop: 2 };

const renderJob: ListRenderItem<Job> = ({ item }) => <JobCard job={item} />;
const getJobKey = (job: Job) => job.id;

interface JobColumnProps {
  column: BoardColumn;
  query: string;
  emptyState: ReactElement;
}

export function JobColumn({ column, query, emptyState }: JobColumnProps): ReactElement {
  const { jobs, status } = column;
  const refreshProps = useSyncRefresh();
  const { filter } = useBoardFilter();
  const sortedJobs = useMemo(
    () => rankExactNumberFirst(sortColumnJobs(jobs, status.isClosed), query),
    [jobs, status.isClosed, query],
  );

  return (
    <List
      scrollResetKey={`${filter} ${query}`}
      data={sortedJobs}
      renderItem={renderJob}
      keyExtractor={getJobKey}
      ListEmptyComponent={emptyState}
      contentContainerStyle={LIST_PADDING}
      hasFloatingButton
      {...refreshProps}
    />
  );
}
