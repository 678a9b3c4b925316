import type { ComponentProps, ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { useOpenOverlay } from '@/components/ui/overlays';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import { useIsOwner } from '@/hooks/useIsOwner';
import { useLocale } from '@/hooks/useLocale';
import { useWorkspace } from '@/hooks/useWorkspace';
import { formatPrice } from '@/models/money';
import type { Member } from '@/models/records';
import type { AccessState } from '@/models/team';
import { joinDetails } from '@/models/text';

import { EmployeeMenuSheet } from './EmployeeMenuSheet';
import { TeamCard } from './TeamCard';

const BADGES: Record<AccessState, ComponentProps<typeof Badge>> = {
  hasLogin: { text: 'Active', tone: 'success' },
  noLogin: { text: 'Active, no login', tone: 'neutral' },
  invited: { text: 'Invited', tone: 'primary' },
  inviteQueued: { text: 'Sending invite', tone: 'primary' },
  inviteBounced: { text: 'Invite bounced', tone: 'danger' },
  inviteExpired: { text: 'Invite expired', tone: 'warning' },
  removed: { text: 'Removed', tone: 'neutral' },
};

interface EmployeeCardProps {
  member: Member;
  accessState: AccessState;
}

export function EmployeeCard({ member, accessState }: EmployeeCardProps): ReactElement {
  const { currency } = useWorkspace();
  const locale = useLocale();
  const isOwner = useIsOwner();
  const isCurrentMember = useCurrentMember().id === member.id;
  const openOverlay = useOpenOverlay();
  const rate =
    member.hourlyRate === null
      ? 'No rate set'
      : `${formatPrice(member.hourlyRate, currency, locale)}/h`;
  const role = member.role === 'owner' ? 'Owner' : 'Member';

  return (
    <TeamCard
      leading={<Avatar name={member.name} size={44} />}
      title={member.name}
      badge={<Badge {...BADGES[accessState]} />}
      detailLines={[joinDetails(role, rate, isCurrentMember && 'You'), member.email]}
      actionIcon="ellipsis-horizontal"
      onPress={isOwner ? () => openOverlay(<EmployeeMenuSheet member={member} />) : undefined}
    />
  );
}
