import { type AxiosResponse, create, type InternalAxiosRequestConfig, isAxiosError } from 'axios';

import type { SessionPorts } from '@/services/auth/SessionPorts';
import type { Tokens } from '@/services/auth/TokenStore';
import type { DownloadRequest } from '@/services/media/FileStore';

import { ApiError, convertAxiosError } from './errors';
import { type Client, createClient } from './generated/client';
import { getAccount, refreshTokens } from './generated/sdk.gen';

export const REQUEST_TIMEOUT_MS = 15_000;

type Ports = Pick<SessionPorts, 'apiUrl' | 'httpAdapter' | 'tokenStore' | 'reportError'>;
type RequestConfig = InternalAxiosRequestConfig & { isRetry?: boolean };

/** Holds the tokens and the client that sends them. A 401 triggers one shared refresh. */
export class ApiConnection {
  readonly client: Client;
  private currentTokens: Tokens | null = null;
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    private readonly ports: Ports,
    private readonly onSessionExpired: () => void,
  ) {
    const instance = create({ timeout: REQUEST_TIMEOUT_MS, adapter: ports.httpAdapter });
    instance.interceptors.request.use((config) => {
      if (this.currentTokens) config.headers.Authorization = this.getAuthorization();
      return config;
    });
    instance.interceptors.response.use(undefined, (error) => this.handleError(error));
    this.client = createClient({ axios: instance, baseURL: ports.apiUrl, throwOnError: true });
  }

  get tokens(): Tokens | null {
    return this.currentTokens;
  }

  async loadTokens(): Promise<void> {
    this.currentTokens = await this.ports.tokenStore.readTokens();
  }

  async setTokens(tokens: Tokens): Promise<void> {
    this.currentTokens = tokens;
    await this.ports.tokenStore.writeTokens(tokens);
  }

  async clearTokens(): Promise<void> {
    this.currentTokens = null;
    await this.ports.tokenStore.clearTokens();
  }

  /** Runs a download that bypasses the client, and repeats it once if its token had expired. */
  async download<Result>(
    path: string,
    sendRequest: (request: DownloadRequest) => Promise<Result>,
  ): Promise<Result> {
    const url = this.ports.apiUrl + path;
    const accessToken = this.currentTokens?.accessToken ?? '';
    try {
      return await sendRequest({ url, accessToken });
    } catch (error) {
      // Native downloads do not expose the status code. This request refreshes an expired token.
      await getAccount({ client: this.client });
      if (!this.currentTokens || this.currentTokens.accessToken === accessToken) throw error;
      return sendRequest({ url, accessToken: this.currentTokens.accessToken });
    }
  }

  private getAuthorization(): string {
    return `Bearer ${this.currentTokens?.accessToken}`;
  }

  private async handleError(error: unknown): Promise<AxiosResponse> {
    const isUnauthorized = isAxiosError(error) && error.response?.status === 401;
    const config: RequestConfig | undefined = isUnauthorized ? error.config : undefined;
    if (!config || !this.currentTokens || config.url?.startsWith(`${this.ports.apiUrl}/auth/`)) {
      throw convertAxiosError(error);
    }
    const usedCurrentToken = config.headers.Authorization === this.getAuthorization();
    if (config.isRetry) {
      if (usedCurrentToken) await this.expireSession();
      throw convertAxiosError(error);
    }
    if (usedCurrentToken) {
      this.pendingRefresh ??= this.refresh(this.currentTokens).finally(() => {
        this.pendingRefresh = null;
      });
      await this.pendingRefresh;
    }
    const retryConfig: RequestConfig = { ...config, isRetry: true };
    return this.client.instance(retryConfig);
  }

  private async refresh(tokens: Tokens): Promise<void> {
    const body = { refreshToken: tokens.refreshToken };
    try {
      const { data } = await refreshTokens({ client: this.client, body, throwOnError: true });
      // The stored refresh token stays valid until its successor is used, so a failed write is safe.
      if (this.currentTokens === tokens) await this.setTokens(data).catch(this.ports.reportError);
    } catch (error) {
      const isRefused = error instanceof ApiError && error.statusCode === 401;
      if (isRefused && this.currentTokens === tokens) await this.expireSession();
      throw error;
    }
  }

  private async expireSession(): Promise<void> {
    await this.clearTokens().catch(this.ports.reportError);
    this.onSessionExpired();
  }
}
