import { toMediaId } from '@/models/mediaAddress';
import { PNG_DATA_URI } from '@/test/createMemoryFileStores';
import { createTestSession } from '@/test/createTestSession';
import { JOB_ID, WORKSPACE_ID } from '@/test/factories';
import { refuse } from '@/test/server/MemoryWorkspace';
import { flushPromises } from '@/test/waitUntil';

import { RETENTION_MS } from './MediaCache';

const UPLOAD = 'POST /photos';
const RETRY_DELAYS_MS = [2000, 4000, 8000, 16_000, 32_000, 60_000];
const SIGNED_AT = '2027-01-04T12:00:00.000Z';

async function addPhoto({ writer }) {
  const remoteUrl = await writer.storeMedia(PNG_DATA_URI);
  await writer.createRecord('photo', { jobId: JOB_ID, remoteUrl });
  await flushPromises();
  return remoteUrl;
}

function getUploadState({ replica }, address: string) {
  return replica.outboxStore.getState().uploadStates.get(address);
}

async function startWithFailingUploads() {
  const device = await createTestSession({ hasJob: true });
  const handleUpload = device.server.routes[UPLOAD];
  device.server.routes[UPLOAD] = () => refuse(500, 'internal_error');
  const exhaustRetries = async () => {
    for (const delayMs of RETRY_DELAYS_MS) {
      device.ports.clock.advance(delayMs);
      await flushPromises();
    }
  };
  const repairUploads = () => (device.server.routes[UPLOAD] = handleUpload);
  return { ...device, exhaustRetries, repairUploads };
}

test('a photo waits for its upload while later changes pass it', async () => {
  const device = await startWithFailingUploads();
  await addPhoto(device);

  await device.writer.createRecord('note', { jobId: JOB_ID, text: 'Call first' });
  await flushPromises();

  expect(device.serverWorkspace.listRecords('note')).toHaveLength(1);
  expect(device.serverWorkspace.listRecords('photo')).toHaveLength(0);
  expect(device.getSyncStatus()).toMatchObject({ pendingChangeCount: 1, rejectedChangeCount: 0 });
});

test('an upload is retried after 2, 4, 8, 16, 32 and 60 s, and then fails', async () => {
  const device = await startWithFailingUploads();
  const address = await addPhoto(device);

  for (const [index, delayMs] of RETRY_DELAYS_MS.entries()) {
    device.ports.clock.advance(delayMs - 1);
    await flushPromises();
    expect(device.server.countRequests(UPLOAD)).toBe(index + 1);
    expect(getUploadState(device, address)).toBe('pending');
    device.ports.clock.advance(1);
    await flushPromises();
  }

  expect(getUploadState(device, address)).toBe('failed');
});

test.each([
  ['a retry by the user', (device, address) => device.actions.retryUpload(address)],
  ['a reconnect', ({ ports }) => [false, true].forEach(ports.connectivity.setValue)],
  ['a return to the app', ({ ports }) => [false, true].forEach(ports.foregroundState.setValue)],
])('a failed upload starts again on %s', async (_, trigger) => {
  const device = await startWithFailingUploads();
  const address = await addPhoto(device);
  await device.exhaustRetries();
  device.repairUploads();

  trigger(device, address);
  await flushPromises();

  expect(device.serverWorkspace.listRecords('photo')).toMatchObject([{ remoteUrl: address }]);
});

test('time offline uses no retries', async () => {
  const device = await startWithFailingUploads();
  device.ports.connectivity.setValue(false);
  const address = await addPhoto(device);

  await device.exhaustRetries();

  expect(getUploadState(device, address)).toBe('pending');
  expect(device.server.countRequests(UPLOAD)).toBe(0);
});

test('an image that the server refuses needs attention and is not sent again', async () => {
  const device = await createTestSession({ hasJob: true });
  device.server.routes[UPLOAD] = () => refuse(422, 'invalid_image');
  await addPhoto(device);

  await device.actions.syncNow();

  expect(device.replica.outbox.changes).toMatchObject([
    { rejection: { errorCode: 'invalid_image' } },
  ]);
  expect(device.server.countRequests(UPLOAD)).toBe(1);
});

test('removing a signature does not overtake the signature that waits for its upload', async () => {
  const device = await startWithFailingUploads();
  // The server clamps both timestamps, so that only their order of arrival decides.
  device.ports.clock.offsetMs = 86_400_000;
  device.ports.connectivity.setValue(false);
  const signatureUrl = await device.writer.storeMedia(PNG_DATA_URI);
  await device.writer.updateRecord('job', JOB_ID, { signatureUrl, signedAt: SIGNED_AT });
  await device.writer.updateRecord('job', JOB_ID, { signatureUrl: null, signedAt: null });
  device.ports.connectivity.setValue(true);
  await flushPromises();

  device.repairUploads();
  await device.actions.syncNow();
  await flushPromises();

  expect(device.getSyncStatus().pendingChangeCount).toBe(0);
  expect(device.serverWorkspace.findRecord(JOB_ID).signatureUrl).toBeNull();
});

test('another device caches the logo and a signature, so that it prints them offline', async () => {
  const { writer, server, addDevice } = await createTestSession({ hasJob: true });
  const other = await addDevice();
  const [logoUrl, signatureUrl] = await Promise.all(
    [0, 1].map(() => writer.storeMedia(PNG_DATA_URI)),
  );
  await writer.updateRecord('workspace', WORKSPACE_ID, { logoUrl });
  await writer.updateRecord('job', JOB_ID, { signatureUrl, signedAt: SIGNED_AT });
  await flushPromises();

  server.switches.isOffline = true;

  expect(await other.reader.readMediaDataUri(logoUrl)).toBe(PNG_DATA_URI);
  expect(await other.reader.readMediaDataUri(signatureUrl)).toBe(PNG_DATA_URI);
});

test('a thumbnail is downloaded once, also when the access token has expired', async () => {
  const device = await createTestSession({ hasJob: true });
  const address = await addPhoto(device);
  const { media } = await device.addDevice();
  device.server.expireAccessTokens();

  expect(await media.getDisplayUri(address, 'thumbnail')).toBe(PNG_DATA_URI);

  device.server.switches.isOffline = true;
  expect(await media.getDisplayUri(address, 'thumbnail')).toBe(PNG_DATA_URI);
});

test('after 30 days a sent photo and its history leave the phone, and a signature stays', async () => {
  const device = await createTestSession({ hasJob: true });
  const photoUrl = await addPhoto(device);
  const signatureUrl = await device.writer.storeMedia(PNG_DATA_URI);
  await device.writer.updateRecord('job', JOB_ID, { signatureUrl, signedAt: SIGNED_AT });
  await flushPromises();
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + RETENTION_MS + 1000);
  await device.actions.syncNow();

  await device.restart();
  await flushPromises();
  now.mockRestore();

  const files = device.ports.openFileStore(device.userId);
  expect(await files.hasFile(toMediaId(photoUrl))).toBe(false);
  expect(await files.hasFile(toMediaId(signatureUrl))).toBe(true);
  expect([...device.ports.storage.values.keys()].join()).not.toContain('history/');
});
