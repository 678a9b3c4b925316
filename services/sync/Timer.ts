import type { Clock } from './ports';

/** At most one scheduled call. Starting it again replaces the earlier call. */
export class Timer {
  private cancelCall?: () => void;

  constructor(private readonly clock: Clock) {}

  start(callback: () => void, delayMs: number): void {
    this.cancel();
    this.cancelCall = this.clock.startTimer(callback, delayMs);
  }

  cancel(): void {
    this.cancelCall?.();
    this.cancelCall = undefined;
  }
}
