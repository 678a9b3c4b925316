import { type ReactElement, useSyncExternalStore } from 'react';

import { Text } from '@/components/ui/Text';
import { formatElapsedTime } from '@/models/numberFormat';

/** Shorter than a second, so that a late callback does not make the display skip one. */
const CHECK_INTERVAL_MS = 250;

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, CHECK_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Counts up from the instant `start`. Only this text re-renders each second. */
export function ElapsedTime({ start }: { start: string }): ReactElement {
  const text = useSyncExternalStore(subscribeToClock, () =>
    formatElapsedTime(Date.now() - Date.parse(start)),
  );
  return (
    <Text role="timer" weight="bold" color="success" isNumeric>
      {text}
    </Text>
  );
}
