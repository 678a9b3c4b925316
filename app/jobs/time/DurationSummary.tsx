import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { formatDurationWithUnits } from '@/models/numberFormat';
import { joinDetails } from '@/models/text';
import { describeEndDay, hasClockChange } from '@/models/timeEntryForm';
import { LONG_ENTRY_MINUTES, type TimeSpan } from '@/models/timer';
import { calculateMinutes } from '@/models/totals';

/** The duration of the picked times, and what about it might surprise. */
export function DurationSummary({ span }: { span: TimeSpan }): ReactElement | null {
  const minutes = calculateMinutes(span);
  if (minutes <= 0) return null;
  return (
    <View aria-live="polite" style={styles.row}>
      <Badge
        text={formatDurationWithUnits(minutes)}
        tone={minutes > LONG_ENTRY_MINUTES ? 'warning' : 'primary'}
      />
      <Text variant="detail" color="secondary" style={styles.remark}>
        {joinDetails(describeEndDay(span), hasClockChange(span) && 'The clocks change')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  remark: { flexShrink: 1 },
});
