import { FIELDS_SCHEMAS } from '@/models/fieldSchemas';
import { isObject, type ScopedStorage, type StoredEntry } from '@/services/storage/ScopedStorage';

import type { Acknowledgement, OutboxChange } from './OutboxChange';

const OUTBOX_PREFIX = 'outbox/';
/** `uncommitted/{first}/{last}` exists while the changes of those sequences are being written. */
const UNCOMMITTED_PREFIX = 'uncommitted/';
/** `history/{serverTime}/{sequence}` holds a change that the server has applied. */
const HISTORY_PREFIX = 'history/';

function isOutboxChange(value: unknown): value is OutboxChange {
  return (
    isObject(value) &&
    typeof value.changeId === 'string' &&
    typeof value.id === 'string' &&
    String(value.entity) in FIELDS_SCHEMAS &&
    isObject(value.fields) &&
    Number.isFinite(value.sequence) &&
    Number.isFinite(value.updatedAt)
  );
}

function getKey(sequence: number): string {
  return OUTBOX_PREFIX + sequence;
}

function toEntry({ acknowledgement: _, ...change }: OutboxChange): StoredEntry {
  return [getKey(change.sequence), change];
}

function parseKeyNumbers(key: string): number[] {
  return key.split('/').slice(1).map(Number);
}

/** This device's changes until the server's rows include them, and their history afterwards. */
export class Outbox {
  /** Ascending by sequence. Replaced on every modification. */
  changes: OutboxChange[] = [];
  private readonly historyKeys = new Set<string>();
  private lastSequence = 0;

  constructor(
    private readonly storage: ScopedStorage,
    private readonly reportError: (error: unknown) => void,
  ) {}

  async load(storedKeys: string[]): Promise<void> {
    const selectKeys = (prefix: string) => storedKeys.filter((key) => key.startsWith(prefix));
    const outboxKeys = selectKeys(OUTBOX_PREFIX);
    for (const key of selectKeys(HISTORY_PREFIX)) this.historyKeys.add(key);
    for (const key of [...outboxKeys, ...this.historyKeys]) {
      this.lastSequence = Math.max(this.lastSequence, parseKeyNumbers(key).pop() ?? 0);
    }
    for (const key of selectKeys(UNCOMMITTED_PREFIX)) await this.rollBack(key);
    this.mergeChanges(await this.readChanges(outboxKeys));
  }

  findChange(changeId: string): OutboxChange | undefined {
    return this.changes.find((change) => change.changeId === changeId);
  }

  /** Stores all of `drafts` or none, even if the app is killed meanwhile. */
  async append(drafts: Omit<OutboxChange, 'sequence'>[]): Promise<void> {
    const markerKey = `${UNCOMMITTED_PREFIX}${this.lastSequence + 1}/${this.lastSequence + drafts.length}`;
    const changes = drafts.map((draft) => ({ ...draft, sequence: ++this.lastSequence }));
    const needsMarker = changes.length > 1;
    try {
      if (needsMarker) await this.storage.writeValues([[markerKey, true]]);
      await this.storage.writeValues(changes.map(toEntry));
      if (needsMarker) await this.storage.removeValues([markerKey]);
    } catch (error) {
      await this.rollBack(markerKey).catch(this.reportError);
      throw error;
    }
    this.changes = [...this.changes, ...changes];
  }

  /** Stores `changes` in place of those with the same sequences. One without fields is removed. */
  async replace(changes: OutboxChange[]): Promise<void> {
    const isEmpty = (change: OutboxChange): boolean => Object.keys(change.fields).length === 0;
    const replacements = changes.filter((change) => !isEmpty(change));
    await this.storage.writeValues(replacements.map(toEntry));
    this.mergeChanges(replacements);
    await this.remove(changes.filter(isEmpty));
  }

  acknowledge(acknowledgements: ReadonlyMap<string, Acknowledgement>): void {
    this.changes = this.changes.map((change) => {
      const acknowledgement = acknowledgements.get(change.changeId);
      return acknowledgement ? { ...change, acknowledgement, rejection: undefined } : change;
    });
  }

  async remove(changes: OutboxChange[]): Promise<void> {
    const sequences = new Set(changes.map((change) => change.sequence));
    await this.storage.removeValues([...sequences].map(getKey));
    this.changes = this.changes.filter((change) => !sequences.has(change.sequence));
  }

  /** Moves the changes acknowledged up to `cursor` to the history, and returns them. */
  async archive(cursor: number): Promise<OutboxChange[]> {
    const archived: OutboxChange[] = [];
    const entries: StoredEntry[] = [];
    for (const change of this.changes) {
      const { acknowledgement, ...stored } = change;
      if (!acknowledgement || acknowledgement.version > cursor) continue;
      // The server clamped a timestamp in the future. A replay must not make it newer.
      const updatedAt = Math.min(change.updatedAt, acknowledgement.serverTime);
      const key = `${HISTORY_PREFIX}${acknowledgement.serverTime}/${change.sequence}`;
      archived.push(change);
      entries.push([key, { ...stored, updatedAt }]);
      this.historyKeys.add(key);
    }
    if (archived.length === 0) return archived;
    await this.storage.writeValues(entries);
    await this.remove(archived);
    return archived;
  }

  /** Queues the history again, and withdraws every acknowledgement. Idempotent. */
  async replayHistory(): Promise<void> {
    const keys = [...this.historyKeys];
    const changes = [...(await this.readChanges(keys)), ...this.changes];
    const replays = new Map<number, OutboxChange>();
    for (const { acknowledgement: _, ...change } of changes) {
      replays.set(change.sequence, change.rejection ? change : { ...change, isReplay: true });
    }
    await this.replace([...replays.values()]);
    await this.removeHistory(keys);
  }

  /** Removes and returns the changes that the server applied before `serverTime`. */
  async pruneHistory(serverTime: number): Promise<OutboxChange[]> {
    const keys = [...this.historyKeys].filter((key) => parseKeyNumbers(key)[0]! < serverTime);
    const changes = await this.readChanges(keys);
    await this.removeHistory(keys);
    return changes;
  }

  private async removeHistory(keys: string[]): Promise<void> {
    await this.storage.removeValues(keys);
    for (const key of keys) this.historyKeys.delete(key);
  }

  private async rollBack(markerKey: string): Promise<void> {
    const [first = 0, last = 0] = parseKeyNumbers(markerKey);
    const keys = Array.from({ length: last - first + 1 }, (_, index) => getKey(first + index));
    await this.storage.removeValues(keys);
    await this.storage.removeValues([markerKey]);
  }

  /** A corrupt outbox entry is reported and stays in storage. */
  private async readChanges(keys: string[]): Promise<OutboxChange[]> {
    const { values, corruptKeys } = await this.storage.readValues(keys, isOutboxChange);
    if (corruptKeys.length > 0) this.reportError(new Error(`Corrupt changes: ${corruptKeys}`));
    return [...values.values()];
  }

  private mergeChanges(changes: OutboxChange[]): void {
    const merged = new Map([...this.changes, ...changes].map((each) => [each.sequence, each]));
    this.changes = [...merged.values()].sort((first, second) => first.sequence - second.sequence);
  }
}
