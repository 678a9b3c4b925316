import { useMemo } from 'react';
import { useStore } from 'zustand';

import { listUnsentChanges, type UnsentChanges } from '@/services/sync/listUnsentChanges';

import { useOpenWorkspace } from './useOpenWorkspace';

export function useOutbox(): UnsentChanges {
  const { outboxStore, view } = useOpenWorkspace().replica;
  const changes = useStore(outboxStore, (state) => state.changes);
  const recordState = useStore(view.store);
  return useMemo(() => listUnsentChanges(changes, recordState), [changes, recordState]);
}
