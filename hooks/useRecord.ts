import type { Entity, RecordByEntity } from '@/models/records';
import { selectRecord } from '@/stores/recordStore';

import { useRecordState } from './useOpenWorkspace';

/** Returns the record, deleted or not. A child record is found while its job is loaded. */
export function useRecord<E extends Entity>(
  entity: E,
  id: string | null | undefined,
): RecordByEntity[E] | undefined {
  return useRecordState((state) => (id ? selectRecord(state, entity, id) : undefined));
}
