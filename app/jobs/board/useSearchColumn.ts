import { useEffect, useRef } from 'react';

import type { BoardColumn } from '@/models/board/columns';

import type { ColumnPager } from './useColumnPager';

/**
 * Selects the first column with a match when a changed `query` has none on screen, and restores
 * the previous selection when `query` is cleared.
 */
export function useSearchColumn(
  query: string,
  columns: readonly BoardColumn[],
  { selectedIndex, isOnScreen, selectColumn }: ColumnPager,
): void {
  const handledQuery = useRef(query);
  const indexBeforeSearch = useRef<number>(null);

  useEffect(() => {
    if (query === handledQuery.current) return;
    handledQuery.current = query;

    if (query.trim() === '') {
      if (indexBeforeSearch.current !== null) selectColumn(indexBeforeSearch.current);
      indexBeforeSearch.current = null;
      return;
    }
    const matchIndexes = columns.flatMap(({ jobs }, index) => (jobs.length > 0 ? [index] : []));
    if (matchIndexes[0] === undefined || matchIndexes.some(isOnScreen)) return;
    indexBeforeSearch.current ??= selectedIndex;
    selectColumn(matchIndexes[0]);
  });
}
