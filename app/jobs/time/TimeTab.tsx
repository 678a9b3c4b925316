import { type ReactElement, useMemo } from 'react';

import { DayGroupList } from '@/app/jobs/DayGroupList';
import { JobRecordsGate } from '@/app/jobs/JobRecordsGate';
import { TotalCard } from '@/app/jobs/TotalCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { useOpenOverlay } from '@/components/ui/overlays';
import { useJobRecords } from '@/hooks/useJobRecords';
import { useLabels } from '@/hooks/useLabels';
import { useTimer } from '@/hooks/useTimer';
import { groupByDay } from '@/models/dayGroups';
import { formatDuration, formatDurationWithUnits } from '@/models/numberFormat';
import type { TimeEntry } from '@/models/records';
import { sortByField } from '@/models/sorting';
import { sumMinutes } from '@/models/totals';

import { ReminderOffer } from './ReminderOffer';
import { TimeEntryRow } from './TimeEntryRow';
import { TimeEntrySheet } from './TimeEntrySheet';

function formatDayTotal(entries: readonly TimeEntry[]): string | undefined {
  const minutes = sumMinutes(entries);
  return minutes > 0 ? formatDuration(minutes) : undefined;
}

export function TimeTab({ jobId }: { jobId: string }): ReactElement {
  const labels = useLabels();
  const openOverlay = useOpenOverlay();
  const { runningTimer, startTimer } = useTimer();
  const { timeEntry: entries } = useJobRecords(jobId);
  const groups = useMemo(
    () => groupByDay(sortByField(entries, 'start'), (entry) => entry.date),
    [entries],
  );

  const startButton = runningTimer?.jobId !== jobId && (
    <Button
      title="Start timer"
      icon="play"
      variant="tinted"
      tone="success"
      isCompact
      onPress={() => startTimer(jobId)}
    />
  );

  return (
    <JobRecordsGate jobId={jobId}>
      <DayGroupList
        groups={groups}
        renderRow={(entry) => <TimeEntryRow entry={entry} />}
        formatTotal={formatDayTotal}
        header={
          entries.length === 0 ? null : (
            <TotalCard title="Total" value={formatDurationWithUnits(sumMinutes(entries))}>
              {startButton}
            </TotalCard>
          )
        }
        footer={entries.length === 0 ? null : <ReminderOffer />}
        emptyState={
          <EmptyState
            icon="time-outline"
            title={`No ${labels.time.lowerPlural} logged yet`}
            message="Start the timer when you begin, or add the hours afterwards."
          >
            {startButton}
          </EmptyState>
        }
      />
      <FloatingButton
        accessibilityLabel={`Log ${labels.time.lower}`}
        onPress={() => openOverlay(<TimeEntrySheet jobId={jobId} />)}
      />
    </JobRecordsGate>
  );
}
