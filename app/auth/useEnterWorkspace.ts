import { useSession } from '@/hooks/useSession';
import { hasErrorCode } from '@/services/api/errors';

/**
 * Returns a function that awaits a request for a membership and then opens the workspace.
 * `already_member` counts as success: an earlier request succeeded and its response was lost.
 */
export function useEnterWorkspace(): (request: Promise<unknown>) => Promise<void> {
  const { reloadAccount } = useSession();
  return async (request) => {
    try {
      await request;
    } catch (error) {
      if (!hasErrorCode(error, 'already_member')) throw error;
    }
    await reloadAccount();
  };
}
