import { Picker, type PickerProps } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { FieldFrame, type FieldProps, FieldValue } from './Field';
import { useOpenOverlay } from './overlays';
import { PickerSheet } from './PickerSheet';
import { Touchable } from './Touchable';

interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly { value: Value; title: string }[];
  value: Value;
  onChange: (value: Value) => void;
  placeholder?: string;
}

/** The platform's own list: a wheel in a sheet on iOS, a menu over the field elsewhere. */
export function SelectField<Value extends string>(props: SelectFieldProps<Value>): ReactElement {
  const { label, error, hint, options, value, placeholder = 'Choose' } = props;
  const openOverlay = useOpenOverlay();
  const title = options.find((option) => option.value === value)?.title;
  const fieldValue = (
    <FieldValue text={title} placeholder={placeholder} icon="chevron-down" maxLineCount={1} />
  );

  return (
    <FieldFrame label={label} error={error} hint={hint}>
      {Platform.OS === 'ios' ? (
        <Touchable
          aria-label={`${label}, ${title ?? placeholder}`}
          onPress={() => openOverlay(<WheelSheet {...props} />)}
          style={styles.button}
        >
          {fieldValue}
        </Touchable>
      ) : (
        <>
          {fieldValue}
          <OptionPicker {...props} style={TRANSPARENT_COVER} />
        </>
      )}
    </FieldFrame>
  );
}

function WheelSheet<Value extends string>(props: SelectFieldProps<Value>): ReactElement {
  const [value, setValue] = useState(props.value);
  return (
    <PickerSheet title={props.label} onDone={() => props.onChange(value)}>
      <OptionPicker {...props} value={value} onChange={setValue} />
    </PickerSheet>
  );
}

function OptionPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
  placeholder = 'Choose',
  style,
}: SelectFieldProps<Value> & Pick<PickerProps, 'style'>): ReactElement {
  const { theme } = useUnistyles();
  const hasSelection = options.some((option) => option.value === value);
  const items = hasSelection ? options : [{ value, title: placeholder }, ...options];
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      itemStyle={{ color: theme.colors.text }}
      style={style}
    >
      {items.map((item) => (
        <Picker.Item key={item.value} value={item.value} label={item.title} />
      ))}
    </Picker>
  );
}

const TRANSPARENT_COVER = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  // TalkBack skips a view whose opacity is zero.
  opacity: Platform.OS === 'android' ? 0.01 : 0,
} as const;

const styles = StyleSheet.create({
  button: { flex: 1 },
});
