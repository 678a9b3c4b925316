import { createStore, type StoreApi } from 'zustand/vanilla';

import type { JobSummary } from '@/models/jobSummary';
import type { RecentMaterial } from '@/models/recentMaterials';
import {
  type Entity,
  isChildEntity,
  type JobChild,
  type JobRecords,
  type Member,
  type RecordByEntity,
  ROOT_ENTITIES,
  type RootEntity,
  type Workspace,
} from '@/models/records';

export type RecordMaps = { [E in RootEntity]: ReadonlyMap<string, RecordByEntity[E]> };
export type OpenEntries = Pick<JobRecords, 'timeEntry' | 'trip'>;

export interface LoadedJob {
  /** By id, deleted ones included. */
  children: ReadonlyMap<string, JobChild>;
  records: JobRecords;
}

/** The last server state with the outbox applied. Values keep their identity until they change. */
export interface RecordState {
  /** Undefined until the first sync delivers it. */
  workspace: Workspace | undefined;
  currentMember: Member | undefined;
  records: RecordMaps;
  loadedJobs: ReadonlyMap<string, LoadedJob>;
  summaries: ReadonlyMap<string, JobSummary>;
  openEntries: OpenEntries;
  recentMaterials: RecentMaterial[];
  /** Increases when a job, time entry, trip or material line changes. */
  activityRevision: number;
}

type RecordStore = StoreApi<RecordState>;

export function createRecordStore(): RecordStore {
  const records = Object.fromEntries(ROOT_ENTITIES.map((entity) => [entity, new Map()]));
  return createStore<RecordState>(() => ({
    workspace: undefined,
    currentMember: undefined,
    records: records as Record<RootEntity, Map<string, never>>,
    loadedJobs: new Map(),
    summaries: new Map(),
    openEntries: { timeEntry: [], trip: [] },
    recentMaterials: [],
    activityRevision: 0,
  }));
}

/** Finds a child record only if its job is loaded, or if it is a running timer or an open trip. */
export function selectRecord<E extends Entity>(
  state: RecordState,
  entity: E,
  id: string,
): RecordByEntity[E] | undefined {
  if (!isChildEntity(entity)) {
    return state.records[entity as RootEntity].get(id) as RecordByEntity[E] | undefined;
  }
  for (const job of state.loadedJobs.values()) {
    const child = job.children.get(id);
    if (child) return child[1] as RecordByEntity[E];
  }
  const { timeEntry, trip } = state.openEntries;
  const openEntry = [...timeEntry, ...trip].find((record) => record.id === id);
  return openEntry as RecordByEntity[E] | undefined;
}
