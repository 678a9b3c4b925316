import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Spinner } from '@/components/ui/Spinner';
import { useConfirm } from '@/components/ui/useConfirm';
import { useAction } from '@/hooks/useAction';
import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { CHANGE_NOUN, formatCount } from '@/models/labels';

export function AccountSection(): ReactElement {
  const navigation = useNavigation();
  const { account, signOut } = useSession();
  const { pendingChangeCount, isOnline } = useSyncStatus();
  const confirm = useConfirm();

  /** Signing out erases the phone's data, and signing in again needs a connection. */
  async function confirmSignOut(): Promise<boolean> {
    if (pendingChangeCount > 0) {
      const changes = formatCount(pendingChangeCount, CHANGE_NOUN);
      return confirm({
        title: `Sign out and lose ${changes}?`,
        message:
          'What hasn’t reached your team exists only on this phone, and signing out erases it. Stay signed in until the header says “Synced” to keep it.',
        confirmTitle: 'Erase and sign out',
        cancelTitle: 'Stay signed in',
        isDestructive: true,
      });
    }
    const offlineWarning = isOnline ? '' : ' You’re offline, and signing in needs a connection.';
    return confirm({
      title: 'Sign out?',
      message: `Your work is saved and comes back when you sign in again.${offlineWarning}`,
      confirmTitle: 'Sign out',
    });
  }

  const signOutAction = useAction(signOut);

  return (
    <>
      <SectionHeading title="Account" />
      <RowGroup>
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          description={account?.user.email ?? account?.user.name}
          trailing={signOutAction.isRunning ? <Spinner /> : null}
          onPress={async () => (await confirmSignOut()) && signOutAction.run()}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </>
  );
}
