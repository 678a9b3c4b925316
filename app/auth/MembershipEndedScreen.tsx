import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { showToast } from '@/components/ui/toasts';
import { useConfirm } from '@/components/ui/useConfirm';
import { useSessionContext } from '@/hooks/SessionProvider';
import { useAction } from '@/hooks/useAction';
import { useDescribeChange } from '@/hooks/useDescribeChange';
import { useLabels } from '@/hooks/useLabels';
import { useOutbox } from '@/hooks/useOutbox';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';

export function MembershipEndedScreen(): ReactElement {
  const { store, reloadAccount, eraseWorkspace } = useSessionContext();
  const { sharing } = useServices();
  const { photo } = useLabels();
  const confirm = useConfirm();
  // The workspace record is missing if the first sync never finished.
  const companyName = useRecords('workspace')[0]?.name ?? 'this company';
  const { pendingChanges, rejectedChanges } = useOutbox();
  const unsentChanges = [...pendingChanges, ...rejectedChanges];
  const entries = unsentChanges.map(useDescribeChange());

  const shareEntries = useAction(() => {
    const paragraphs = entries.map(({ title, detail }) => [title, detail].join('\n').trim());
    const text = [`Unsent entries for ${companyName}`, ...paragraphs].join('\n\n');
    return sharing.shareFile({ baseName: 'Unsent entries', format: 'txt', content: { text } });
  });

  const confirmErasure = useAction(async () => {
    const isConfirmed =
      entries.length === 0 ||
      (await confirm({
        title: 'Erase the unsent entries too?',
        message: 'They exist only on this phone, unless you have shared them.',
        confirmTitle: 'Erase',
        isDestructive: true,
      }));
    if (isConfirmed) await eraseWorkspace();
  });

  const checkAccess = useAction(async () => {
    await reloadAccount();
    if (store.getState().status === 'membershipEnded') {
      showToast({ message: 'The owner hasn’t added you back.', isError: true });
    }
  });

  return (
    <Screen title="Access ended">
      <ScrollContent>
        <EmptyState
          icon="lock-closed-outline"
          tone="warning"
          title={`You’re no longer part of ${companyName}`}
          message="The owner removed you or closed the company. Its records now have to be erased from this phone."
        />
        {entries.length > 0 && (
          <>
            <SectionHeading title="Not sent" value={String(entries.length)} />
            <RowGroup>
              {entries.map(({ title, detail }, index) => (
                <ListRow key={index} title={title} description={detail} />
              ))}
            </RowGroup>
            {unsentChanges.some(({ mediaAddress }) => mediaAddress) && (
              <Notice
                tone="warning"
                message={`The shared list has no ${photo.lowerPlural}. To send those, ask the owner to reactivate you, then check again.`}
              />
            )}
            <Button
              title="Share unsent entries"
              icon="share-outline"
              isLoading={shareEntries.isRunning}
              onPress={shareEntries.run}
            />
          </>
        )}
        <Button
          title="Erase and continue"
          variant={entries.length > 0 ? 'tinted' : 'filled'}
          tone={entries.length > 0 ? 'danger' : 'primary'}
          onPress={confirmErasure.run}
        />
        <Button
          title="Check again"
          variant="plain"
          isLoading={checkAccess.isRunning}
          onPress={checkAccess.run}
        />
      </ScrollContent>
    </Screen>
  );
}
