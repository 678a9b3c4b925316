import { useShallow } from 'zustand/react/shallow';

import type { AnyRecord, RecordByEntity, RootEntity } from '@/models/records';

import { useRecordState } from './useOpenWorkspace';

interface Partition<Item> {
  current: Item[];
  deleted: Item[];
}

/** Every component that lists one version of a map shares its arrays. */
const partitions = new WeakMap<object, Partition<AnyRecord>>();

function partitionRecords<Item extends AnyRecord>(map: ReadonlyMap<string, Item>): Partition<Item> {
  let partition = partitions.get(map);
  if (!partition) {
    partition = { current: [], deleted: [] };
    for (const record of map.values()) {
      (record.deletedAt === null ? partition.current : partition.deleted).push(record);
    }
    partitions.set(map, partition);
  }
  return partition as Partition<Item>;
}

/** Returns the records by id, deleted ones included. */
export function useRecordMap<E extends RootEntity>(
  entity: E,
): ReadonlyMap<string, RecordByEntity[E]> {
  return useRecordState((state) => state.records[entity]);
}

/** Returns the non-deleted records, unsorted. The array is shared: copy it before sorting. */
export function useRecords<E extends RootEntity>(entity: E): RecordByEntity[E][] {
  return partitionRecords(useRecordMap(entity)).current;
}

export function useDeletedRecords<E extends RootEntity>(entity: E): RecordByEntity[E][] {
  return useRecordState(useShallow((state) => partitionRecords(state.records[entity]).deleted));
}

/** Returns the number of non-deleted records. */
export function useRecordCount(entity: RootEntity): number {
  return useRecordState(
    (state) => partitionRecords<AnyRecord>(state.records[entity]).current.length,
  );
}
