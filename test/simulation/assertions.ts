import assert from 'node:assert/strict';

import { FREE_JOB_LIMIT } from '@/models/jobLimit';
import { summarizeJob } from '@/models/jobSummary';
import { groupJobRecords, ROOT_ENTITIES } from '@/models/records';
import type { PullResponse } from '@/services/api/generated/types.gen';
import { StorageError } from '@/services/storage/ScopedStorage';
import { listDependants, type OutboxChange } from '@/services/sync/OutboxChange';

import { isLedgerText, type Ledger } from './Ledger';
import type { SimulatedDevice } from './SimulatedDevice';

/** The rejections that the simulated users provoke. Any other is a fault. */
const EXPECTED_ERROR_CODES = [
  ...['job_limit_reached', 'seat_limit_reached', 'owner_required', 'permission_denied'],
  ...['status_in_use', 'last_status', 'customer_in_use', 'validation_failed'],
];

function mapRecordsById(page: PullResponse): Map<string, any> {
  return new Map(Object.values(page.changes).flatMap((list) => list.map((row) => [row.id, row])));
}

/** Returns the changes that Needs attention shows: rejected ones and those waiting behind them. */
export function listAttentionChanges(device: SimulatedDevice): OutboxChange[] {
  const { changes } = device.app.replica.outbox;
  const rejected = changes.filter((change) => change.rejection);
  return [...new Set([...rejected, ...listDependants(rejected, changes)])];
}

export function assertRejectionsAreJustified(changes: OutboxChange[], page: PullResponse) {
  const jobCount = (page.changes.job ?? []).filter((job) => !job.deletedAt).length;
  const isAtLimit = page.changes.workspace[0].plan === 'free' && jobCount >= FREE_JOB_LIMIT;
  for (const change of changes.filter((each) => each.rejection)) {
    const { errorCode } = change.rejection;
    assert.ok(EXPECTED_ERROR_CODES.includes(errorCode), `Unexpected: ${JSON.stringify(change)}`);
    assert.ok(errorCode !== 'job_limit_reached' || isAtLimit, `Job ${change.id} waits needlessly`);
  }
}

export function assertJobNumbersAreGapless(page: PullResponse) {
  const numbers = (page.changes.job ?? []).map((job) => job.number).sort((a, b) => a - b);
  assert.deepEqual(
    numbers,
    numbers.map((_, index) => index + 1),
  );
}

/** Every saved record is on the server or under Needs attention, and no other record is. */
export function assertRecordsExistOnce(
  ledger: Ledger,
  attentionChanges: OutboxChange[],
  page: PullResponse,
  initialPage: PullResponse,
) {
  const serverRecords = mapRecordsById(page);
  const attentionIds = attentionChanges.filter((change) => change.isCreation).map(({ id }) => id);
  const keptIds = new Set([...serverRecords.keys(), ...attentionIds]);
  for (const { entity, id, deviceName } of ledger.listSavedCreations()) {
    assert.ok(keptIds.has(id), `${entity} ${id}, saved on ${deviceName}, is lost`);
  }
  const allowedIds = new Set(mapRecordsById(initialPage).keys());
  const existedIds = new Set([...keptIds, ...ledger.discardedChanges.map(({ id }) => id)]);
  for (const { id, isCreation, outcome, createdIds } of ledger.entries) {
    if (!isCreation || outcome === 'failed') continue;
    allowedIds.add(id);
    const isWhole = createdIds.every((other) => existedIds.has(other) === existedIds.has(id));
    assert.ok(isWhole, `Only a part of the write of ${createdIds} was stored`);
  }
  for (const id of keptIds) assert.ok(allowedIds.has(id), `Record ${id} was never saved`);
}

/** No field ends with a value that a saved edit replaced, or with the value of a failed write. */
export function assertEditsSurvive(
  ledger: Ledger,
  attentionChanges: OutboxChange[],
  page: PullResponse,
) {
  const serverRecords = mapRecordsById(page);
  const unappliedValues = new Set(
    [...attentionChanges, ...ledger.discardedChanges].flatMap(({ fields }) =>
      Object.values(fields),
    ),
  );
  for (const entry of [...ledger.entries].reverse()) {
    const { entity, id, fields, previous, outcome, deviceName } = entry;
    for (const [field, value] of Object.entries(fields)) {
      // An edit of a rejected change takes the place of the value in that change.
      if (unappliedValues.has(value) && entry.wasUnsent) unappliedValues.add(previous[field]);
      if (!isLedgerText(value) || !serverRecords.has(id) || unappliedValues.has(value)) continue;
      const finalValue = serverRecords.get(id)[field];
      const description = `${entity} ${id} ${field}=${value} from ${deviceName}`;
      if (outcome === 'saved') assert.notEqual(finalValue, previous[field], `Lost: ${description}`);
      if (outcome === 'failed') assert.notEqual(finalValue, value, `Not saved: ${description}`);
    }
  }
}

/** What the device's screens read, task counts and timers included, equals the server's rows. */
export async function assertDeviceEqualsServer(device: SimulatedDevice, page: PullResponse) {
  const { replica, reader } = device.app;
  const { records, summaries } = replica.view.store.getState();
  const shownRecords = new Map<string, unknown>(
    ROOT_ENTITIES.flatMap((entity) => [...records[entity]] as [string, unknown][]),
  );
  for (const jobId of records.job.keys()) {
    await reader.readJobRecords(jobId);
    const { children } = replica.view.store.getState().loadedJobs.get(jobId);
    for (const [id, [, record]] of children) {
      shownRecords.set(id, record);
    }
    assert.deepEqual(
      summaries.get(jobId) ?? summarizeJob(jobId, groupJobRecords([])),
      summarizeJob(jobId, groupJobRecords(children.values())),
    );
  }
  const serverRecords = mapRecordsById(page);
  for (const id of new Set([...serverRecords.keys(), ...shownRecords.keys()])) {
    const [shown, expected] = [shownRecords, serverRecords].map((map) =>
      JSON.stringify(map.get(id)),
    );
    assert.equal(shown, expected, `${device.name} shows ${shown}, and the server has ${expected}`);
  }
}

export function assertNoUnexpectedErrors(device: SimulatedDevice) {
  const errors = device.ports.reportedErrors.filter((error) => !(error instanceof StorageError));
  assert.deepEqual(errors, []);
}
