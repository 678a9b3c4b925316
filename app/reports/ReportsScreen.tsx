import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { Screen } from '@/components/Screen';
import { TotalsTiles } from '@/components/TotalsTiles';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useIsOwner } from '@/hooks/useIsOwner';
import { useLabels } from '@/hooks/useLabels';
import { usePricing } from '@/hooks/usePricing';
import type { DateRange } from '@/models/dates';
import { countEntries, type ReportEntries } from '@/models/reports/report';
import { calculateTotals } from '@/models/totals';

import { Breakdown } from './Breakdown';
import { CsvExports } from './CsvExports';
import { HoursChart } from './HoursChart';
import { JobsByStatus } from './JobsByStatus';
import { PendingReport } from './PendingReport';
import { PeriodPicker, usePeriod } from './PeriodPicker';
import { useReportEntries } from './useReportEntries';

export function ReportsScreen(): ReactElement {
  const isOwner = useIsOwner();
  const periodState = usePeriod();
  const entriesState = useReportEntries(periodState.range);
  return (
    <Screen title={isOwner ? 'Reports' : 'My work'}>
      <ScrollContent>
        <PeriodPicker {...periodState} />
        {entriesState.entries ? (
          <Report entries={entriesState.entries} range={periodState.range} />
        ) : (
          <PendingReport {...entriesState} />
        )}
        <JobsByStatus />
      </ScrollContent>
    </Screen>
  );
}

function Report({ entries, range }: { entries: ReportEntries; range: DateRange }): ReactElement {
  const navigation = useNavigation();
  const labels = useLabels();
  const isOwner = useIsOwner();
  const pricing = usePricing();
  const totals = useMemo(() => calculateTotals(entries, pricing), [entries, pricing]);

  if (countEntries(entries) === 0) {
    return (
      <Card>
        <EmptyState
          icon="stats-chart-outline"
          title="Nothing logged in this period"
          message={`${labels.time.plural}, ${labels.material.lowerPlural} and ${labels.trip.lowerPlural} add up here as they are logged.`}
        />
      </Card>
    );
  }
  return (
    <>
      <TotalsTiles
        totals={totals}
        onPressTile={() => navigation.navigate('ReportEntries', range)}
      />
      {totals.minutes > 0 && range.startDate !== range.endDate && (
        <HoursChart timeEntries={entries.timeEntries} {...range} />
      )}
      {isOwner && <Breakdown dimension="memberId" entries={entries} range={range} />}
      <Breakdown dimension="jobId" entries={entries} range={range} />
      <Breakdown dimension="vehicleId" entries={entries} range={range} />
      <CsvExports entries={entries} range={range} />
    </>
  );
}
