import { ShardedTable } from './ShardedTable';

const getId = (item) => item.id;

test('an item that an interrupted move left in two shards has the value of the later shard', () => {
  const table = new ShardedTable('jobs', getId, [
    [{ id: 'a', text: 'old' }],
    [{ id: 'a', text: 'new' }],
  ]);

  expect(table.listItems()).toEqual([{ id: 'a', text: 'new' }]);
});

test("a moved item's destination is written before its source", () => {
  const table = new ShardedTable('jobs', getId, [[{ id: 'a' }, { id: 'b' }]]);

  table.setItem({ id: 'a', text: 'x'.repeat(70_000) });

  expect(table.listDirtyEntries()).toMatchObject([
    ['jobs/1', [{ id: 'a' }]],
    ['jobs/0', [{ id: 'b' }]],
  ]);
});
