import { Children, isValidElement, type ReactElement, type ReactNode, use } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type IconName } from './Icon';
import { InsideSheetContext } from './InsideSheetContext';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** The label above an input, the input's box, and its error or hint below. */
export function FieldFrame({
  label,
  error,
  hint,
  isFocused = false,
  children,
}: FieldFrameProps): ReactElement {
  const isInsideSheet = use(InsideSheetContext);
  const borderColor = error ? 'danger' : isFocused ? 'primaryFill' : 'border';
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color="secondary">
        {label}
      </Text>
      <View style={styles.box(borderColor, isInsideSheet)}>{children}</View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.errorRow}>
      <Icon name="alert-circle" size={18} color="danger" />
      <Text variant="label" weight="regular" color="danger" style={styles.fill}>
        {message}
      </Text>
    </View>
  );
}

interface FieldValueProps {
  text: string | undefined;
  placeholder: string;
  icon?: IconName;
  maxLineCount?: number;
}

/** The content of a field whose value is picked rather than typed. */
export function FieldValue({
  text,
  placeholder,
  icon,
  maxLineCount = 2,
}: FieldValueProps): ReactElement {
  return (
    <View aria-hidden style={[styles.valueRow, !icon && styles.withoutIcon]}>
      <Text color={text ? 'text' : 'secondary'} numberOfLines={maxLineCount} style={styles.fill}>
        {text ?? placeholder}
      </Text>
      {icon && <Icon name={icon} size={18} />}
    </View>
  );
}

/** The `minFieldWidth` at which a picker shows a usual name in full. */
export const NAME_FIELD_WIDTH = 165;

interface FieldRowProps {
  children: ReactNode;
  /** In points, at the default text size. */
  minFieldWidth?: number;
}

/** Places fields side by side, and stacks them when the screen or the text size leaves no room. */
export function FieldRow({ children, minFieldWidth = 130 }: FieldRowProps): ReactElement {
  return (
    <View style={styles.fieldRow}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field) => (
          <View key={field.key} style={styles.column(minFieldWidth)}>
            {field}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  field: { gap: 6 },
  box: (borderColor: 'danger' | 'primaryFill' | 'border', isInsideSheet: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    borderRadius: theme.radius.input,
    borderWidth: 1,
    borderColor: theme.colors[borderColor],
    backgroundColor: isInsideSheet ? theme.colors.background : theme.colors.surface,
  }),
  errorRow: { flexDirection: 'row', gap: 5 },
  valueRow: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 12,
    paddingLeft: 12,
    paddingRight: 12,
  },
  withoutIcon: { paddingRight: 0 },
  fill: { flex: 1, minWidth: 0 },
  fieldRow: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.gap },
  column: (minWidth: number) => ({ flexGrow: 1, flexBasis: minWidth * runtime.fontScale }),
}));
