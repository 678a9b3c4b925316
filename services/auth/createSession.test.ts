import { randomUUID } from 'node:crypto';

import { createWorkspace } from '@/services/api/generated/sdk.gen';
import { createFakePorts } from '@/test/createFakePorts';
import { PNG_DATA_URI } from '@/test/createMemoryFileStores';
import { createTestSession, describeDevice } from '@/test/createTestSession';
import { buildMember, JOB_ID, MEMBER_ID } from '@/test/factories';
import { MemoryServer } from '@/test/server/MemoryServer';
import { flushPromises } from '@/test/waitUntil';

import { createSession } from './createSession';

const getStatus = ({ session }) => session.store.getState().status;

async function startWithoutWorkspace() {
  const server = new MemoryServer();
  const session = createSession(createFakePorts(server));
  await session.start();
  await session.startSession(server.issueTokens(randomUUID()));
  const body = { name: 'Harbour Plumbing', currency: 'USD' };
  return {
    server,
    session,
    addWorkspace: () => createWorkspace({ client: session.api.client, body }),
  };
}

/** Returns a device that is offline with one unsent edit. */
async function startWithUnsentEdit() {
  const device = await createTestSession({ hasJob: true });
  device.ports.connectivity.setValue(false);
  await device.writer.updateRecord('job', JOB_ID, { issue: 'Leak' });
  return device;
}

async function expireSession(device) {
  device.server.switches.isUnauthorized = true;
  device.ports.connectivity.setValue(true);
  await flushPromises();
  device.server.switches.isUnauthorized = false;
}

test('a stored session is ready without any request', async () => {
  const device = await createTestSession({ hasJob: true });
  device.server.switches.isOffline = true;

  const restarted = await device.restart();

  expect(getStatus(restarted)).toBe('ready');
  expect(restarted.getRecord('job', JOB_ID).number).toBe(1);
});

test('a logo saved before the first sync of a new workspace reaches the server', async () => {
  const { server, session, addWorkspace } = await startWithoutWorkspace();
  expect(getStatus({ session })).toBe('noWorkspace');
  const { id } = (await addWorkspace()).data;

  await session.reloadAccount();
  const writer = session.getRecordWriter();
  const logoUrl = await writer.storeMedia(PNG_DATA_URI);
  await writer.updateRecord('workspace', id, { logoUrl });
  await flushPromises();

  expect(getStatus({ session })).toBe('ready');
  expect(server.workspaces.get(id).findRecord(id).logoUrl).toBe(logoUrl);
});

test('a slow reply from before the workspace existed is ignored', async () => {
  const { server, session, addWorkspace } = await startWithoutWorkspace();
  const getAccount = server.routes['GET /me'];
  let sendReply;
  server.routes['GET /me'] = (request) => {
    server.routes['GET /me'] = getAccount;
    const account = getAccount(request);
    return new Promise((resolve) => (sendReply = () => resolve(account)));
  };
  const slowReload = session.reloadAccount();
  await flushPromises();
  await addWorkspace();
  await session.reloadAccount();

  sendReply();
  await slowReload;
  await flushPromises();

  expect(getStatus({ session })).toBe('ready');
});

test('the outbox survives an expired session and resumes when the same user returns', async () => {
  const device = await startWithUnsentEdit();
  await expireSession(device);
  expect(device.session.store.getState()).toMatchObject({
    status: 'signedOut',
    hasSessionExpired: true,
  });

  await device.session.startSession(device.server.issueTokens(device.userId));
  await flushPromises();

  expect(device.serverWorkspace.findRecord(JOB_ID).issue).toBe('Leak');
});

test("another user neither sends nor erases the previous user's outbox", async () => {
  const device = await startWithUnsentEdit();
  const { session, server, serverWorkspace } = device;
  await expireSession(device);

  await session.startSession(server.issueTokens(randomUUID()));
  await session.signOut();
  expect(serverWorkspace.findRecord(JOB_ID).issue).toBeNull();

  await session.startSession(server.issueTokens(device.userId));
  await flushPromises();
  expect(serverWorkspace.findRecord(JOB_ID).issue).toBe('Leak');
});

test('signing out offline erases the tokens, the records, the outbox and the files', async () => {
  const { session, ports, writer, server, userId } = await startWithUnsentEdit();
  const mediaId = (await writer.storeMedia(PNG_DATA_URI)).split('/').pop();
  server.switches.isOffline = true;

  await session.signOut();

  expect(getStatus({ session })).toBe('signedOut');
  expect([...ports.storage.values.keys()]).toEqual([]);
  expect(await ports.tokenStore.readTokens()).toBeNull();
  expect(await ports.openFileStore(userId).hasFile(mediaId)).toBe(false);
});

test('a removed member keeps unsent changes readable, also after a restart', async () => {
  const device = await startWithUnsentEdit();
  device.server.switches.isForbidden = true;
  await device.actions.syncNow();
  await flushPromises();
  device.server.switches.isOffline = true;

  const restarted = await device.restart();

  expect(getStatus(restarted)).toBe('membershipEnded');
  expect(restarted.replica.outboxStore.getState().changes).toMatchObject([
    { fields: { issue: 'Leak' } },
  ]);
});

test('the unsent changes of a removed member are sent after a reactivation', async () => {
  const device = await startWithUnsentEdit();
  device.serverWorkspace.saveRecord('member', { id: MEMBER_ID, active: false });
  device.ports.connectivity.setValue(true);
  await flushPromises();
  expect(getStatus(device)).toBe('membershipEnded');

  device.serverWorkspace.saveRecord('member', { id: MEMBER_ID, active: true });
  await device.session.reloadAccount();
  await flushPromises();

  expect(device.serverWorkspace.findRecord(JOB_ID).issue).toBe('Leak');
});

test("a teammate who signs in on the same device does not see the previous user's outbox", async () => {
  const device = await startWithUnsentEdit();
  const { session, ports, server, serverWorkspace } = device;
  const teammate = buildMember({ userId: randomUUID() });
  serverWorkspace.saveRecord('member', teammate);
  await expireSession(device);

  await session.startSession(server.issueTokens(teammate.userId));
  await flushPromises();

  expect(describeDevice(session, ports).getRecord('job', JOB_ID).issue).toBeNull();
});

test('a member who was removed while signed out is told at the next sign-in', async () => {
  const device = await startWithUnsentEdit();
  await expireSession(device);
  device.serverWorkspace.saveRecord('member', { id: MEMBER_ID, active: false });

  await device.session.startSession(device.server.issueTokens(device.userId));

  expect(getStatus(device)).toBe('membershipEnded');
});

test('erasing an ended membership leaves only the account', async () => {
  const device = await startWithUnsentEdit();
  device.server.switches.isForbidden = true;
  await device.actions.syncNow();
  await flushPromises();

  await device.session.eraseWorkspace();

  expect(getStatus(device)).toBe('noWorkspace');
  expect([...device.ports.storage.values.keys()]).toEqual(['jobslip/v1/account']);
});

test('unreadable storage gives loadFailed, and a restart recovers the outbox', async () => {
  const device = await startWithUnsentEdit();
  await device.session.stop();
  jest.spyOn(device.ports.storage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
  const session = createSession(device.ports);
  await session.start();
  expect(getStatus({ session })).toBe('loadFailed');

  await session.restart();

  expect(getStatus({ session })).toBe('ready');
  expect(session.store.getState().workspace.replica.outbox.changes).toHaveLength(1);
});
