import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useLabels } from '@/hooks/useLabels';
import { useLocale } from '@/hooks/useLocale';
import { usePricing } from '@/hooks/usePricing';
import type { DateRange } from '@/models/dates';
import { formatCount } from '@/models/labels';
import { formatMoney } from '@/models/money';
import { formatHours, formatMileage } from '@/models/numberFormat';
import {
  type BreakdownRow,
  type Dimension,
  listBreakdownRows,
  type ReportEntries,
} from '@/models/reports/report';
import { joinDetails } from '@/models/text';
import { calculateTotals } from '@/models/totals';

import { useDimensionTitle } from './useDimensionTitle';

const INITIAL_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 25;
const LABEL_KEYS = { memberId: 'employee', jobId: 'job', vehicleId: 'vehicle' } as const;

interface BreakdownProps {
  dimension: Dimension;
  entries: ReportEntries;
  range: DateRange;
}

export function Breakdown({ dimension, entries, range }: BreakdownProps): ReactElement | null {
  const navigation = useNavigation();
  const labels = useLabels();
  const locale = useLocale();
  const pricing = usePricing();
  const getTitle = useDimensionTitle();
  const [visibleRowCount, setVisibleRowCount] = useState(INITIAL_ROW_COUNT);
  const rows = useMemo(() => listBreakdownRows(entries, dimension), [entries, dimension]);
  if (rows.length === 0) return null;

  function describeRow({ entries: rowEntries }: BreakdownRow): string {
    const totals = calculateTotals(rowEntries, pricing);
    const mileage =
      Object.keys(totals.mileage).length > 0 && formatMileage(totals.mileage, 'km', locale);
    if (dimension === 'vehicleId') {
      return joinDetails(mileage, formatCount(rowEntries.trips.length, labels.trip));
    }
    const cost = dimension === 'memberId' ? totals.labourCost : totals.totalCost;
    return joinDetails(
      formatHours(totals.minutes, locale),
      cost === null ? 'No rate set' : formatMoney(cost, pricing.currency, locale),
      mileage,
    );
  }

  const label = labels[LABEL_KEYS[dimension]];
  return (
    <>
      <SectionHeading title={`By ${label.lower}`} />
      <RowGroup>
        {rows.slice(0, visibleRowCount).map((row) => {
          const title = getTitle(dimension, row.id);
          return (
            <ListRow
              key={row.id}
              title={title}
              description={describeRow(row)}
              icon={dimension === 'vehicleId' ? 'car-outline' : undefined}
              leading={dimension === 'memberId' ? <Avatar name={title} /> : undefined}
              onPress={() =>
                navigation.navigate('ReportEntries', { ...range, [dimension]: row.id })
              }
            />
          );
        })}
        {rows.length > visibleRowCount && (
          <Button
            title={`Show more ${label.lowerPlural} (${rows.length - visibleRowCount})`}
            variant="plain"
            isCompact
            onPress={() => setVisibleRowCount(visibleRowCount + ADDED_ROW_COUNT)}
          />
        )}
      </RowGroup>
    </>
  );
}
