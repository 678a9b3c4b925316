import { StackActions, useNavigation } from '@react-navigation/native';

import { showToast } from '@/components/ui/toasts';
import { useAction } from '@/hooks/useAction';
import { useCheckJobLimit } from '@/hooks/useCheckJobLimit';
import { useRecord } from '@/hooks/useRecord';
import { useRecordReader } from '@/hooks/useRecordReader';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useStatuses } from '@/hooks/useStatuses';
import { copyJobFields } from '@/models/jobCopy';
import { formatJobNumber } from '@/models/jobNumber';
import type { Job } from '@/models/records';

/** Returns a function that copies `job` and its tasks, unticked, and opens the copy. */
export function useDuplicateJob(job: Job): () => Promise<void> {
  const navigation = useNavigation();
  const reader = useRecordReader();
  const writer = useRecordWriter();
  const checkJobLimit = useCheckJobLimit();
  const assignee = useRecord('member', job.assigneeId);
  const statusId = useStatuses()[0]?.id ?? job.statusId;

  return useAction(async () => {
    if (!checkJobLimit()) return;
    const { task: tasks } = await reader.readJobRecords(job.id);
    const jobId = writer.createId();
    await writer.writeRecords([
      {
        action: 'create',
        entity: 'job',
        id: jobId,
        fields: copyJobFields(job, statusId, assignee),
      },
      ...tasks.map(({ title, order }) => ({
        action: 'create' as const,
        entity: 'task' as const,
        id: writer.createId(),
        fields: { jobId, title, order, done: false },
      })),
    ]);
    navigation.dispatch(StackActions.replace('JobDetail', { jobId }));
    showToast({ message: `Copied from ${formatJobNumber(job.number)}` });
  }).run;
}
