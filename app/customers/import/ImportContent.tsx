import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useLabels } from '@/hooks/useLabels';
import { formatCount } from '@/models/labels';

import { ImportIntroduction } from './ImportIntroduction';
import { ImportPreview } from './ImportPreview';
import { ImportReportList } from './ImportReportList';
import type { CustomerImport } from './useCustomerImport';

/** The step that the import is at: introduction, reading, failure, preview or result. */
export function ImportContent({
  customerImport,
}: {
  customerImport: CustomerImport;
}): ReactElement {
  const labels = useLabels();
  const { fileName, report, isReading, failure } = customerImport;

  if (isReading) return <LoadingState message={`Reading ${fileName}…`} />;
  if (report?.isSaved) {
    return (
      <ImportReportList report={report}>
        <EmptyState
          icon="checkmark"
          tone="success"
          // After a lost reply, the repeated save finds that everyone has been added.
          title={
            report.newCount > 0
              ? `${formatCount(report.newCount, labels.customer)} imported`
              : 'Already imported'
          }
          message={
            report.skippedCount > 0
              ? 'To add the skipped rows, correct them and import the file again. Nothing is added twice.'
              : 'They’re on their way to everyone’s phone.'
          }
        />
      </ImportReportList>
    );
  }
  if (report) return <ImportPreview report={report} customerImport={customerImport} />;
  return (
    <ScrollContent>
      {failure ? (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={`Couldn’t read ${fileName}`}
          message={failure.message}
        />
      ) : (
        <ImportIntroduction />
      )}
    </ScrollContent>
  );
}
