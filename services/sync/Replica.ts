import { Checkpoint } from '@/services/storage/Checkpoint';
import { RecordRepository } from '@/services/storage/RecordRepository';
import type { ScopedStorage } from '@/services/storage/ScopedStorage';
import { TableStorage } from '@/services/storage/TableStorage';
import { createOutboxStore } from '@/stores/outboxStore';
import { createSyncStatusStore } from '@/stores/syncStatusStore';

import { Outbox } from './Outbox';
import type { Author } from './overlay';
import { type RecordKey, RecordView } from './RecordView';
import { SerialQueue } from './SerialQueue';

/** Jobs that stay loaded after their last use, for going back and for Undo. */
const MAX_IDLE_JOB_COUNT = 20;

export class ReplicaClosedError extends Error {
  constructor() {
    super('The workspace is closed on this device');
    this.name = 'ReplicaClosedError';
  }
}

/** One workspace on this device. All access to its storage goes through `runExclusive`. */
export class Replica {
  readonly checkpoint: Checkpoint;
  readonly outbox: Outbox;
  readonly repository: RecordRepository;
  readonly view: RecordView;
  readonly outboxStore = createOutboxStore();
  readonly statusStore = createSyncStatusStore();
  private readonly queue = new SerialQueue();
  private readonly retainCountByJobId = new Map<string, number>();
  private publishedChanges?: Outbox['changes'];
  private isClosed = false;

  constructor(
    readonly storage: ScopedStorage,
    storedKeys: string[],
    readonly author: Author,
    reportError: (error: unknown) => void,
  ) {
    this.checkpoint = new Checkpoint(storage);
    this.outbox = new Outbox(storage, reportError);
    const tables = new TableStorage(storage, storedKeys, (keys) => {
      reportError(new Error(`Corrupt shards: ${keys}`));
      return this.checkpoint.update({ cursor: 0 });
    });
    this.repository = new RecordRepository(storage, tables);
    this.view = new RecordView(this.repository, this.outbox, author);
  }

  async load(storedKeys: string[]): Promise<void> {
    await this.checkpoint.load();
    await this.outbox.load(storedKeys);
    await this.repository.load();
    await this.publishAll();
  }

  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.isClosed ? Promise.reject(new ReplicaClosedError()) : this.queue.run(task);
  }

  /** Refuses further tasks and waits for the accepted ones. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.queue.waitUntilIdle();
  }

  /** Keeps the job's children in memory, once loaded, until the returned function is called. */
  retainJob(jobId: string): () => void {
    const counts = this.retainCountByJobId;
    counts.set(jobId, (counts.get(jobId) ?? 0) + 1);
    return () => {
      const count = (counts.get(jobId) ?? 0) - 1;
      if (count > 0) counts.set(jobId, count);
      else counts.delete(jobId);
    };
  }

  /** Loads the children of `jobIds` and unloads those of idle jobs. Call within `runExclusive`. */
  async loadJobs(jobIds: string[]): Promise<void> {
    const { childTables } = this.repository;
    const missingIds = [...new Set(jobIds)].filter((jobId) => !childTables.has(jobId));
    if (missingIds.length === 0) return;
    await this.repository.loadChildTables(missingIds);
    const usedIds = new Set([
      ...jobIds,
      ...this.retainCountByJobId.keys(),
      ...this.listEditedJobIds(),
    ]);
    const idleIds = [...childTables.keys()].filter((jobId) => !usedIds.has(jobId));
    const evictedIds = idleIds.slice(0, -MAX_IDLE_JOB_COUNT);
    for (const jobId of evictedIds) childTables.delete(jobId);
    this.view.refresh([], [...missingIds, ...evictedIds]);
  }

  /** Updates the stores after the records `keys` changed in the repository or the outbox. */
  publish(keys: RecordKey[]): void {
    if (keys.length > 0) this.view.refresh(keys);
    if (this.outbox.changes !== this.publishedChanges) {
      this.publishedChanges = this.outbox.changes;
      const changes = this.outbox.changes.filter((change) => !change.acknowledgement);
      this.outboxStore.setState({ changes, unsentRecordIds: new Set(changes.map(({ id }) => id)) });
    }
    const { changes, unsentRecordIds } = this.outboxStore.getState();
    const { isFirstSyncComplete, lastSyncedAt } = this.checkpoint.values;
    const { workspace, currentMember } = this.view.store.getState();
    const isUsable = isFirstSyncComplete && workspace && currentMember;
    this.statusStore.setState((status) => ({
      pendingChangeCount: unsentRecordIds.size,
      rejectedChangeCount: changes.filter((change) => change.rejection).length,
      firstSyncProgress: isUsable ? null : (status.firstSyncProgress ?? 0),
      lastSyncedAt,
    }));
  }

  async publishAll(): Promise<void> {
    await this.repository.loadChildTables(this.listEditedJobIds());
    this.view.rebuild();
    this.publish([]);
  }

  private listEditedJobIds(): string[] {
    return [...new Set(this.outbox.changes.flatMap((change) => change.jobId ?? []))];
  }
}
