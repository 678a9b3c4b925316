import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import { PendingReport } from '@/app/reports/PendingReport';
import { useReportEntries } from '@/app/reports/useReportEntries';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { useToday } from '@/hooks/useToday';

import { DayReview } from './DayReview';

export function CloseOutDayScreen(): ReactElement {
  const today = useToday();
  const memberId = useCurrentMember().id;
  const state = useReportEntries({ startDate: today, endDate: today }, { memberId });
  const refreshProps = useSyncRefresh();
  return (
    <Screen title="Close out the day">
      <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
        {state.entries ? <DayReview entries={state.entries} /> : <PendingReport {...state} />}
      </ScrollContent>
    </Screen>
  );
}
