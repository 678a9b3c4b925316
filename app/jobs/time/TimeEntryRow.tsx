import { memo, type ReactElement } from 'react';

import { EntryValue } from '@/app/jobs/EntryValue';
import { useOpenEntrySheet } from '@/app/jobs/useOpenEntrySheet';
import { ElapsedTime } from '@/components/ElapsedTime';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { useJobTitle } from '@/hooks/useJobTitle';
import { useLocale } from '@/hooks/useLocale';
import { useRecord } from '@/hooks/useRecord';
import { useToday } from '@/hooks/useToday';
import { formatDuration } from '@/models/numberFormat';
import type { TimeEntry } from '@/models/records';
import { joinDetails } from '@/models/text';
import { calculateMinutes } from '@/models/totals';
import { formatOpenRange, formatTimeRange } from '@/models/wallClock';

import { TimeEntrySheet } from './TimeEntrySheet';

interface TimeEntryRowProps {
  entry: TimeEntry;
  /** For a list that spans jobs. */
  showsJob?: boolean;
}

export const TimeEntryRow = memo(function TimeEntryRow({
  entry,
  showsJob,
}: TimeEntryRowProps): ReactElement {
  const locale = useLocale();
  const today = useToday();
  const employeeName = useRecord('member', entry.memberId)?.name ?? '';
  const jobTitle = useJobTitle(showsJob ? entry.jobId : null);
  const openEntrySheet = useOpenEntrySheet();
  const timeRange = entry.end
    ? formatTimeRange(entry.start, entry.end, locale)
    : formatOpenRange(entry.start, today, locale);
  return (
    <ListRow
      leading={<Avatar name={employeeName} />}
      title={showsJob ? jobTitle : employeeName}
      description={joinDetails(timeRange, showsJob && employeeName, entry.note)}
      trailing={
        entry.end === null ? (
          <ElapsedTime start={entry.start} />
        ) : (
          <EntryValue recordId={entry.id} text={formatDuration(calculateMinutes(entry))} />
        )
      }
      onPress={() => openEntrySheet(entry, <TimeEntrySheet jobId={entry.jobId} entry={entry} />)}
    />
  );
});
