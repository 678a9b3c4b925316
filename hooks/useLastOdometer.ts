import { useMemo } from 'react';

import { findLastOdometer, type OdometerReading } from '@/models/jobSummary';

import { useRecordState } from './useOpenWorkspace';

export function useLastOdometer(vehicleId: string | null | undefined): OdometerReading | undefined {
  const summaries = useRecordState((state) => state.summaries);
  return useMemo(
    () => (vehicleId ? findLastOdometer(summaries.values(), vehicleId) : undefined),
    [summaries, vehicleId],
  );
}
