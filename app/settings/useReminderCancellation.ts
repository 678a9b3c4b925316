import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';

/**
 * Cancels the reminders after a sign-out, an account deletion or the end of a membership. An
 * unmount cannot stand for these: Android also unmounts the app when it destroys the activity.
 */
export function useReminderCancellation(): void {
  const { reminders, reportError } = useServices();
  const { status } = useSession();
  const hasNoWorkspace = ['signedOut', 'noWorkspace', 'membershipEnded'].includes(status);
  useEffect(() => {
    if (hasNoWorkspace) reminders.cancelAll().catch(reportError);
  }, [reminders, reportError, hasNoWorkspace]);
}
