import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useCloseOverlay } from '@/components/ui/overlays';
import { useAction } from '@/hooks/useAction';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import type { LabelForms } from '@/models/labels';
import type { ChildEntity } from '@/models/records';

interface DeleteEntryButtonProps {
  entity: ChildEntity;
  id: string;
  label: LabelForms;
}

/** Deletes the record that a sheet edits, closes the sheet and offers Undo. */
export function DeleteEntryButton({ entity, id, label }: DeleteEntryButtonProps): ReactElement {
  const deleteWithUndo = useDeleteWithUndo();
  const closeOverlay = useCloseOverlay();
  const { run } = useAction(async () => {
    await deleteWithUndo(entity, id, `${label.singular} deleted`);
    closeOverlay();
  });
  return (
    <Button
      title="Delete"
      icon="trash-outline"
      variant="plain"
      tone="danger"
      isCompact
      onPress={run}
    />
  );
}
