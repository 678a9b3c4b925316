import type { Entity, Fields } from '@/models/records';
import type { OutboxChange } from '@/services/sync/OutboxChange';

/** `unknown`: the app was killed before the write resolved, so either result is correct. */
export type WriteOutcome = 'saved' | 'failed' | 'unknown';

interface LedgerEntry {
  deviceName: string;
  outcome: WriteOutcome;
  isCreation: boolean;
  entity: Entity;
  id: string;
  jobId: string | null;
  fields: Fields;
  /** The record as the user saw it before the write. */
  previous: Fields;
  /** The record had an unsent change before the write. */
  wasUnsent: boolean;
  /** The ids that the same call created. */
  createdIds: string[];
}

/** What the simulated users did and were told, against which the final state is checked. */
export class Ledger {
  readonly entries: LedgerEntry[] = [];
  readonly discardedChanges: OutboxChange[] = [];
  /** How often each fault and action happened. */
  readonly eventCounts: Record<string, number> = {};
  private textCount = 0;

  readonly countEvent = (name: string) => {
    this.eventCounts[name] = (this.eventCounts[name] ?? 0) + 1;
  };

  /** Returns a text that no other write uses, so that a final value identifies its write. */
  createText(): string {
    return `text-${++this.textCount}`;
  }

  listSavedCreations(): LedgerEntry[] {
    const discardedIds = new Set(
      this.discardedChanges.filter((change) => change.isCreation).map((change) => change.id),
    );
    return this.entries.filter(
      (entry) => entry.isCreation && entry.outcome === 'saved' && !discardedIds.has(entry.id),
    );
  }
}

export function isLedgerText(value: unknown): value is string {
  return typeof value === 'string' && value.startsWith('text-');
}
