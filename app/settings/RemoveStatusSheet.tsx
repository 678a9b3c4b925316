import type { ReactElement } from 'react';

import { SubmitButton } from '@/components/SubmitButton';
import { useCloseOverlay } from '@/components/ui/overlays';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toasts';
import { useForm } from '@/hooks/useForm';
import { useLabels } from '@/hooks/useLabels';
import { useRecords } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useStatuses } from '@/hooks/useStatuses';
import { formatCount } from '@/models/labels';
import type { Status } from '@/models/records';

/** Removes `status`, after moving any jobs that it holds to another status. */
export function RemoveStatusSheet({ status }: { status: Status }): ReactElement {
  const labels = useLabels();
  const writer = useRecordWriter();
  const closeOverlay = useCloseOverlay();
  const jobs = useRecords('job').filter((job) => job.statusId === status.id);
  const otherStatuses = useStatuses().filter(({ id }) => id !== status.id);
  const isEmpty = jobs.length === 0;

  const form = useForm({
    initialValues: { statusId: '' },
    validate: ({ statusId }) =>
      isEmpty || otherStatuses.some(({ id }) => id === statusId)
        ? {}
        : { statusId: 'Choose a status.' },
    async onSubmit(fields) {
      await writer.writeRecords([
        ...jobs.map(({ id }) => ({ action: 'update', entity: 'job', id, fields }) as const),
        { action: 'delete', entity: 'status', id: status.id },
      ]);
      closeOverlay();
      showToast({ message: `“${status.name}” removed` });
    },
  });

  return (
    <Sheet title={`Remove “${status.name}”?`}>
      <Text color="secondary">
        {isEmpty
          ? `It holds no ${labels.job.lowerPlural}. Its column leaves the board for the whole team.`
          : `It still holds ${formatCount(jobs.length, labels.job)}, which must move to another status first.`}
      </Text>
      {!isEmpty && (
        <SelectField
          label="Move to"
          options={otherStatuses.map(({ id, name }) => ({ value: id, title: name }))}
          {...form.bindField('statusId')}
        />
      )}
      <SubmitButton form={form} title={isEmpty ? 'Remove' : 'Move and remove'} tone="danger" />
    </Sheet>
  );
}
