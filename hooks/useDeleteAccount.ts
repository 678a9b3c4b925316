import { showToast } from '@/components/ui/toasts';
import { deleteAccount } from '@/services/api/generated';

import { useApiClient } from './useApiClient';
import { useSession } from './useSession';

/** Returns a function that deletes the account on the server and then erases it from the phone. */
export function useDeleteAccount(): () => Promise<void> {
  const client = useApiClient();
  const { signOut } = useSession();
  return async () => {
    await deleteAccount({ client, throwOnError: true });
    await signOut();
    showToast({ message: 'Your account has been deleted.' });
  };
}
