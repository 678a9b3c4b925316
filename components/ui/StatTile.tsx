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
    <View style={styles.cell}>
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
    </View>
  );
}

/** Lays tiles out in two columns, or one where a figure needs the whole width. */
export function StatTileGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -theme.space.gap / 2 },
  cell: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: theme.space.gap / 2 },
  tile: { flexGrow: 1, gap: 4 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
}));
