import { useConfirm } from '@/components/ui/useConfirm';
import { useAction } from '@/hooks/useAction';
import { useDescribeChange } from '@/hooks/useDescribeChange';
import { useSyncActions } from '@/hooks/useSyncActions';
import type { RejectedChange, UnsentChange } from '@/services/sync/listUnsentChanges';

/** Returns a function that discards `change`, after a dialog that names all that goes with it. */
export function useDiscardChange(change: RejectedChange): () => Promise<void> {
  const confirm = useConfirm();
  const describeChange = useDescribeChange();
  const { discardChange } = useSyncActions();

  function formatListItem(unsentChange: UnsentChange): string {
    const { title, detail } = describeChange(unsentChange);
    return detail ? `• ${title}: ${detail}` : `• ${title}`;
  }

  return useAction(async () => {
    const { dependants } = change;
    const paragraphs = [
      'It exists only on this phone and can’t be brought back.',
      formatListItem(change),
    ];
    if (dependants.length > 0) {
      paragraphs.push('This goes with it:', dependants.map(formatListItem).join('\n'));
    }
    const isConfirmed = await confirm({
      title: 'Discard this change?',
      message: paragraphs.join('\n\n'),
      confirmTitle: dependants.length > 0 ? `Discard all ${dependants.length + 1}` : 'Discard',
      cancelTitle: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) await discardChange(change.changeId);
  }).run;
}
