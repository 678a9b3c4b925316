import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 36,
  isRound = false,
}: IconTileProps): ReactElement {
  return (
    <View style={styles.tile(tone, size, isRound)}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (tone: Tone, size: number, isRound: boolean) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: isRound ? theme.radius.pill : theme.radius.input,
    backgroundColor: theme.colors[`${tone}Tint`],
  }),
}));
