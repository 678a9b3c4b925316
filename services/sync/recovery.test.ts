import { createTestSession } from '@/test/createTestSession';
import { buildCustomer, CUSTOMER_ID, STATUS_ID } from '@/test/factories';
import { flushPromises } from '@/test/waitUntil';

const JOB_FIELDS = { customerId: CUSTOMER_ID, statusId: STATUS_ID };

/** After the backup, `first` creates a job and `second` adds a note. Then the backup is restored. */
async function loseWorkInRestore() {
  const first = await createTestSession({ hasJob: true });
  const second = await first.addDevice();
  const restoreBackup = first.serverWorkspace.createBackup();
  const jobId = await first.writer.createRecord('job', JOB_FIELDS);
  await flushPromises();
  const noteId = await second.writer.createRecord('note', { jobId, text: 'Call first' });
  await flushPromises();
  for (const device of [first, second]) device.ports.connectivity.setValue(false);
  restoreBackup();
  return { first, second, jobId, noteId, serverWorkspace: first.serverWorkspace };
}

test('a replayed child waits for its parent, which another device replays later', async () => {
  const { first, second, jobId, noteId, serverWorkspace } = await loseWorkInRestore();
  second.ports.connectivity.setValue(true);
  await flushPromises();
  expect(second.getSyncStatus().rejectedChangeCount).toBe(1);

  first.ports.connectivity.setValue(true);
  await flushPromises();

  expect(serverWorkspace.findRecord(noteId)).toMatchObject({ jobId });
  expect(second.getRecord('job', jobId).number).toBe(1002);
  expect(second.getSyncStatus().pendingChangeCount).toBe(0);
});

test('an unsent edit survives the restore and follows the replayed creation', async () => {
  const { first, jobId, serverWorkspace } = await loseWorkInRestore();
  await first.writer.updateRecord('job', jobId, { issue: 'Leak' });

  await first.actions.syncNow();

  expect(serverWorkspace.findRecord(jobId).issue).toBe('Leak');
});

test('a row that the restored server lacks leaves the device', async () => {
  const device = await createTestSession();
  const restoreBackup = device.serverWorkspace.createBackup();
  const customer = buildCustomer();
  device.serverWorkspace.saveRecord('customer', customer);
  await flushPromises();
  restoreBackup();

  await device.actions.syncNow();

  expect(device.getRecord('customer', customer.id)).toBeUndefined();
  expect(device.session.store.getState().status).toBe('ready');
});

test.each(Array.from({ length: 24 }, (_, index) => index))(
  'a kill after %i storage writes of the recovery loses nothing',
  async (writeCount) => {
    const { first, jobId, serverWorkspace } = await loseWorkInRestore();
    let remainingCount = writeCount;
    first.ports.storage.beforeWrite = () => {
      if (remainingCount-- <= 0) throw new Error('killed');
    };
    await first.actions.syncNow();

    first.ports.storage.beforeWrite = () => undefined;
    const restarted = await first.restart();
    await restarted.actions.syncNow();

    expect(serverWorkspace.findRecord(jobId).number).toBe(1002);
    expect(restarted.getRecord('job', jobId)).toEqual(serverWorkspace.findRecord(jobId));
    expect(restarted.replica.outbox.changes).toEqual([]);
  },
);
