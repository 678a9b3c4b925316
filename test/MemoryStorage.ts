import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

/** Writes keys one by one, so that a failure can fall between two keys of one call, as on iOS. */
export class MemoryStorage implements KeyValueStorage {
  /** Makes every write fail. Removals still succeed. */
  isFull = false;
  /** Runs before each key is written (`value` is a string) or removed (null), and may throw. */
  beforeWrite: (key: string, value: string | null) => void = () => undefined;

  constructor(readonly values = new Map<string, string>()) {}

  async getItem(key: string) {
    return this.values.get(key) ?? null;
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key) => [key, this.values.get(key) ?? null] as const);
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  setItem(key: string, value: string) {
    return this.multiSet([[key, value]]);
  }

  async multiSet(entries: [string, string][]) {
    for (const [key, value] of entries) {
      this.beforeWrite(key, value);
      if (this.isFull) throw new Error('database or disk is full');
      this.values.set(key, value);
    }
  }

  removeItem(key: string) {
    return this.multiRemove([key]);
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      this.beforeWrite(key, null);
      this.values.delete(key);
    }
  }
}
