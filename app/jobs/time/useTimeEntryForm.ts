import { useCloseOverlay } from '@/components/ui/overlays';
import { useConfirm } from '@/components/ui/useConfirm';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import { type Form, useForm } from '@/hooks/useForm';
import { useJobLoading } from '@/hooks/useJobLoading';
import { useLocale } from '@/hooks/useLocale';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { pickEditedFields } from '@/models/formErrors';
import { formatDurationWithUnits } from '@/models/numberFormat';
import type { TimeEntry } from '@/models/records';
import {
  createTimeEntryValues,
  type TimeEntryValues,
  toTimeEntryFields,
  toTimeEntryValues,
  validateTimeEntry,
} from '@/models/timeEntryForm';
import { LONG_ENTRY_MINUTES, type TimeSpan } from '@/models/timer';
import { calculateMinutes } from '@/models/totals';
import { formatTimeRange } from '@/models/wallClock';

export function useTimeEntryForm(jobId: string, entry?: TimeEntry): Form<TimeEntryValues> {
  const currentMember = useCurrentMember();
  const locale = useLocale();
  const writer = useRecordWriter();
  const confirm = useConfirm();
  const closeOverlay = useCloseOverlay();
  // The writer edits only loaded records, and a report opens this sheet without the job.
  useJobLoading(jobId);

  async function confirmDuration(span: TimeSpan): Promise<boolean> {
    if (span.end === null) return true;
    const minutes = calculateMinutes(span);
    if (minutes <= LONG_ENTRY_MINUTES || (entry && minutes === calculateMinutes(entry)))
      return true;
    return confirm({
      title: `Log ${formatDurationWithUnits(minutes)}?`,
      message: `${formatTimeRange(span.start, span.end, locale)} is more than 12 hours.`,
      confirmTitle: 'Yes, log it',
      cancelTitle: 'Change the times',
    });
  }

  return useForm({
    initialValues: entry
      ? toTimeEntryValues(entry)
      : createTimeEntryValues(currentMember.id, new Date()),
    validate: (values) => validateTimeEntry(values, entry, new Date()),
    async onSubmit(values, initialValues) {
      const fields = toTimeEntryFields(values, entry);
      if (!(await confirmDuration(fields))) return false;
      if (entry) {
        const editedFields = pickEditedFields(fields, toTimeEntryFields(initialValues, entry));
        await writer.updateRecord('timeEntry', entry.id, editedFields);
      } else {
        await writer.createRecord('timeEntry', { jobId, ...fields });
      }
      closeOverlay();
    },
  });
}
