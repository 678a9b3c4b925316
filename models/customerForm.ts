import { CustomerFieldsSchema } from '@/services/api/generated/schemas.gen';

import { getFieldErrors } from './formErrors';
import type { Customer } from './records';
import { trimToNull } from './text';

type CustomerFields = Pick<Customer, 'name' | 'phone' | 'email' | 'address' | 'notes'>;

type CustomerFormValues = Record<keyof CustomerFields, string>;

export function createCustomerFormValues(customer: Customer | undefined): CustomerFormValues {
  return {
    name: customer?.name ?? '',
    phone: customer?.phone ?? '',
    email: customer?.email ?? '',
    address: customer?.address ?? '',
    notes: customer?.notes ?? '',
  };
}

export function toCustomerFields({ name, ...others }: CustomerFormValues): CustomerFields {
  return {
    name: name.trim(),
    phone: trimToNull(others.phone),
    email: trimToNull(others.email),
    address: trimToNull(others.address),
    notes: trimToNull(others.notes),
  };
}

export function validateCustomerForm(values: CustomerFormValues): Partial<CustomerFormValues> {
  return getFieldErrors(CustomerFieldsSchema, toCustomerFields(values));
}
