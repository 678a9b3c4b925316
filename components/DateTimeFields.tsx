import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { FieldFrame, type FieldProps, FieldValue } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { useCloseOverlay, useOpenOverlay } from '@/components/ui/overlays';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import {
  formatClockTime,
  formatDay,
  formatShortDate,
  toReferenceInstant,
} from '@/models/dateFormat';
import { toCalendarDate, toClockTime, toInstant } from '@/models/dates';

const ICONS_BY_MODE = { date: 'calendar-outline', time: 'time-outline' } as const;

interface PickedFieldProps extends FieldProps {
  /** A `CalendarDate` or `ClockTime`; the empty string when nothing is picked. */
  value: string;
  onChange: (value: string) => void;
  placeholder?: string;
  isClearable?: boolean;
}

/** `isCompact` leaves the weekday out, for a field that shares its row. */
export function DateField(props: PickedFieldProps & { isCompact?: boolean }): ReactElement {
  const locale = useLocale();
  const today = useToday();
  const formatValue = props.isCompact ? formatShortDate : formatDay;
  return (
    <PickerField
      {...props}
      mode="date"
      text={props.value ? formatValue(props.value, today, locale) : undefined}
      getInitialValue={() => toInstant(props.value || today)}
      onPick={(date) => props.onChange(toCalendarDate(date))}
    />
  );
}

export function TimeField(props: PickedFieldProps): ReactElement {
  const locale = useLocale();
  return (
    <PickerField
      {...props}
      mode="time"
      text={props.value ? formatClockTime(props.value, locale) : undefined}
      getInitialValue={() => (props.value ? toReferenceInstant(props.value) : new Date())}
      onPick={(date) => props.onChange(toClockTime(date))}
    />
  );
}

interface PickerProps {
  label: string;
  mode: 'date' | 'time';
  getInitialValue: () => Date;
  onPick: (value: Date) => void;
}

function PickerField(props: PickedFieldProps & PickerProps & { text?: string }): ReactElement {
  const { label, error, hint, mode, text, placeholder = 'Not set', isClearable } = props;
  const openOverlay = useOpenOverlay();
  const showsClearButton = isClearable && text !== undefined;
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Touchable
        aria-label={`${label}, ${text ?? placeholder}`}
        onPress={() => openOverlay(<PickerOverlay {...props} />)}
        style={styles.button}
      >
        <FieldValue
          text={text}
          placeholder={placeholder}
          icon={showsClearButton ? undefined : ICONS_BY_MODE[mode]}
        />
      </Touchable>
      {showsClearButton && (
        <IconButton
          icon="close-circle"
          color="secondary"
          accessibilityLabel={`Clear ${label}`}
          onPress={() => props.onChange('')}
        />
      )}
    </FieldFrame>
  );
}

/** The platform's picker, for `openOverlay`. */
function PickerOverlay({ label, mode, getInitialValue, onPick }: PickerProps): ReactElement {
  const { DatePicker } = useServices();
  const { isDark } = useUnistyles().theme;
  const closeOverlay = useCloseOverlay();
  const [value, setValue] = useState(getInitialValue);
  // Android reopens its dialog whenever a handler changes, so this element is created once.
  const [androidDialog] = useState(() => (
    <DatePicker
      mode={mode}
      value={value}
      isDark={isDark}
      onDismiss={closeOverlay}
      onChange={(pickedValue) => {
        closeOverlay();
        onPick(pickedValue);
      }}
    />
  ));

  if (Platform.OS === 'android') return androidDialog;
  return (
    <PickerSheet title={label} onDone={() => onPick(value)}>
      <DatePicker mode={mode} value={value} isDark={isDark} onChange={setValue} />
    </PickerSheet>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
