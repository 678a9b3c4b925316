import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import type { ColorName } from '@/constants/theme';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({ color = 'primary', size = 'small' }: SpinnerProps): ReactElement {
  const { theme } = useUnistyles();
  return <ActivityIndicator accessibilityLabel="Working" size={size} color={theme.colors[color]} />;
}
