import type { TimeEntry } from '@/models/records';

import { useRecordState } from './useOpenWorkspace';

/** Returns the latest running timer of `memberId`, by default of the current member. */
export function useRunningTimer(memberId?: string): TimeEntry | undefined {
  return useRecordState((state) =>
    state.openEntries.timeEntry
      .filter((entry) => entry.memberId === (memberId ?? state.currentMember?.id))
      .sort((first, second) => Date.parse(first.start) - Date.parse(second.start))
      .pop(),
  );
}
