import { useAction } from './useAction';
import { useSyncActions } from './useSyncActions';

/** Returns the pull-to-refresh props of a list or a `RefreshControl`. */
export function useSyncRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { run, isRunning } = useAction(useSyncActions().syncNow);
  return { refreshing: isRunning, onRefresh: () => void run() };
}
