import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Chip } from './Chip';

/** How much of the preceding chip stays visible when the selection scrolls into view. */
const LEADING_OFFSET = 130;

interface ChipRowProps {
  options: readonly { title: string; count: number }[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** A horizontally scrolling single choice. It includes the screen's side gutters. */
export function ChipRow({ options, selectedIndex, onSelect }: ChipRowProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const chipOffsets = useRef(new Map<number, number>());

  function storeOffset(index: number, offset: number): void {
    chipOffsets.current.set(index, offset);
  }

  useEffect(() => {
    const offset = chipOffsets.current.get(selectedIndex) ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, offset - LEADING_OFFSET) });
  }, [selectedIndex]);

  return (
    <View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" style={styles.row}>
          {options.map(({ title, count }, index) => (
            <Chip
              key={index}
              index={index}
              title={title}
              count={count}
              isSelected={index === selectedIndex}
              onSelect={onSelect}
              onMeasure={storeOffset}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', gap: 8, paddingHorizontal: theme.space.gutter },
}));
