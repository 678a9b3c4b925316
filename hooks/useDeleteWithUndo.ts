import { showToast } from '@/components/ui/toasts';
import type { ChildEntity } from '@/models/records';

import { useRunAction } from './useAction';
import { useRecordWriter } from './useRecordWriter';

type DeleteWithUndo = (entity: ChildEntity, id: string, message: string) => Promise<void>;

/** Returns a function that deletes a record and shows `message` with Undo. It rejects on failure. */
export function useDeleteWithUndo(): DeleteWithUndo {
  const writer = useRecordWriter();
  const runAction = useRunAction();
  return async (entity, id, message) => {
    await writer.deleteRecord(entity, id);
    showToast({
      message,
      action: { title: 'Undo', onPress: () => runAction(() => writer.restoreRecord(entity, id)) },
    });
  };
}
