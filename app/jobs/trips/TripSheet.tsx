import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { useJobRecords } from '@/hooks/useJobRecords';
import { useLabels } from '@/hooks/useLabels';
import { useLocale } from '@/hooks/useLocale';
import { useRecords } from '@/hooks/useRecords';
import type { Trip } from '@/models/records';
import { sortByField } from '@/models/sorting';
import { sortByName } from '@/models/team';

import { NoVehicleState } from './NoVehicleState';
import { TripFormSheet } from './TripFormSheet';

interface TripSheetProps {
  jobId: string;
  /** The trip to edit or finish. Without it the sheet adds one. */
  trip?: Trip;
}

/** The trip form, or the way to a first vehicle while the workspace has none. */
export function TripSheet({ jobId, trip }: TripSheetProps): ReactElement {
  const labels = useLabels();
  const locale = useLocale();
  const { trip: jobTrips } = useJobRecords(jobId);
  const vehicles = sortByName(
    useRecords('vehicle').filter(({ id, archived }) => !archived || id === trip?.vehicleId),
    locale,
  );

  const lastVehicleId = sortByField(jobTrips, 'startAt').at(-1)?.vehicleId;
  const initialVehicle = vehicles.find(({ id }) => id === lastVehicleId) ?? vehicles[0];
  if (!initialVehicle) {
    return (
      <Sheet title={`Log ${labels.trip.lower}`}>
        <NoVehicleState />
      </Sheet>
    );
  }
  return (
    <TripFormSheet
      jobId={jobId}
      trip={trip}
      vehicles={vehicles}
      initialVehicleId={initialVehicle.id}
    />
  );
}
