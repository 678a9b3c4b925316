import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import { FREE_JOB_LIMIT } from '@/models/jobLimit';
import { pullChanges } from '@/services/api/generated/sdk.gen';
import { isRetryDue } from '@/services/sync/OutboxChange';

import { createMember, createNetworkTransport, createOwner } from '../server/accounts';
import { setPlan } from '../server/database';
import type { TestServer } from '../startServer';
import * as assertions from './assertions';
import { Ledger } from './Ledger';
import { Random } from './Random';
import { SimulatedDevice } from './SimulatedDevice';
import { reviveDevice, runStep } from './steps';

const STEP_COUNT = 90;
/** Starting the server takes longer than several seeds, so only every twentieth restarts it. */
const RESTART_SEED_INTERVAL = 20;
const DRAIN_TIMEOUT_MS = 60_000;

async function createInitialRecords(device: SimulatedDevice, jobCount: number) {
  const { writer, actions, replica } = device.app;
  await actions.syncNow();
  const [statusId] = replica.view.store.getState().records.status.keys();
  await writer.createRecord('vehicle', { name: 'Transit', odometerUnit: 'km' });
  const customerId = await writer.createRecord('customer', { name: 'Alder Street Bakery' });
  for (let index = 0; index < jobCount; index++) {
    await writer.createRecord('job', { customerId, statusId });
  }
  await actions.syncNow();
}

async function createTeam(server: TestServer, seed: number, ledger: Ledger) {
  const transport = createNetworkTransport(server.url);
  const owner = await createOwner(transport);
  await setPlan(server, owner.workspaceId, 'pro');
  const members = await Promise.all([0, 1].map(() => createMember(transport, owner)));
  // A lapsed plan keeps its members and refuses the eleventh job.
  const isFreePlan = seed % 3 === 0;
  if (isFreePlan) await setPlan(server, owner.workspaceId, 'free');

  const devices = [owner, owner, members[0], members[0], members[1]].map(({ email }, index) => {
    const name = `device-${index}`;
    return new SimulatedDevice(
      name,
      email,
      transport,
      new Random(`${seed}/${name}`),
      ledger.countEvent,
    );
  });
  await Promise.all(
    devices.map(async (device) => {
      await device.launch();
      await device.signIn();
    }),
  );
  await createInitialRecords(devices[0], isFreePlan ? FREE_JOB_LIMIT - 1 : 1);
  await Promise.all(devices.map((device) => device.app.actions.syncNow()));

  const query = { workspaceId: owner.workspaceId, since: 0 };
  const readServer = async () => (await pullChanges({ client: owner.client, query })).data;
  return { devices, readServer };
}

async function runSteps(
  server: TestServer,
  seed: number,
  devices: SimulatedDevice[],
  ledger: Ledger,
) {
  const random = new Random(String(seed));
  const restartIndex = seed % RESTART_SEED_INTERVAL === 0 ? 20 + random.drawInteger(50) : Infinity;
  for (let index = 0; index < STEP_COUNT; index++) {
    if (index === restartIndex) {
      ledger.countEvent('serverRestart');
      await server.kill();
    }
    if (index === restartIndex + 15) await server.start();
    await runStep({ device: random.drawItem(devices), random, ledger });
    const elapsedMs = random.drawInteger(1500);
    for (const device of devices) device.ports.clock.advance(elapsedMs);
    // Requests stay in flight across steps. Now and then one device finishes its sync.
    const device = random.drawItem(devices);
    if (random.drawBoolean(0.1)) await device.waitUntilIdle();
    else await sleep(random.drawInteger(3));
  }
}

function describeLag({ name, status, session }: SimulatedDevice) {
  const { checkpoint, outbox } = session.store.getState().workspace?.replica ?? {};
  return JSON.stringify({ name, status, ...checkpoint?.values, changes: outbox?.changes });
}

/** Removes the faults and lets the engines' own timers, with no help from a user, finish the work. */
async function waitUntilDrained(devices: SimulatedDevice[], ledger: Ledger, readServer) {
  for (const device of devices) device.removeFaults();
  await Promise.all(devices.map((device) => device.network.deliverLateRequests()));
  const deadline = Date.now() + DRAIN_TIMEOUT_MS;
  for (;;) {
    for (const device of devices) await reviveDevice(device, ledger);
    await Promise.all(devices.map((device) => device.waitUntilIdle()));
    const page = await readServer();
    const lagging = devices.filter((device) => {
      if (device.status !== 'ready') return true;
      const { replica, getSyncStatus } = device.app;
      return (
        getSyncStatus().isSyncing ||
        replica.checkpoint.values.cursor !== page.latestVersion ||
        replica.outbox.changes.length > assertions.listAttentionChanges(device).length ||
        replica.outbox.changes.some((change) => isRetryDue(change, page.latestVersion))
      );
    });
    if (lagging.length === 0) return page;
    assert.ok(Date.now() < deadline, `Did not drain: ${lagging.map(describeLag).join('\n')}`);
    for (const device of lagging) device.ports.clock.advance(16_000);
    await sleep(10);
  }
}

async function discardRejectedChanges(device: SimulatedDevice, ledger: Ledger) {
  for (const change of assertions.listAttentionChanges(device)) {
    ledger.discardedChanges.push(change);
    await device.app.actions.discardChange(change.changeId);
  }
}

/** Runs one scenario in a new workspace. Throws if a guarantee is broken. Returns its event counts. */
export async function runSeed(server: TestServer, seed: number) {
  const ledger = new Ledger();
  const { devices, readServer } = await createTeam(server, seed, ledger);
  try {
    const initialPage = await readServer();
    await runSteps(server, seed, devices, ledger);
    const page = await waitUntilDrained(devices, ledger, readServer);

    const attentionChanges = devices.flatMap(assertions.listAttentionChanges);
    assertions.assertJobNumbersAreGapless(page);
    assertions.assertRejectionsAreJustified(attentionChanges, page);
    assertions.assertRecordsExistOnce(ledger, attentionChanges, page, initialPage);
    assertions.assertEditsSurvive(ledger, attentionChanges, page);
    for (const device of devices) {
      // Without a connection, what the device shows after a launch comes from its storage alone.
      device.ports.connectivity.setValue(false);
      await discardRejectedChanges(device, ledger);
      await assertions.assertDeviceEqualsServer(device, page);
      device.kill();
      await reviveDevice(device, ledger);
      await assertions.assertDeviceEqualsServer(device, page);
      assertions.assertNoUnexpectedErrors(device);
    }
    return ledger.eventCounts;
  } finally {
    await Promise.all(devices.map((device) => device.session.stop()));
  }
}
