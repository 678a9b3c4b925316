import type { ReactElement } from 'react';

import { CenteredScreen } from '@/components/CenteredScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useSyncActions } from '@/hooks/useSyncActions';
import { useSyncStatus } from '@/hooks/useSyncStatus';

const MESSAGES = {
  downloading: 'This happens once. Afterwards Jobslip also works without signal.',
  offline: 'You’re offline. It carries on from here when the connection is back.',
  storageFull: 'The phone’s storage is full. Free some space and it carries on from here.',
};

export function FirstSyncScreen(): ReactElement {
  const { isOnline, hasStorageError, firstSyncProgress } = useSyncStatus();
  const { syncNow } = useSyncActions();
  const state = hasStorageError ? 'storageFull' : isOnline ? 'downloading' : 'offline';
  const isPaused = state !== 'downloading';
  const fraction = firstSyncProgress ?? 0;
  return (
    <CenteredScreen>
      <EmptyState
        icon={isPaused ? 'cloud-offline-outline' : 'cloud-download-outline'}
        tone={isPaused ? 'warning' : 'primary'}
        title="Getting your company’s work"
        message={MESSAGES[state]}
      />
      <ProgressBar fraction={fraction} accessibilityLabel="First sync" />
      <Text variant="label" color="secondary" isCentered isNumeric>
        {Math.round(fraction * 100)}%
      </Text>
      {isPaused && <Button title="Try again" variant="tinted" onPress={syncNow} />}
    </CenteredScreen>
  );
}
