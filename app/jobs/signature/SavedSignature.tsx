import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MediaImage } from '@/components/MediaImage';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useConfirm } from '@/components/ui/useConfirm';
import { useLabels } from '@/hooks/useLabels';
import { useLocale } from '@/hooks/useLocale';
import { formatInstant } from '@/models/dateFormat';

import { SIGNATURE_SIZE } from './SignaturePad';

interface SavedSignatureProps {
  address: string;
  signedAt: string;
  onReplace: () => void;
}

export function SavedSignature({
  address,
  signedAt,
  onReplace,
}: SavedSignatureProps): ReactElement {
  const { signature } = useLabels();
  const locale = useLocale();
  const confirm = useConfirm();

  async function confirmReplace(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Replace the ${signature.lower}?`,
      message: 'The current one stays until you save a new one.',
      confirmTitle: 'Replace',
      isDestructive: true,
    });
    if (isConfirmed) onReplace();
  }

  return (
    <>
      <View style={styles.paper}>
        <MediaImage
          address={address}
          accessibilityLabel={signature.singular}
          contentFit="contain"
          style={SIGNATURE_SIZE}
        />
      </View>
      <Notice tone="success" message={`Signed ${formatInstant(signedAt, 'dateAndTime', locale)}`} />
      <Button title="Sign again" icon="pencil" variant="tinted" onPress={confirmReplace} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  paper: {
    alignItems: 'center',
    paddingVertical: 32,
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.paper,
  },
}));
