import { NetworkError } from '@/services/api/errors';

import { useAction } from './useAction';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { useSyncActions } from './useSyncActions';
import { useToday } from './useToday';
import { useWorkspace } from './useWorkspace';

interface WorkspaceExport {
  /** Never rejects: a failure, including being offline, is shown as a toast. */
  exportWorkspace: () => Promise<void>;
  isExporting: boolean;
  isOnline: boolean;
}

/** Downloads the ZIP of the whole workspace and opens the share sheet. For the owner only. */
export function useExportWorkspace(): WorkspaceExport {
  const { sharing } = useServices();
  const { download } = useSession();
  const { syncNow } = useSyncActions();
  const isOnline = useIsOnline();
  const baseName = `${useWorkspace().name} export ${useToday()}`;

  const { run, isRunning } = useAction(async () => {
    if (!isOnline) throw new NetworkError('the device is offline');
    // The server builds the archive, so queued changes must reach it first.
    await syncNow();
    await download('/exports/workspace', (request) =>
      sharing.shareFile({ baseName, format: 'zip', content: { download: request } }),
    );
  });
  return { exportWorkspace: run, isExporting: isRunning, isOnline };
}
