import { useEffect, useEffectEvent } from 'react';

import type { LimitErrorCode } from '@/services/sync/OutboxChange';

import { useOpenWorkspace } from './useOpenWorkspace';

/** Calls `onRefusal` when the server first refuses a change because of the plan's limits. */
export function useLimitRefusal(onRefusal: (errorCode: LimitErrorCode) => void): void {
  const { limitListeners } = useOpenWorkspace().engine;
  const handleRefusal = useEffectEvent(onRefusal);
  useEffect(() => {
    const listener = (errorCode: LimitErrorCode): void => handleRefusal(errorCode);
    limitListeners.add(listener);
    return () => void limitListeners.delete(listener);
  }, [limitListeners]);
}
