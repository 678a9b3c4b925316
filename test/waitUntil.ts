import { setTimeout as sleep } from 'node:timers/promises';

/** Resolves once `isDone` returns a truthy value. */
export async function waitUntil(isDone: () => unknown, timeoutMs = 20_000): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isDone())) {
    if (Date.now() > deadline) throw new Error(`Not true within ${timeoutMs} ms: ${isDone}`);
    await sleep(2);
  }
}

/** Resolves when the work that is waiting only for promises, as with every fake, has finished. */
export function flushPromises(): Promise<void> {
  return sleep(0);
}
