import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ScreenProps } from '@/app/navigation/routes';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/ui/Text';
import { useLabels } from '@/hooks/useLabels';
import { useRecord } from '@/hooks/useRecord';
import { formatJobNumber } from '@/models/jobNumber';
import { joinDetails } from '@/models/text';

import { SavedSignature } from './SavedSignature';
import { SignatureForm } from './SignatureForm';

export function SignatureScreen({ route }: ScreenProps<'Signature'>): ReactElement {
  const { jobId } = route.params;
  const labels = useLabels();
  const job = useRecord('job', jobId);
  const customer = useRecord('customer', job?.customerId);
  // State, so that a signature from another phone does not close a pad that is in use.
  const [isPadOpen, setIsPadOpen] = useState(!job?.signatureUrl);
  const jobTitle = `${labels.job.singular} ${formatJobNumber(job?.number ?? null)}`;

  return (
    <Screen title={labels.signature.singular}>
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="title" numberOfLines={2}>
            {customer?.name}
          </Text>
          <Text variant="detail" color="secondary" numberOfLines={2}>
            {joinDetails(jobTitle, job?.itemDetails)}
          </Text>
        </View>
        {!isPadOpen && job?.signatureUrl && job.signedAt ? (
          <SavedSignature
            address={job.signatureUrl}
            signedAt={job.signedAt}
            onReplace={() => setIsPadOpen(true)}
          />
        ) : (
          <SignatureForm jobId={jobId} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: theme.maxContentWidth,
    gap: theme.space.gutter,
    padding: theme.space.gutter,
  },
  heading: { gap: 2, padding: 4 },
}));
