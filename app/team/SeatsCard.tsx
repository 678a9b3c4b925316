import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useIsOwner } from '@/hooks/useIsOwner';
import { useLabels } from '@/hooks/useLabels';
import { describeLimit } from '@/models/plans';

import { useSeats } from './useSeats';

export function SeatsCard(): ReactElement {
  const { usage, isAtLimit, isFreePlan, openSubscription } = useSeats();
  const { seatCount, seatLimit } = usage;
  const labels = useLabels();
  const needsSeats = useIsOwner() && isAtLimit;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text weight="semibold">
          {seatCount} of {seatLimit} {seatLimit === 1 ? 'seat' : 'seats'}
        </Text>
        {needsSeats && (
          <Button
            title={isFreePlan ? 'Upgrade' : 'Get more seats'}
            variant="tinted"
            isCompact
            onPress={openSubscription}
          />
        )}
      </View>
      <ProgressBar fraction={seatCount / seatLimit} accessibilityLabel="Seats used" />
      {needsSeats && (
        <Text variant="detail" color="secondary">
          {describeLimit('seatLimit', usage, labels)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.space.gap },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.space.gap,
  },
}));
