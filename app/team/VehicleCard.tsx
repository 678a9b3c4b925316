import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { useOpenOverlay } from '@/components/ui/overlays';
import { useIsOwner } from '@/hooks/useIsOwner';
import { useLastOdometer } from '@/hooks/useLastOdometer';
import { useLocale } from '@/hooks/useLocale';
import { formatDistance } from '@/models/numberFormat';
import type { Vehicle } from '@/models/records';
import { joinDetails } from '@/models/text';

import { TeamCard } from './TeamCard';
import { VehicleSheet } from './VehicleSheet';

export function VehicleCard({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const locale = useLocale();
  const isOwner = useIsOwner();
  const openOverlay = useOpenOverlay();
  const reading = useLastOdometer(vehicle.id);
  const odometer = reading
    ? formatDistance(reading.odometer, reading.unit, locale)
    : 'No odometer reading yet';

  return (
    <TeamCard
      leading={<IconTile icon="car-outline" size={44} />}
      title={vehicle.name}
      badge={vehicle.archived && <Badge text="Archived" tone="neutral" />}
      detailLines={[joinDetails(vehicle.plate, odometer)]}
      actionIcon="chevron-forward"
      onPress={isOwner ? () => openOverlay(<VehicleSheet vehicleId={vehicle.id} />) : undefined}
    />
  );
}
