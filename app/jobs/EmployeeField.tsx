import type { ReactElement } from 'react';

import { SelectField } from '@/components/ui/SelectField';
import { useLabels } from '@/hooks/useLabels';
import { useLocale } from '@/hooks/useLocale';
import { useRecords } from '@/hooks/useRecords';
import { sortByName } from '@/models/team';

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
  const locale = useLocale();
  const members = useRecords('member').filter(({ id, active }) => active || id === savedMemberId);
  const options = sortByName(members, locale).map(({ id, name }) => ({ value: id, title: name }));
  return (
    <SelectField
      label={label ?? labels.employee.singular}
      options={emptyTitle ? [{ value: '', title: emptyTitle }, ...options] : options}
      value={value}
      onChange={onChange}
    />
  );
}
