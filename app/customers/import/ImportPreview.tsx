import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { describeImportCounts } from '@/models/customerImport';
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
    <IconButton
      icon="swap-horizontal"
      accessibilityLabel="Change file"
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
          description={describeImportCounts(report)}
          trailing={changeButton}
        />
      </RowGroup>
      {report.warnings.map((warning, index) => (
        <Notice key={index} tone="warning" message={warning} />
      ))}
      <ImportColumns report={report} />
    </ImportReportList>
  );
}
