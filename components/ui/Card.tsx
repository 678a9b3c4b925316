import type { ReactElement, ReactNode } from 'react';
import { type PressableProps, type StyleProp, View, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Touchable } from './Touchable';

interface CardProps extends Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction' | 'onPressIn'
> {
  children: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style, ...pressProps }: CardProps): ReactElement {
  if (pressProps.onPress) {
    return (
      <Touchable {...pressProps} style={[styles.card, style]}>
        {children}
      </Touchable>
    );
  }
  return <View style={[styles.card, style]}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
  card: {
    padding: theme.space.card,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadow,
  },
}));
