import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import type { ImportReport } from '@/services/api/generated';

import { ImportColumns } from './ImportColumns';
import { ImportReportList } from './ImportReportList';
import type { CustomerImport } from './useCustomerImport';

interface ImportPreviewProps {
  report: ImportReport;
  customerImport: CustomerImport;
}

export function ImportPreview({ report, customerImport }: ImportPreviewProps): ReactElement {
  const { fileName = '', isSaving, pickFile } = customerImport;
  const changeButton = (
    <Button
      title="Change"
      accessibilityLabel="Change file"
      variant="plain"
      isCompact
      isDisabled={isSaving}
      onPress={pickFile}
    />
  );
  return (
    <ImportReportList report={report}>
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          title={fileName}
          description={`Headings in row ${report.headerRowNumber}. Nothing is saved yet.`}
          trailing={changeButton}
        />
      </RowGroup>
      {report.warnings.map((warning, index) => (
        <Notice key={index} tone="warning" message={warning} />
      ))}
      <ImportColumns columns={report.columns} />
    </ImportReportList>
  );
}
