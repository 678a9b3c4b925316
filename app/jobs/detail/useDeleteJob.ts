import { useNavigation } from '@react-navigation/native';

import { showToast } from '@/components/ui/toasts';
import { useConfirm } from '@/components/ui/useConfirm';
import { useAction } from '@/hooks/useAction';
import { useLabels } from '@/hooks/useLabels';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { formatJobNumber } from '@/models/jobNumber';
import type { Job } from '@/models/records';

/** Returns a function that asks, deletes `job` and leaves its screen. */
export function useDeleteJob(job: Job): () => Promise<void> {
  const navigation = useNavigation();
  const labels = useLabels();
  const confirm = useConfirm();
  const writer = useRecordWriter();
  const jobNumber = formatJobNumber(job.number);

  return useAction(async () => {
    const isConfirmed = await confirm({
      title: `Delete ${labels.job.lower} ${jobNumber}?`,
      message: 'It disappears for the whole team. You can restore it from Recently deleted.',
      confirmTitle: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Leaving first keeps the deleted state from flashing during the transition.
    navigation.goBack();
    await writer.deleteRecord('job', job.id);
    showToast({ message: `${labels.job.singular} ${jobNumber} deleted` });
  }).run;
}
