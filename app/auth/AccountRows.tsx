import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useConfirm } from '@/components/ui/useConfirm';
import { useAction } from '@/hooks/useAction';
import { useDeleteAccount } from '@/hooks/useDeleteAccount';
import { useSession } from '@/hooks/useSession';

/** Sign-out and account deletion for a user without a workspace, who cannot reach Settings. */
export function AccountRows(): ReactElement {
  const { account, signOut } = useSession();
  const confirm = useConfirm();
  const deleteAccount = useDeleteAccount();
  const confirmDeletion = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: 'Your Jobslip login and e-mail are erased. This can’t be undone.',
      confirmTitle: 'Delete my account',
      isDestructive: true,
    });
    if (isConfirmed) await deleteAccount();
  });

  return (
    <RowGroup>
      <ListRow
        icon="log-out-outline"
        title="Sign out"
        description={account?.user.email ?? account?.user.name}
        trailing={null}
        onPress={signOut}
      />
      <ListRow
        icon="trash-outline"
        tone="danger"
        title="Delete account"
        trailing={null}
        onPress={confirmDeletion.run}
      />
    </RowGroup>
  );
}
