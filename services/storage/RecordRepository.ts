import { groupItems, splitIntoChunks } from '@/models/collections';
import { isSameSummary, type JobSummary, summarizeJob } from '@/models/jobSummary';
import { mergeRecentMaterials, type RecentMaterial } from '@/models/recentMaterials';
import {
  type AnyRecord,
  CHILD_ENTITIES,
  groupJobRecords,
  type JobChild,
  ROOT_ENTITIES,
  type RootEntity,
} from '@/models/records';
import type { PulledChanges } from '@/services/api/generated/types.gen';

import { isObject, type ScopedStorage } from './ScopedStorage';
import type { ShardedTable } from './ShardedTable';
import type { TableFormat, TableStorage } from './TableStorage';

const RECENT_MATERIALS_KEY = 'recent-materials';
/** Bounds the JavaScript work between two storage calls, so that the screen stays responsive. */
export const JOBS_PER_STORAGE_CALL = 100;

const RECORD_FORMAT: TableFormat<AnyRecord> = {
  getId: (record) => record.id,
  isItem: (value) =>
    isObject(value) && typeof value.id === 'string' && typeof value.version === 'number',
  fillLength: 48_000,
};
const CHILD_FORMAT: TableFormat<JobChild> = {
  getId: ([, record]) => record.id,
  isItem: (value) =>
    Array.isArray(value) && CHILD_ENTITIES.includes(value[0]) && RECORD_FORMAT.isItem(value[1]),
};
const SUMMARY_FORMAT: TableFormat<JobSummary> = {
  getId: (summary) => summary.jobId,
  isItem: (value) =>
    isObject(value) &&
    typeof value.jobId === 'string' &&
    [value.runningTimers, value.openTrips, value.odometerReadings, value.activityDays].every(
      Array.isArray,
    ),
};

/** The last known server state. Child records are in memory only for jobs that were loaded. */
export class RecordRepository {
  rootTables!: Record<RootEntity, ShardedTable<AnyRecord>>;
  summaries!: ShardedTable<JobSummary>;
  recentMaterials: RecentMaterial[] = [];
  readonly childTables = new Map<string, ShardedTable<JobChild>>();

  constructor(
    private readonly storage: ScopedStorage,
    private readonly tables: TableStorage,
  ) {}

  async load(): Promise<void> {
    const [rootTables, [summaries], materials] = await Promise.all([
      this.tables.readTables(ROOT_ENTITIES, RECORD_FORMAT),
      this.tables.readTables(['summary'], SUMMARY_FORMAT),
      this.storage.readValue(RECENT_MATERIALS_KEY, Array.isArray),
    ]);
    this.rootTables = Object.fromEntries(
      ROOT_ENTITIES.map((entity, index) => [entity, rootTables[index]]),
    ) as typeof this.rootTables;
    this.summaries = summaries!;
    this.recentMaterials = materials ?? [];
  }

  /** Returns the child table of each job, from memory if it is loaded. Keeps nothing. */
  async readChildTables(jobIds: string[]): Promise<Map<string, ShardedTable<JobChild>>> {
    const unloadedIds = jobIds.filter((jobId) => !this.childTables.has(jobId));
    const names = unloadedIds.map((jobId) => `children/${jobId}`);
    const tables = await this.tables.readTables(names, CHILD_FORMAT);
    const tableByJobId = new Map(unloadedIds.map((jobId, index) => [jobId, tables[index]!]));
    return new Map(
      jobIds.map((jobId) => [jobId, this.childTables.get(jobId) ?? tableByJobId.get(jobId)!]),
    );
  }

  async loadChildTables(jobIds: string[]): Promise<void> {
    for (const [jobId, table] of await this.readChildTables(jobIds)) {
      this.childTables.set(jobId, table);
    }
  }

  /** Idempotent, so a page that was stored in part is completed by storing it again. */
  async storeRecords(changes: PulledChanges): Promise<void> {
    await this.storeChildren(changes);
    for (const entity of ROOT_ENTITIES) {
      for (const record of changes[entity] ?? []) this.rootTables[entity].setItem(record);
    }
    await this.tables.writeTables([...Object.values(this.rootTables), this.summaries]);
    if (changes.materialLine) {
      const materials = mergeRecentMaterials(this.recentMaterials, changes.materialLine);
      await this.storage.writeValues([[RECENT_MATERIALS_KEY, materials]]);
      this.recentMaterials = materials;
    }
  }

  /** Removes every record. Loaded jobs stay loaded, without children. */
  async clear(): Promise<void> {
    await this.tables.removeAllTables();
    await this.storage.removeValues([RECENT_MATERIALS_KEY]);
    const loadedJobIds = [...this.childTables.keys()];
    this.childTables.clear();
    await this.loadChildTables(loadedJobIds);
    await this.load();
  }

  private async storeChildren(changes: PulledChanges): Promise<void> {
    const children = CHILD_ENTITIES.flatMap((entity) =>
      (changes[entity] ?? []).map((record): JobChild => [entity, record]),
    );
    const childrenByJobId = groupItems(children, ([, record]) => record.jobId);
    for (const jobIds of splitIntoChunks([...childrenByJobId.keys()], JOBS_PER_STORAGE_CALL)) {
      const tables = await this.readChildTables(jobIds);
      for (const [jobId, table] of tables) {
        for (const child of childrenByJobId.get(jobId) ?? []) table.setItem(child);
        const summary = summarizeJob(jobId, groupJobRecords(table.listItems()));
        if (!isSameSummary(this.summaries.getItem(jobId), summary)) this.summaries.setItem(summary);
      }
      await this.tables.writeTables([...tables.values()]);
    }
  }
}
