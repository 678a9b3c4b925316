import { type ReactElement, type ReactNode, type Ref, useMemo, useState } from 'react';
import { type FlatList, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Card } from '@/components/ui/Card';
import { useRunAction } from '@/hooks/useAction';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { type OrderedItem, planMove } from '@/models/order';
import { sortByField } from '@/models/sorting';

import { DragHandle } from './DragHandle';

interface OrderedListProps<Item> {
  entity: 'task' | 'status';
  /** In any order. */
  items: readonly Item[];
  getTitle: (item: Item) => string;
  /** The row's content, left of the drag handle. */
  renderContent: (item: Item) => ReactNode;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  emptyState?: ReactElement;
  ref?: Ref<FlatList<Item>>;
  onContentSizeChange?: (width: number, height: number) => void;
}

/** A list of cards that the user reorders. It sorts `items` and stores each move. */
export function OrderedList<Item extends OrderedItem>({
  entity,
  items,
  getTitle,
  renderContent,
  header,
  footer,
  emptyState,
  ref,
  onContentSizeChange,
}: OrderedListProps<Item>): ReactElement {
  const writer = useRecordWriter();
  const runAction = useRunAction();
  const { theme } = useUnistyles();
  // The list expects the new order in the frame of the drop, before the write has finished.
  const [unsavedOrders, setUnsavedOrders] = useState<readonly OrderedItem[]>([]);
  // A vertical drag only, which leaves the swipe back to the navigator.
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetY([-4, 4]));

  const sortedItems = useMemo(() => {
    const movedItems = items.map((item) => {
      const unsavedOrder = unsavedOrders.find(({ id }) => id === item.id);
      return unsavedOrder ? { ...item, ...unsavedOrder } : item;
    });
    return sortByField<'order', Item>(movedItems, 'order');
  }, [items, unsavedOrders]);

  async function moveItem(fromIndex: number, toIndex: number): Promise<void> {
    const orders = planMove(sortedItems, fromIndex, toIndex);
    setUnsavedOrders(orders);
    await runAction(() =>
      writer.writeRecords(
        orders.map(({ id, order }) => ({ action: 'update', entity, id, fields: { order } })),
      ),
    );
    setUnsavedOrders([]);
  }

  return (
    <ReorderableList
      ref={ref}
      onContentSizeChange={onContentSizeChange}
      data={sortedItems}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View style={styles.cell}>
          <Card style={styles.card}>
            <View style={styles.content(items.length > 1)}>{renderContent(item)}</View>
            {items.length > 1 && (
              <DragHandle
                title={getTitle(item)}
                index={index}
                itemCount={items.length}
                onMove={(toIndex) => moveItem(index, toIndex)}
              />
            )}
          </Card>
        </View>
      )}
      onReorder={({ from, to }) => moveItem(from, to)}
      panGesture={panGesture}
      ListHeaderComponent={header && <View style={styles.cell}>{header}</View>}
      ListFooterComponent={footer && <View style={styles.cell}>{footer}</View>}
      ListEmptyComponent={emptyState}
      initialNumToRender={16}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        alignSelf: 'center',
        width: '100%',
        maxWidth: theme.maxContentWidth,
        paddingVertical: theme.space.gutter,
      }}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  cell: { paddingHorizontal: theme.space.gutter, paddingBottom: 8 },
  card: { flexDirection: 'row', padding: 0 },
  content: (hasHandle: boolean) => ({
    flex: 1,
    justifyContent: 'center',
    paddingLeft: theme.space.card,
    paddingRight: hasHandle ? 0 : theme.space.card,
  }),
}));
