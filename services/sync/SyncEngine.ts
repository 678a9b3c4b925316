import { REQUEST_TIMEOUT_MS } from '@/services/api/ApiConnection';
import { ApiError, hasErrorCode, NetworkError } from '@/services/api/errors';
import type { ChangeResult, StreamFrame } from '@/services/api/generated/types.gen';
import { StorageError } from '@/services/storage/ScopedStorage';

import { calculateRetryDelayMs, calculateTimeoutMs } from './backoff';
import { LiveStream } from './LiveStream';
import type { MediaCache } from './MediaCache';
import {
  getMediaAddress,
  isLimitErrorCode,
  type LimitErrorCode,
  type OutboxChange,
} from './OutboxChange';
import type { Unsubscribe } from './ports';
import { applyPage, completeRecovery, pullPages } from './pull';
import { pushBatch } from './push';
import { selectBatch } from './selectBatch';
import { SerialQueue } from './SerialQueue';
import type { SyncContext } from './SyncContext';
import { Timer } from './Timer';
import { Uploader } from './Uploader';

const POLL_INTERVAL_MS = 15_000;

/** Decides when to push and pull. Pushes, pulls and frames go through one serial queue. */
export class SyncEngine {
  readonly uploader: Uploader;
  readonly limitListeners = new Set<(errorCode: LimitErrorCode) => void>();
  private readonly stream: LiveStream;
  private readonly queue = new SerialQueue();
  private readonly timer: Timer;
  private subscriptions: Unsubscribe[] = [];
  private queuedSync: Promise<void> | null = null;
  private isConnected = true;
  private isForeground = true;
  private failureCount = 0;

  constructor(
    private readonly context: SyncContext,
    private readonly media: MediaCache,
    private readonly onMembershipEnded: () => void,
  ) {
    this.timer = new Timer(context.ports.clock);
    this.uploader = new Uploader(context, () => this.requestSync());
    this.stream = new LiveStream(context, {
      onSyncNeeded: () => this.requestSync(),
      onFrame: (frame) => {
        context.replica.checkpoint.recordServerTime(
          frame.serverTime,
          context.ports.clock.getTime(),
        );
        void this.runTask(() => this.applyFrame(frame));
      },
    });
  }

  start(): void {
    const { ports, replica } = this.context;
    this.subscriptions = [
      ports.connectivity.subscribe((isConnected) => {
        if (isConnected === this.isConnected) return;
        this.isConnected = isConnected;
        this.failureCount = 0;
        this.setOnline(isConnected);
        this.handleDeviceChange();
      }),
      ports.foregroundState.subscribe((isForeground) => {
        this.isForeground = isForeground;
        // A suspended app's uploads fail without any change of connection.
        if (isForeground) this.uploader.restartAll();
        this.handleDeviceChange();
      }),
      replica.outboxStore.subscribe((state, previous) => {
        if (state.changes !== previous.changes) this.uploader.resume();
      }),
    ];
    this.uploader.resume();
    this.handleDeviceChange();
  }

  /** Call after aborting the context's signal. */
  stop(): void {
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    this.stream.close();
    this.timer.cancel();
    this.uploader.restartAll();
  }

  requestSync(): void {
    if (this.isConnected) void this.sync();
  }

  /** Resolves, without rejecting, after a sync that starts after this call. */
  sync(): Promise<void> {
    this.queuedSync ??= this.runTask(async () => {
      this.queuedSync = null;
      const { statusStore } = this.context.replica;
      statusStore.setState({ isSyncing: true });
      await this.exchangeChanges().finally(() => statusStore.setState({ isSyncing: false }));
      this.handleSuccess();
    });
    return this.queuedSync;
  }

  /** Resolves when the syncs and frames queued so far have been processed. */
  waitUntilIdle(): Promise<void> {
    return this.queue.waitUntilIdle();
  }

  private handleDeviceChange(): void {
    if (this.isConnected && this.isForeground) this.stream.open();
    else this.stream.close();
    this.requestSync();
  }

  private runTask(task: () => Promise<void>): Promise<void> {
    const { signal } = this.context;
    return this.queue.run(async () => {
      if (signal.aborted) return;
      await task().catch((error) => signal.aborted || this.handleFailure(error));
    });
  }

  private async exchangeChanges(): Promise<void> {
    const { checkpoint } = this.context.replica;
    const timeoutMs = calculateTimeoutMs(this.failureCount, REQUEST_TIMEOUT_MS);
    do {
      if (checkpoint.values.isRecoveryPending) {
        await completeRecovery(this.context);
        this.uploader.restartAll({ includeUploaded: true });
      }
      try {
        // The first pull measures the clock offset and learns the restore generation.
        if (checkpoint.values.isFirstSyncComplete) await this.pushBatches(timeoutMs);
      } catch (error) {
        if (!(error instanceof ApiError) || error.statusCode === 401) throw error;
        // A push that keeps failing must not hide the team's changes.
        await pullPages(this.context, timeoutMs);
        if (checkpoint.values.isRecoveryPending) continue;
        throw error;
      }
      await pullPages(this.context, timeoutMs);
    } while (checkpoint.values.isRecoveryPending || this.hasSendableChanges());
  }

  private async pushBatches(timeoutMs: number): Promise<void> {
    // After a refusal of a whole batch, this many changes go singly.
    let singleCount = 0;
    for (let batch = this.selectBatch(); batch.length > 0; batch = this.selectBatch()) {
      if (singleCount-- > 0) batch = batch.slice(0, 1);
      const isAccepted = await pushBatch(this.context, batch, timeoutMs, (change, result) =>
        this.handleRejection(change, result),
      );
      if (!isAccepted) singleCount = batch.length;
    }
  }

  private selectBatch(): OutboxChange[] {
    const { outbox, checkpoint } = this.context.replica;
    const isUploaded = (address: string): boolean => this.uploader.isUploaded(address);
    return selectBatch(outbox.changes, checkpoint.values.cursor, isUploaded);
  }

  private hasSendableChanges(): boolean {
    const { isFirstSyncComplete } = this.context.replica.checkpoint.values;
    return isFirstSyncComplete && this.selectBatch().length > 0;
  }

  private async applyFrame(frame: StreamFrame): Promise<void> {
    const { checkpoint } = this.context.replica;
    const { restoreGeneration, isRecoveryPending } = checkpoint.values;
    if (frame.restoreGeneration !== restoreGeneration || isRecoveryPending) {
      return this.requestSync();
    }
    await applyPage(this.context, frame.since, frame);
    const hasRows = frame.cursor > frame.since;
    if (frame.latestVersion > checkpoint.values.cursor || (hasRows && this.hasSendableChanges())) {
      this.requestSync();
    } else if (frame.changes.job || frame.changes.workspace) {
      this.prefetchMedia();
    }
  }

  private handleRejection(change: OutboxChange, { errorCode }: ChangeResult): void {
    const address = getMediaAddress(change);
    if (errorCode === 'media_not_found' && address) this.uploader.restart(address);
    if (errorCode && isLimitErrorCode(errorCode) && !change.rejection) {
      for (const listener of this.limitListeners) listener(errorCode);
    }
  }

  private handleSuccess(): void {
    if (this.context.signal.aborted) return;
    this.failureCount = 0;
    this.context.replica.statusStore.setState({ hasStorageError: false });
    this.setOnline(this.isConnected);
    if (this.stream.isLive || !this.isForeground) this.timer.cancel();
    else this.timer.start(() => this.requestSync(), POLL_INTERVAL_MS);
    this.prefetchMedia();
  }

  private handleFailure(error: unknown): void {
    if (hasErrorCode(error, 'membership_ended')) return this.onMembershipEnded();
    const isRequestFailure = error instanceof NetworkError || error instanceof ApiError;
    this.setOnline(this.isConnected && !isRequestFailure);
    if (!isRequestFailure && this.failureCount === 0) this.context.ports.reportError(error);
    this.context.replica.statusStore.setState({ hasStorageError: error instanceof StorageError });
    const delayMs = calculateRetryDelayMs(++this.failureCount, POLL_INTERVAL_MS);
    this.timer.start(() => this.requestSync(), delayMs);
  }

  private setOnline(isOnline: boolean): void {
    const { statusStore } = this.context.replica;
    if (statusStore.getState().isOnline === isOnline) return;
    statusStore.setState({ isOnline });
    if (isOnline) this.uploader.restartAll();
  }

  private prefetchMedia(): void {
    const { signal, ports } = this.context;
    this.media.prefetchPrintedImages().catch((error) => signal.aborted || ports.reportError(error));
  }
}
