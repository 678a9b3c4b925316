import type { Workspace } from '@/models/records';

import { useRecordState } from './useOpenWorkspace';

export function useWorkspace(): Workspace {
  const workspace = useRecordState((state) => state.workspace);
  if (!workspace) throw new Error('useWorkspace requires the session status "ready"');
  return workspace;
}
