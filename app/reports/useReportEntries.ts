import { useEffect, useMemo, useState } from 'react';

import { useActivityRevision } from '@/hooks/useActivityRevision';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import { useRecordReader } from '@/hooks/useRecordReader';
import type { DateRange } from '@/models/dates';
import {
  createEmptyEntries,
  type EntryFilter,
  filterEntries,
  type ReportEntries,
} from '@/models/reports/report';

interface Scan {
  rangeKey: string;
  progress: number;
  entries?: ReportEntries;
  error?: unknown;
}

export interface ReportEntriesState extends Omit<Scan, 'rangeKey'> {
  retry: () => void;
}

/** Reads the entries of `range` from the phone. The owner gets everyone's, a member their own. */
export function useReportEntries(range: DateRange, filter: EntryFilter = {}): ReportEntriesState {
  const { startDate, endDate } = range;
  const rangeKey = `${startDate} ${endDate}`;
  const reader = useRecordReader();
  const revision = useActivityRevision();
  const [attemptCount, setAttemptCount] = useState(0);
  const [latestScan, setLatestScan] = useState<Scan>();

  useEffect(() => {
    const controller = new AbortController();
    const entries = createEmptyEntries();
    // A repeated scan of one range keeps the previous entries on screen until it finishes.
    function updateScan(changes: Omit<Scan, 'rangeKey'>): void {
      if (controller.signal.aborted) return;
      setLatestScan((scan) => ({
        rangeKey,
        entries: scan?.rangeKey === rangeKey ? scan.entries : undefined,
        ...changes,
      }));
    }
    reader
      .scanActivity({
        from: startDate,
        to: endDate,
        signal: controller.signal,
        onBatch(batch, progress) {
          entries.timeEntries.push(...batch.timeEntry);
          entries.materialLines.push(...batch.materialLine);
          entries.trips.push(...batch.trip);
          updateScan({ progress });
        },
      })
      .then(
        () => updateScan({ progress: 1, entries }),
        (error: unknown) => updateScan({ progress: 0, entries: undefined, error }),
      );
    return () => controller.abort();
  }, [reader, startDate, endDate, rangeKey, revision, attemptCount]);

  const scan = latestScan?.rangeKey === rangeKey ? latestScan : undefined;
  const currentMember = useCurrentMember();
  const { jobId, vehicleId } = filter;
  const memberId = currentMember.role === 'owner' ? filter.memberId : currentMember.id;
  const allEntries = scan?.entries;
  const entries = useMemo(
    () => allEntries && filterEntries(allEntries, { memberId, jobId, vehicleId }),
    [allEntries, memberId, jobId, vehicleId],
  );
  return {
    entries,
    progress: scan?.progress ?? 0,
    error: scan?.error,
    retry: () => setAttemptCount((count) => count + 1),
  };
}
