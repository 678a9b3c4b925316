import { showToast } from '@/components/ui/toasts';
import { useApiClient } from '@/hooks/useApiClient';
import { useSyncActions } from '@/hooks/useSyncActions';
import { hasErrorCode } from '@/services/api/errors';
import { createInvite, type CreateInviteRequest } from '@/services/api/generated';

import { useSeats } from './useSeats';

/** Returns a function that sends an invite. It resolves to false when the plan has no room. */
export function useSendInvite(): (body: CreateInviteRequest) => Promise<boolean> {
  const client = useApiClient();
  const { syncNow } = useSyncActions();
  const { openSubscription } = useSeats();

  return async (body) => {
    // The server must first know of an employee who was added or removed on this phone.
    await syncNow();
    try {
      await createInvite({ client, body, throwOnError: true });
    } catch (error) {
      const isLimit =
        hasErrorCode(error, 'seat_limit_reached') || hasErrorCode(error, 'pro_required');
      if (!isLimit) throw error;
      openSubscription();
      return false;
    }
    await syncNow();
    showToast({ message: `Invite on its way to ${body.email}` });
    return true;
  };
}
