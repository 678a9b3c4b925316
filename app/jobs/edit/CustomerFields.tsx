import { type ReactElement, useMemo, useRef, useState } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { TextField } from '@/components/ui/TextField';
import type { TextInputHandle } from '@/components/ui/TextInput';
import type { Form } from '@/hooks/useForm';
import { useLabels } from '@/hooks/useLabels';
import { useRecord } from '@/hooks/useRecord';
import { useRecords } from '@/hooks/useRecords';
import { suggestCustomers } from '@/models/customerSuggestions';
import { getFirstLine } from '@/models/describeJob';
import { isCreatingCustomer, type JobFormValues, replaceCustomer } from '@/models/jobForm';
import type { Customer } from '@/models/records';

import { PickedCustomer } from './PickedCustomer';

interface CustomerFieldsProps {
  form: Form<JobFormValues>;
  /** Called when the return key leaves the last of these fields. */
  onSubmitEditing: () => void;
}

/** One field that searches the customers, and creates one from a name that matches nobody. */
export function CustomerFields({ form, onSubmitEditing }: CustomerFieldsProps): ReactElement {
  const labels = useLabels();
  const phoneRef = useRef<TextInputHandle>(null);
  const emailRef = useRef<TextInputHandle>(null);
  const [hasStartedSearch, setHasStartedSearch] = useState(false);
  const pickedCustomer = useRecord('customer', form.values.customerId || null);
  const typedName = form.values.customerName.trim();
  const customers = useRecords('customer');
  const isSearching = hasStartedSearch && !pickedCustomer;
  const suggestions = useMemo(
    () => (isSearching ? suggestCustomers(customers, typedName) : []),
    [customers, isSearching, typedName],
  );
  const isCreating = isCreatingCustomer(form.values, suggestions.length > 0);

  function pickCustomer(customer: Customer | undefined): void {
    setHasStartedSearch(true);
    form.setValues(replaceCustomer(form.values, pickedCustomer, customer));
  }

  if (pickedCustomer) {
    return <PickedCustomer customer={pickedCustomer} onChange={() => pickCustomer(undefined)} />;
  }
  return (
    <>
      <TextField
        label={labels.customer.singular}
        placeholder="Search, or type a new name"
        hint={isCreating ? `Will be added to your ${labels.customer.lowerPlural}.` : undefined}
        kind="name"
        returnKeyType="next"
        autoFocus
        {...form.bindField('customerName')}
        onChange={(customerName) => form.setValues({ customerName, isNewCustomer: false })}
        onFocus={() => setHasStartedSearch(true)}
        onSubmitEditing={() => phoneRef.current?.focus()}
      />
      {!isCreating && suggestions.length > 0 && (
        <RowGroup>
          {suggestions.map((customer) => (
            <ListRow
              key={customer.id}
              leading={<Avatar name={customer.name} />}
              title={customer.name}
              description={getFirstLine(customer.address) || customer.phone}
              trailing={null}
              onPress={() => pickCustomer(customer)}
            />
          ))}
          {typedName !== '' && (
            <ListRow
              icon="person-add-outline"
              title={`Add “${typedName}” as new`}
              trailing={null}
              onPress={() => form.setValues({ isNewCustomer: true })}
            />
          )}
        </RowGroup>
      )}
      {isCreating && (
        <>
          <TextField
            ref={phoneRef}
            label="Phone"
            placeholder="Optional"
            kind="phone"
            returnKeyType="next"
            {...form.bindField('customerPhone')}
            onSubmitEditing={() => emailRef.current?.focus()}
          />
          <TextField
            ref={emailRef}
            label="E-mail"
            placeholder="Optional"
            kind="email"
            returnKeyType="next"
            {...form.bindField('customerEmail')}
            onSubmitEditing={onSubmitEditing}
          />
        </>
      )}
    </>
  );
}
