import { randomUUID } from 'node:crypto';

import { AxiosError, type AxiosAdapter } from 'axios';

import { ApiError } from '@/services/api/errors';
import type { OpenSocket } from '@/services/sync/ports';

import type { Transport } from '../createFakePorts';
import { PNG_DATA_URI } from '../createMemoryFileStores';
import { buildMember, buildStatus, buildWorkspace } from '../factories';
import { MemoryWorkspace, refuse } from './MemoryWorkspace';

const API_URL = 'https://api.jobslip.test';
const DEFAULT_STATUS_NAMES = ['Pending', 'In Progress', 'Done', 'Invoiced'];

interface RouteRequest {
  body: any;
  query: Record<string, string>;
  /** Returns the caller's user id, or refuses with 401. */
  authenticate(): string;
}

/** The API in memory. A test adds a route that it needs to `routes`; `refuse` gives an error. */
export class MemoryServer implements Transport {
  readonly apiUrl = API_URL;
  readonly switches = {
    isOffline: false,
    /** Real time before a request is processed. At the request's timeout it fails at once. */
    delayMs: 0,
    /** How long a transfer takes on a slow link. A shorter timeout fails; no real time passes. */
    transferMs: 0,
    /** Like `transferMs`, for uploads only. */
    uploadTransferMs: 0,
    /** Requests are processed and their replies are lost. */
    losesReplies: false,
    /** Every token, the refresh token included, gets 401. */
    isUnauthorized: false,
    /** Every workspace route gets 403 `membership_ended`. */
    isForbidden: false,
  };
  readonly workspaces = new Map<string, MemoryWorkspace>();
  /** Every request that reached the server. */
  readonly requests: { route: string; body: any }[] = [];
  private readonly userIdByToken = new Map<string, string>();
  private readonly userIdByEmail = new Map<string, string>();

  readonly routes: Record<string, (request: RouteRequest) => unknown> = {
    'POST /dev/identity-tokens': ({ body }) => ({ idToken: body.email }),
    'POST /auth/google': ({ body: { idToken: email } }) => {
      this.userIdByEmail.set(email, this.userIdByEmail.get(email) ?? randomUUID());
      return this.issueTokens(this.userIdByEmail.get(email));
    },
    'POST /auth/refresh': ({ body }) => this.issueTokens(this.authenticate(body.refreshToken)),
    'POST /auth/sign-out': ({ body }) => void this.userIdByToken.delete(body.refreshToken),
    'GET /me': ({ authenticate }) => this.describeAccount(authenticate()),
    'POST /workspaces': ({ authenticate, body }) => {
      const owner = buildMember({ userId: authenticate(), role: 'owner', inviteState: 'accepted' });
      const workspace = this.addWorkspace({ id: randomUUID(), plan: 'free', seatLimit: 1, ...body });
      workspace.saveRecord('member', { ...owner, workspaceId: workspace.id });
      return workspace.findRecord(workspace.id);
    },
    'POST /sync/push': ({ authenticate, body }) => {
      const { workspace, member } = this.requireMembership(authenticate(), body.workspaceId);
      return workspace.push(member.id, body);
    },
    'GET /sync/pull': ({ authenticate, query }) =>
      this.requireMembership(authenticate(), query.workspaceId).workspace.pull(Number(query.since)),
    'POST /photos': ({ authenticate, body }) => {
      const remoteUrl = `/photos/${body.getAll('id')[0]}`;
      this.requireMembership(authenticate()).workspace.mediaAddresses.add(remoteUrl);
      return { remoteUrl };
    },
  };

  /** Adds a workspace with the default statuses and no member. */
  addWorkspace(fields: Parameters<typeof buildWorkspace>[0], firstStatusId: string = randomUUID()) {
    const record = buildWorkspace(fields);
    const workspace = new MemoryWorkspace(record.id);
    workspace.saveRecord('workspace', record);
    DEFAULT_STATUS_NAMES.forEach((name, index) => {
      const id = index === 0 ? firstStatusId : randomUUID();
      const status = buildStatus({ id, name, order: (index + 1) * 1000, isClosed: index > 1 });
      workspace.saveRecord('status', { ...status, workspaceId: record.id });
    });
    this.workspaces.set(record.id, workspace);
    return workspace;
  }

  issueTokens(userId: string) {
    const tokens = { accessToken: `access-${randomUUID()}`, refreshToken: randomUUID() };
    for (const token of Object.values(tokens)) this.userIdByToken.set(token, userId);
    return tokens;
  }

  expireAccessTokens() {
    for (const token of this.userIdByToken.keys()) {
      if (token.startsWith('access-')) this.userIdByToken.delete(token);
    }
  }

  countRequests(route: string) {
    return this.requests.filter((request) => request.route === route).length;
  }

  readonly httpAdapter: AxiosAdapter = async (config) => {
    const { delayMs, isOffline, losesReplies } = this.switches;
    const transferMs = this.switches[config.data instanceof FormData ? 'uploadTransferMs' : 'transferMs'];
    if (isOffline) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const isTimedOut = delayMs + transferMs >= config.timeout;
    if (isTimedOut) throw new AxiosError('timeout', 'ECONNABORTED', config);
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    const { status, data } = await this.handleRequest(config);
    if (losesReplies) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const response = { status, statusText: '', headers: {}, config, data: JSON.stringify(data) };
    if (status >= 400) throw new AxiosError(`status ${status}`, undefined, config, {}, response);
    return response;
  };

  readonly download = async ({ url, accessToken }) => {
    if (this.switches.isOffline) throw new Error('Network Error');
    const path = url.slice(API_URL.length);
    this.requests.push({ route: `GET ${path}`, body: undefined });
    const { workspace } = this.requireMembership(this.authenticate(accessToken));
    return workspace.mediaAddresses.has(path.split('?')[0]) ? PNG_DATA_URI : refuse(404, 'not_found');
  };

  readonly openSocket: OpenSocket = (_url, handlers) => {
    let unsubscribe = () => undefined;
    const subscribe = ({ accessToken, workspaceId }) => {
      const { workspace } = this.requireMembership(this.authenticate(accessToken), workspaceId);
      let since = workspace.pull(Infinity).cursor;
      const sendFrame = () => {
        const frame = { ...workspace.pull(since), since };
        since = frame.cursor;
        if (!this.switches.isOffline) queueMicrotask(() => handlers.onMessage(JSON.stringify(frame)));
      };
      workspace.listeners.add(sendFrame);
      unsubscribe = () => void workspace.listeners.delete(sendFrame);
      sendFrame();
    };
    queueMicrotask(() => (this.switches.isOffline ? handlers.onClose(1006) : handlers.onOpen()));
    return {
      close: () => unsubscribe(),
      send(text) {
        try {
          subscribe(JSON.parse(text));
        } catch (error) {
          queueMicrotask(() => handlers.onClose(4000 + (error as ApiError).statusCode));
        }
      },
    };
  };

  private async handleRequest(config) {
    const [path, search] = config.url.slice(API_URL.length).split('?');
    const route = `${config.method.toUpperCase()} ${path}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const query = Object.fromEntries(new URLSearchParams(search ?? ''));
    const authenticate = () => this.authenticate(config.headers.Authorization?.split(' ')[1]);
    this.requests.push({ route, body });
    try {
      const handleRoute = this.routes[route] ?? refuse(404, 'not_found');
      return { status: 200, data: await handleRoute({ body, query, authenticate }) };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const { statusCode, errorCode, message, field } = error;
      return { status: statusCode, data: { errorCode, message, field } };
    }
  }

  private authenticate(token: string): string {
    const userId = this.userIdByToken.get(token);
    return userId && !this.switches.isUnauthorized ? userId : refuse(401, 'invalid_token');
  }

  private findMembership(userId: string) {
    for (const workspace of this.switches.isForbidden ? [] : this.workspaces.values()) {
      const members = workspace.listRecords('member');
      const member = members.find((each) => each.userId === userId && each.active);
      if (member) return { workspace, member };
    }
    return undefined;
  }

  private requireMembership(userId: string, workspaceId?: string) {
    const membership = this.findMembership(userId);
    const isMember = membership && (!workspaceId || workspaceId === membership.workspace.id);
    return isMember ? membership : refuse(403, 'membership_ended');
  }

  private describeAccount(id: string) {
    const { workspace, member } = this.findMembership(id) ?? {};
    const membership = workspace && {
      workspaceId: workspace.id,
      workspaceName: workspace.findRecord(workspace.id).name,
      memberId: member.id,
      role: member.role,
    };
    const user = { id, name: member?.name ?? 'Sam Okafor', email: null, provider: 'google' };
    return { user, membership: membership ?? null, pendingInvites: [] };
  }
}
