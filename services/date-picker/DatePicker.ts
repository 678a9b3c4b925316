import type { ComponentType } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  isDark: boolean;
  onChange: (value: Date) => void;
  onDismiss?: () => void;
}

/** On Android, mounting it opens the system dialog. Elsewhere it draws in place. */
export type DatePicker = ComponentType<DatePickerProps>;
