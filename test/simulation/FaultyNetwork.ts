import { type AxiosAdapter, AxiosError, getAdapter } from 'axios';

import type { OpenSocket } from '@/services/sync/ports';

import type { Transport } from '../createFakePorts';
import type { Random } from './Random';

const sendRequest = getAdapter('http');
const FAULT_WEIGHTS = { lostRequest: 3, lostReply: 4, duplicate: 2, lateDuplicate: 2 };

/** One device's connection to the real server. */
export class FaultyNetwork {
  /** The probability that a request fails or is duplicated, and that a frame is lost. */
  faultProbability = 0;
  isDown = false;
  /** The server sees these tokens garbled, and answers as it does to an expired token. */
  readonly expiredTokens = new Set<string>();
  private readonly lateRequests: (() => Promise<unknown>)[] = [];
  private readonly activeRequests = new Set<Promise<unknown>>();
  private readonly socketClosers = new Set<() => void>();

  constructor(
    private readonly transport: Transport,
    private readonly random: Random,
    private readonly countEvent: (name: string) => void,
  ) {}

  readonly httpAdapter: AxiosAdapter = async (config) => {
    const fault = this.random.drawBoolean(this.faultProbability)
      ? this.random.drawKey(FAULT_WEIGHTS)
      : null;
    const networkError = new AxiosError('Network Error', 'ERR_NETWORK', config);
    if (fault) this.countEvent(fault);
    if (this.isDown || fault === 'lostRequest') throw networkError;

    const sendCopy = () => this.sendCopy(config);
    if (fault === 'duplicate') sendCopy().catch(() => undefined);
    if (fault === 'lateDuplicate') this.lateRequests.push(sendCopy);
    const reply = sendCopy();
    if (fault === 'lostReply') await reply.finally(() => Promise.reject(networkError));
    return reply.catch((error) => Promise.reject(Object.assign(error, { config })));
  };

  readonly openSocket: OpenSocket = (url, handlers) => {
    const socket = this.transport.openSocket(url, {
      ...handlers,
      onOpen: () => (this.isDown ? socket.close() : handlers.onOpen()),
      onMessage: (text) => {
        if (this.random.drawBoolean(this.faultProbability)) this.countEvent('lostFrame');
        else if (!this.isDown) handlers.onMessage(text);
      },
    });
    this.socketClosers.add(socket.close);
    return { close: socket.close, send: (text) => socket.send(this.garbleExpiredTokens(text)) };
  };

  dropSockets() {
    for (const close of this.socketClosers) close();
    this.socketClosers.clear();
  }

  /** Delivers the duplicates that were held back, and waits for every request in progress. */
  async deliverLateRequests() {
    const requests = this.lateRequests.splice(0).map((send) => send());
    await Promise.allSettled([...requests, ...this.activeRequests]);
  }

  /** A request that has left the device reaches the server even if the app is killed. */
  private sendCopy(config) {
    const headers = config.headers.concat({
      Authorization: this.garbleExpiredTokens(config.headers.Authorization ?? ''),
    });
    const data =
      typeof config.data === 'string' ? this.garbleExpiredTokens(config.data) : config.data;
    const request = sendRequest({ ...config, headers, data, signal: undefined });
    this.activeRequests.add(request);
    return request.finally(() => this.activeRequests.delete(request));
  }

  private garbleExpiredTokens(text: string): string {
    return [...this.expiredTokens].reduce(
      (result, token) => result.replace(token, 'expired'),
      text,
    );
  }
}
