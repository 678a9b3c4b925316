import { sortByField } from './sorting';

test('sortByField orders numbers by value and breaks ties by id', () => {
  const items = [
    { id: 'c', order: 1000 },
    { id: 'b', order: 200 },
    { id: 'a', order: 1000 },
  ];
  expect(sortByField(items, 'order').map((item) => item.id)).toEqual(['b', 'a', 'c']);
});
