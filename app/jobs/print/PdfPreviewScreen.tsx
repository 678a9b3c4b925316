import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { JobRecordsGate } from '@/app/jobs/JobRecordsGate';
import type { ScreenProps } from '@/app/navigation/routes';
import { BottomBar } from '@/components/BottomBar';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { useLabels } from '@/hooks/useLabels';
import { useRecord } from '@/hooks/useRecord';
import { useServices } from '@/hooks/useServices';
import type { Job } from '@/models/records';

import { SignatureOption } from './SignatureOption';
import { TicketActions } from './TicketActions';
import { useTicket } from './useTicket';

const TITLE = 'PDF preview';

export function PdfPreviewScreen({ route }: ScreenProps<'PdfPreview'>): ReactElement {
  const labels = useLabels();
  const job = useRecord('job', route.params.jobId);
  if (job) return <TicketPreview job={job} />;
  return (
    <Screen title={TITLE}>
      <EmptyState icon="document-outline" title={`This ${labels.job.lower} no longer exists`} />
    </Screen>
  );
}

function TicketPreview({ job }: { job: Job }): ReactElement {
  const { PagePreview } = useServices().printer;
  const [includesSignature, setIncludesSignature] = useState(true);
  const { document, baseName, warnings } = useTicket(job, includesSignature);

  const bottomBar = document && (
    <BottomBar>
      <SignatureOption job={job} isIncluded={includesSignature} onChange={setIncludesSignature} />
      <TicketActions document={document} baseName={baseName} />
    </BottomBar>
  );

  return (
    <Screen title={TITLE} bottomBar={bottomBar}>
      <JobRecordsGate jobId={job.id}>
        {warnings.length > 0 && (
          <View style={styles.warnings}>
            <Notice tone="warning" message={warnings.join(' ')} />
          </View>
        )}
        {document ? (
          <PagePreview document={document} accessibilityLabel="Printed ticket" />
        ) : (
          <LoadingState />
        )}
      </JobRecordsGate>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  warnings: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: theme.maxContentWidth,
    paddingHorizontal: theme.space.gutter,
    paddingTop: theme.space.gutter,
  },
}));
