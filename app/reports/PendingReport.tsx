import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';

import type { ReportEntriesState } from './useReportEntries';

/** Shown while the entries are being read, or when reading them failed. */
export function PendingReport({ progress, error, retry }: ReportEntriesState): ReactElement {
  if (!error) return <LoadingState message="Adding it up…" fraction={progress} />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="The report couldn’t be read"
      message="Nothing is lost. Please try again."
    >
      <Button title="Try again" variant="tinted" onPress={retry} />
    </EmptyState>
  );
}
