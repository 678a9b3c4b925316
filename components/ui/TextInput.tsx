import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, type ReactElement, type Ref, use } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeProps } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import { FONT_FAMILIES, TEXT_VARIANTS } from '@/constants/theme';

import { InsideSheetContext } from './InsideSheetContext';

export type TextInputHandle = NativeTextInput;

export interface TextInputProps extends Omit<NativeProps, 'style'> {
  ref?: Ref<TextInputHandle>;
}

/** A themed input without a box. Inside a sheet it also lifts the sheet above the keyboard. */
export function TextInput(props: TextInputProps): ReactElement {
  const { theme } = useUnistyles();
  const Input = (
    use(InsideSheetContext) ? BottomSheetTextInput : NativeTextInput
  ) as ComponentType<NativeProps>;
  return (
    <Input
      placeholderTextColor={theme.colors.secondary}
      keyboardAppearance={theme.isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      {...props}
      style={{
        flex: 1,
        minWidth: 0,
        minHeight: props.multiline ? 92 : theme.touchTarget,
        maxHeight: 220,
        padding: 12,
        outlineWidth: 0,
        outlineStyle: 'solid',
        textAlignVertical: props.multiline ? 'top' : 'center',
        fontFamily: FONT_FAMILIES.regular,
        fontSize: TEXT_VARIANTS.body.fontSize,
        color: theme.colors.text,
      }}
    />
  );
}
