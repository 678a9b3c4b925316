import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLabels } from '@/hooks/useLabels';
import type { BoardColumn } from '@/models/board/columns';
import { formatCount } from '@/models/labels';
import type { Status } from '@/models/records';

import { FILTER_TITLES, useBoardFilter } from './useBoardFilter';

const MATCH_NOUN = { lower: 'match', lowerPlural: 'matches' };

interface EmptyColumnProps {
  status: Status;
  columns: readonly BoardColumn[];
  query: string;
  isOnScreen: (index: number) => boolean;
  onSelectColumn: (index: number) => void;
}

/** Says why a column shows nothing, and leads to the columns that have a match. */
export function EmptyColumn({
  status,
  columns,
  query,
  isOnScreen,
  onSelectColumn,
}: EmptyColumnProps): ReactElement {
  const { job, customer, address, item } = useLabels();
  const { filter, setFilter } = useBoardFilter();
  const isSearching = query.trim() !== '';

  if (!isSearching && filter === 'all') {
    return (
      <EmptyState
        icon="file-tray-outline"
        title={`Nothing in ${status.name}`}
        message="Press and hold any card to move it here."
      />
    );
  }

  if (columns.some((column) => column.jobs.length > 0)) {
    return (
      <EmptyState icon="search-outline" title={`No match in ${status.name}`}>
        {columns.map(
          (column, index) =>
            column.jobs.length > 0 &&
            !isOnScreen(index) && (
              <Button
                key={column.status.id}
                title={`${formatCount(column.jobs.length, MATCH_NOUN)} in ${column.status.name}`}
                variant="tinted"
                onPress={() => onSelectColumn(index)}
              />
            ),
        )}
      </EmptyState>
    );
  }

  return (
    <EmptyState
      icon="search-outline"
      title={`No matching ${job.lowerPlural}`}
      message={
        filter === 'all'
          ? `Search by number, ${customer.lower}, phone, ${address.lower} or ${item.lower}.`
          : `The filter “${FILTER_TITLES[filter]}” is on.`
      }
    >
      {filter !== 'all' && (
        <Button title="Clear filter" variant="tinted" onPress={() => setFilter('all')} />
      )}
    </EmptyState>
  );
}
