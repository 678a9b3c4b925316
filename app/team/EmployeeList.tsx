import { useNavigation } from '@react-navigation/native';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { ReactElement } from 'react';

import { useClockValue } from '@/hooks/useClockValue';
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

const EXPIRY_CHECK_INTERVAL_MS = 30_000;

export function EmployeeList(): ReactElement {
  const navigation = useNavigation();
  const { employee } = useLabels();
  const members = sortByName(useRecords('member'), useLocale());
  const invites = useInvites();
  const now = useClockValue(
    () => startOfMinute(new Date()).toISOString(),
    EXPIRY_CHECK_INTERVAL_MS,
  );
  const { isAtLimit, openSubscription } = useSeats();
  const owners = members.filter(({ role }) => role === 'owner');
  const others = members.filter(({ role }) => role !== 'owner');

  function renderCard(member: Member): ReactElement {
    const accessState = getAccessState(member, invites, new Date(now));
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
