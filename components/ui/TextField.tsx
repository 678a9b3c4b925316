import { type ReactElement, useState } from 'react';

import { FieldFrame, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

const INPUT_PROPS_BY_KIND = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onChange' | 'onChangeText'> {
  value: string;
  onChange: (value: string) => void;
  /** Selects the keypad and the capitalisation. */
  kind?: keyof typeof INPUT_PROPS_BY_KIND;
}

export function TextField({
  label,
  error,
  hint,
  kind = 'text',
  onChange,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={isFocused}>
      <TextInput
        aria-label={label}
        returnKeyType={inputProps.multiline ? 'default' : 'done'}
        // By default the return key closes the keyboard before the next field reopens it.
        submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
        {...INPUT_PROPS_BY_KIND[kind]}
        {...inputProps}
        onChangeText={onChange}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
    </FieldFrame>
  );
}
