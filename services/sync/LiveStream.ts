import type { StreamFrame, StreamSubscription } from '@/services/api/generated/types.gen';

import { calculateRetryDelayMs } from './backoff';
import type { Socket } from './ports';
import type { SyncContext } from './SyncContext';
import { Timer } from './Timer';

const SILENCE_TIMEOUT_MS = 15_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
/** The token expired or the membership ended. A pull refreshes the first and detects the second. */
const AUTHORIZATION_CLOSE_CODES = [4401, 4403];

interface StreamListener {
  onFrame(frame: StreamFrame): void;
  /** The stream started or stopped delivering, so rows may have been missed. */
  onSyncNeeded(): void;
}

/** Keeps one socket open between `open` and `close`. Events of a replaced socket are ignored. */
export class LiveStream {
  isLive = false;
  private socket: Socket | null = null;
  private failureCount = 0;
  private readonly timer: Timer;

  constructor(
    private readonly context: SyncContext,
    private readonly listener: StreamListener,
  ) {
    this.timer = new Timer(context.ports.clock);
  }

  open(): void {
    if (this.socket) return;
    const { ports, api, replica } = this.context;
    const url = `${ports.apiUrl.replace(/^http/, 'ws')}/sync/stream`;
    const socket = ports.openSocket(url, {
      onOpen: () => {
        const subscription: StreamSubscription = {
          accessToken: api.tokens?.accessToken ?? '',
          workspaceId: replica.author.workspaceId,
        };
        if (socket === this.socket) socket.send(JSON.stringify(subscription));
      },
      onMessage: (text) => socket === this.socket && this.handleMessage(text),
      onClose: (code) => socket === this.socket && this.reconnect(code),
    });
    this.socket = socket;
    this.timer.start(() => this.reconnect(), SILENCE_TIMEOUT_MS);
  }

  close(): void {
    const { socket } = this;
    this.socket = null;
    this.isLive = false;
    this.timer.cancel();
    socket?.close();
  }

  private handleMessage(text: string): void {
    const frame = JSON.parse(text) as StreamFrame;
    this.timer.start(() => this.reconnect(), SILENCE_TIMEOUT_MS);
    this.failureCount = 0;
    if (this.isLive) {
      this.listener.onFrame(frame);
    } else {
      this.isLive = true;
      this.listener.onSyncNeeded();
    }
  }

  private reconnect(closeCode = 0): void {
    const needsSync = this.isLive || AUTHORIZATION_CLOSE_CODES.includes(closeCode);
    this.close();
    const delayMs = calculateRetryDelayMs(this.failureCount++, MAX_RECONNECT_DELAY_MS);
    this.timer.start(() => this.open(), delayMs);
    if (needsSync) this.listener.onSyncNeeded();
  }
}
