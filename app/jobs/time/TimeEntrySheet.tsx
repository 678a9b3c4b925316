import type { ReactElement } from 'react';

import { DeleteEntryButton } from '@/app/jobs/DeleteEntryButton';
import { EmployeeField } from '@/app/jobs/EmployeeField';
import { DateField, TimeField } from '@/components/DateTimeFields';
import { FormSheet } from '@/components/FormSheet';
import { FieldRow } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { useLabels } from '@/hooks/useLabels';
import { useRecord } from '@/hooks/useRecord';
import type { TimeEntry } from '@/models/records';
import { trimToNull } from '@/models/text';
import { resolveTimeSpan } from '@/models/timeEntryForm';

import { DurationSummary } from './DurationSummary';
import { SheetTimer } from './SheetTimer';
import { useTimeEntryForm } from './useTimeEntryForm';

interface TimeEntrySheetProps {
  jobId: string;
  /** The entry to edit, which may be a running timer. Without it the sheet adds one. */
  entry?: TimeEntry;
}

export function TimeEntrySheet({ jobId, entry }: TimeEntrySheetProps): ReactElement {
  const labels = useLabels();
  const form = useTimeEntryForm(jobId, entry);
  const { memberId, note } = form.values;
  const employeeName = useRecord('member', memberId)?.name ?? labels.employee.singular;
  const isRunning = entry?.end === null;

  const footer = (
    <>
      {!entry && <SheetTimer jobId={jobId} memberId={memberId} note={trimToNull(note)} />}
      {/* While there are edits, Save comes first: stopping would close the sheet without them. */}
      {isRunning && !form.isDirty && <SheetTimer jobId={jobId} memberId={memberId} />}
      {entry && <DeleteEntryButton entity="timeEntry" id={entry.id} label={labels.time} />}
    </>
  );
  const title = isRunning
    ? `${employeeName}’s timer`
    : `${entry ? 'Edit' : 'Log'} ${labels.time.lower}`;

  return (
    <FormSheet title={title} form={form} footer={footer}>
      {/* Handing a running timer over could leave one member with two. */}
      {!isRunning && (
        <EmployeeField savedMemberId={entry?.memberId} {...form.bindField('memberId')} />
      )}
      <DateField label="Date" {...form.bindField('date')} />
      <FieldRow>
        <TimeField label="Start" {...form.bindField('startTime')} />
        <TimeField
          label="End"
          placeholder="Still running"
          isClearable={isRunning}
          {...form.bindField('endTime')}
        />
      </FieldRow>
      <DurationSummary span={resolveTimeSpan(form.values, entry)} />
      <TextField
        label={labels.note.singular}
        placeholder="What did you do?"
        {...form.bindField('note')}
      />
    </FormSheet>
  );
}
