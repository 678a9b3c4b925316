import { useCallback } from 'react';

import { findLastOdometer, type OdometerReading } from '@/models/jobSummary';

import { useOpenWorkspace } from './useOpenWorkspace';

/** Returns a function that finds the reading of a vehicle's latest trip at the time of the call. */
export function useFindLastOdometer(): (vehicleId: string) => OdometerReading | undefined {
  const { store } = useOpenWorkspace().replica.view;
  return useCallback(
    (vehicleId) => findLastOdometer(store.getState().summaries.values(), vehicleId),
    [store],
  );
}
