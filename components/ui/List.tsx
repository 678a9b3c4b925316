import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { ListCell } from './ListCell';

interface ListProps<Item> extends FlashListProps<Item> {
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
  hasFloatingButton?: boolean;
}

/** A virtualised list with the standard gutter and gap, centred on a tablet. */
export function List<Item>({
  scrollResetKey,
  hasFloatingButton,
  ...props
}: ListProps<Item>): ReactElement {
  const { gutter } = useUnistyles().theme.space;
  const listRef = useRef<FlashListRef<Item>>(null);
  const appliedResetKey = useRef(scrollResetKey);

  useEffect(() => {
    if (scrollResetKey === appliedResetKey.current) return;
    appliedResetKey.current = scrollResetKey;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <View style={styles.column}>
      <FlashList
        ref={listRef}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={ItemGap}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        drawDistance={250}
        {...props}
        contentContainerStyle={{
          paddingHorizontal: gutter,
          paddingTop: gutter,
          paddingBottom: hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : gutter,
          ...props.contentContainerStyle,
        }}
      />
    </View>
  );
}

function ItemGap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create((theme) => ({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: theme.maxContentWidth },
  gap: { height: theme.space.gap },
}));
