import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName, Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'tinted' | 'plain';

interface ButtonProps {
  title: string;
  onPress: () => void;
  variant?: ButtonVariant;
  tone?: Tone;
  icon?: IconName;
  /** Smaller text and padding, for a row of actions or a button inside a card. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Overrides `title` as the accessible name. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  onPress,
  variant = 'filled',
  tone = 'primary',
  icon,
  isCompact = false,
  isLoading,
  isDisabled,
  accessibilityLabel = title,
  style,
}: ButtonProps): ReactElement {
  const contentColor = variant === 'filled' ? 'onFill' : tone;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button(isCompact),
        variant === 'filled' && styles.background(tone === 'primary' ? 'primaryFill' : tone),
        variant === 'tinted' && styles.tinted(tone),
        style,
      ]}
    >
      {isLoading && <Spinner color={contentColor} />}
      {!isLoading && icon && <Icon name={icon} size={isCompact ? 18 : 20} color={contentColor} />}
      <Text
        variant={isCompact ? 'detail' : 'body'}
        weight="semibold"
        color={contentColor}
        isCentered
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (isCompact: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: isCompact ? theme.touchTarget : 50,
    paddingHorizontal: isCompact ? 12 : 18,
    paddingVertical: 6,
    borderRadius: theme.radius.input,
  }),
  background: (color: ColorName) => ({ backgroundColor: theme.colors[color] }),
  tinted: (tone: Tone) => ({
    backgroundColor: theme.colors[`${tone}Tint`],
    borderWidth: 1,
    borderColor: theme.colors[`${tone}Border`],
  }),
  title: { flexShrink: 1 },
}));
