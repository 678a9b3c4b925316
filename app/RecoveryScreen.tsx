import type { ReactElement } from 'react';

import { CenteredScreen } from '@/components/CenteredScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

/** Replaces the app after a crash in a screen, or when the stored data cannot be read. */
export function RecoveryScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  return (
    <CenteredScreen>
      <EmptyState
        icon="construct-outline"
        tone="warning"
        title="Something went wrong"
        message="Everything that you saved is still on this phone and will be sent."
      >
        <Button title="Reopen Jobslip" onPress={onRestart} />
      </EmptyState>
    </CenteredScreen>
  );
}
