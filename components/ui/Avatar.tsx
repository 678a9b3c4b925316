import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { getInitials } from '@/models/text';

import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
  /** People are round; companies are square. */
  isSquare?: boolean;
}

export function Avatar({ name, size = 38, isSquare = false }: AvatarProps): ReactElement {
  return (
    <View aria-hidden style={styles.avatar(size, isSquare)}>
      <Text
        variant={size >= 48 ? 'heading' : size >= 36 ? 'label' : 'caption'}
        weight="bold"
        color="primary"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  avatar: (size: number, isSquare: boolean) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: isSquare ? theme.radius.input : theme.radius.pill,
    backgroundColor: theme.colors.primaryTint,
  }),
}));
