import type { ReactElement } from 'react';

import { DeleteEntryButton } from '@/app/jobs/DeleteEntryButton';
import { TextSheet } from '@/app/jobs/TextSheet';
import { useJobLoading } from '@/hooks/useJobLoading';
import { useLabels } from '@/hooks/useLabels';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { getFieldErrors } from '@/models/formErrors';
import type { Task } from '@/models/records';
import { TaskFieldsSchema } from '@/services/api/generated/schemas.gen';

export function TaskSheet({ task }: { task: Task }): ReactElement {
  const labels = useLabels();
  const writer = useRecordWriter();
  useJobLoading(task.jobId);
  return (
    <TextSheet
      title={`Edit ${labels.task.lower}`}
      label={labels.task.singular}
      initialText={task.title}
      validate={(title) => getFieldErrors(TaskFieldsSchema, { title }).title}
      onSave={(title) => writer.updateRecord('task', task.id, { title })}
      footer={<DeleteEntryButton entity="task" id={task.id} label={labels.task} />}
    />
  );
}
