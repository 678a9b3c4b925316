import { memo, type ReactElement } from 'react';

import { EntryValue } from '@/app/jobs/EntryValue';
import { useOpenEntrySheet } from '@/app/jobs/useOpenEntrySheet';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useJobTitle } from '@/hooks/useJobTitle';
import { useLocale } from '@/hooks/useLocale';
import { useRecord } from '@/hooks/useRecord';
import { useToday } from '@/hooks/useToday';
import { formatDistance, formatOdometer } from '@/models/numberFormat';
import type { Trip } from '@/models/records';
import { joinDetails } from '@/models/text';
import { calculateDistance } from '@/models/totals';
import { formatOpenRange, formatTimeRange } from '@/models/wallClock';

import { TripSheet } from './TripSheet';

interface TripRowProps {
  trip: Trip;
  /** For a list that spans jobs. */
  showsJob?: boolean;
}

function formatReadings({ startOdometer, endOdometer, unit }: Trip, locale: string): string {
  if (endOdometer === null) return `From ${formatDistance(startOdometer, unit, locale)}`;
  return `${formatOdometer(startOdometer, locale)} → ${formatOdometer(endOdometer, locale)}`;
}

export const TripRow = memo(function TripRow({ trip, showsJob }: TripRowProps): ReactElement {
  const locale = useLocale();
  const today = useToday();
  const vehicleName = useRecord('vehicle', trip.vehicleId)?.name;
  const employeeName = useRecord('member', trip.memberId)?.name;
  const jobTitle = useJobTitle(showsJob ? trip.jobId : null);
  const openEntrySheet = useOpenEntrySheet();
  const distance = calculateDistance(trip);
  const vehicleAndEmployee = joinDetails(vehicleName, employeeName);
  const timeRange = trip.endAt
    ? formatTimeRange(trip.startAt, trip.endAt, locale)
    : formatOpenRange(trip.startAt, today, locale);
  const detailLines = [timeRange, showsJob ? vehicleAndEmployee : formatReadings(trip, locale)];
  return (
    <ListRow
      icon="car-outline"
      tone={distance === null ? 'warning' : 'primary'}
      title={showsJob ? jobTitle : vehicleAndEmployee}
      description={detailLines.join('\n')}
      trailing={
        distance === null ? (
          <Badge text="Finish" tone="warning" icon="flag-outline" />
        ) : (
          <EntryValue recordId={trip.id} text={formatDistance(distance, trip.unit, locale)} />
        )
      }
      onPress={() => openEntrySheet(trip, <TripSheet jobId={trip.jobId} trip={trip} />)}
    />
  );
});
