import { StatusFieldsSchema } from '@/services/api/generated/schemas.gen';

import { getFieldErrors } from './formErrors';

interface StatusValues {
  name: string;
  isClosed: boolean;
}

export function toStatusFields({ name, isClosed }: StatusValues): StatusValues {
  return { name: name.trim(), isClosed };
}

export function validateStatus(
  values: StatusValues,
  otherNames: readonly string[],
): { name?: string } {
  const fields = toStatusFields(values);
  if (otherNames.some((name) => name.toLowerCase() === fields.name.toLowerCase())) {
    return { name: 'Another status already has this name.' };
  }
  return getFieldErrors(StatusFieldsSchema, fields);
}
