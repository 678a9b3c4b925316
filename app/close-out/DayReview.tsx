import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import { useLabels } from '@/hooks/useLabels';
import { useLocale } from '@/hooks/useLocale';
import { useOpenEntries } from '@/hooks/useOpenEntries';
import { useRecordMap, useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { findUnloggedJobs } from '@/models/closeOut';
import { formatDate } from '@/models/dateFormat';
import { formatCount } from '@/models/labels';
import { formatDurationWithUnits } from '@/models/numberFormat';
import { countEntries, type ReportEntries } from '@/models/reports/report';
import { joinDetails } from '@/models/text';
import { sumMinutes } from '@/models/totals';

import { LoggedEntries } from './LoggedEntries';
import { OpenEntries } from './OpenEntries';
import { UnloggedJobs } from './UnloggedJobs';

const THING_NOUN = { lower: 'thing', lowerPlural: 'things' };

/** What the current member still has to finish, above `entries`, their own of today. */
export function DayReview({ entries }: { entries: ReportEntries }): ReactElement {
  const labels = useLabels();
  const locale = useLocale();
  const today = useToday();
  const navigation = useNavigation();
  const memberId = useCurrentMember().id;
  const jobsById = useRecordMap('job');
  const openEntries = useOpenEntries();

  const runningTimers = openEntries.timeEntry.filter((entry) => entry.memberId === memberId);
  const openTrips = openEntries.trip.filter(
    (trip) => trip.memberId === memberId && jobsById.get(trip.jobId)?.deletedAt === null,
  );
  const finishedEntries = {
    timeEntries: entries.timeEntries.filter((entry) => entry.end !== null),
    materialLines: entries.materialLines,
    trips: entries.trips.filter((trip) => trip.endAt !== null),
  };
  const unloggedJobs = findUnloggedJobs({
    jobs: useRecords('job'),
    statuses: useRecords('status'),
    memberId,
    entries: [...Object.values(entries).flat(), ...runningTimers, ...openTrips],
  });
  const checkCount = runningTimers.length + openTrips.length + unloggedJobs.length;
  const minutes = sumMinutes(finishedEntries.timeEntries);

  if (checkCount === 0 && countEntries(finishedEntries) === 0) {
    return (
      <EmptyState
        icon="moon-outline"
        title="Nothing logged today"
        message={`If you worked today, open the ${labels.job.lower} and log it while you remember.`}
      >
        <Button
          title={`Go to ${labels.job.lowerPlural}`}
          onPress={() => navigation.navigate('Main', { screen: 'Jobs' }, { pop: true })}
        />
      </EmptyState>
    );
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={checkCount === 0 ? 'checkmark-done' : 'alert'}
          tone={checkCount === 0 ? 'success' : 'warning'}
          title={
            checkCount === 0
              ? 'You’re all closed out'
              : `${formatCount(checkCount, THING_NOUN)} to check`
          }
          description={joinDetails(
            formatDate(today, 'weekdayAndDay', locale),
            minutes > 0 && `${formatDurationWithUnits(minutes)} logged`,
          )}
        />
      </RowGroup>
      <OpenEntries openTrips={openTrips} />
      <UnloggedJobs jobs={unloggedJobs} />
      <LoggedEntries {...finishedEntries} />
    </>
  );
}
