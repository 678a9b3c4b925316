import type { Member } from '@/models/records';

import { useRecordState } from './useOpenWorkspace';

export function useCurrentMember(): Member {
  const member = useRecordState((state) => state.currentMember);
  if (!member) throw new Error('useCurrentMember requires the session status "ready"');
  return member;
}
