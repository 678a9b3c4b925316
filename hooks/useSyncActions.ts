import type { SyncActions } from '@/services/sync/SyncActions';

import { useOpenWorkspace } from './useOpenWorkspace';

export function useSyncActions(): SyncActions {
  return useOpenWorkspace().actions;
}
