import { useStore } from 'zustand';

import { useOpenWorkspace } from './useOpenWorkspace';

/** Returns whether the record has a change that the server has not acknowledged. */
export function useIsUnsent(recordId: string): boolean {
  const { outboxStore } = useOpenWorkspace().replica;
  return useStore(outboxStore, (state) => state.unsentRecordIds.has(recordId));
}
