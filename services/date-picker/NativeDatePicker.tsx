import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from './DatePicker';

const IOS_DISPLAY_BY_MODE = { date: 'inline', time: 'spinner' } as const;

export function NativeDatePicker({
  mode,
  value,
  isDark,
  onChange,
  onDismiss,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      display={Platform.OS === 'ios' ? IOS_DISPLAY_BY_MODE[mode] : 'default'}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(date)}
      onDismiss={onDismiss}
      style={{ alignSelf: 'center' }}
    />
  );
}
