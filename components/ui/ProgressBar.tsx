import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/constants/theme';

import { PlainView } from './PlainView';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  fraction,
  accessibilityLabel,
  color = 'primaryFill',
  trackColor = 'border',
}: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar(trackColor)}
    >
      <PlainView style={{ width: `${percent}%` }}>
        <View style={styles.bar(color)} />
      </PlainView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: (color: ColorName) => ({
    height: 6,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors[color],
  }),
}));
