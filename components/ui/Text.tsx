import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { type ColorName, FONT_FAMILIES, TEXT_VARIANTS } from '@/constants/theme';

type TextVariant = keyof typeof TEXT_VARIANTS;
type FontWeight = keyof typeof FONT_FAMILIES;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  /** Uses tabular figures. For numbers only: it also widens hyphens and spaces. */
  isNumeric?: boolean;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  weight = TEXT_VARIANTS[variant].weight,
  color = 'text',
  isNumeric,
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        styles.text(variant, weight, color),
        isNumeric && styles.numeric,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: TextVariant, weight: FontWeight, color: ColorName) => ({
    fontFamily: FONT_FAMILIES[weight],
    fontSize: TEXT_VARIANTS[variant].fontSize,
    lineHeight: TEXT_VARIANTS[variant].lineHeight,
    color: theme.colors[color],
  }),
  numeric: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
}));
