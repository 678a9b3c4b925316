import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  isTinted?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color = 'primary',
  isTinted,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isTinted && styles.tinted]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: theme.radius.input },
  tinted: { backgroundColor: theme.colors.primaryTint },
}));
