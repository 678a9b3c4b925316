import { splitIntoChunks } from '@/models/collections';
import { addCalendarDays, type CalendarDate, toInstant } from '@/models/dates';
import { findActiveJobIds } from '@/models/jobSummary';
import { groupJobRecords, type JobRecords } from '@/models/records';
import { JOBS_PER_STORAGE_CALL } from '@/services/storage/RecordRepository';

import type { MediaCache } from './MediaCache';
import type { Replica } from './Replica';

type ActivityRecords = Pick<JobRecords, 'timeEntry' | 'trip' | 'materialLine'>;

export interface ActivityScan {
  /** Inclusive, in the phone's time zone. */
  from: CalendarDate;
  to: CalendarDate;
  /** Ends the scan early. The promise still resolves. */
  signal?: AbortSignal;
  /** Receives all matching records of some jobs, and the progress from 0 to 1. */
  onBatch(records: ActivityRecords, progress: number): void;
}

export interface RecordReader {
  /** Loads the job, so that its child records can also be edited afterwards. */
  readJobRecords(jobId: string): Promise<JobRecords>;
  /** Reads the work logged on non-deleted jobs in a date range, without keeping it in memory. */
  scanActivity(scan: ActivityScan): Promise<void>;
  /** Returns a data URI for printing, or null if the file is neither cached nor downloadable. */
  readMediaDataUri(address: string): Promise<string | null>;
}

async function readRecords(replica: Replica, jobIds: string[]): Promise<JobRecords[]> {
  const tables = await replica.repository.readChildTables(jobIds);
  const { loadedJobs } = replica.view.store.getState();
  return [...tables].map(
    ([jobId, table]) => loadedJobs.get(jobId)?.records ?? groupJobRecords(table.listItems()),
  );
}

async function scanActivity(replica: Replica, scan: ActivityScan): Promise<void> {
  const { from, to, signal, onBatch } = scan;
  const startMs = toInstant(from, '00:00').getTime();
  const endMs = toInstant(addCalendarDays(to, 1), '00:00').getTime();
  const isInRange = (instant: string): boolean => {
    const time = Date.parse(instant);
    return time >= startMs && time < endMs;
  };
  const { summaries, records } = replica.view.store.getState();
  const jobIds = findActiveJobIds(summaries.values(), from, to).filter(
    (jobId) => records.job.get(jobId)?.deletedAt === null,
  );
  const chunks = splitIntoChunks(jobIds, JOBS_PER_STORAGE_CALL);
  for (const [index, chunk] of chunks.entries()) {
    const jobs = await replica.runExclusive(() => readRecords(replica, chunk));
    if (signal?.aborted) return;
    const batch = {
      timeEntry: jobs.flatMap((job) =>
        job.timeEntry.filter(({ date }) => date >= from && date <= to),
      ),
      trip: jobs.flatMap((job) => job.trip.filter((trip) => isInRange(trip.startAt))),
      materialLine: jobs.flatMap((job) =>
        job.materialLine.filter((line) => isInRange(line.createdAt)),
      ),
    };
    onBatch(batch, (index + 1) / chunks.length);
  }
}

export function createRecordReader(replica: Replica, media: MediaCache): RecordReader {
  return {
    readJobRecords: (jobId) =>
      replica.runExclusive(async () => {
        await replica.loadJobs([jobId]);
        return (await readRecords(replica, [jobId]))[0]!;
      }),
    scanActivity: (scan) => scanActivity(replica, scan),
    readMediaDataUri: (address) => media.readDataUri(address),
  };
}
