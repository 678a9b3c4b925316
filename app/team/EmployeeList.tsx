import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLabels } from '@/hooks/useLabels';
import { useLocale } from '@/hooks/useLocale';
import { useRecords } from '@/hooks/useRecords';
import type { Member } from '@/models/records';
import { getAccessState, sortByName } from '@/models/team';

import { EmployeeCard } from './EmployeeCard';
import { SeatsCard } from './SeatsCard';
import { TeamList } from './TeamList';
import { useInvites } from './useInvites';
import { useSeats } from './useSeats';

export function EmployeeList(): ReactElement {
  const navigation = useNavigation();
  const { employee } = useLabels();
  const members = sortByName(useRecords('member'), useLocale());
  const invites = useInvites();
  const { isAtLimit, openSubscription } = useSeats();
  const owners = members.filter(({ role }) => role === 'owner');
  const others = members.filter(({ role }) => role !== 'owner');

  function renderCard(member: Member): ReactElement {
    const accessState = getAccessState(member, invites, new Date());
    return <EmployeeCard key={member.id} member={member} accessState={accessState} />;
  }

  return (
    <TeamList
      noun={employee}
      header={<SeatsCard />}
      activeCards={[...owners, ...others.filter(({ active }) => active)].map(renderCard)}
      inactiveTitle="No longer on the team"
      inactiveCards={others.filter(({ active }) => !active).map(renderCard)}
      onAdd={isAtLimit ? openSubscription : () => navigation.navigate('EmployeeEdit')}
    />
  );
}
