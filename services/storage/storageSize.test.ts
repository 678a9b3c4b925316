import { createTestSession } from '@/test/createTestSession';
import { buildJob, buildNote, buildTimeEntry, JOB_ID, MEMBER_ID } from '@/test/factories';
import { flushPromises } from '@/test/waitUntil';

const LONG_TEXT = '热'.repeat(20_000);

function measureLargestValue({ ports }) {
  return Math.max(...[...ports.storage.values.values()].map((text) => Buffer.byteLength(text)));
}

async function measureBytesPerEntry(jobCount: number) {
  const jobs = Array.from({ length: jobCount }, () => buildJob());
  const timeEntry = [JOB_ID, ...jobs.map((job) => job.id)].map((jobId) =>
    buildTimeEntry({ jobId }),
  );
  const records = { job: jobs, timeEntry };
  const { ports, writer } = await createTestSession({ hasJob: true, records });
  let byteCount = 0;
  ports.storage.beforeWrite = (_key, value) => void (byteCount += value?.length ?? 0);
  const { start, end } = buildTimeEntry();
  const fields = { jobId: JOB_ID, memberId: MEMBER_ID, date: '2027-01-05', start, end };
  await writer.createRecord('timeEntry', fields);
  await flushPromises();
  return byteCount;
}

test('saving and syncing an entry writes as many bytes at 2,000 jobs as at 200', async () => {
  const smallByteCount = await measureBytesPerEntry(200);

  expect(await measureBytesPerEntry(2000)).toBeCloseTo(smallByteCount, -2);
});

test('a job with 100 long notes is split over values under 100 KB', async () => {
  const note = Array.from({ length: 100 }, () => buildNote({ text: LONG_TEXT }));
  const device = await createTestSession({ hasJob: true, records: { note } });

  const { reader } = await device.restart();

  expect(measureLargestValue(device)).toBeLessThan(100_000);
  expect((await reader.readJobRecords(JOB_ID)).note).toHaveLength(100);
});

test('jobs that grow after they were stored move out of their shard', async () => {
  const jobs = Array.from({ length: 40 }, () => buildJob());
  const device = await createTestSession({ records: { job: jobs } });
  const fields = { issue: LONG_TEXT, notes: LONG_TEXT, address: LONG_TEXT, itemDetails: LONG_TEXT };
  for (const { id } of jobs) device.serverWorkspace.saveRecord('job', { id, ...fields });
  await flushPromises();
  device.ports.connectivity.setValue(false);

  const restarted = await device.restart();

  expect(measureLargestValue(device)).toBeLessThan(300_000);
  for (const { id } of jobs) expect(restarted.getRecord('job', id)).toMatchObject(fields);
});
