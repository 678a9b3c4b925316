import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { DateField } from '@/components/DateTimeFields';
import { FieldRow } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useFirstWeekday } from '@/hooks/useFirstWeekday';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useToday';
import type { DateRange } from '@/models/dates';
import { formatRange, getPeriodRange, type PeriodUnit } from '@/models/reports/period';

const OPTIONS = [
  { value: 'day', title: 'Day' },
  { value: 'week', title: 'Week' },
  { value: 'month', title: 'Month' },
  { value: 'range', title: 'Range' },
] as const;

type Period = { unit: PeriodUnit; offset: number } | { unit: 'range'; range: DateRange };

interface PeriodState {
  period: Period;
  range: DateRange;
  setPeriod: (period: Period) => void;
}

export function usePeriod(): PeriodState {
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const [period, setPeriod] = useState<Period>({ unit: 'week', offset: 0 });
  const range =
    period.unit === 'range'
      ? period.range
      : getPeriodRange(period.unit, period.offset, today, firstWeekday);
  return { period, range, setPeriod };
}

export function PeriodPicker({ period, range, setPeriod }: PeriodState): ReactElement {
  const today = useToday();
  const locale = useLocale();

  // Picking one end past the other moves both, so the range is never reversed.
  function setStartDate(startDate: string): void {
    const endDate = startDate > range.endDate ? startDate : range.endDate;
    setPeriod({ unit: 'range', range: { startDate, endDate } });
  }
  function setEndDate(endDate: string): void {
    const startDate = endDate < range.startDate ? endDate : range.startDate;
    setPeriod({ unit: 'range', range: { startDate, endDate } });
  }

  return (
    <>
      <SegmentedControl
        options={OPTIONS}
        value={period.unit}
        onChange={(unit) => setPeriod(unit === 'range' ? { unit, range } : { unit, offset: 0 })}
      />
      {period.unit === 'range' ? (
        <FieldRow>
          <DateField label="From" value={range.startDate} onChange={setStartDate} isCompact />
          <DateField label="To" value={range.endDate} onChange={setEndDate} isCompact />
        </FieldRow>
      ) : (
        <View style={styles.stepper}>
          <IconButton
            icon="chevron-back"
            accessibilityLabel={`Previous ${period.unit}`}
            onPress={() => setPeriod({ ...period, offset: period.offset - 1 })}
          />
          <Text weight="bold" isCentered style={styles.title}>
            {formatRange(range, today, locale)}
          </Text>
          <IconButton
            icon="chevron-forward"
            accessibilityLabel={`Next ${period.unit}`}
            isDisabled={period.offset === 0}
            onPress={() => setPeriod({ ...period, offset: period.offset + 1 })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginVertical: -4 },
  title: { flex: 1 },
});
