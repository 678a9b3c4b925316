import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import type { ColorName } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. The surrounding control supplies the accessible name. */
export function Icon({ name, size = 20, color = 'secondary' }: IconProps): ReactElement {
  const { theme } = useUnistyles();
  return <Ionicons aria-hidden name={name} size={size} color={theme.colors[color]} />;
}
