import type { ReactElement } from 'react';

import { TripRow } from '@/app/jobs/trips/TripRow';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useJobTitle } from '@/hooks/useJobTitle';
import { useLocale } from '@/hooks/useLocale';
import { useTimer } from '@/hooks/useTimer';
import { useToday } from '@/hooks/useToday';
import type { Trip } from '@/models/records';
import { formatOpenRange } from '@/models/wallClock';

/** The current member's running timer and `openTrips`, which no total includes yet. */
export function OpenEntries({ openTrips }: { openTrips: readonly Trip[] }): ReactElement | null {
  const { runningTimer, stopTimer } = useTimer();
  const jobTitle = useJobTitle(runningTimer?.jobId);
  const locale = useLocale();
  const today = useToday();
  if (!runningTimer && openTrips.length === 0) return null;
  return (
    <>
      <SectionHeading title="Still running" />
      <RowGroup>
        {runningTimer && (
          <ListRow
            icon="stopwatch-outline"
            tone="success"
            title={jobTitle}
            description={formatOpenRange(runningTimer.start, today, locale)}
            trailing={
              <Button
                title="Stop"
                accessibilityLabel="Stop timer"
                icon="stop"
                tone="success"
                isCompact
                onPress={stopTimer}
              />
            }
          />
        )}
        {openTrips.map((trip) => (
          <TripRow key={trip.id} trip={trip} showsJob />
        ))}
      </RowGroup>
    </>
  );
}
