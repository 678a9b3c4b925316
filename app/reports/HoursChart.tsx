import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Card } from '@/components/ui/Card';
import { PlainView } from '@/components/ui/PlainView';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useToday';
import { formatDate, formatShortDate } from '@/models/dateFormat';
import type { DateRange } from '@/models/dates';
import { formatDuration, formatHours } from '@/models/numberFormat';
import type { TimeEntry } from '@/models/records';
import { calculateHoursBars } from '@/models/reports/chart';
import { formatRange } from '@/models/reports/period';

const PLOT_HEIGHT = 96;
const MAX_BAR_WIDTH = 56;
const MAX_LABELLED_BAR_COUNT = 7;

interface HoursChartProps extends DateRange {
  timeEntries: readonly TimeEntry[];
}

export function HoursChart({ timeEntries, startDate, endDate }: HoursChartProps): ReactElement {
  const { colors } = useUnistyles().theme;
  const locale = useLocale();
  const today = useToday();
  const bars = useMemo(
    () => calculateHoursBars(timeEntries, { startDate, endDate }),
    [timeEntries, startDate, endDate],
  );
  const maxMinutes = Math.max(1, ...bars.map((bar) => bar.minutes));
  const hasLabels = bars.length <= MAX_LABELLED_BAR_COUNT;
  const isDaily = bars.every((bar) => bar.startDate === bar.endDate);
  const description = bars
    .filter((bar) => bar.minutes > 0)
    .map((bar) => `${formatRange(bar, today, locale)}: ${formatHours(bar.minutes, locale)}`)
    .join('; ');

  return (
    <Card style={styles.card}>
      <View style={styles.spread}>
        <Text weight="semibold">{isDaily ? 'Hours by day' : 'Hours over the range'}</Text>
        {!hasLabels && (
          <Text variant="detail" color="secondary">
            Most: {formatHours(maxMinutes, locale)}
          </Text>
        )}
      </View>
      <View role="img" accessible aria-label={description} style={styles.plot(hasLabels)}>
        {bars.map((bar) => (
          <View key={bar.startDate} style={styles.column}>
            {hasLabels && bar.minutes > 0 && (
              <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.2}>
                {formatDuration(bar.minutes)}
              </Text>
            )}
            <PlainView
              style={{
                width: '100%',
                maxWidth: MAX_BAR_WIDTH,
                height: Math.max(3, (PLOT_HEIGHT * bar.minutes) / maxMinutes),
                borderRadius: 4,
                backgroundColor: bar.minutes > 0 ? colors.primaryFill : colors.border,
              }}
            />
            {hasLabels && (
              <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
                {formatDate(bar.startDate, 'weekday', locale)}
              </Text>
            )}
          </View>
        ))}
      </View>
      {!hasLabels && (
        <View aria-hidden style={styles.spread}>
          {[startDate, endDate].map((date) => (
            <Text key={date} variant="caption" color="secondary">
              {formatShortDate(date, today, locale)}
            </Text>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.space.gap },
  spread: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  plot: (hasLabels: boolean) => ({
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: hasLabels ? 8 : 2,
  }),
  column: { flex: 1, alignItems: 'center', gap: 4 },
}));
