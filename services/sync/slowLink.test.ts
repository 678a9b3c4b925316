import { PNG_DATA_URI } from '@/test/createMemoryFileStores';
import { createTestSession } from '@/test/createTestSession';
import { JOB_ID } from '@/test/factories';
import { flushPromises } from '@/test/waitUntil';

async function runRetries({ ports }, retryCount: number) {
  await flushPromises();
  for (let index = 0; index < retryCount; index++) {
    ports.clock.advance(14_000);
    await flushPromises();
  }
}

test('a push and a pull that take 100 s complete on a retry', async () => {
  const device = await createTestSession({ hasJob: true });
  device.server.switches.transferMs = 100_000;

  await device.writer.createRecord('note', { jobId: JOB_ID, text: 'Call first' });
  await runRetries(device, 3);

  expect(device.serverWorkspace.listRecords('note')).toHaveLength(1);
  expect(device.replica.outbox.changes).toEqual([]);
});

test('the timeout returns to 15 s after a sync succeeds', async () => {
  const device = await createTestSession();
  device.server.switches.transferMs = 20_000;
  await device.actions.syncNow();
  await device.actions.syncNow();
  expect(device.getSyncStatus().isOnline).toBe(true);

  await device.actions.syncNow();

  expect(device.getSyncStatus().isOnline).toBe(false);
});

test('an upload that takes 5 minutes completes, although Sync now restarts it', async () => {
  const device = await createTestSession({ hasJob: true });
  const { writer, actions, server, serverWorkspace } = device;
  server.switches.uploadTransferMs = 300_000;

  const remoteUrl = await writer.storeMedia(PNG_DATA_URI);
  await writer.createRecord('photo', { jobId: JOB_ID, remoteUrl });
  for (let index = 0; index < 3; index++) {
    await flushPromises();
    await actions.syncNow();
  }
  await flushPromises();

  expect(serverWorkspace.listRecords('photo')).toMatchObject([{ remoteUrl }]);
});
