import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  text: string;
  tone?: Tone | 'neutral';
  icon?: IconName;
}

export function Badge({ text, tone = 'primary', icon }: BadgeProps): ReactElement {
  const color = tone === 'neutral' ? 'secondary' : tone;
  return (
    <View style={styles.badge(tone)}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption" weight="bold" color={color} numberOfLines={1} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: (tone: Tone | 'neutral') => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors[tone === 'neutral' ? 'background' : (`${tone}Tint` as const)],
  }),
  text: { flexShrink: 1 },
}));
