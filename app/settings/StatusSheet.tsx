import type { ReactElement } from 'react';

import { FormSheet } from '@/components/FormSheet';
import { Button } from '@/components/ui/Button';
import { useCloseOverlay, useOpenOverlay } from '@/components/ui/overlays';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/useForm';
import { useLabels } from '@/hooks/useLabels';
import { useRecords } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { pickEditedFields } from '@/models/formErrors';
import { getNextOrder } from '@/models/order';
import type { Status } from '@/models/records';
import { toStatusFields, validateStatus } from '@/models/statusForm';

import { RemoveStatusSheet } from './RemoveStatusSheet';

/** Edits `status`, or adds a status after the last one. */
export function StatusSheet({ status }: { status?: Status }): ReactElement {
  const labels = useLabels();
  const writer = useRecordWriter();
  const otherStatuses = useRecords('status').filter((other) => other.id !== status?.id);
  const openOverlay = useOpenOverlay();
  const closeOverlay = useCloseOverlay();

  const form = useForm({
    initialValues: { name: status?.name ?? '', isClosed: status?.isClosed ?? false },
    validate: (values) =>
      validateStatus(
        values,
        otherStatuses.map(({ name }) => name),
      ),
    async onSubmit(values, initialValues) {
      const fields = toStatusFields(values);
      if (status) {
        await writer.updateRecord('status', status.id, pickEditedFields(fields, initialValues));
      } else {
        const order = getNextOrder(otherStatuses);
        await writer.createRecord('status', { ...fields, order });
      }
      closeOverlay();
    },
  });

  const removal =
    status &&
    (otherStatuses.length > 0 ? (
      <Button
        title="Remove status"
        variant="plain"
        tone="danger"
        onPress={() => {
          closeOverlay();
          openOverlay(<RemoveStatusSheet status={status} />);
        }}
      />
    ) : (
      <Text variant="detail" color="secondary" isCentered>
        This is the only status, and at least one must remain.
      </Text>
    ));

  return (
    <FormSheet title={status ? 'Edit status' : 'Add status'} form={form} footer={removal}>
      <TextField
        label="Name"
        placeholder="For example: On hold"
        onSubmitEditing={form.submit}
        {...form.bindField('name')}
      />
      <SwitchRow
        title="Counts as closed"
        description={`${labels.job.plural} here are finished and never overdue`}
        {...form.bindField('isClosed')}
      />
    </FormSheet>
  );
}
