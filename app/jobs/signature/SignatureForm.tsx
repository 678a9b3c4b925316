import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { captureRef } from 'react-native-view-shot';

import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/toasts';
import { useConfirmDiscard } from '@/components/ui/useConfirm';
import { useAction } from '@/hooks/useAction';
import { useLabels } from '@/hooks/useLabels';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { hasSignature, type Stroke } from '@/models/signature';

import { SignaturePad } from './SignaturePad';

export function SignatureForm({ jobId }: { jobId: string }): ReactElement {
  const navigation = useNavigation();
  const labels = useLabels();
  const writer = useRecordWriter();
  const confirmDiscard = useConfirmDiscard();
  const imageRef = useRef<View>(null);
  const isSaved = useRef(false);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const isSigned = hasSignature(strokes);

  usePreventRemove(isSigned, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  const save = useAction(async () => {
    const dataUri = await captureRef(imageRef, { format: 'png', result: 'data-uri' });
    const signatureUrl = await writer.storeMedia(dataUri);
    await writer.updateRecord('job', jobId, { signatureUrl, signedAt: new Date().toISOString() });
    isSaved.current = true;
    showToast({ message: `${labels.signature.singular} saved` });
    navigation.goBack();
  });

  return (
    <>
      <SignaturePad
        strokes={strokes}
        setStrokes={setStrokes}
        imageRef={imageRef}
        accessibilityLabel={`${labels.signature.singular} pad`}
      />
      <View style={styles.actions}>
        <Button
          title="Clear"
          variant="tinted"
          isDisabled={strokes.length === 0 || save.isRunning}
          onPress={() => setStrokes([])}
          style={styles.clear}
        />
        <Button
          title="Save"
          isDisabled={!isSigned}
          isLoading={save.isRunning}
          onPress={save.run}
          style={styles.save}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  actions: { flexDirection: 'row', gap: theme.space.gap },
  clear: { flexGrow: 1 },
  save: { flexGrow: 3 },
}));
