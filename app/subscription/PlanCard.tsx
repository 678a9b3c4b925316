import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface PlanCardProps {
  name: string;
  /** Shown at the right of the band: the price, or "Your plan". */
  caption?: string | null;
  isHighlighted?: boolean;
  features?: readonly string[];
  children?: ReactNode;
}

export function PlanCard({
  name,
  caption,
  isHighlighted = false,
  features = [],
  children,
}: PlanCardProps): ReactElement {
  const bandTextColor = isHighlighted ? 'onFill' : 'primary';
  return (
    <Card style={styles.card}>
      <View style={styles.band(isHighlighted)}>
        <Text role="heading" variant="title" color={bandTextColor}>
          {name}
        </Text>
        {caption ? (
          <Text variant="detail" weight="semibold" color={bandTextColor}>
            {caption}
          </Text>
        ) : null}
      </View>
      <View style={styles.body}>
        {features.map((feature) => (
          <View key={feature} style={styles.feature}>
            <Icon name="checkmark-circle" color="success" />
            <Text variant="detail" style={styles.featureText}>
              {feature}
            </Text>
          </View>
        ))}
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { padding: 0, gap: 0 },
  band: (isHighlighted: boolean) => ({
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: theme.space.gap,
    paddingHorizontal: theme.space.card,
    paddingVertical: 12,
    borderTopLeftRadius: theme.radius.card,
    borderTopRightRadius: theme.radius.card,
    backgroundColor: isHighlighted ? theme.colors.primaryFill : theme.colors.primaryTint,
  }),
  body: { gap: theme.space.gap, padding: theme.space.card },
  feature: { flexDirection: 'row', gap: 8 },
  featureText: { flex: 1 },
}));
