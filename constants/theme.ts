const lightColors = {
  background: '#f3f4f6',
  surface: '#ffffff',
  border: '#e5e7eb',
  control: '#868e9b',
  text: '#111827',
  secondary: '#5b6472',
  primaryFill: '#2e78b7',
  onFill: '#ffffff',
  primary: '#23639a',
  primaryTint: '#e5f3fb',
  success: '#047857',
  successTint: '#ecfdf5',
  warning: '#92400e',
  warningTint: '#fff7ed',
  danger: '#b91c1c',
  dangerTint: '#fef2f2',
  primaryBorder: '#bcd8ec',
  successBorder: '#b9e4d3',
  warningBorder: '#f0d5b8',
  dangerBorder: '#f3c7c7',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  switchThumb: '#ffffff',
  paper: '#ffffff',
  ink: '#111827',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...lightColors,
  background: '#151718',
  surface: '#1f2326',
  border: '#32383d',
  control: '#6b737a',
  text: '#ecedee',
  secondary: '#9ba1a6',
  primaryFill: '#81b0ff',
  onFill: '#0b1b2e',
  primary: '#81b0ff',
  primaryTint: '#1b2f45',
  success: '#6ee7b7',
  successTint: '#12332a',
  warning: '#fcd34d',
  warningTint: '#3a2e12',
  danger: '#fca5a5',
  dangerTint: '#3b1d1d',
  primaryBorder: '#2f496a',
  successBorder: '#245746',
  warningBorder: '#614f1e',
  dangerBorder: '#623838',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

/** A meaning, drawn as a text colour on its tint. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger';

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TEXT_VARIANTS = {
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular' },
  label: { fontSize: 13, lineHeight: 18, weight: 'semibold' },
  detail: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  heading: { fontSize: 18, lineHeight: 24, weight: 'bold' },
  title: { fontSize: 20, lineHeight: 26, weight: 'bold' },
  display: { fontSize: 24, lineHeight: 30, weight: 'bold' },
} as const;

const sizes = {
  radius: { input: 10, card: 12, sheet: 20, pill: 999 },
  space: { gutter: 12, card: 14, gap: 10 },
  touchTarget: 44,
  /** Width of a form, list or sheet on a tablet. */
  maxContentWidth: 640,
  shadow: '0 2px 4px rgba(0, 0, 0, 0.08)',
  raisedShadow: '0 4px 12px rgba(0, 0, 0, 0.22)',
};

export const themes = {
  light: { ...sizes, isDark: false, colors: lightColors },
  dark: { ...sizes, isDark: true, colors: darkColors },
};

export type Theme = typeof themes.light;
