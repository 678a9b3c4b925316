import type { StoredEntry } from './ScopedStorage';

const DEFAULT_FILL_LENGTH = 16_000;
/** An item moves when its growth would take its shard over this many characters. */
const MAX_LENGTH = 64_000;

interface Shard<Item> {
  index: number;
  items: Item[];
  /** Serialized length. Measured when the shard is first written to. */
  length?: number;
}

function measureLength(value: unknown): number {
  return JSON.stringify(value).length;
}

function getShardLength<Item>(shard: Shard<Item>): number {
  shard.length ??= measureLength(shard.items);
  return shard.length;
}

/**
 * Items by id, stored as arrays of bounded size under `${keyPrefix}/${index}`.
 * An item only ever moves to a higher index, so the highest index holds its current value.
 */
export class ShardedTable<Item> {
  private readonly shards: Shard<Item>[] = [];
  private readonly shardById = new Map<string, Shard<Item>>();
  private readonly dirtyShards = new Set<Shard<Item>>();

  constructor(
    readonly keyPrefix: string,
    private readonly getId: (item: Item) => string,
    storedShards: Item[][] = [],
    /** A new item goes to the last shard while that stays under this many characters. */
    private readonly fillLength = DEFAULT_FILL_LENGTH,
  ) {
    for (const items of storedShards) {
      const shard = this.addShard(items);
      for (const item of items) {
        const id = getId(item);
        const outdatedShard = this.shardById.get(id);
        if (outdatedShard) this.removeItem(outdatedShard, id);
        this.shardById.set(id, shard);
      }
    }
  }

  get shardCount(): number {
    return this.shards.length;
  }

  getItem(id: string): Item | undefined {
    return this.shardById.get(id)?.items.find((item) => this.getId(item) === id);
  }

  listItems(): Item[] {
    return this.shards.flatMap((shard) => shard.items);
  }

  toMap(): Map<string, Item> {
    const map = new Map<string, Item>();
    for (const shard of this.shards) {
      for (const item of shard.items) map.set(this.getId(item), item);
    }
    return map;
  }

  setItem(item: Item): void {
    const id = this.getId(item);
    const length = measureLength(item);
    const currentShard = this.shardById.get(id);
    if (currentShard) {
      const { items } = currentShard;
      const index = items.findIndex((other) => this.getId(other) === id);
      const otherLength = getShardLength(currentShard) - measureLength(items[index]);
      this.dirtyShards.add(currentShard);
      if (items.length === 1 || otherLength + length <= MAX_LENGTH) {
        items[index] = item;
        currentShard.length = otherLength + length;
        return;
      }
      this.removeItem(currentShard, id);
      currentShard.length = otherLength;
    }
    const shard = this.findShardWithSpace(length);
    shard.length = getShardLength(shard) + length;
    shard.items.push(item);
    this.shardById.set(id, shard);
    this.dirtyShards.add(shard);
  }

  /** Returns the unwritten shards, a moved item's destination before its source. */
  listDirtyEntries(): StoredEntry[] {
    return [...this.dirtyShards]
      .sort((first, second) => second.index - first.index)
      .map((shard) => [`${this.keyPrefix}/${shard.index}`, shard.items]);
  }

  markWritten(): void {
    this.dirtyShards.clear();
  }

  private findShardWithSpace(length: number): Shard<Item> {
    const lastShard = this.shards[this.shards.length - 1];
    const hasSpace = lastShard && getShardLength(lastShard) + length <= this.fillLength;
    return hasSpace ? lastShard : this.addShard([]);
  }

  private removeItem(shard: Shard<Item>, id: string): void {
    shard.items = shard.items.filter((item) => this.getId(item) !== id);
  }

  private addShard(items: Item[]): Shard<Item> {
    const shard = { index: this.shards.length, items };
    this.shards.push(shard);
    return shard;
  }
}
