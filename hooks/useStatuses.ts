import { useMemo } from 'react';

import type { Status } from '@/models/records';
import { sortByField } from '@/models/sorting';

import { useRecords } from './useRecords';

/** Returns the statuses in the order of the board's columns. */
export function useStatuses(): readonly Status[] {
  const statuses = useRecords('status');
  return useMemo(() => sortByField(statuses, 'order'), [statuses]);
}
