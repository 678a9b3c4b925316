import type { ScopedStorage } from './ScopedStorage';
import { ShardedTable } from './ShardedTable';

const KEY_PREFIX = 'tables/';

export interface TableFormat<Item> {
  getId: (item: Item) => string;
  isItem: (value: unknown) => boolean;
  /** Larger shards mean fewer reads for the whole table, and a larger write for one item. */
  fillLength?: number;
}

type WritableTable = Pick<
  ShardedTable<unknown>,
  'keyPrefix' | 'shardCount' | 'listDirtyEntries' | 'markWritten'
>;

/** Reads and writes sharded tables by name. */
export class TableStorage {
  private readonly shardCountByKeyPrefix = new Map<string, number>();

  constructor(
    private readonly storage: ScopedStorage,
    storedKeys: string[],
    /** Called before corrupt shards are removed, to arrange for their rows to be pulled again. */
    private readonly onCorruption: (keys: string[]) => Promise<void>,
  ) {
    for (const key of storedKeys) {
      if (!key.startsWith(KEY_PREFIX)) continue;
      const separatorIndex = key.lastIndexOf('/');
      const keyPrefix = key.slice(0, separatorIndex);
      const shardCount = Number(key.slice(separatorIndex + 1)) + 1;
      if (shardCount > (this.shardCountByKeyPrefix.get(keyPrefix) ?? 0)) {
        this.shardCountByKeyPrefix.set(keyPrefix, shardCount);
      }
    }
  }

  /** Returns one table for each of `names`, in that order. */
  async readTables<Item>(
    names: readonly string[],
    format: TableFormat<Item>,
  ): Promise<ShardedTable<Item>[]> {
    const keyPrefixes = names.map((name) => KEY_PREFIX + name);
    const { values, corruptKeys } = await this.storage.readValues(
      keyPrefixes.flatMap((keyPrefix) => this.listShardKeys(keyPrefix)),
      (value): value is Item[] => Array.isArray(value) && value.every(format.isItem),
    );
    if (corruptKeys.length > 0) {
      await this.onCorruption(corruptKeys);
      await this.storage.removeValues(corruptKeys);
    }
    return keyPrefixes.map((keyPrefix) => {
      const shards = this.listShardKeys(keyPrefix).map((key) => values.get(key) ?? []);
      return new ShardedTable(keyPrefix, format.getId, shards, format.fillLength);
    });
  }

  /** After a failure the tables stay dirty, and the next call writes them again. */
  async writeTables(tables: WritableTable[]): Promise<void> {
    for (const table of tables) this.shardCountByKeyPrefix.set(table.keyPrefix, table.shardCount);
    await this.storage.writeValues(tables.flatMap((table) => table.listDirtyEntries()));
    for (const table of tables) table.markWritten();
  }

  async removeAllTables(): Promise<void> {
    const keyPrefixes = [...this.shardCountByKeyPrefix.keys()];
    await this.storage.removeValues(keyPrefixes.flatMap((prefix) => this.listShardKeys(prefix)));
    this.shardCountByKeyPrefix.clear();
  }

  private listShardKeys(keyPrefix: string): string[] {
    const length = this.shardCountByKeyPrefix.get(keyPrefix) ?? 0;
    return Array.from({ length }, (_, index) => `${keyPrefix}/${index}`);
  }
}
