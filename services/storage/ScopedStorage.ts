import type { KeyValueStorage } from './KeyValueStorage';

/** Part of every key. A release that changes a stored shape migrates the keys to a new version. */
const FORMAT_VERSION = 1;

export const ROOT_PREFIX = `jobslip/v${FORMAT_VERSION}/`;

export class StorageError extends Error {
  constructor(operation: string, cause: unknown) {
    super(`Storage ${operation} failed: ${String(cause)}`, { cause });
    this.name = 'StorageError';
  }
}

export type StoredEntry = [key: string, value: unknown];

interface ReadResult<Value> {
  values: Map<string, Value>;
  /** Keys whose value is not JSON or failed the check. */
  corruptKeys: string[];
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

async function runOperation<Result>(name: string, run: () => Promise<Result>): Promise<Result> {
  try {
    return await run();
  } catch (error) {
    throw new StorageError(name, error);
  }
}

/** JSON values under one key prefix. Every failure is a `StorageError`. */
export class ScopedStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  async listKeys(): Promise<string[]> {
    const keys = await runOperation('listing', () => this.storage.getAllKeys());
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }

  async readValues<Value>(
    keys: string[],
    isValid: (value: unknown) => value is Value,
  ): Promise<ReadResult<Value>> {
    const result: ReadResult<Value> = { values: new Map(), corruptKeys: [] };
    if (keys.length === 0) return result;
    const fullKeys = keys.map((key) => this.prefix + key);
    const entries = await runOperation('read', () => this.storage.multiGet(fullKeys));
    for (const [fullKey, text] of entries) {
      if (text === null) continue;
      const key = fullKey.slice(this.prefix.length);
      const value = parseJson(text);
      if (isValid(value)) result.values.set(key, value);
      else result.corruptKeys.push(key);
    }
    return result;
  }

  /** Returns undefined if the value is absent or corrupt. */
  async readValue<Value>(
    key: string,
    isValid: (value: unknown) => value is Value,
  ): Promise<Value | undefined> {
    return (await this.readValues([key], isValid)).values.get(key);
  }

  /** Not atomic: after a failure, any subset of `entries` may be stored. */
  async writeValues(entries: StoredEntry[]): Promise<void> {
    if (entries.length === 0) return;
    const pairs = entries.map(([key, value]): [string, string] => [
      this.prefix + key,
      JSON.stringify(value),
    ]);
    await runOperation('write', () => this.storage.multiSet(pairs));
  }

  async removeValues(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    const fullKeys = keys.map((key) => this.prefix + key);
    await runOperation('removal', () => this.storage.multiRemove(fullKeys));
  }
}
