const MAX_TIMEOUT_FACTOR = 8;

/** Returns 2, 4, 8, … seconds after the first, second, third, … failure, up to `maxDelayMs`. */
export function calculateRetryDelayMs(failureCount: number, maxDelayMs: number): number {
  return Math.min(1000 * 2 ** failureCount, maxDelayMs);
}

/**
 * Doubles `initialTimeoutMs` with each failure, up to 8 times its value. A timeout covers the whole
 * transfer, so with a fixed one a large request on a slow link would fail on every retry.
 */
export function calculateTimeoutMs(failureCount: number, initialTimeoutMs: number): number {
  return initialTimeoutMs * Math.min(2 ** failureCount, MAX_TIMEOUT_FACTOR);
}
