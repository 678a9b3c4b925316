import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useJobTitle } from '@/hooks/useJobTitle';
import { useTimer } from '@/hooks/useTimer';

import { ElapsedTime } from './ElapsedTime';

/** The current member's running timer, pinned to the bottom of every screen. */
export function RunningTimerBar(): ReactElement | null {
  const { runningTimer, stopTimer } = useTimer();
  const jobTitle = useJobTitle(runningTimer?.jobId);
  const navigation = useNavigation();
  if (!runningTimer) return null;

  const { jobId, start } = runningTimer;
  return (
    <View testID="running-timer" style={styles.bar}>
      <View style={styles.content}>
        <Touchable
          onPress={() => navigation.navigate('JobDetail', { jobId, screen: 'Time' })}
          style={styles.link}
        >
          <Icon name="stopwatch-outline" size={22} color="success" />
          <ElapsedTime start={start} />
          <Text variant="detail" color="success" numberOfLines={1} style={styles.jobTitle}>
            {jobTitle}
          </Text>
        </Touchable>
        <Button title="Stop" icon="stop" tone="success" isCompact onPress={stopTimer} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { backgroundColor: theme.colors.successTint },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: theme.space.gap,
    width: '100%',
    maxWidth: theme.maxContentWidth,
    paddingHorizontal: theme.space.gutter,
    paddingVertical: 6,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  jobTitle: { flex: 1 },
}));
