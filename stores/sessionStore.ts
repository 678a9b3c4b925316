import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Account } from '@/services/api/generated/types.gen';
import type { OpenWorkspace } from '@/services/sync/openWorkspace';

export type SessionStatus =
  | 'loading'
  | 'loadFailed'
  | 'signedOut'
  | 'noWorkspace'
  | 'firstSync'
  | 'ready'
  | 'membershipEnded';

export interface SessionState {
  status: SessionStatus;
  account: Account | null;
  /** The last workspace opened. It stays readable after closing, for screens that are leaving. */
  workspace: OpenWorkspace | null;
  /** The user was signed out because the server refused the refresh token. */
  hasSessionExpired: boolean;
  /** The device reports a network connection. */
  isConnected: boolean;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({
    status: 'loading',
    account: null,
    workspace: null,
    hasSessionExpired: false,
    isConnected: true,
  }));
}
