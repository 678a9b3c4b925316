import { useMemo } from 'react';

import { useRecords } from '@/hooks/useRecords';
import { sortCustomers } from '@/models/customers';
import { suggestCustomers } from '@/models/customerSuggestions';
import type { JobFormValues } from '@/models/jobForm';
import type { Customer } from '@/models/records';

/** Returns a function that lists the customers to offer for the form's values. */
export function useCustomerSuggestions(): (values: JobFormValues) => Customer[] {
  const customers = useRecords('customer');
  const sortedCustomers = useMemo(() => sortCustomers(customers), [customers]);
  return ({ customerId, customerName }) =>
    customerId === '' ? suggestCustomers(sortedCustomers, customerName) : [];
}
