import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ImportRow } from '@/models/customerImport';

interface ImportRowCardProps {
  row: ImportRow;
  isSkipped: boolean;
}

export function ImportRowCard({ row, isSkipped }: ImportRowCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Text weight="semibold" numberOfLines={2} style={styles.title}>
          {row.title}
        </Text>
        <Badge text={`Row ${row.rowNumber}`} tone={isSkipped ? 'warning' : 'neutral'} />
      </View>
      {row.lines.map((line, index) => (
        <Text key={index} variant="detail" color="secondary" numberOfLines={isSkipped ? 0 : 4}>
          {line}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 12 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
