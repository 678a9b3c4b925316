import type { ReactElement } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';

import { Notice } from './ui/Notice';

/** Says, while the phone is offline, that `action` (such as "Signing in") needs a connection. */
export function OfflineNotice({ action }: { action: string }): ReactElement | null {
  if (useIsOnline()) return null;
  const message = `You’re offline. ${action} needs a connection.`;
  return <Notice tone="warning" icon="cloud-offline-outline" message={message} />;
}
