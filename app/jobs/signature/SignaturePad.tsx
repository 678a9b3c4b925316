import { type Dispatch, type ReactElement, type Ref, type SetStateAction, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/ui/Text';
import { cropSignature, extendLastStroke, type Stroke } from '@/models/signature';

import { SignatureStrokes } from './SignatureStrokes';

/** The size of the saved image in points. It fits behind the pad on the narrowest phone. */
export const SIGNATURE_SIZE = { width: 280, height: 112 };

interface SignaturePadProps {
  strokes: Stroke[];
  setStrokes: Dispatch<SetStateAction<Stroke[]>>;
  /** Receives the view to capture: the strokes alone, cropped, dark on white. */
  imageRef: Ref<View>;
  accessibilityLabel: string;
}

export function SignaturePad({
  strokes,
  setStrokes,
  imageRef,
  accessibilityLabel,
}: SignaturePadProps): ReactElement {
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .maxPointers(1)
        .shouldCancelWhenOutside(true)
        .onBegin(({ x, y }) => setStrokes((current) => [...current, [{ x, y }]]))
        .onUpdate(({ x, y }) => setStrokes((current) => extendLastStroke(current, { x, y }))),
    [setStrokes],
  );

  return (
    <View style={styles.container}>
      {strokes.length > 0 && (
        <View ref={imageRef} aria-hidden collapsable={false} style={styles.image}>
          <SignatureStrokes strokes={strokes} {...cropSignature(strokes, SIGNATURE_SIZE)} />
        </View>
      )}
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={accessibilityLabel} style={styles.pad}>
          <View pointerEvents="none" style={styles.baseline}>
            <Text variant="detail" color="ink" isCentered style={styles.hint}>
              Sign above the line
            </Text>
          </View>
          <SignatureStrokes strokes={strokes} />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { flex: 1, minHeight: 160, maxHeight: 640 },
  image: {
    ...SIGNATURE_SIZE,
    position: 'absolute',
    top: theme.radius.card,
    alignSelf: 'center',
    backgroundColor: theme.colors.paper,
  },
  pad: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.paper,
  },
  baseline: {
    position: 'absolute',
    top: '62%',
    left: 20,
    right: 20,
    borderTopWidth: 1,
    borderTopColor: theme.colors.control,
  },
  hint: { marginTop: 8, opacity: 0.7 },
}));
