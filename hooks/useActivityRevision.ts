import { useRecordState } from './useOpenWorkspace';

/** Returns a number that changes when the result of `scanActivity` may have changed. */
export function useActivityRevision(): number {
  return useRecordState((state) => state.activityRevision);
}
