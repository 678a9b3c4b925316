import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { FormScreen } from '@/components/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/useForm';
import { useLabels } from '@/hooks/useLabels';
import { useRecord } from '@/hooks/useRecord';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import {
  createCustomerFormValues,
  toCustomerFields,
  validateCustomerForm,
} from '@/models/customerForm';
import { pickEditedFields } from '@/models/formErrors';

export function CustomerEditScreen({
  navigation,
  route,
}: ScreenProps<'CustomerEdit'>): ReactElement {
  const labels = useLabels();
  const writer = useRecordWriter();
  const customer = useRecord('customer', route.params?.customerId);
  const [newId] = useState(() => writer.createId());
  const phoneInput = useRef<TextInput>(null);
  const emailInput = useRef<TextInput>(null);
  const addressInput = useRef<TextInput>(null);

  const form = useForm({
    initialValues: createCustomerFormValues(customer),
    validate: validateCustomerForm,
    async onSubmit(values, initialValues) {
      const fields = toCustomerFields(values);
      if (customer) {
        const editedFields = pickEditedFields(fields, toCustomerFields(initialValues));
        await writer.updateRecord('customer', customer.id, editedFields);
        navigation.goBack();
      } else {
        await writer.writeRecords([{ action: 'create', entity: 'customer', id: newId, fields }]);
        navigation.replace('CustomerDetail', { customerId: newId });
      }
    },
  });

  return (
    <FormScreen title={`${customer ? 'Edit' : 'New'} ${labels.customer.lower}`} form={form}>
      <TextField
        {...form.bindField('name')}
        label="Name"
        kind="name"
        placeholder="Person or company"
        autoFocus={!customer}
        returnKeyType="next"
        onSubmitEditing={() => phoneInput.current?.focus()}
      />
      <TextField
        {...form.bindField('phone')}
        ref={phoneInput}
        label="Phone"
        kind="phone"
        placeholder="Optional"
        returnKeyType="next"
        onSubmitEditing={() => emailInput.current?.focus()}
      />
      <TextField
        {...form.bindField('email')}
        ref={emailInput}
        label="E-mail"
        kind="email"
        placeholder="Optional"
        returnKeyType="next"
        onSubmitEditing={() => addressInput.current?.focus()}
      />
      <TextField
        {...form.bindField('address')}
        ref={addressInput}
        label={labels.address.singular}
        placeholder="Optional"
        hint={`New ${labels.job.lowerPlural} start with this.`}
        multiline
      />
      <TextField
        {...form.bindField('notes')}
        label={labels.note.plural}
        placeholder="Gate code, parking, who to ask for"
        hint="Only your team sees this."
        multiline
      />
    </FormScreen>
  );
}
