import type { ReactElement } from 'react';

import { FONT_FAMILIES } from '@/constants/theme';
import { toCalendarDate, toClockTime, toInstant } from '@/models/dates';
import type { DatePickerProps } from '@/services/date-picker/DatePicker';

export function FakeDatePicker({ mode, value, isDark, onChange }: DatePickerProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={`Picked ${mode}`}
      defaultValue={mode === 'date' ? toCalendarDate(value) : toClockTime(value)}
      onChange={({ target }) => {
        if (!target.value) return;
        onChange(
          mode === 'date'
            ? toInstant(target.value)
            : toInstant(toCalendarDate(value), target.value),
        );
      }}
      style={{
        padding: 12,
        font: `20px ${FONT_FAMILIES.regular}`,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
