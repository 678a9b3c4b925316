import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Chip } from './Chip';

/** How much of the preceding chip stays visible when the selection scrolls into view. */
const LEADING_OFFSET = 130;

interface ChipRowProps<Value extends string> {
  options: readonly { value: Value; title: string; count?: number }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A horizontally scrolling single choice. It includes the screen's side gutters. */
export function ChipRow<Value extends string>({
  options,
  value,
  onChange,
}: ChipRowProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const chipOffsets = useRef(new Map<Value | null, number>());

  useEffect(() => {
    const offset = chipOffsets.current.get(value) ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, offset - LEADING_OFFSET) });
  }, [value]);

  return (
    <View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" style={styles.row}>
          {options.map((option) => (
            <View
              key={option.value}
              onLayout={(event) =>
                chipOffsets.current.set(option.value, event.nativeEvent.layout.x)
              }
            >
              <Chip
                title={option.title}
                count={option.count}
                isSelected={option.value === value}
                onPress={() => onChange(option.value)}
              />
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', gap: 8, paddingHorizontal: theme.space.gutter },
}));
