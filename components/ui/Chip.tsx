import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  index: number;
  title: string;
  count: number;
  isSelected: boolean;
  onSelect: (index: number) => void;
  onMeasure: (index: number, offset: number) => void;
}

/** One choice of a `ChipRow`. */
export const Chip = memo(function Chip({
  index,
  title,
  count,
  isSelected,
  onSelect,
  onMeasure,
}: ChipProps): ReactElement {
  return (
    <Touchable
      role="tab"
      aria-label={`${title}, ${count}`}
      aria-selected={isSelected}
      onPress={() => onSelect(index)}
      onLayout={(event) => onMeasure(index, event.nativeEvent.layout.x)}
      style={styles.target}
    >
      <View style={styles.pill(isSelected)}>
        <Text variant="detail" weight="semibold" color={isSelected ? 'onFill' : 'text'}>
          {title}
        </Text>
        <Text
          variant="detail"
          weight="semibold"
          color={isSelected ? 'onFill' : 'secondary'}
          isNumeric
        >
          {count}
        </Text>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create((theme) => ({
  target: { justifyContent: 'center' },
  pill: (isSelected: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: 14,
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    borderColor: isSelected ? theme.colors.primaryFill : theme.colors.border,
    backgroundColor: isSelected ? theme.colors.primaryFill : theme.colors.surface,
  }),
}));
