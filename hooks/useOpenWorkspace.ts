import { useStore } from 'zustand';

import type { OpenWorkspace } from '@/services/sync/openWorkspace';
import type { RecordState } from '@/stores/recordStore';

import { useSessionContext } from './SessionProvider';

/** The base of the record and sync hooks. Screens use those instead. */
export function useOpenWorkspace(): OpenWorkspace {
  const workspace = useStore(useSessionContext().store, (state) => state.workspace);
  if (!workspace) throw new Error('useOpenWorkspace requires a session with a workspace');
  return workspace;
}

/** Re-renders only when the result of `select` changes identity. */
export function useRecordState<Value>(select: (state: RecordState) => Value): Value {
  return useStore(useOpenWorkspace().replica.view.store, select);
}
