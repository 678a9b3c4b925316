/** Returns 2, 4, 8, … seconds after the first, second, third, … failure, up to `maxDelayMs`. */
export function calculateRetryDelayMs(failureCount: number, maxDelayMs: number): number {
  return Math.min(1000 * 2 ** failureCount, maxDelayMs);
}
