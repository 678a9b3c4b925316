import { InvalidFieldError } from '@/models/validation';
import { StorageError } from '@/services/storage/ScopedStorage';
import { createTestSession } from '@/test/createTestSession';
import { buildTimeEntry, CUSTOMER_ID, JOB_ID, MEMBER_ID, STATUS_ID } from '@/test/factories';

const JOB_FIELDS = { customerId: CUSTOMER_ID, statusId: STATUS_ID };

async function startOffline(options = {}) {
  const device = await createTestSession({ hasJob: true, ...options });
  device.ports.connectivity.setValue(false);
  return device;
}

function listQueuedFields(device) {
  return device.replica.outbox.changes.map((change) => change.fields);
}

test('a job created offline has no number, survives a restart and is numbered on reconnect', async () => {
  const device = await startOffline();
  const id = await device.writer.createRecord('job', JOB_FIELDS);

  const restarted = await device.restart();
  expect(restarted.getRecord('job', id)).toMatchObject({ number: null, createdBy: MEMBER_ID });

  restarted.ports.connectivity.setValue(true);
  await restarted.actions.syncNow();
  expect(restarted.getRecord('job', id).number).toBe(2);
  expect(restarted.replica.outbox.changes).toEqual([]);
});

test('an update carries only the fields that differ', async () => {
  const device = await startOffline();

  await device.writer.updateRecord('job', JOB_ID, {
    ...JOB_FIELDS,
    issue: 'Leak',
    notes: undefined,
  });

  expect(listQueuedFields(device)).toEqual([{ issue: 'Leak' }]);
});

test('an update that changes nothing queues nothing', async () => {
  const device = await startOffline();

  await device.writer.updateRecord('job', JOB_ID, JOB_FIELDS);

  expect(listQueuedFields(device)).toEqual([]);
});

test('stopping a timer whose job is not loaded sends its whole field group', async () => {
  const timer = buildTimeEntry({ end: null });
  const device = await startOffline({ records: { timeEntry: [timer] } });
  const end = '2027-01-04T10:00:00.000Z';

  await device.writer.updateRecord('timeEntry', timer.id, { end });

  expect(listQueuedFields(device)).toEqual([{ date: timer.date, start: timer.start, end }]);
});

test('a value over the schema limit is refused with its field and is not queued', async () => {
  const device = await startOffline();

  const write = device.writer.createRecord('customer', { name: 'x'.repeat(201) });

  await expect(write).rejects.toBeInstanceOf(InvalidFieldError);
  await expect(write).rejects.toMatchObject({ field: 'name' });
  expect(listQueuedFields(device)).toEqual([]);
});

test('a write on a full disk rejects and is not shown', async () => {
  const device = await startOffline();
  device.ports.storage.isFull = true;

  const write = device.writer.updateRecord('job', JOB_ID, { issue: 'Leak' });

  await expect(write).rejects.toBeInstanceOf(StorageError);
  expect(device.getRecord('job', JOB_ID).issue).toBeNull();
});

test('a kill between two changes of one write leaves neither', async () => {
  const device = await startOffline();
  const [customerId, jobId] = [device.writer.createId(), device.writer.createId()];
  let isKilled = false;
  device.ports.storage.beforeWrite = (_key, value) => {
    isKilled ||= value?.includes(jobId);
    if (isKilled) throw new Error('killed');
  };

  const write = device.writer.writeRecords([
    { action: 'create', entity: 'customer', id: customerId, fields: { name: 'Mill Lane' } },
    { action: 'create', entity: 'job', id: jobId, fields: { ...JOB_FIELDS, customerId } },
  ]);
  await expect(write).rejects.toThrow('killed');
  device.ports.storage.beforeWrite = () => undefined;

  expect(listQueuedFields(await device.restart())).toEqual([]);
});

test('creating twice with one id makes one record', async () => {
  const device = await startOffline();
  const id = device.writer.createId();
  const write = { action: 'create', entity: 'job', id, fields: JOB_FIELDS } as const;

  await Promise.all([device.writer.writeRecords([write]), device.writer.writeRecords([write])]);

  expect(listQueuedFields(device)).toEqual([JOB_FIELDS]);
});

test('the pending count counts records, not edits', async () => {
  const device = await startOffline();

  await device.writer.updateRecord('job', JOB_ID, { issue: 'Leak' });
  await device.writer.updateRecord('job', JOB_ID, { issue: 'Burst pipe' });
  await device.writer.createRecord('note', { jobId: JOB_ID, text: 'Call first' });

  expect(device.getSyncStatus()).toMatchObject({ isOnline: false, pendingChangeCount: 2 });
});

test('a deleted child record can be restored after the deletion has synced', async () => {
  const { writer, reader, actions } = await createTestSession({ hasJob: true });
  const id = await writer.createRecord('task', { jobId: JOB_ID, title: 'Drain', order: 1 });
  await writer.deleteRecord('task', id);
  await actions.syncNow();

  await writer.restoreRecord('task', id);

  expect((await reader.readJobRecords(JOB_ID)).task).toMatchObject([{ id }]);
});

test.each([-86_400_000, 86_400_000])(
  'a device clock that is off by %i ms stamps changes with the server time, also after a restart',
  async (offsetMs) => {
    const device = await createTestSession({ hasJob: true });
    device.ports.clock.offsetMs = offsetMs;
    await device.actions.syncNow();
    device.ports.connectivity.setValue(false);
    const { writer, replica } = await device.restart();

    const before = Date.now();
    await writer.updateRecord('job', JOB_ID, { issue: 'Leak' });

    expect(replica.outbox.changes[0].updatedAt).toBeGreaterThan(before - 10_000);
    expect(replica.outbox.changes[0].updatedAt).toBeLessThanOrEqual(Date.now());
  },
);

test('a later edit wins although the clock was set back between two offline edits', async () => {
  const { writer, ports, actions, serverWorkspace } = await startOffline();
  await writer.updateRecord('job', JOB_ID, { issue: 'First' });
  ports.clock.offsetMs = -86_400_000;
  await writer.updateRecord('job', JOB_ID, { issue: 'Second' });

  await actions.syncNow();

  expect(serverWorkspace.findRecord(JOB_ID).issue).toBe('Second');
});
