import { useCallback } from 'react';

import { Dialog, type DialogOptions } from './Dialog';
import { useOpenOverlay } from './overlays';

/** Returns a function that shows a dialog and resolves to whether the user confirmed it. */
export function useConfirm(): (options: DialogOptions) => Promise<boolean> {
  const openOverlay = useOpenOverlay();
  return useCallback(
    (options) => new Promise((resolve) => openOverlay(<Dialog {...options} onResult={resolve} />)),
    [openOverlay],
  );
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmTitle: 'Discard',
      cancelTitle: 'Keep editing',
      isDestructive: true,
    });
}
