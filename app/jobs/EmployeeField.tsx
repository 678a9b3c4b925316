import type { ReactElement } from 'react';

import { SelectField } from '@/components/ui/SelectField';
import { useLabels } from '@/hooks/useLabels';
import { useRecords } from '@/hooks/useRecords';

interface EmployeeFieldProps {
  value: string;
  onChange: (memberId: string) => void;
  label?: string;
  /** Adds a first option, whose value is the empty string. */
  emptyTitle?: string;
  /** The employee of the edited record, who stays in the list after being removed. */
  savedMemberId?: string;
}

export function EmployeeField({
  value,
  onChange,
  label,
  emptyTitle,
  savedMemberId,
}: EmployeeFieldProps): ReactElement {
  const labels = useLabels();
  const options = useRecords('member')
    .filter((member) => member.active || member.id === savedMemberId)
    .map((member) => ({ value: member.id, title: member.name }))
    .sort((first, second) => first.title.localeCompare(second.title));
  return (
    <SelectField
      label={label ?? labels.employee.singular}
      options={emptyTitle ? [{ value: '', title: emptyTitle }, ...options] : options}
      value={value}
      onChange={onChange}
    />
  );
}
