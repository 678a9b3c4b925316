import { createTestSession } from '@/test/createTestSession';
import { JOB_ID } from '@/test/factories';
import { refuse } from '@/test/server/MemoryWorkspace';
import { flushPromises } from '@/test/waitUntil';

const PULL = 'GET /sync/pull';

async function startIdle() {
  const device = await createTestSession({ hasJob: true });
  await flushPromises();
  device.server.requests.length = 0;
  const advance = async (durationMs: number) => {
    device.ports.clock.advance(durationMs);
    await flushPromises();
  };
  return { ...device, advance };
}

/** Makes the socket miss the frame of one edit. */
function editSilently({ server, serverWorkspace }, issue: string) {
  server.switches.isOffline = true;
  serverWorkspace.saveRecord('job', { id: JOB_ID, issue });
  server.switches.isOffline = false;
}

test('a frame that continues the cursor is applied without a pull', async () => {
  const device = await startIdle();

  device.serverWorkspace.saveRecord('job', { id: JOB_ID, issue: 'Leak' });
  await flushPromises();

  expect(device.getRecord('job', JOB_ID).issue).toBe('Leak');
  expect(device.server.countRequests(PULL)).toBe(0);
});

test('a frame after a missed frame triggers a pull', async () => {
  const device = await startIdle();
  editSilently(device, 'Leak');

  device.serverWorkspace.saveRecord('customer', { id: device.getRecord('job', JOB_ID).customerId });
  await flushPromises();

  expect(device.getRecord('job', JOB_ID).issue).toBe('Leak');
});

test('heartbeats write nothing to storage', async () => {
  const { serverWorkspace, ports } = await startIdle();
  ports.storage.beforeWrite = jest.fn();

  for (const sendFrame of serverWorkspace.listeners) sendFrame();
  await flushPromises();

  expect(ports.storage.beforeWrite).not.toHaveBeenCalled();
});

test('after 15 s of silence the device pulls and reopens the socket', async () => {
  const device = await startIdle();
  const openSocket = jest.spyOn(device.ports, 'openSocket');
  editSilently(device, 'Leak');

  await device.advance(15_000);
  await device.advance(1000);

  expect(device.getRecord('job', JOB_ID).issue).toBe('Leak');
  expect(openSocket).toHaveBeenCalledTimes(1);
});

test('while no socket opens the device polls every 15 s', async () => {
  const device = await startIdle();
  device.ports.openSocket = () => ({ send: jest.fn(), close: jest.fn() });
  await device.advance(15_000);

  await device.advance(14_999);
  expect(device.server.countRequests(PULL)).toBe(1);
  await device.advance(1);
  expect(device.server.countRequests(PULL)).toBe(2);
});

test('the socket is closed in the background, and the foreground catches up', async () => {
  const device = await startIdle();
  device.ports.foregroundState.setValue(false);
  await flushPromises();
  expect(device.serverWorkspace.listeners.size).toBe(0);
  device.serverWorkspace.saveRecord('job', { id: JOB_ID, issue: 'Leak' });

  device.ports.foregroundState.setValue(true);
  await flushPromises();

  expect(device.getRecord('job', JOB_ID).issue).toBe('Leak');
});

test.each([
  [429, 'rate_limited'],
  [503, 'service_unavailable'],
] as const)('status %i is retried after 2, 4, 8 and then every 15 s', async (status, errorCode) => {
  const { server, writer, ports, advance } = await startIdle();
  ports.foregroundState.setValue(false);
  await flushPromises();
  server.routes['POST /sync/push'] = () => refuse(status, errorCode);
  await writer.updateRecord('job', JOB_ID, { issue: 'Leak' });
  await flushPromises();

  for (const [index, delayMs] of [2000, 4000, 8000, 15_000, 15_000].entries()) {
    await advance(delayMs - 1);
    expect(server.countRequests('POST /sync/push')).toBe(index + 1);
    await advance(1);
  }
});

test('a request that times out shows the device as offline until one succeeds', async () => {
  const { server, writer, getSyncStatus, advance } = await startIdle();
  server.switches.delayMs = 15_000;
  await writer.updateRecord('job', JOB_ID, { issue: 'Leak' });
  await flushPromises();
  expect(getSyncStatus()).toMatchObject({ isOnline: false, pendingChangeCount: 1 });

  server.switches.delayMs = 0;
  await advance(2000);

  expect(getSyncStatus()).toMatchObject({ isOnline: true, pendingChangeCount: 0 });
});

test('a device without a connection sends nothing until it reconnects', async () => {
  const { server, writer, ports, advance, serverWorkspace } = await startIdle();
  ports.connectivity.setValue(false);
  await writer.updateRecord('job', JOB_ID, { issue: 'Leak' });
  await advance(60_000);
  expect(server.requests).toEqual([]);

  ports.connectivity.setValue(true);
  await flushPromises();

  expect(serverWorkspace.findRecord(JOB_ID).issue).toBe('Leak');
});
