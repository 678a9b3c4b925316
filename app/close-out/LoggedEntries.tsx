import type { ReactElement } from 'react';

import { MaterialLineRow } from '@/app/jobs/materials/MaterialLineRow';
import { TimeEntryRow } from '@/app/jobs/time/TimeEntryRow';
import { TripRow } from '@/app/jobs/trips/TripRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useLabels } from '@/hooks/useLabels';
import { useLocale } from '@/hooks/useLocale';
import { useWorkspace } from '@/hooks/useWorkspace';
import { formatMoney } from '@/models/money';
import { formatDuration, formatMileage } from '@/models/numberFormat';
import type { ReportEntries } from '@/models/reports/report';
import { sortByField } from '@/models/sorting';
import { calculateMaterialCost, calculateMileage, sumMinutes } from '@/models/totals';

interface EntrySectionProps {
  title: string;
  total: string;
  rows: ReactElement[];
}

function EntrySection({ title, total, rows }: EntrySectionProps): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeading title={`${title} today`} value={total} />
      <RowGroup>{rows}</RowGroup>
    </>
  );
}

export function LoggedEntries({ timeEntries, materialLines, trips }: ReportEntries): ReactElement {
  const labels = useLabels();
  const locale = useLocale();
  const { currency } = useWorkspace();
  return (
    <>
      <EntrySection
        title={labels.time.plural}
        total={formatDuration(sumMinutes(timeEntries))}
        rows={sortByField(timeEntries, 'start').map((entry) => (
          <TimeEntryRow key={entry.id} entry={entry} showsJob />
        ))}
      />
      <EntrySection
        title={labels.material.plural}
        total={formatMoney(calculateMaterialCost(materialLines, currency), currency, locale)}
        rows={sortByField(materialLines, 'createdAt').map((line) => (
          <MaterialLineRow key={line.id} line={line} showsJob />
        ))}
      />
      <EntrySection
        title={labels.trip.plural}
        total={formatMileage(calculateMileage(trips), 'km', locale)}
        rows={sortByField(trips, 'startAt').map((trip) => (
          <TripRow key={trip.id} trip={trip} showsJob />
        ))}
      />
    </>
  );
}
