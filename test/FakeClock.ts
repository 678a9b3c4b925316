import type { Clock } from '@/services/sync/ports';

/** Follows real time plus `offsetMs`. Its timers fire only in `advance`. */
export class FakeClock implements Clock {
  offsetMs = 0;
  private elapsedMs = 0;
  private readonly timers = new Set<{ dueMs: number; callback: () => void }>();

  getTime() {
    return Date.now() + this.offsetMs;
  }

  startTimer(callback: () => void, delayMs: number) {
    const timer = { dueMs: this.elapsedMs + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Fires the timers that were started before this call and are due within `durationMs`. */
  advance(durationMs: number) {
    this.elapsedMs += durationMs;
    for (const timer of [...this.timers].sort((first, second) => first.dueMs - second.dueMs)) {
      if (timer.dueMs <= this.elapsedMs && this.timers.delete(timer)) timer.callback();
    }
  }
}
