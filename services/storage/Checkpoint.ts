import { isObject, type ScopedStorage } from './ScopedStorage';

export const CHECKPOINT_KEY = 'checkpoint';
const CLOCK_TOLERANCE_MS = 5_000;

interface CheckpointValues {
  /** Every row up to this version is in storage. */
  cursor: number;
  /** Null before the first pull. */
  restoreGeneration: number | null;
  isFirstSyncComplete: boolean;
  /** A new `restoreGeneration` was seen, and the replay has not been queued completely. */
  isRecoveryPending: boolean;
  /** The logo and the signatures of records up to this version are cached. */
  mediaCursor: number;
  /** The last server time received, in Unix milliseconds. */
  serverTime: number;
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** Device time, in Unix milliseconds. */
  lastSyncedAt: number | null;
}

const INITIAL_VALUES: CheckpointValues = {
  cursor: 0,
  restoreGeneration: null,
  isFirstSyncComplete: false,
  isRecoveryPending: false,
  mediaCursor: 0,
  serverTime: 0,
  clockOffsetMs: 0,
  lastSyncedAt: null,
};

function isCheckpoint(value: unknown): value is CheckpointValues {
  return (
    isObject(value) &&
    ['cursor', 'mediaCursor', 'serverTime', 'clockOffsetMs'].every((field) =>
      Number.isFinite(value[field]),
    )
  );
}

/** How far this device has synced. One key, so that its values change together. */
export class Checkpoint {
  values: Readonly<CheckpointValues> = INITIAL_VALUES;
  private storedClockOffsetMs = 0;

  constructor(private readonly storage: ScopedStorage) {}

  async load(): Promise<void> {
    this.values = (await this.storage.readValue(CHECKPOINT_KEY, isCheckpoint)) ?? INITIAL_VALUES;
    this.storedClockOffsetMs = this.values.clockOffsetMs;
  }

  /** Whether the measured offset differs from the stored one by more than network latency. */
  get hasClockMoved(): boolean {
    return Math.abs(this.values.clockOffsetMs - this.storedClockOffsetMs) > CLOCK_TOLERANCE_MS;
  }

  async update(values: Partial<CheckpointValues>): Promise<void> {
    const stored = { ...this.values, ...values };
    await this.storage.writeValues([[CHECKPOINT_KEY, stored]]);
    this.storedClockOffsetMs = stored.clockOffsetMs;
    this.values = { ...this.values, ...values };
  }

  startRecovery(restoreGeneration: number): Promise<void> {
    return this.update({
      restoreGeneration,
      cursor: 0,
      mediaCursor: 0,
      isFirstSyncComplete: false,
      isRecoveryPending: true,
    });
  }

  /** Takes effect at once and is stored by the next `update`. */
  recordServerTime(serverTime: number, deviceTime: number): void {
    this.values = { ...this.values, serverTime, clockOffsetMs: serverTime - deviceTime };
  }

  estimateServerTime(deviceTime: number): number {
    return Math.max(deviceTime + this.values.clockOffsetMs, this.values.serverTime);
  }
}
