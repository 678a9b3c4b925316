const ORDER_GAP = 1024;

export interface OrderedItem {
  id: string;
  order: number;
}

/** Returns the `order` that puts a new item after all of `items`. */
export function getNextOrder(items: readonly Pick<OrderedItem, 'order'>[]): number {
  return items.reduce((highest, item) => Math.max(highest, item.order), 0) + ORDER_GAP;
}

function findOrderBetween(previous?: OrderedItem, next?: OrderedItem): number | null {
  if (!next) return (previous?.order ?? 0) + ORDER_GAP;
  if (!previous) return next.order - ORDER_GAP;
  const gap = next.order - previous.order;
  return gap > 1 ? previous.order + Math.floor(gap / 2) : null;
}

/**
 * Returns the new orders that move the item at `fromIndex` of `sortedItems` to `toIndex`.
 * Only the moved item changes, unless no integer is left between its new neighbours.
 */
export function planMove(
  sortedItems: readonly OrderedItem[],
  fromIndex: number,
  toIndex: number,
): OrderedItem[] {
  const movedItem = sortedItems[fromIndex];
  if (!movedItem || fromIndex === toIndex) return [];

  const otherItems = sortedItems.filter((item) => item !== movedItem);
  const order = findOrderBetween(otherItems[toIndex - 1], otherItems[toIndex]);
  if (order !== null) return [{ id: movedItem.id, order }];

  return [...otherItems.slice(0, toIndex), movedItem, ...otherItems.slice(toIndex)].map(
    ({ id }, index) => ({ id, order: (index + 1) * ORDER_GAP }),
  );
}
