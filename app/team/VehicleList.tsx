import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useOpenOverlay } from '@/components/ui/overlays';
import { useLabels } from '@/hooks/useLabels';
import { useLocale } from '@/hooks/useLocale';
import { useRecords } from '@/hooks/useRecords';
import type { Vehicle } from '@/models/records';
import { sortByName } from '@/models/team';

import { TeamList } from './TeamList';
import { VehicleCard } from './VehicleCard';
import { VehicleSheet } from './VehicleSheet';

function renderCard(vehicle: Vehicle): ReactElement {
  return <VehicleCard key={vehicle.id} vehicle={vehicle} />;
}

export function VehicleList(): ReactElement {
  const { vehicle, trip } = useLabels();
  const vehicles = sortByName(useRecords('vehicle'), useLocale());
  const openOverlay = useOpenOverlay();
  const emptyState = vehicles.length === 0 && (
    <EmptyState
      icon="car-outline"
      title={`No ${vehicle.lowerPlural} yet`}
      message={`The ones your team drives go here, ready to pick when logging ${trip.lowerPlural}.`}
    />
  );

  return (
    <TeamList
      noun={vehicle}
      header={emptyState}
      activeCards={vehicles.filter(({ archived }) => !archived).map(renderCard)}
      inactiveTitle="No longer in use"
      inactiveCards={vehicles.filter(({ archived }) => archived).map(renderCard)}
      onAdd={() => openOverlay(<VehicleSheet />)}
    />
  );
}
