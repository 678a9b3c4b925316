import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { SessionActions } from '@/services/auth/createSession';
import type { SessionState } from '@/stores/sessionStore';

import { useSessionContext } from './SessionProvider';

type PublicState = Pick<SessionState, 'status' | 'account' | 'hasSessionExpired'>;

export function useSession(): PublicState & SessionActions {
  const session = useSessionContext();
  const state = useStore(
    session.store,
    useShallow(({ status, account, hasSessionExpired }) => ({
      status,
      account,
      hasSessionExpired,
    })),
  );
  return useMemo(() => ({ ...session, ...state }), [session, state]);
}
