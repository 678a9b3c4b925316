import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useJobAllowance } from '@/hooks/useJobAllowance';
import { useLabels } from '@/hooks/useLabels';
import { describeJobUsage } from '@/models/jobLimit';

export function FreePlanBanner(): ReactElement | null {
  const navigation = useNavigation();
  const labels = useLabels();
  const { jobCount, jobLimit, isAtLimit } = useJobAllowance();
  if (jobLimit === null) return null;

  const usage = describeJobUsage(jobCount, labels);
  const color = isAtLimit ? 'warning' : 'primary';
  return (
    <Touchable
      aria-label={`${usage}. See plans`}
      onPress={() => navigation.navigate('Subscription')}
      style={styles.banner(color)}
    >
      <Text variant="detail" weight="semibold" color={color} style={styles.usage}>
        {usage}
      </Text>
      <View style={styles.meter}>
        <ProgressBar
          fraction={jobCount / jobLimit}
          accessibilityLabel={usage}
          color={color}
          trackColor={`${color}Border`}
        />
      </View>
      <Icon name="chevron-forward" size={18} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: (color: 'warning' | 'primary') => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.gap,
    marginHorizontal: theme.space.gutter,
    paddingHorizontal: 13,
    paddingVertical: 6,
    borderRadius: theme.radius.input,
    backgroundColor: theme.colors[`${color}Tint`],
  }),
  usage: { flexShrink: 1 },
  meter: { flex: 1, minWidth: 40 },
}));
