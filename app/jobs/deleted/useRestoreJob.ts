import { showToast } from '@/components/ui/toasts';
import { useAction } from '@/hooks/useAction';
import { useCheckJobLimit } from '@/hooks/useCheckJobLimit';
import { useLabels } from '@/hooks/useLabels';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { formatJobNumber } from '@/models/jobNumber';
import type { Job } from '@/models/records';

/** Returns a function that restores a job, which counts against the free limit like a new one. */
export function useRestoreJob(): (job: Job) => Promise<void> {
  const writer = useRecordWriter();
  const labels = useLabels();
  const checkJobLimit = useCheckJobLimit();
  return useAction(async (job: Job) => {
    if (!checkJobLimit()) return;
    await writer.restoreRecord('job', job.id);
    showToast({ message: `${labels.job.singular} ${formatJobNumber(job.number)} restored` });
  }).run;
}
