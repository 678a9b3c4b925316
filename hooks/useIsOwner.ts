import { useRecordState } from './useOpenWorkspace';

export function useIsOwner(): boolean {
  return useRecordState((state) => state.currentMember?.role === 'owner');
}
