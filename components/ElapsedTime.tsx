import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { useClockValue } from '@/hooks/useClockValue';
import { formatElapsedTime } from '@/models/numberFormat';

/** Shorter than a second, so that a late callback does not make the display skip one. */
const CHECK_INTERVAL_MS = 250;

/** Counts up from the instant `start`. Only this text re-renders each second. */
export function ElapsedTime({ start }: { start: string }): ReactElement {
  const text = useClockValue(
    () => formatElapsedTime(Date.now() - Date.parse(start)),
    CHECK_INTERVAL_MS,
  );
  return (
    <Text role="timer" weight="bold" color="success" isNumeric>
      {text}
    </Text>
  );
}
