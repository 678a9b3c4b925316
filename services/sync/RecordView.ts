import { shallow } from 'zustand/vanilla/shallow';

import { groupItems, updateMap } from '@/models/collections';
import { isSameSummary, type JobSummary, summarizeJob } from '@/models/jobSummary';
import { mergeRecentMaterials } from '@/models/recentMaterials';
import {
  type AnyRecord,
  CHILD_ENTITIES,
  type Entity,
  groupJobRecords,
  type JobChild,
  type JobRecords,
  type MaterialLine,
  ROOT_ENTITIES,
} from '@/models/records';
import type { RecordRepository } from '@/services/storage/RecordRepository';
import {
  createRecordStore,
  type LoadedJob,
  type OpenEntries,
  type RecordMaps,
  type RecordState,
} from '@/stores/recordStore';

import type { Outbox } from './Outbox';
import { applyChanges, applyChildChanges, type Author } from './overlay';

const ACTIVITY_ENTITIES: Entity[] = ['job', 'timeEntry', 'trip', 'materialLine'];

export interface RecordKey {
  entity: Entity;
  id: string;
  /** Set for a child record. */
  jobId: string | null;
}

function reuseIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return previous !== undefined && shallow(previous, next) ? previous : next;
}

function reuseEqualRecords<Item extends AnyRecord>(previous: Item[], next: Item[]): Item[] {
  const previousById = new Map(previous.map((record) => [record.id, record]));
  const records = next.map((record) => reuseIfEqual(previousById.get(record.id), record));
  return reuseIfEqual(previous, records);
}

function buildLoadedJob(children: Map<string, JobChild>, previous?: LoadedJob): LoadedJob {
  for (const [id, [, record]] of children) {
    const previousChild = previous?.children.get(id);
    if (previousChild && shallow(previousChild[1], record)) children.set(id, previousChild);
  }
  const groups = groupJobRecords(children.values());
  const records = Object.fromEntries(
    CHILD_ENTITIES.map((entity) => [
      entity,
      reuseIfEqual<AnyRecord[]>(previous?.records[entity], groups[entity]),
    ]),
  ) as JobRecords;
  return { children, records: reuseIfEqual(previous?.records, records) };
}

function collectOpenEntries(summaries: Iterable<JobSummary>, previous: OpenEntries): OpenEntries {
  const entries: OpenEntries = { timeEntry: [], trip: [] };
  for (const { runningTimers, openTrips } of summaries) {
    if (runningTimers.length > 0) entries.timeEntry.push(...runningTimers);
    if (openTrips.length > 0) entries.trip.push(...openTrips);
  }
  return reuseIfEqual(previous, {
    timeEntry: reuseEqualRecords(previous.timeEntry, entries.timeEntry),
    trip: reuseEqualRecords(previous.trip, entries.trip),
  });
}

/** Publishes the repository's records with the outbox applied. */
export class RecordView {
  readonly store = createRecordStore();

  constructor(
    private readonly repository: RecordRepository,
    private readonly outbox: Outbox,
    private readonly author: Author,
  ) {}

  /** Recomputes the records `keys` and the children of `jobIds`, in one store update. */
  refresh(keys: RecordKey[], jobIds: Iterable<string> = []): void {
    const state = this.store.getState();
    const affectedJobIds = new Set(jobIds);
    for (const key of keys) if (key.jobId) affectedJobIds.add(key.jobId);
    const records = this.computeRecords(state.records, keys);
    const { loadedJobs, summaries } = this.computeJobs(state, [...affectedJobIds]);
    const hasActivity = keys.some((key) => ACTIVITY_ENTITIES.includes(key.entity));
    const hasMaterial = keys.some((key) => key.entity === 'materialLine');
    this.store.setState({
      records,
      loadedJobs,
      summaries,
      workspace: records.workspace.get(this.author.workspaceId) ?? state.workspace,
      currentMember: records.member.get(this.author.memberId) ?? state.currentMember,
      activityRevision: state.activityRevision + Number(hasActivity),
      ...(summaries !== state.summaries && {
        openEntries: collectOpenEntries(summaries.values(), state.openEntries),
      }),
      ...(hasMaterial && { recentMaterials: this.computeRecentMaterials(loadedJobs) }),
    });
  }

  /** Replaces the whole state. The jobs of the outbox's child records must be loaded. */
  rebuild(): void {
    const { rootTables, summaries, childTables, recentMaterials } = this.repository;
    const records = Object.fromEntries(
      ROOT_ENTITIES.map((entity) => [entity, rootTables[entity].toMap()]),
    ) as unknown as RecordMaps;
    const summaryMap = summaries.toMap();
    this.store.setState((state) => ({
      records,
      recentMaterials,
      summaries: summaryMap,
      openEntries: collectOpenEntries(summaryMap.values(), state.openEntries),
    }));
    this.refresh(this.outbox.changes, childTables.keys());
  }

  private computeRecords(previous: RecordMaps, keys: RecordKey[]): RecordMaps {
    const changesById = groupItems(this.outbox.changes, ({ id, jobId }) => (jobId ? null : id));
    const keysByEntity = groupItems(keys, (key) => key.entity);
    const maps = ROOT_ENTITIES.map((entity) => {
      const table = this.repository.rootTables[entity];
      const entries = (keysByEntity.get(entity) ?? []).map(
        ({ id }): [string, AnyRecord | undefined] => [
          id,
          applyChanges(table.getItem(id), changesById.get(id) ?? [], this.author),
        ],
      );
      return [entity, updateMap<AnyRecord>(previous[entity], entries, shallow)];
    });
    return reuseIfEqual(previous, Object.fromEntries(maps));
  }

  private computeJobs(
    state: RecordState,
    jobIds: string[],
  ): Pick<RecordState, 'loadedJobs' | 'summaries'> {
    const changesByJobId = groupItems(this.outbox.changes, (change) => change.jobId);
    const jobs = new Map<string, LoadedJob | undefined>();
    const summaries = new Map<string, JobSummary | undefined>();
    for (const jobId of jobIds) {
      const serverChildren = this.repository.childTables.get(jobId)?.listItems();
      const changes = changesByJobId.get(jobId) ?? [];
      const children = serverChildren && applyChildChanges(serverChildren, changes, this.author);
      const job = children && buildLoadedJob(children, state.loadedJobs.get(jobId));
      jobs.set(jobId, job);
      summaries.set(
        jobId,
        job && changes.length > 0
          ? summarizeJob(jobId, job.records)
          : this.repository.summaries.getItem(jobId),
      );
    }
    return {
      loadedJobs: updateMap(state.loadedJobs, jobs, (previous, next) =>
        shallow(previous.children, next.children),
      ),
      summaries: updateMap(state.summaries, summaries, isSameSummary),
    };
  }

  private computeRecentMaterials(
    loadedJobs: RecordState['loadedJobs'],
  ): RecordState['recentMaterials'] {
    const unsentLines = this.outbox.changes.flatMap(({ entity, id, jobId }) => {
      const child = entity === 'materialLine' && jobId && loadedJobs.get(jobId)?.children.get(id);
      return child ? [child[1] as MaterialLine] : [];
    });
    return mergeRecentMaterials(this.repository.recentMaterials, unsentLines);
  }
}
