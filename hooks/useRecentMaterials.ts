import type { RecentMaterial } from '@/models/recentMaterials';

import { useRecordState } from './useOpenWorkspace';

/** Returns the latest use of each material name, newest first. */
export function useRecentMaterials(): RecentMaterial[] {
  return useRecordState((state) => state.recentMaterials);
}
