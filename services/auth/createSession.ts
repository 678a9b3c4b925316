import { shallow } from 'zustand/vanilla/shallow';

import { ApiConnection } from '@/services/api/ApiConnection';
import { getAccount, signOut as revokeToken } from '@/services/api/generated/sdk.gen';
import type { Account } from '@/services/api/generated/types.gen';
import {
  eraseWorkspaceData,
  type OpenWorkspace,
  openWorkspace,
  type WorkspaceIdentity,
} from '@/services/sync/openWorkspace';
import type { Unsubscribe } from '@/services/sync/ports';
import type { RecordWriter } from '@/services/sync/RecordWriter';
import { SerialQueue } from '@/services/sync/SerialQueue';
import { createSessionStore, type SessionStore } from '@/stores/sessionStore';

import { AccountStorage } from './AccountStorage';
import type { SessionPorts } from './SessionPorts';
import type { Tokens } from './TokenStore';

export interface SessionActions {
  /** Completes a sign-in. Unsent changes of the same user resume. */
  startSession(tokens: Tokens): Promise<void>;
  /** Reads `/me` again and opens the workspace that it names. */
  reloadAccount(): Promise<void>;
  /** Erases the user's data from this device, unsent changes included. Works offline. */
  signOut(): Promise<void>;
  /** Erases the workspace whose membership has ended. */
  eraseWorkspace(): Promise<void>;
  /** Loads the stored session again, after `loadFailed`. */
  restart(): Promise<void>;
  /** Throws unless a workspace is open. */
  getRecordWriter(): RecordWriter;
  download: ApiConnection['download'];
}

export interface Session extends SessionActions {
  store: SessionStore;
  api: ApiConnection;
  /** Opens the stored session without waiting for the network. Never rejects. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

export function createSession(ports: SessionPorts): Session {
  const store = createSessionStore();
  const accounts = new AccountStorage(ports.storage);
  const transitions = new SerialQueue();
  const api = new ApiConnection(ports, () => runInBackground(expireSession));
  let syncingWorkspace: OpenWorkspace | null = null;
  let unsubscribeFromConnectivity: Unsubscribe | undefined;
  // Replies to `/me` can arrive out of order, or after another user has signed in.
  let lastRequestNumber = 0;
  let lastOutdatedRequestNumber = 0;

  function runInBackground(transition: () => Promise<void>): void {
    transitions.run(transition).catch(ports.reportError);
  }

  async function closeWorkspace(): Promise<void> {
    const workspace = syncingWorkspace;
    syncingWorkspace = null;
    await workspace?.close();
  }

  function publishWorkspaceStatus(): void {
    if (!syncingWorkspace) return;
    const { firstSyncProgress } = syncingWorkspace.replica.statusStore.getState();
    const status = firstSyncProgress === null ? 'ready' : 'firstSync';
    if (status !== store.getState().status) store.setState({ status });
  }

  async function startWorkspace(account: Account, identity: WorkspaceIdentity): Promise<void> {
    const workspace = await openWorkspace(ports, api, identity, () =>
      runInBackground(async () => {
        if (workspace !== syncingWorkspace) return;
        await storeAndApplyAccount({ ...account, membership: null });
      }),
    );
    syncingWorkspace = workspace;
    store.setState({ account, workspace });
    workspace.replica.statusStore.subscribe(publishWorkspaceStatus);
    publishWorkspaceStatus();
    workspace.engine.start();
  }

  async function applyAccount(account: Account): Promise<void> {
    const userId = account.user.id;
    const { workspaceId, memberId } = account.membership ?? {};
    const identity = workspaceId && memberId ? { userId, workspaceId, memberId } : undefined;
    if (identity && shallow(identity, syncingWorkspace?.identity))
      return store.setState({ account });

    await closeWorkspace();
    const storedIdentity = await accounts.readIdentity(userId);
    if (storedIdentity && storedIdentity.workspaceId !== workspaceId) {
      const workspace = await openWorkspace(ports, api, storedIdentity, () => undefined);
      await workspace.close();
      store.setState({ status: 'membershipEnded', account, workspace });
    } else if (identity) {
      if (!shallow(identity, storedIdentity)) await accounts.writeIdentity(identity);
      await startWorkspace(account, identity);
    } else {
      store.setState({ status: 'noWorkspace', account });
    }
  }

  async function storeAndApplyAccount(account: Account): Promise<void> {
    // Without the stored account, the next start needs a connection or repeats this transition.
    await accounts.writeAccount(account).catch(ports.reportError);
    await applyAccount(account);
  }

  async function reloadAccount(): Promise<void> {
    const requestNumber = ++lastRequestNumber;
    const { data } = await getAccount({ client: api.client, throwOnError: true });
    await transitions.run(async () => {
      if (!api.tokens || requestNumber <= lastOutdatedRequestNumber) return;
      lastOutdatedRequestNumber = requestNumber;
      await storeAndApplyAccount(data);
    });
  }

  async function expireSession(): Promise<void> {
    if (api.tokens) return;
    await closeWorkspace();
    store.setState({ status: 'signedOut', account: null, hasSessionExpired: true });
  }

  async function eraseUserData(userId: string): Promise<void> {
    await closeWorkspace();
    const identity = await accounts.readIdentity(userId);
    if (identity) await eraseWorkspaceData(ports, identity);
    await accounts.removeIdentity(userId);
  }

  /** Runs a transition after whose failure no workspace is open. */
  function runCritical(transition: () => Promise<void>): Promise<void> {
    return transitions.run(transition).catch((error) => {
      store.setState({ status: 'loadFailed' });
      ports.reportError(error);
    });
  }

  const start = (): Promise<void> =>
    runCritical(async () => {
      unsubscribeFromConnectivity ??= ports.connectivity.subscribe((isConnected) =>
        store.setState({ isConnected }),
      );
      await api.loadTokens();
      const account = api.tokens && (await accounts.readAccount());
      if (!account) {
        await api.clearTokens();
        return store.setState({ status: 'signedOut', account: null });
      }
      await applyAccount(account);
      // An invite or a membership may have arrived. Offline, the stored account stands.
      if (!syncingWorkspace) reloadAccount().catch(() => undefined);
    });

  return {
    store,
    api,
    start,
    restart: start,
    reloadAccount,
    download: (path, sendRequest) => api.download(path, sendRequest),

    stop: () =>
      transitions.run(async () => {
        unsubscribeFromConnectivity?.();
        unsubscribeFromConnectivity = undefined;
        await closeWorkspace();
      }),

    async startSession(tokens) {
      await transitions.run(async () => {
        await closeWorkspace();
        // The stored account must never be paired with another user's tokens.
        await accounts.removeAccount();
        await api.setTokens(tokens);
        lastOutdatedRequestNumber = lastRequestNumber;
        store.setState({ account: null, hasSessionExpired: false });
      });
      await reloadAccount();
    },

    signOut() {
      const { account } = store.getState();
      return runCritical(async () => {
        if (account) await eraseUserData(account.user.id);
        const body = api.tokens && { refreshToken: api.tokens.refreshToken };
        await api.clearTokens();
        await accounts.removeAccount();
        store.setState({ status: 'signedOut', account: null, hasSessionExpired: false });
        // Offline, the token is forgotten here and expires on the server.
        if (body) revokeToken({ client: api.client, body }).catch(() => undefined);
      });
    },

    eraseWorkspace: () =>
      runCritical(async () => {
        const { account, status } = store.getState();
        if (!account || status !== 'membershipEnded') return;
        await eraseUserData(account.user.id);
        await applyAccount(account);
      }),

    getRecordWriter() {
      if (!syncingWorkspace) throw new Error(`No workspace in status ${store.getState().status}`);
      return syncingWorkspace.writer;
    },
  };
}
