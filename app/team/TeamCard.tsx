import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface TeamCardProps {
  leading: ReactNode;
  title: string;
  badge: ReactNode;
  detailLines: (string | null)[];
  /** Shown when the card can be pressed. */
  actionIcon: IconName;
  /** Omitted for a member, to whom the list is read-only. */
  onPress: (() => void) | undefined;
}

/** The card of one employee or vehicle. */
export function TeamCard(props: TeamCardProps): ReactElement {
  const { leading, title, badge, detailLines, actionIcon, onPress } = props;
  return (
    <Card onPress={onPress} style={styles.card}>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text weight="bold" style={styles.title}>
            {title}
          </Text>
          {badge}
        </View>
        {detailLines.filter(Boolean).map((line, index) => (
          <Text key={index} variant="detail" color="secondary">
            {line}
          </Text>
        ))}
      </View>
      {onPress && <Icon name={actionIcon} size={18} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
});
