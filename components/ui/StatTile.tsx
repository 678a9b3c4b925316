import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StatTileProps {
  icon: IconName;
  title: string;
  value: string;
  note?: string;
  onPress?: () => void;
}

export function StatTile({ icon, title, value, note, onPress }: StatTileProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <View style={styles.titleRow}>
        <Icon name={icon} size={17} color="primary" />
        <Text variant="detail" color="secondary" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant="title">{value}</Text>
      {note ? (
        <Text variant="caption" color="secondary">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

/** Lays tiles out in two columns. */
export function StatTileGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.gap },
  tile: { flexGrow: 1, flexBasis: '40%', gap: 4 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
}));
