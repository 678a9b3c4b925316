import { type ReactElement, useMemo } from 'react';

import { DayGroupList } from '@/app/jobs/DayGroupList';
import { JobRecordsGate } from '@/app/jobs/JobRecordsGate';
import { TotalCard } from '@/app/jobs/TotalCard';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { useOpenOverlay } from '@/components/ui/overlays';
import { useJobRecords } from '@/hooks/useJobRecords';
import { useLabels } from '@/hooks/useLabels';
import { useLocale } from '@/hooks/useLocale';
import { toCalendarDate } from '@/models/dates';
import { groupByDay } from '@/models/dayGroups';
import { formatCount } from '@/models/labels';
import { formatMileage } from '@/models/numberFormat';
import type { Trip } from '@/models/records';
import { sortByField } from '@/models/sorting';
import { calculateMileage } from '@/models/totals';

import { TripRow } from './TripRow';
import { TripSheet } from './TripSheet';

export function TripsTab({ jobId }: { jobId: string }): ReactElement {
  const labels = useLabels();
  const locale = useLocale();
  const openOverlay = useOpenOverlay();
  const { trip: trips } = useJobRecords(jobId);
  const groups = useMemo(
    () =>
      groupByDay(sortByField(trips, 'startAt'), (trip) => toCalendarDate(new Date(trip.startAt))),
    [trips],
  );

  function formatTotal(countedTrips: readonly Trip[]): string {
    return formatMileage(calculateMileage(countedTrips), countedTrips[0]?.unit ?? 'km', locale);
  }

  return (
    <JobRecordsGate jobId={jobId}>
      <DayGroupList
        groups={groups}
        renderRow={(trip) => <TripRow trip={trip} />}
        formatTotal={formatTotal}
        header={
          trips.length === 0 ? null : (
            <TotalCard title="Total" value={formatTotal(trips)}>
              <Badge text={formatCount(trips.length, labels.trip)} />
            </TotalCard>
          )
        }
        emptyState={
          <EmptyState
            icon="car-outline"
            title={`No ${labels.trip.lowerPlural} yet`}
            message="Log the drive so the mileage gets billed."
          />
        }
      />
      <FloatingButton
        accessibilityLabel={`Log ${labels.trip.lower}`}
        onPress={() => openOverlay(<TripSheet jobId={jobId} />)}
      />
    </JobRecordsGate>
  );
}
