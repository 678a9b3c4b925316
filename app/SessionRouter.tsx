import type { ReactElement } from 'react';

import { CenteredScreen } from '@/components/CenteredScreen';
import { LoadingState } from '@/components/ui/LoadingState';
import { useSession } from '@/hooks/useSession';

import { FirstSyncScreen } from './FirstSyncScreen';
import { AuthNavigator } from './navigation/AuthNavigator';
import { NavigationRoot } from './navigation/NavigationRoot';
import { RecoveryScreen } from './RecoveryScreen';
import { useReminderCancellation } from './settings/useReminderCancellation';
import { WorkspaceRoot } from './WorkspaceRoot';

/** Shows the part of the app that the session's status allows. */
export function SessionRouter(): ReactElement {
  const { status, restart } = useSession();
  useReminderCancellation();
  switch (status) {
    case 'loading':
      return (
        <CenteredScreen>
          <LoadingState message="Opening Jobslip" />
        </CenteredScreen>
      );
    case 'loadFailed':
      return <RecoveryScreen onRestart={restart} />;
    case 'firstSync':
      return <FirstSyncScreen />;
    case 'ready':
      return <WorkspaceRoot />;
    default:
      return (
        <NavigationRoot key={status}>
          <AuthNavigator status={status} />
        </NavigationRoot>
      );
  }
}
