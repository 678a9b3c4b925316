import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AxiosError, getAdapter } from 'axios';

import { pullChanges } from '@/services/api/generated/sdk.gen';
import { PNG_DATA_URI } from '@/test/createMemoryFileStores';
import { startDevice } from '@/test/createTestSession';
import { createNetworkTransport, createOwner, signIn } from '@/test/server/accounts';
import { runCommand } from '@/test/server/database';
import { startServer, type TestServer } from '@/test/startServer';
import { waitUntil } from '@/test/waitUntil';

const ENTRY_TIMES = {
  date: '2027-01-04',
  start: '2027-01-04T09:00:00.000Z',
  end: '2027-01-04T09:45:00.000Z',
};
let server: TestServer;
let sessions = [];

beforeAll(async () => {
  server = await startServer();
}, 120_000);

afterEach(() => Promise.all(sessions.splice(0).map((session) => session.stop())));

afterAll(() => server.destroy());

/** Returns two phones of one owner, with one job, and the paths that they requested. */
async function createPhones() {
  const network = { paths: [], lostReplyPath: null };
  const httpAdapter = async (config) => {
    const { pathname } = new URL(config.url);
    network.paths.push(pathname);
    const response = await getAdapter('http')(config);
    if (pathname !== network.lostReplyPath) return response;
    network.lostReplyPath = null;
    throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  };
  const transport = { ...createNetworkTransport(server.url), httpAdapter };
  const { email, tokens, client, workspaceId, memberId } = await createOwner(transport);
  const readServer = async () =>
    (await pullChanges({ client, query: { workspaceId } })).data.changes;

  const first = await startDevice(transport, tokens);
  const customerId = await first.writer.createRecord('customer', { name: 'Alder Street Bakery' });
  const jobFields = { customerId, statusId: (await readServer()).status[0].id };
  const jobId = await first.writer.createRecord('job', jobFields);
  await first.actions.syncNow();
  const second = await startDevice(transport, (await signIn(transport, email)).tokens);
  sessions = [first.session, second.session];
  return { first, second, jobId, jobFields, memberId, network, readServer };
}

async function addPhoto({ writer }, jobId: string) {
  const remoteUrl = await writer.storeMedia(PNG_DATA_URI);
  await writer.createRecord('photo', { jobId, remoteUrl });
  return remoteUrl;
}

function waitUntilSynced(...devices) {
  return waitUntil(async () => {
    for (const device of devices) await device.actions.syncNow();
    return devices.every((device) => device.replica.outbox.changes.length === 0);
  });
}

/** Returns a function that restores today's database and files as the operator does. */
async function createBackup() {
  const directory = await mkdtemp(path.join(tmpdir(), 'jobslip-backup-'));
  const [dumpFile, mediaCopy] = ['database.dump', 'media'].map((name) =>
    path.join(directory, name),
  );
  await runCommand('pg_dump', ['--format=custom', `--file=${dumpFile}`, server.databaseUrl]);
  await cp(server.mediaDirectory, mediaCopy, { recursive: true });
  return async () => {
    await server.kill();
    await runCommand('pg_restore', ['--clean', `--dbname=${server.databaseUrl}`, dumpFile]);
    await rm(server.mediaDirectory, { recursive: true });
    await cp(mediaCopy, server.mediaDirectory, { recursive: true });
    await rm(directory, { recursive: true });
    await server.runPython('-m', 'jobslip.cli', 'mark-restored');
    await server.start();
  };
}

test('a photo taken offline survives a restart, uploads once and shows on a second phone', async () => {
  const { first, second, jobId, network } = await createPhones();
  first.ports.connectivity.setValue(false);
  const remoteUrl = await addPhoto(first, jobId);
  sessions.push((await first.restart()).session);

  first.ports.connectivity.setValue(true);
  await waitUntil(async () => (await second.reader.readJobRecords(jobId)).photo.length > 0);

  expect((await second.reader.readJobRecords(jobId)).photo).toMatchObject([{ remoteUrl }]);
  expect(await second.media.getDisplayUri(remoteUrl, 'thumbnail')).toMatch(/^data:image\//);
  expect(network.paths.filter((pathname) => pathname === '/photos')).toHaveLength(1);
});

test('45 minutes whose reply was lost are stored once', async () => {
  const { first, jobId, memberId, network, readServer } = await createPhones();
  await waitUntilSynced(first);
  network.paths.length = 0;
  network.lostReplyPath = '/sync/push';

  await first.writer.createRecord('timeEntry', { jobId, memberId, ...ENTRY_TIMES });
  await waitUntilSynced(first);

  expect(network.paths.filter((pathname) => pathname === '/sync/push')).toHaveLength(2);
  expect((await readServer()).timeEntry).toMatchObject([ENTRY_TIMES]);
});

test('after an older backup is restored, the phones bring newer work and files back', async () => {
  const { first, second, jobId, jobFields, memberId, readServer } = await createPhones();
  const restoreBackup = await createBackup();
  const newJobId = await first.writer.createRecord('job', jobFields);
  await first.writer.updateRecord('job', jobId, { issue: 'Leak' });
  await waitUntilSynced(first, second);
  await second.writer.createRecord('timeEntry', { jobId: newJobId, memberId, ...ENTRY_TIMES });
  await second.writer.updateRecord('job', jobId, { issue: 'Burst pipe' });
  const remoteUrl = await addPhoto(second, newJobId);
  await waitUntilSynced(second, first);
  for (const device of [first, second]) device.ports.connectivity.setValue(false);
  await second.writer.createRecord('note', { jobId: newJobId, text: 'Not sent before' });

  await restoreBackup();
  expect((await readServer()).job).toMatchObject([{ id: jobId, issue: null }]);
  // The second phone returns first, while the job of its records is still missing.
  second.ports.connectivity.setValue(true);
  await waitUntil(() => second.getSyncStatus().rejectedChangeCount === 3);
  first.ports.connectivity.setValue(true);
  await waitUntilSynced(first, second);
  await waitUntilSynced(first, second);

  const rows = await readServer();
  expect(rows).toMatchObject({
    timeEntry: [ENTRY_TIMES],
    photo: [{ remoteUrl }],
    note: [{ text: 'Not sent before' }],
  });
  for (const device of [first, second]) {
    expect(device.getRecord('job', jobId).issue).toBe('Burst pipe');
    expect(device.getRecord('job', newJobId).number).toBe(1002);
  }
  expect(await first.media.getDisplayUri(remoteUrl, 'full')).toMatch(/^data:image\//);
}, 180_000);
