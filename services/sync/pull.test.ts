import { createSession } from '@/services/auth/createSession';
import { createFakePorts } from '@/test/createFakePorts';
import { createTestSession, describeDevice } from '@/test/createTestSession';
import { buildJob, buildTask, JOB_ID } from '@/test/factories';
import { refuse } from '@/test/server/MemoryWorkspace';
import { flushPromises } from '@/test/waitUntil';

test('an interrupted first sync shows its progress and resumes from its cursor', async () => {
  const jobs = Array.from({ length: 34 }, (_, index) => buildJob({ number: index + 1 }));
  const { server, serverWorkspace, userId } = await createTestSession({ records: { job: jobs } });
  serverWorkspace.pageRowCount = 10;
  const handlePull = server.routes['GET /sync/pull'];
  server.routes['GET /sync/pull'] = (request) =>
    request.query.since === '20' ? refuse(503, 'service_unavailable') : handlePull(request);
  const ports = createFakePorts(server);
  const session = createSession(ports);
  await session.startSession(server.issueTokens(userId));
  await flushPromises();
  const device = describeDevice(session, ports);
  expect(session.store.getState().status).toBe('firstSync');
  expect(device.getSyncStatus().firstSyncProgress).toBe(0.5);

  const pull = (server.routes['GET /sync/pull'] = jest.fn(handlePull));
  const restarted = await device.restart();
  await flushPromises();

  expect(pull.mock.calls[0][0].query.since).toBe('20');
  expect(restarted.session.store.getState().status).toBe('ready');
  expect(restarted.replica.view.store.getState().records.job.size).toBe(34);
});

test('a child that arrives before its job is kept', async () => {
  const { serverWorkspace, reader } = await createTestSession();
  const task = buildTask();

  serverWorkspace.saveRecord('task', task);
  await flushPromises();
  serverWorkspace.saveRecord('job', buildJob({ id: JOB_ID }));
  await flushPromises();

  expect((await reader.readJobRecords(JOB_ID)).task).toMatchObject([{ id: task.id }]);
});

test.each([0, 1, 2, 3])('a kill after %i writes of a page loses no row', async (writeCount) => {
  const device = await createTestSession({ hasJob: true });
  const { serverWorkspace, ports } = device;
  ports.foregroundState.setValue(false);
  await flushPromises();
  serverWorkspace.saveRecord('task', buildTask({ done: true }));
  serverWorkspace.saveRecord('job', { id: JOB_ID, issue: 'Leak' });
  let remainingCount = writeCount;
  ports.storage.beforeWrite = () => {
    if (remainingCount-- <= 0) throw new Error('killed');
  };
  await device.actions.syncNow();
  expect(remainingCount).toBeLessThan(0);

  ports.storage.beforeWrite = () => undefined;
  const restarted = await device.restart();
  await restarted.actions.syncNow();

  expect(restarted.getRecord('job', JOB_ID).issue).toBe('Leak');
  expect(restarted.replica.view.store.getState().summaries.get(JOB_ID).doneTaskCount).toBe(1);
  expect((await restarted.reader.readJobRecords(JOB_ID)).task).toHaveLength(1);
});

test('rows that did not fit on a full disk are reported and stored once there is space', async () => {
  const device = await createTestSession({ hasJob: true });
  device.ports.storage.isFull = true;
  device.serverWorkspace.saveRecord('job', { id: JOB_ID, issue: 'Leak' });
  await flushPromises();
  expect(device.getSyncStatus().hasStorageError).toBe(true);

  device.ports.storage.isFull = false;
  device.ports.clock.advance(2000);
  await flushPromises();

  expect(device.getSyncStatus().hasStorageError).toBe(false);
  device.ports.connectivity.setValue(false);
  expect((await device.restart()).getRecord('job', JOB_ID).issue).toBe('Leak');
});

test.each(['tables/job/0', `tables/children/${JOB_ID}/0`, 'tables/summary/0', 'checkpoint'])(
  'a corrupt value at %s is pulled again, and the outbox is kept',
  async (key) => {
    const device = await createTestSession({ hasJob: true, records: { task: [buildTask()] } });
    const { values } = device.ports.storage;
    device.ports.connectivity.setValue(false);
    await device.writer.createRecord('task', { jobId: JOB_ID, title: 'Flush', order: 2 });
    values.set(
      [...values.keys()].find((name) => name.endsWith(key)),
      '[{"id":',
    );

    const restarted = await device.restart();
    await restarted.actions.syncNow();

    expect(restarted.getRecord('job', JOB_ID)).toBeDefined();
    expect((await restarted.reader.readJobRecords(JOB_ID)).task).toHaveLength(2);
    expect(device.serverWorkspace.listRecords('task')).toHaveLength(2);
  },
);
