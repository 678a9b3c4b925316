import { type ReactElement, useEffect } from 'react';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { OVERLAY_ANIMATION_MS, useOverlayControls } from './overlays';

/** Dims the screen behind an overlay. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  const { isClosing } = useOverlayControls();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(isClosing ? 0 : 1, { duration: OVERLAY_ANIMATION_MS }));
  }, [isClosing, opacity]);

  return (
    <Animated.View style={[FULL_SCREEN, fadeStyle]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={styles.backdrop} />
    </Animated.View>
  );
}

const FULL_SCREEN = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 } as const;

const styles = StyleSheet.create((theme) => ({
  backdrop: { flex: 1, backgroundColor: theme.colors.backdrop },
}));
