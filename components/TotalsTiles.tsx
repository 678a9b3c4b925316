import type { ReactElement } from 'react';

import { StatTile, StatTileGrid } from '@/components/ui/StatTile';
import { useLabels } from '@/hooks/useLabels';
import { useLocale } from '@/hooks/useLocale';
import { useRecords } from '@/hooks/useRecords';
import { useRegionalDistanceUnit } from '@/hooks/useRegionalDistanceUnit';
import { useWorkspace } from '@/hooks/useWorkspace';
import { formatMoney } from '@/models/money';
import { formatHours, formatMileage } from '@/models/numberFormat';
import type { Totals } from '@/models/totals';

type TotalsTile = 'hours' | 'labour' | 'materials' | 'mileage';

interface TotalsTilesProps {
  totals: Totals;
  /** A remark below a tile's figure. */
  notes?: Partial<Record<TotalsTile, string>>;
  onPressTile?: (tile: TotalsTile) => void;
}

export function TotalsTiles({ totals, notes, onPressTile }: TotalsTilesProps): ReactElement {
  const labels = useLabels();
  const locale = useLocale();
  const { currency } = useWorkspace();
  const regionalUnit = useRegionalDistanceUnit();
  const emptyUnit = useRecords('vehicle')[0]?.odometerUnit ?? regionalUnit;
  const { minutes, labourCost, materialCost, mileage } = totals;

  function bindTile(tile: TotalsTile): { note?: string; onPress?: () => void } {
    return { note: notes?.[tile], onPress: onPressTile && (() => onPressTile(tile)) };
  }

  return (
    <StatTileGrid>
      <StatTile
        icon="time-outline"
        title="Hours"
        value={formatHours(minutes, locale)}
        {...bindTile('hours')}
      />
      <StatTile
        icon="people-outline"
        title="Labour"
        value={labourCost === null ? 'No rate set' : formatMoney(labourCost, currency, locale)}
        {...bindTile('labour')}
      />
      <StatTile
        icon="cube-outline"
        title={labels.material.plural}
        value={formatMoney(materialCost, currency, locale)}
        {...bindTile('materials')}
      />
      <StatTile
        icon="car-outline"
        title="Mileage"
        value={formatMileage(mileage, emptyUnit, locale)}
        {...bindTile('mileage')}
      />
    </StatTileGrid>
  );
}
