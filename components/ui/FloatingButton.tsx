import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_SIZE = 56;
const BUTTON_MARGIN = 18;

/** Bottom padding that lets the last row of a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * BUTTON_MARGIN;

interface FloatingButtonProps {
  accessibilityLabel: string;
  onPress: () => void;
  icon?: IconName;
}

export function FloatingButton({
  accessibilityLabel,
  onPress,
  icon = 'add',
}: FloatingButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={28} color="onFill" />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    position: 'absolute',
    right: BUTTON_MARGIN,
    bottom: BUTTON_MARGIN,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.primaryFill,
    boxShadow: theme.raisedShadow,
  },
}));
