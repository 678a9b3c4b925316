import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MaterialLineRow } from '@/app/jobs/materials/MaterialLineRow';
import { TimeEntryRow } from '@/app/jobs/time/TimeEntryRow';
import { TripRow } from '@/app/jobs/trips/TripRow';
import type { ScreenProps } from '@/app/navigation/routes';
import { Screen } from '@/components/Screen';
import { TotalsTiles } from '@/components/TotalsTiles';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useLabels } from '@/hooks/useLabels';
import { useLocale } from '@/hooks/useLocale';
import { usePricing } from '@/hooks/usePricing';
import { useToday } from '@/hooks/useToday';
import { formatDay } from '@/models/dateFormat';
import type { DateRange } from '@/models/dates';
import { formatDuration } from '@/models/numberFormat';
import { formatRange } from '@/models/reports/period';
import { listEntriesByDay, type ReportEntries, type ReportListItem } from '@/models/reports/report';
import { calculateTotals } from '@/models/totals';

import { PendingReport } from './PendingReport';
import { useDimensionTitle } from './useDimensionTitle';
import { useReportEntries } from './useReportEntries';

/** The entries behind a report's figure. */
export function ReportEntriesScreen({
  navigation,
  route,
}: ScreenProps<'ReportEntries'>): ReactElement {
  const { startDate, endDate, ...filter } = route.params;
  const { jobId } = filter;
  const labels = useLabels();
  const getTitle = useDimensionTitle();
  const entriesState = useReportEntries(route.params, filter);
  const dimension = (['memberId', 'jobId', 'vehicleId'] as const).find((name) => filter[name]);

  return (
    <Screen
      title={dimension ? getTitle(dimension, filter[dimension] ?? '') : 'All entries'}
      headerRight={
        jobId && (
          <IconButton
            icon="open-outline"
            accessibilityLabel={`Open ${labels.job.lower}`}
            onPress={() => navigation.navigate('JobDetail', { jobId })}
          />
        )
      }
    >
      {entriesState.entries ? (
        <EntryList
          entries={entriesState.entries}
          range={{ startDate, endDate }}
          showsJob={!jobId}
          showsTotals={dimension !== 'vehicleId'}
        />
      ) : (
        <PendingReport {...entriesState} />
      )}
    </Screen>
  );
}

interface EntryListProps {
  entries: ReportEntries;
  range: DateRange;
  showsJob: boolean;
  showsTotals: boolean;
}

function EntryList({ entries, range, showsJob, showsTotals }: EntryListProps): ReactElement {
  const locale = useLocale();
  const today = useToday();
  const pricing = usePricing();
  const totals = useMemo(() => calculateTotals(entries, pricing), [entries, pricing]);
  const items = useMemo(() => listEntriesByDay(entries), [entries]);

  function renderItem({ item }: { item: ReportListItem }): ReactElement {
    if (item.kind === 'day') {
      const value = item.minutes > 0 ? formatDuration(item.minutes) : undefined;
      return <SectionHeading title={formatDay(item.id, today, locale)} value={value} />;
    }
    return (
      <RowGroup>
        {item.kind === 'timeEntry' && <TimeEntryRow entry={item.record} showsJob={showsJob} />}
        {item.kind === 'trip' && <TripRow trip={item.record} showsJob={showsJob} />}
        {item.kind === 'materialLine' && <MaterialLineRow line={item.record} showsJob={showsJob} />}
      </RowGroup>
    );
  }

  return (
    <List
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.kind}
      renderItem={renderItem}
      ListHeaderComponent={
        <View style={styles.header}>
          <Text weight="bold" isCentered>
            {formatRange(range, today, locale)}
          </Text>
          {showsTotals && <TotalsTiles totals={totals} />}
        </View>
      }
      ListEmptyComponent={
        <EmptyState icon="stats-chart-outline" title="Nothing logged in this period" />
      }
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.space.gap, marginBottom: theme.space.gap },
}));
