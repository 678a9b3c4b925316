import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

interface TotalCardProps {
  title: string;
  value: string;
  /** A control or a detail at the right edge. */
  children?: ReactNode;
}

/** The total at the top of a job's tab. */
export function TotalCard({ title, value, children }: TotalCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View testID="tab-total" style={styles.texts}>
        <Text variant="detail" color="secondary">
          {title}
        </Text>
        <Text variant="display">{value}</Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: theme.space.gap,
    marginBottom: theme.space.gap,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
}));
