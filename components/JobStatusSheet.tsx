import type { ReactElement } from 'react';

import { MenuSheet } from '@/components/ui/MenuSheet';
import { showToast } from '@/components/ui/toasts';
import { useRunAction } from '@/hooks/useAction';
import { useRecord } from '@/hooks/useRecord';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useStatuses } from '@/hooks/useStatuses';
import { formatJobNumber } from '@/models/jobNumber';
import type { Status } from '@/models/records';

/** Moves a job to another status, with Undo. */
export function JobStatusSheet({ jobId }: { jobId: string }): ReactElement {
  const job = useRecord('job', jobId);
  const statuses = useStatuses();
  const writer = useRecordWriter();
  const runAction = useRunAction();

  async function moveJob(status: Status): Promise<void> {
    if (!job || job.statusId === status.id) return;
    await writer.updateRecord('job', jobId, { statusId: status.id });
    const undoMove = () => writer.updateRecord('job', jobId, { statusId: job.statusId });
    showToast({
      message: `Moved to ${status.name}`,
      action: { title: 'Undo', onPress: () => runAction(undoMove) },
    });
  }

  return (
    <MenuSheet
      title={`Move ${formatJobNumber(job?.number ?? null)} to`}
      items={statuses.map((status) => ({
        title: status.name,
        icon: status.isClosed ? 'checkmark-done-outline' : 'ellipse-outline',
        tone: status.isClosed ? 'success' : 'primary',
        isSelected: status.id === job?.statusId,
        onPress: () => runAction(() => moveJob(status)),
      }))}
    />
  );
}
