import { createSession } from '@/services/auth/createSession';
import { createFakePorts } from '@/test/createFakePorts';
import { createTestSession, describeDevice } from '@/test/createTestSession';
import { buildNote, JOB_ID, MEMBER_ID } from '@/test/factories';
import fixture from '@/test/fixtures/phone-storage-v1.json';
import { flushPromises } from '@/test/waitUntil';

// The fixture is what a phone stored under format version 1. Never regenerate it: a release that
// changes the format must keep these tests passing, and adds a fixture of its own.

async function openFixture() {
  const note = Array.from({ length: 10 }, () => buildNote());
  // The notes take the server's version past the fixture's cursor.
  const { server, serverWorkspace } = await createTestSession({ hasJob: true, records: { note } });
  serverWorkspace.saveRecord('member', { id: MEMBER_ID, userId: fixture.userId });
  const ports = createFakePorts(server);
  ports.connectivity.setValue(false);
  await ports.storage.multiSet(Object.entries(fixture.values));
  await ports.tokenStore.writeTokens(server.issueTokens(fixture.userId));
  for (const [mediaId, dataUri] of Object.entries(fixture.files)) {
    await ports.openFileStore(fixture.userId).storeFile(mediaId, dataUri);
  }
  const session = createSession(ports);
  await session.start();
  return { ...describeDevice(session, ports), serverWorkspace };
}

test('version 1 storage opens offline with its records and its outbox', async () => {
  const { session, reader, getRecord, getSyncStatus, ports } = await openFixture();

  expect(session.store.getState().status).toBe('ready');
  expect(getSyncStatus()).toMatchObject({ pendingChangeCount: 5, rejectedChangeCount: 1 });
  expect(getRecord('job', JOB_ID)).toMatchObject({ number: 1, issue: 'Burst pipe' });
  expect(await reader.readJobRecords(JOB_ID)).toMatchObject({
    task: [{ done: true }],
    materialLine: [{ unitPrice: '12.50' }],
    trip: [{ endOdometer: '1218' }],
    note: [{ text: 'Key is under the mat' }],
    timeEntry: [{ note: 'Ends before it starts' }],
  });
  expect(ports.reportedErrors).toEqual([]);
});

test('the outbox of version 1 storage reaches the server', async () => {
  const { ports, serverWorkspace, getSyncStatus } = await openFixture();

  ports.connectivity.setValue(true);
  await flushPromises();

  expect(serverWorkspace.listRecords('job')).toMatchObject([
    { issue: 'Burst pipe' },
    { issue: 'Created offline', number: 2 },
  ]);
  expect(serverWorkspace.listRecords('timeEntry')).toMatchObject([{ date: '2027-01-05' }]);
  expect(serverWorkspace.listRecords('photo')).toHaveLength(1);
  expect(getSyncStatus()).toMatchObject({ pendingChangeCount: 1, rejectedChangeCount: 1 });
});
