import type { ReactElement } from 'react';

import { VehicleSheet } from '@/app/team/VehicleSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useOpenOverlay } from '@/components/ui/overlays';
import { useIsOwner } from '@/hooks/useIsOwner';
import { useLabels } from '@/hooks/useLabels';
import { useRecords } from '@/hooks/useRecords';

export function NoVehicleState(): ReactElement {
  const { vehicle, trip } = useLabels();
  const isOwner = useIsOwner();
  const ownerName = useRecords('member').find(({ role }) => role === 'owner')?.name ?? 'the owner';
  const openOverlay = useOpenOverlay();
  return (
    <EmptyState
      icon="car-outline"
      title={`No ${vehicle.lowerPlural} yet`}
      message={
        isOwner
          ? `Add the ${vehicle.lower} you drove, then carry on with this ${trip.lower}.`
          : `Ask ${ownerName} to add the ${vehicle.lower} you drive under Team.`
      }
    >
      {isOwner && (
        <Button
          title={`Add ${vehicle.lower}`}
          icon="add"
          onPress={() => openOverlay(<VehicleSheet />)}
        />
      )}
    </EmptyState>
  );
}
