import { createContext, type ReactElement, type ReactNode, useContext, useEffect } from 'react';

import type { Session } from '@/services/auth/createSession';

const SessionContext = createContext<Session | null>(null);

interface SessionProviderProps {
  session: Session;
  children: ReactNode;
}

/** Runs `session` while it is mounted. */
export function SessionProvider({ session, children }: SessionProviderProps): ReactElement {
  useEffect(() => {
    void session.start();
    return () => void session.stop();
  }, [session]);
  return <SessionContext.Provider value={session}>{children}</SessionContext.Provider>;
}

export function useSessionContext(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSessionContext requires a SessionProvider');
  return session;
}
