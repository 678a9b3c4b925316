import { findLastOdometer } from '@/models/jobSummary';
import { createTestSession } from '@/test/createTestSession';
import * as factories from '@/test/factories';
import { flushPromises } from '@/test/waitUntil';

const { buildJob, buildMaterialLine, buildTask, buildTimeEntry, buildTrip, JOB_ID } = factories;

async function startFromStorage(records) {
  const device = await createTestSession({ hasJob: true, records });
  device.ports.connectivity.setValue(false);
  const restarted = await device.restart();
  return { ...restarted, getState: restarted.replica.view.store.getState };
}

async function collectActivity(reader, from: string, to: string) {
  const ids = [];
  const onBatch = (batch) =>
    ids.push(
      ...Object.values<any>(batch)
        .flat()
        .map(({ id }) => id),
    );
  await reader.scanActivity({ from, to, onBatch });
  return ids;
}

test('start-up knows task counts, timers, odometers and materials without loading a job', async () => {
  const timer = buildTimeEntry({ end: null });
  const { getState } = await startFromStorage({
    task: [buildTask({ done: true }), buildTask(), buildTask({ deletedAt: timer.start })],
    timeEntry: [timer, buildTimeEntry()],
    trip: [buildTrip()],
    materialLine: [buildMaterialLine()],
  });

  const { loadedJobs, summaries, openEntries, recentMaterials } = getState();
  expect(loadedJobs.size).toBe(0);
  expect(summaries.get(JOB_ID)).toMatchObject({ taskCount: 2, doneTaskCount: 1 });
  expect(openEntries.timeEntry).toMatchObject([{ id: timer.id }]);
  expect(findLastOdometer(summaries.values(), factories.VEHICLE_ID).odometer).toBe('1218');
  expect(recentMaterials).toMatchObject([{ name: 'Copper pipe', unitPrice: '12.50' }]);
});

test('deleting the latest trip offline brings back the reading of a trip on another job', async () => {
  const otherJob = buildJob({ number: 2 });
  const latest = buildTrip({ endOdometer: '1300', startAt: '2027-01-04T08:45:00.000Z' });
  const { getState, reader, writer } = await startFromStorage({
    job: [otherJob],
    trip: [buildTrip({ jobId: otherJob.id }), latest],
  });
  await reader.readJobRecords(JOB_ID);

  await writer.deleteRecord('trip', latest.id);

  const reading = findLastOdometer(getState().summaries.values(), factories.VEHICLE_ID);
  expect(reading.odometer).toBe('1218');
});

test('an unsent material line is the first suggestion and replaces the older price', async () => {
  const { getState, writer } = await startFromStorage({
    materialLine: [buildMaterialLine({ createdAt: '2020-01-04T09:00:00.000Z' })],
  });
  const fields = { jobId: JOB_ID, name: 'copper pipe', quantity: '1', unitPrice: '13.00' };

  await writer.createRecord('materialLine', fields);

  expect(getState().recentMaterials).toMatchObject([{ unitPrice: '13.00' }]);
});

test('a change from another device keeps the identity of everything else', async () => {
  const [edited, untouched] = [buildTask(), buildTask()];
  const records = { task: [edited, untouched], timeEntry: [buildTimeEntry({ end: null })] };
  const { replica, reader, serverWorkspace } = await createTestSession({ hasJob: true, records });
  const before = { job: await reader.readJobRecords(JOB_ID), ...replica.view.store.getState() };

  serverWorkspace.saveRecord('task', { id: edited.id, done: true });
  await flushPromises();

  const after = { job: await reader.readJobRecords(JOB_ID), ...replica.view.store.getState() };
  expect(after.job.task[0].done).toBe(true);
  expect(after.job.task[1]).toBe(before.job.task[1]);
  expect(after.job.timeEntry).toBe(before.job.timeEntry);
  expect(after.records).toBe(before.records);
  expect(after.openEntries).toBe(before.openEntries);
});

test('idle jobs are unloaded, and a retained job is not', async () => {
  const jobs = Array.from({ length: 50 }, () => buildJob());
  const { replica, reader, getState } = await startFromStorage({ job: jobs });
  replica.retainJob(JOB_ID);

  for (const id of [JOB_ID, ...jobs.map((job) => job.id)]) await reader.readJobRecords(id);

  expect(getState().loadedJobs.has(JOB_ID)).toBe(true);
  expect(getState().loadedJobs.size).toBe(22);
});

test('a scan returns stored and unsent work of the range, on jobs that are not deleted', async () => {
  const deletedJob = buildJob({ deletedAt: '2027-01-05T09:00:00.000Z' });
  const stored = buildTimeEntry();
  const { reader, writer } = await startFromStorage({
    job: [deletedJob],
    timeEntry: [
      stored,
      buildTimeEntry({ date: '2027-01-03' }),
      buildTimeEntry({ jobId: deletedJob.id }),
    ],
  });
  const { jobId, memberId, start, end } = stored;
  const fields = { jobId, memberId, start, end, date: '2027-01-31' };
  const unsentId = await writer.createRecord('timeEntry', fields);

  expect(await collectActivity(reader, '2027-01-04', '2027-01-31')).toEqual([stored.id, unsentId]);
});

test('a scan dates trips by the local day', async () => {
  const [before, first, last, after] = [
    new Date(2027, 0, 3, 23, 59),
    new Date(2027, 0, 4, 0, 0),
    new Date(2027, 0, 4, 23, 59),
    new Date(2027, 0, 5, 0, 0),
  ].map((start) => buildTrip({ startAt: start.toISOString() }));
  const { reader } = await startFromStorage({ trip: [before, first, last, after] });

  expect(await collectActivity(reader, '2027-01-04', '2027-01-04')).toEqual([first.id, last.id]);
});

test('a scan reads no job without activity in its range', async () => {
  const { reader, ports } = await startFromStorage({ timeEntry: [buildTimeEntry()] });
  const multiGet = jest.spyOn(ports.storage, 'multiGet');

  await collectActivity(reader, '2027-02-01', '2027-02-28');

  expect(multiGet).not.toHaveBeenCalled();
});
