import { memo, type ReactElement, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ChipRow } from '@/components/ui/ChipRow';
import { SectionHeading } from '@/components/ui/SectionHeading';

import { EmptyColumn } from './EmptyColumn';
import { JobColumn } from './JobColumn';
import { useBoardColumns } from './useBoardColumns';
import { useBoardFilter } from './useBoardFilter';
import { useColumnPager } from './useColumnPager';
import { useSearchColumn } from './useSearchColumn';

/** The status chips and their columns. Only a column that is on screen is sorted and rendered. */
export const BoardColumns = memo(function BoardColumns({ query }: { query: string }): ReactElement {
  const columns = useBoardColumns(query, useBoardFilter().filter);
  const scrollViewRef = useRef<ScrollView>(null);
  const pager = useColumnPager(scrollViewRef, columns.length);
  useSearchColumn(query, columns, pager);
  const isSingleColumn = pager.visibleCount === 1;

  return (
    <>
      <ChipRow
        options={columns.map(({ status, jobs }) => ({ title: status.name, count: jobs.length }))}
        selectedIndex={pager.selectedIndex}
        onSelect={pager.selectColumn}
      />
      <ScrollView
        ref={scrollViewRef}
        testID="board-columns"
        tabIndex={0}
        horizontal
        pagingEnabled={isSingleColumn}
        snapToInterval={isSingleColumn ? undefined : pager.columnWidth}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={pager.handleScroll}
        style={styles.pager}
      >
        {columns.map((column, index) => (
          <View key={column.status.id} style={[styles.column, { width: pager.columnWidth }]}>
            {!isSingleColumn && (
              <View style={styles.heading}>
                <SectionHeading title={column.status.name} value={String(column.jobs.length)} />
              </View>
            )}
            {pager.isOnScreen(index) && (
              <JobColumn
                column={column}
                query={query}
                emptyState={
                  <EmptyColumn
                    status={column.status}
                    columns={columns}
                    query={query}
                    isOnScreen={pager.isOnScreen}
                    onSelectColumn={pager.selectColumn}
                  />
                }
              />
            )}
          </View>
        ))}
      </ScrollView>
    </>
  );
});

const styles = StyleSheet.create((theme) => ({
  pager: { flex: 1, marginTop: -2 },
  column: { height: '100%' },
  heading: { paddingHorizontal: theme.space.gutter, paddingBottom: 8 },
}));
