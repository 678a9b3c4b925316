import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; title: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selectedSegment]}
        >
          <Text
            variant="detail"
            weight="semibold"
            color={option.value === value ? 'onFill' : 'text'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
            isCentered
          >
            {option.title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    padding: 6,
    borderRadius: theme.radius.input,
  },
  selectedSegment: { backgroundColor: theme.colors.primaryFill },
}));
