import type { ReactElement } from 'react';

import { useOpenOverlay } from '@/components/ui/overlays';
import { showToast } from '@/components/ui/toasts';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import { useLabels } from '@/hooks/useLabels';
import { describeErrorCode } from '@/models/errorMessages';
import { type AttributedEntry, canChangeEntry } from '@/models/entryPermissions';

/** Returns a function that opens the sheet of an entry, or says who may change the entry. */
export function useOpenEntrySheet(): (entry: AttributedEntry, sheet: ReactElement) => void {
  const currentMember = useCurrentMember();
  const labels = useLabels();
  const openOverlay = useOpenOverlay();
  return (entry, sheet) => {
    if (canChangeEntry(currentMember, entry)) openOverlay(sheet);
    else showToast({ message: describeErrorCode('permission_denied', labels), isError: true });
  };
}
