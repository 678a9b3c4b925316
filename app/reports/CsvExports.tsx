import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useAction } from '@/hooks/useAction';
import { useLabels } from '@/hooks/useLabels';
import { useLocale } from '@/hooks/useLocale';
import { useRecordMap } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { DateRange } from '@/models/dates';
import { createMaterialsCsv, createMileageCsv, createTimesheetCsv } from '@/models/reports/csv';
import type { ReportEntries } from '@/models/reports/report';

interface CsvExportsProps {
  entries: ReportEntries;
  range: DateRange;
}

export function CsvExports({ entries, range }: CsvExportsProps): ReactElement {
  const { sharing } = useServices();
  const labels = useLabels();
  const context = {
    labels,
    currency: useWorkspace().currency,
    locale: useLocale(),
    jobs: useRecordMap('job'),
    customers: useRecordMap('customer'),
    members: useRecordMap('member'),
    vehicles: useRecordMap('vehicle'),
  };
  const files = [
    { title: 'Timesheet', icon: 'time-outline', createCsv: createTimesheetCsv },
    { title: 'Mileage log', icon: 'car-outline', createCsv: createMileageCsv },
    { title: labels.material.plural, icon: 'cube-outline', createCsv: createMaterialsCsv },
  ] as const;

  const shareCsv = useAction(({ title, createCsv }: (typeof files)[number]) =>
    sharing.shareFile({
      baseName: `${title} ${range.startDate} to ${range.endDate}`,
      format: 'csv',
      content: { text: createCsv(entries, context) },
    }),
  );

  return (
    <>
      <SectionHeading title="Share as a spreadsheet" />
      <RowGroup>
        {files.map((file) => (
          <ListRow
            key={file.icon}
            icon={file.icon}
            title={file.title}
            description="CSV file"
            trailing={<Icon name="share-outline" color="primary" />}
            onPress={() => shareCsv.run(file)}
          />
        ))}
      </RowGroup>
    </>
  );
}
