import { createTestSession } from '@/test/createTestSession';
import { buildTimeEntry, JOB_ID, MEMBER_ID } from '@/test/factories';
import { refuse } from '@/test/server/MemoryWorkspace';

function listPushSizes(server) {
  const pushes = server.requests.filter((request) => request.route === 'POST /sync/push');
  return pushes.map((request) => request.body.changes.length);
}

function buildNoteWrites(writer, texts: string[]) {
  return texts.map((text) => ({
    action: 'create',
    entity: 'note',
    id: writer.createId(),
    fields: { jobId: JOB_ID, text },
  })) as any[];
}

test('a time entry whose reply was lost is stored once', async () => {
  const { writer, actions, server, serverWorkspace } = await createTestSession({ hasJob: true });
  const { date, start } = buildTimeEntry();
  const end = '2027-01-04T09:45:00.000Z';
  server.switches.losesReplies = true;
  await writer.createRecord('timeEntry', { jobId: JOB_ID, memberId: MEMBER_ID, date, start, end });
  await actions.syncNow();

  server.switches.losesReplies = false;
  await actions.syncNow();

  expect(server.countRequests('POST /sync/push')).toBeGreaterThan(1);
  expect(serverWorkspace.listRecords('timeEntry')).toMatchObject([{ start, end }]);
});

test('offline edits of different fields on two devices both survive', async () => {
  const first = await createTestSession({ hasJob: true });
  const second = await first.addDevice();
  first.server.switches.isOffline = true;
  await first.writer.updateRecord('job', JOB_ID, { issue: 'Leak' });
  await second.writer.updateRecord('job', JOB_ID, { address: '4 Mill Lane' });

  first.server.switches.isOffline = false;
  for (const device of [first, second, first]) await device.actions.syncNow();

  expect(first.getRecord('job', JOB_ID)).toMatchObject({ issue: 'Leak', address: '4 Mill Lane' });
  expect(second.getRecord('job', JOB_ID)).toEqual(first.getRecord('job', JOB_ID));
});

test('a queue of 1,200 changes is pushed in batches of 500', async () => {
  const { writer, actions, server } = await createTestSession({ hasJob: true });

  await writer.writeRecords(buildNoteWrites(writer, Array(1200).fill('Checked')));
  await actions.syncNow();

  expect(listPushSizes(server)).toEqual([500, 500, 200]);
});

test('long texts are split so that no push reaches 2 MB', async () => {
  const { writer, actions, server, serverWorkspace } = await createTestSession({ hasJob: true });

  await writer.writeRecords(buildNoteWrites(writer, Array(60).fill('热'.repeat(20_000))));
  await actions.syncNow();

  const sizes = server.requests.map(({ body }) => Buffer.byteLength(JSON.stringify(body ?? '')));
  expect(Math.max(...sizes)).toBeLessThan(2_000_000);
  expect(serverWorkspace.listRecords('note')).toHaveLength(60);
});

test('after a whole push is refused, its changes go singly and only the cause is rejected', async () => {
  const device = await createTestSession({ hasJob: true });
  const { writer, server, serverWorkspace } = device;
  const handlePush = server.routes['POST /sync/push'];
  server.routes['POST /sync/push'] = (request) =>
    JSON.stringify(request.body).includes('Oversized')
      ? refuse(413, 'request_too_large')
      : handlePush(request);

  await writer.writeRecords(buildNoteWrites(writer, ['First', 'Oversized', 'Third']));
  await device.actions.syncNow();

  expect(listPushSizes(server)).toEqual([3, 1, 1, 1]);
  expect(serverWorkspace.listRecords('note')).toMatchObject([{ text: 'First' }, { text: 'Third' }]);
  expect(device.getSyncStatus().rejectedChangeCount).toBe(1);
});

test('a push that keeps failing does not hide changes from other devices', async () => {
  const device = await createTestSession({ hasJob: true });
  device.ports.foregroundState.setValue(false);
  device.server.routes['POST /sync/push'] = () => refuse(500, 'internal_error');
  await device.writer.updateRecord('job', JOB_ID, { issue: 'Leak' });
  device.serverWorkspace.saveRecord('job', { id: JOB_ID, address: '4 Mill Lane' });

  await device.actions.syncNow();

  expect(device.getRecord('job', JOB_ID)).toMatchObject({ issue: 'Leak', address: '4 Mill Lane' });
  expect(device.getSyncStatus().pendingChangeCount).toBe(1);
});

test('an acknowledged change stays in storage until the pull has delivered its row', async () => {
  const device = await createTestSession({ hasJob: true });
  device.ports.foregroundState.setValue(false);
  device.server.routes['GET /sync/pull'] = () => refuse(503, 'service_unavailable');
  await device.writer.updateRecord('job', JOB_ID, { issue: 'Leak' });
  await device.actions.syncNow();
  expect(device.serverWorkspace.findRecord(JOB_ID).issue).toBe('Leak');

  const restarted = await device.restart();

  expect(restarted.getRecord('job', JOB_ID).issue).toBe('Leak');
});
