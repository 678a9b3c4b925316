import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { List } from '@/components/ui/List';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useLocale } from '@/hooks/useLocale';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { useToday } from '@/hooks/useToday';
import { formatDay } from '@/models/dateFormat';
import type { DayGroup } from '@/models/dayGroups';

interface DayGroupListProps<Entry> {
  groups: readonly DayGroup<Entry>[];
  renderRow: (entry: Entry) => ReactElement;
  formatTotal: (entries: readonly Entry[]) => string | undefined;
  header: ReactElement | null;
  footer?: ReactElement | null;
  emptyState: ReactElement;
}

/** A card of rows for each day, below the day's name and total. */
export function DayGroupList<Entry extends { id: string }>({
  groups,
  renderRow,
  formatTotal,
  header,
  footer,
  emptyState,
}: DayGroupListProps<Entry>): ReactElement {
  const locale = useLocale();
  const today = useToday();
  return (
    <List
      {...useSyncRefresh()}
      hasFloatingButton
      data={groups}
      keyExtractor={(group) => group.date}
      renderItem={({ item: { date, entries } }) => (
        <View style={styles.group}>
          <SectionHeading title={formatDay(date, today, locale)} value={formatTotal(entries)} />
          <RowGroup>
            {entries.map((entry) => (
              <Fragment key={entry.id}>{renderRow(entry)}</Fragment>
            ))}
          </RowGroup>
        </View>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  group: { gap: theme.space.gap },
}));
