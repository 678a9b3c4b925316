import { useConfirm } from '@/components/ui/useConfirm';
import { useAction } from '@/hooks/useAction';
import { useDescribeChange } from '@/hooks/useDescribeChange';
import { useSyncActions } from '@/hooks/useSyncActions';
import { joinDetails } from '@/models/text';
import type { RejectedChange, UnsentChange } from '@/services/sync/listUnsentChanges';

/** Returns a function that discards `change`, after a dialog that names all that goes with it. */
export function useDiscardChange(change: RejectedChange): () => Promise<void> {
  const confirm = useConfirm();
  const describeChange = useDescribeChange();
  const { discardChange } = useSyncActions();

  function formatDependant(dependant: UnsentChange): string {
    const { title, detail, valueText } = describeChange(dependant);
    return `• ${joinDetails(title, dependant.jobId === change.id ? valueText : detail)}`;
  }

  return useAction(async () => {
    const { dependants } = change;
    const { title, detail } = describeChange(change);
    const paragraphs = [joinDetails(title, detail)];
    if (dependants.length > 0) {
      paragraphs.push(['Also discarded:', ...dependants.map(formatDependant)].join('\n'));
    }
    paragraphs.push('This exists only on this phone and can’t be brought back.');
    const isConfirmed = await confirm({
      title: 'Discard this change?',
      message: paragraphs.join('\n\n'),
      confirmTitle: dependants.length > 0 ? `Discard ${dependants.length + 1} changes` : 'Discard',
      cancelTitle: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) await discardChange(change.changeId);
  }).run;
}
