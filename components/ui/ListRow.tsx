import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  description?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with an avatar. */
  leading?: ReactNode;
  /** Defaults to a chevron when `onPress` is set; `null` shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  icon,
  tone = 'primary',
  leading,
  onPress,
  trailing,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.texts}>
        <Text weight="semibold" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {description ? (
          <Text variant="detail" color="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing === undefined ? onPress && <Icon name="chevron-forward" size={18} /> : trailing}
    </>
  );
  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={styles.row}>
        {content}
      </Touchable>
    );
  }
  return <View style={styles.row}>{content}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56, paddingVertical: 10 },
  texts: { flex: 1 },
});
