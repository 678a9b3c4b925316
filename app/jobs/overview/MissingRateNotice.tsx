import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useIsOwner } from '@/hooks/useIsOwner';
import { useRecordMap } from '@/hooks/useRecords';
import type { Totals } from '@/models/totals';

/** Names the members whose hours the total leaves out, and lets the owner set their rates. */
export function MissingRateNotice({
  labourByMember,
}: Pick<Totals, 'labourByMember'>): ReactElement | null {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const membersById = useRecordMap('member');
  const members = labourByMember
    .filter((labour) => labour.cost === null)
    .flatMap((labour) => membersById.get(labour.memberId) ?? []);
  if (members.length === 0) return null;

  const names = members.map((member) => member.name).join(', ');
  return (
    <Notice
      tone="warning"
      message={`The total leaves out hours that have no hourly rate: ${names}.`}
    >
      {isOwner &&
        members.map(({ id, name }) => (
          <Button
            key={id}
            title={`Set ${name}’s rate`}
            variant="tinted"
            tone="warning"
            isCompact
            onPress={() => navigation.navigate('EmployeeEdit', { memberId: id })}
          />
        ))}
    </Notice>
  );
}
