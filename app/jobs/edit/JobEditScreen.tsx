import { type ReactElement, useRef } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { DateField } from '@/components/DateTimeFields';
import { FormScreen } from '@/components/FormScreen';
import { FieldRow, NAME_FIELD_WIDTH } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import type { TextInputHandle } from '@/components/ui/TextInput';
import { useForm } from '@/hooks/useForm';
import { useLabels } from '@/hooks/useLabels';
import { useRecord } from '@/hooks/useRecord';
import { useRecords } from '@/hooks/useRecords';
import { useStatuses } from '@/hooks/useStatuses';
import { useWorkspace } from '@/hooks/useWorkspace';
import { filterCustomers } from '@/models/customers';
import { createJobValues, validateJob } from '@/models/jobForm';
import { formatJobNumber } from '@/models/jobNumber';

import { EmployeeField } from '../EmployeeField';
import { CustomerFields } from './CustomerFields';
import { useSaveJob } from './useSaveJob';

export function JobEditScreen({ route }: ScreenProps<'JobEdit'>): ReactElement {
  const labels = useLabels();
  const { trackingEnabled } = useWorkspace();
  const job = useRecord('job', route.params?.jobId);
  const initialCustomer = useRecord('customer', route.params?.customerId);
  const customers = useRecords('customer');
  const statuses = useStatuses();
  const addressRef = useRef<TextInputHandle>(null);
  const itemRef = useRef<TextInputHandle>(null);
  const issueRef = useRef<TextInputHandle>(null);

  const form = useForm({
    initialValues: createJobValues(job, initialCustomer, statuses[0]?.id ?? ''),
    validate: (values) =>
      validateJob(values, filterCustomers(customers, values.customerName).length > 0, labels),
    onSubmit: useSaveJob(route.params?.jobId),
  });
  const title = job
    ? `Edit ${labels.job.lower} ${formatJobNumber(job.number)}`
    : `New ${labels.job.lower}`;

  return (
    <FormScreen title={title} form={form}>
      {job?.deletedAt ? (
        <Notice
          tone="warning"
          message={`This ${labels.job.lower} was deleted meanwhile. What you save is kept in case it is restored.`}
        />
      ) : null}
      <CustomerFields form={form} onSubmitEditing={() => addressRef.current?.focus()} />
      <TextField
        ref={addressRef}
        label={labels.address.singular}
        placeholder="Where the work is"
        kind="name"
        returnKeyType="next"
        {...form.bindField('address')}
        onSubmitEditing={() => itemRef.current?.focus()}
      />
      <TextField
        ref={itemRef}
        label={labels.item.singular}
        placeholder="What you’re working on"
        returnKeyType="next"
        {...form.bindField('itemDetails')}
        onSubmitEditing={() => issueRef.current?.focus()}
      />
      <TextField
        ref={issueRef}
        label={labels.issue.singular}
        placeholder="What’s wrong, or what needs doing"
        multiline
        {...form.bindField('issue')}
      />
      <DateField label={labels.deadline.singular} isClearable {...form.bindField('deadline')} />
      <FieldRow minFieldWidth={NAME_FIELD_WIDTH}>
        <SelectField
          label="Status"
          options={statuses.map(({ id, name }) => ({ value: id, title: name }))}
          {...form.bindField('statusId')}
        />
        <EmployeeField
          label="Assigned to"
          emptyTitle="Nobody"
          savedMemberId={job?.assigneeId ?? undefined}
          {...form.bindField('assigneeId')}
        />
      </FieldRow>
      {trackingEnabled && (
        <TextField
          label={labels.trackingNumber.singular}
          kind="code"
          {...form.bindField('trackingNumber')}
        />
      )}
    </FormScreen>
  );
}
