import * as fc from 'fast-check';

import { getNextOrder, planMove } from './order';
import { sortByField } from './sorting';

function buildItems(...orders) {
  return orders.map((order, index) => ({ id: String.fromCharCode(97 + index), order }));
}

function applyChanges(items, changes) {
  const changedItems = items.map((item) => changes.find(({ id }) => id === item.id) ?? item);
  return sortByField(changedItems, 'order');
}

test('a new item goes after the highest order', () => {
  expect(getNextOrder(buildItems(3000, 1000))).toBe(4024);
});

test.each([
  ['between two items', 2, 1, { id: 'c', order: 1500 }],
  ['to the top', 2, 0, { id: 'c', order: -24 }],
  ['to the bottom', 0, 2, { id: 'a', order: 4024 }],
])('a move %s changes only the moved item', (_, fromIndex, toIndex, expectedChange) => {
  expect(planMove(buildItems(1000, 2000, 3000), fromIndex, toIndex)).toEqual([expectedChange]);
});

test('a move to the same index changes nothing', () => {
  expect(planMove(buildItems(1000, 2000), 1, 1)).toEqual([]);
});

test('a move between items of equal order renumbers the list', () => {
  expect(planMove(buildItems(5, 5, 9), 2, 1)).toEqual([
    { id: 'a', order: 1024 },
    { id: 'c', order: 2048 },
    { id: 'b', order: 3072 },
  ]);
});

test('any sequence of moves gives the order of the same moves on an array', () => {
  const index = fc.nat(4);
  const orders = fc.array(fc.integer({ min: -3, max: 6 }), { minLength: 5, maxLength: 5 });
  fc.assert(
    fc.property(orders, fc.array(fc.tuple(index, index)), (initialOrders, moves) => {
      let items = sortByField(buildItems(...initialOrders), 'order');
      const expectedIds = items.map(({ id }) => id);
      for (const [fromIndex, toIndex] of moves) {
        items = applyChanges(items, planMove(items, fromIndex, toIndex));
        expectedIds.splice(toIndex, 0, ...expectedIds.splice(fromIndex, 1));
      }
      expect(items.map(({ id }) => id)).toEqual(expectedIds);
    }),
  );
});
