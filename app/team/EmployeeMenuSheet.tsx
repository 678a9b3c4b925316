import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { useOpenOverlay } from '@/components/ui/overlays';
import { showToast } from '@/components/ui/toasts';
import { useConfirm } from '@/components/ui/useConfirm';
import { useRunAction } from '@/hooks/useAction';
import { useApiClient } from '@/hooks/useApiClient';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useSyncActions } from '@/hooks/useSyncActions';
import type { Member } from '@/models/records';
import { revokeInvite } from '@/services/api/generated';

import { InviteSheet } from './InviteSheet';
import { useSeats } from './useSeats';

/** The owner's actions on one employee. */
export function EmployeeMenuSheet({ member }: { member: Member }): ReactElement {
  const navigation = useNavigation();
  const client = useApiClient();
  const writer = useRecordWriter();
  const { syncNow } = useSyncActions();
  const { isAtLimit, isFreePlan, openSubscription } = useSeats();
  const openOverlay = useOpenOverlay();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const isInvited = member.inviteState === 'pending';

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Revoke the invite for ${member.name}?`,
      message: 'The code in their e-mail stops working.',
      confirmTitle: 'Revoke',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revokeInvite({ client, body: { memberId: member.id }, throwOnError: true });
    await syncNow();
    showToast({ message: 'Invite revoked' });
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${member.name}?`,
      message:
        'They lose access and their seat is freed. Everything they logged stays under their name.',
      confirmTitle: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await writer.updateRecord('member', member.id, { active: false });
    showToast({ message: `${member.name} removed` });
  }

  async function reactivateMember(): Promise<void> {
    if (isAtLimit) return openSubscription();
    await writer.updateRecord('member', member.id, { active: true });
    showToast({ message: `${member.name} is back on the team` });
  }

  const items: (MenuItem | false)[] = [
    {
      title: 'Edit name and rate',
      icon: 'create-outline',
      onPress: () => navigation.navigate('EmployeeEdit', { memberId: member.id }),
    },
    member.active &&
      !member.userId && {
        title: isInvited ? 'Resend invite' : 'Invite to the app',
        icon: 'mail-outline',
        onPress: isFreePlan ? openSubscription : () => openOverlay(<InviteSheet member={member} />),
      },
    member.active &&
      isInvited && {
        title: 'Revoke invite',
        icon: 'close-circle-outline',
        onPress: () => runAction(confirmRevocation),
      },
    member.active &&
      member.role !== 'owner' && {
        title: 'Remove from team',
        icon: 'person-remove-outline',
        tone: 'danger',
        onPress: () => runAction(confirmRemoval),
      },
    !member.active && {
      title: 'Reactivate',
      icon: 'person-add-outline',
      onPress: () => runAction(reactivateMember),
    },
  ];

  return <MenuSheet title={member.name} items={items.filter((item) => item !== false)} />;
}
