import { useCallback, useSyncExternalStore } from 'react';

/** Calls `readValue` every `intervalMs`, and re-renders only when its result has changed. */
export function useClockValue<Value extends string>(
  readValue: () => Value,
  intervalMs: number,
): Value {
  const subscribeToClock = useCallback(
    (onTick: () => void) => {
      const interval = setInterval(onTick, intervalMs);
      return () => clearInterval(interval);
    },
    [intervalMs],
  );
  return useSyncExternalStore(subscribeToClock, readValue);
}
