import type { OpenEntries } from '@/stores/recordStore';

import { useRecordState } from './useOpenWorkspace';

/** Returns the running timers and the open trips of all members. */
export function useOpenEntries(): OpenEntries {
  return useRecordState((state) => state.openEntries);
}
