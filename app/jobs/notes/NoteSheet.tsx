import type { ReactElement } from 'react';

import { DeleteEntryButton } from '@/app/jobs/DeleteEntryButton';
import { TextSheet } from '@/app/jobs/TextSheet';
import { useJobLoading } from '@/hooks/useJobLoading';
import { useLabels } from '@/hooks/useLabels';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { getFieldErrors } from '@/models/formErrors';
import type { Note } from '@/models/records';
import { NoteFieldsSchema } from '@/services/api/generated/schemas.gen';

interface NoteSheetProps {
  jobId: string;
  /** The note to edit. Without it the sheet adds one. */
  note?: Note;
}

export function NoteSheet({ jobId, note }: NoteSheetProps): ReactElement {
  const labels = useLabels();
  const writer = useRecordWriter();
  useJobLoading(jobId);
  return (
    <TextSheet
      title={`${note ? 'Edit' : 'Add'} ${labels.note.lower}`}
      label={labels.note.singular}
      initialText={note?.text ?? ''}
      placeholder="What should the team know?"
      hint={`Only your team sees this. It isn’t printed for the ${labels.customer.lower}.`}
      isMultiline
      shouldFocus={!note}
      validate={(text) => getFieldErrors(NoteFieldsSchema, { text }).text}
      onSave={(text) =>
        note
          ? writer.updateRecord('note', note.id, { text })
          : writer.createRecord('note', { jobId, text })
      }
      footer={note && <DeleteEntryButton entity="note" id={note.id} label={labels.note} />}
    />
  );
}
