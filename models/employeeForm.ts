import {
  CreateInviteRequestSchema,
  MemberFieldsSchema,
} from '@/services/api/generated/schemas.gen';

import { getFieldErrors } from './formErrors';
import { formatDecimalInput, parseDecimal } from './numberParser';
import type { Member } from './records';
import { trimToNull } from './text';

interface EmployeeValues {
  name: string;
  email: string;
  hourlyRate: string;
  sendsInvite: boolean;
}

type EmployeeFields = Pick<Member, 'name' | 'email' | 'hourlyRate'>;

export function createEmployeeValues(member: Member | undefined, locale: string): EmployeeValues {
  return {
    name: member?.name ?? '',
    email: member?.email ?? '',
    hourlyRate: formatDecimalInput(member?.hourlyRate ?? null, locale),
    sendsInvite: member === undefined,
  };
}

export function toEmployeeFields(values: EmployeeValues, locale: string): EmployeeFields {
  const rate = parseDecimal(values.hourlyRate, 'price', locale);
  return {
    name: values.name.trim(),
    email: trimToNull(values.email),
    hourlyRate: rate.status === 'valid' ? rate.value : null,
  };
}

export function validateEmployee(
  values: EmployeeValues,
  locale: string,
): Partial<Record<keyof EmployeeFields, string>> {
  const { name, email } = toEmployeeFields(values, locale);
  const schema = values.sendsInvite ? CreateInviteRequestSchema : MemberFieldsSchema;
  const rate = parseDecimal(values.hourlyRate, 'price', locale);
  const isRateUsable = rate.status === 'valid' || rate.status === 'empty';
  return {
    ...getFieldErrors(schema, { name, email }),
    ...(isRateUsable ? {} : { hourlyRate: rate.message }),
  };
}
