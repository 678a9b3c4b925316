import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAction } from '@/hooks/useAction';
import { useIsOwner } from '@/hooks/useIsOwner';
import { useLabels } from '@/hooks/useLabels';
import { useLocale } from '@/hooks/useLocale';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useWorkspace } from '@/hooks/useWorkspace';
import { formatInstant } from '@/models/dateFormat';
import type { Job } from '@/models/records';

interface SignatureOptionProps {
  job: Job;
  isIncluded: boolean;
  onChange: (isIncluded: boolean) => void;
}

/** The switch for the ticket's signature block, and the way to sign an unsigned ticket. */
export function SignatureOption({
  job,
  isIncluded,
  onChange,
}: SignatureOptionProps): ReactElement | null {
  const navigation = useNavigation();
  const { signature } = useLabels();
  const locale = useLocale();
  const isOwner = useIsOwner();
  const { signatureEnabled } = useWorkspace();
  if (!signatureEnabled) return isOwner ? <SignatureOffer /> : null;

  return (
    <>
      <View style={styles.row}>
        <SwitchRow
          title={`Include ${signature.lower}`}
          description={
            job.signedAt
              ? `Signed ${formatInstant(job.signedAt, 'dateAndTime', locale)}`
              : 'Prints a line to sign on'
          }
          value={isIncluded}
          onChange={onChange}
        />
      </View>
      {isIncluded && !job.signedAt && (
        <Button
          title="Sign on this phone"
          icon="pencil"
          variant="tinted"
          isCompact
          onPress={() => navigation.navigate('Signature', { jobId: job.id })}
        />
      )}
    </>
  );
}

/** Sets `signatureEnabled`, which is false in a new workspace. */
function SignatureOffer(): ReactElement {
  const { signature } = useLabels();
  const { id } = useWorkspace();
  const writer = useRecordWriter();
  const enableSignatures = useAction(() =>
    writer.updateRecord('workspace', id, { signatureEnabled: true }),
  );
  return (
    <View style={styles.row}>
      <ListRow
        title="Need it signed?"
        description={`Turn on ${signature.lowerPlural} for your team.`}
        trailing={
          <Button title="Turn on" variant="tinted" isCompact onPress={enableSignatures.run} />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -8, paddingHorizontal: 4 },
});
