import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Pressable, Text } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { FONT_FAMILIES } from '@/constants/theme';

import { PROVIDER_BUTTON_HEIGHT, type ProviderButtonProps } from './IdentityProviders';

/** Apple's monochrome button, drawn for the platforms on which it has no native view. */
export function AppleWebButton({ onPress }: ProviderButtonProps): ReactElement {
  const { colors, isDark } = useUnistyles().theme;
  const [backgroundColor, color] = isDark ? [colors.paper, colors.ink] : [colors.ink, colors.paper];
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, { backgroundColor }, pressed && styles.pressed]}
    >
      <Ionicons aria-hidden name="logo-apple" size={20} color={color} />
      <Text style={[styles.title, { color }]}>Sign in with Apple</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: PROVIDER_BUTTON_HEIGHT,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: theme.radius.input,
  },
  pressed: { opacity: 0.6 },
  title: { flexShrink: 1, fontFamily: FONT_FAMILIES.semibold, fontSize: 16, textAlign: 'center' },
}));
