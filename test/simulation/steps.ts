import assert from 'node:assert/strict';

import { ApiError, NetworkError } from '@/services/api/errors';
import { StorageError } from '@/services/storage/ScopedStorage';
import { listDependants } from '@/services/sync/OutboxChange';

import type { Ledger, WriteOutcome } from './Ledger';
import type { Random } from './Random';
import type { SimulatedDevice } from './SimulatedDevice';
import { drawWrites } from './userWrites';

const DAY_MS = 86_400_000;
const STEP_WEIGHTS = {
  saveRecords: 50,
  resolveRejection: 5,
  toggleConnection: 5,
  loseSignal: 2,
  removeFaults: 9,
  unreliableNetwork: 6,
  scheduleKill: 12,
  kill: 1,
  fillDisk: 2,
  shiftClock: 3,
  expireAccessToken: 3,
  expireRefreshToken: 1,
  dropSockets: 3,
  toggleForeground: 1,
  deliverLateRequests: 3,
};

interface StepContext {
  device: SimulatedDevice;
  random: Random;
  ledger: Ledger;
}

/** Runs `operation`, and rethrows an error that no injected fault explains. */
async function attemptOperation(device: SimulatedDevice, operation: () => Promise<unknown>) {
  try {
    await operation();
    return 'saved' as WriteOutcome;
  } catch (error) {
    if (device.isKilled) return 'unknown';
    const isRequestFailure = error instanceof NetworkError || error instanceof ApiError;
    if (error instanceof StorageError || isRequestFailure || device.status !== 'ready') {
      return 'failed';
    }
    throw error;
  }
}

async function saveRecords({ device, random, ledger }: StepContext) {
  const { writer, getRecord, replica } = device.app;
  let entries = [];
  const outcome = await attemptOperation(device, async () => {
    const writes = await drawWrites(device, random, ledger);
    const createdIds = writes.filter((write) => write.action === 'create').map(({ id }) => id);
    entries = writes.map(({ action, entity, id, ...write }) => {
      const [fields, previous] = [write['fields'] ?? {}, getRecord(entity, id) ?? {}];
      const jobId = fields.jobId ?? null;
      const isCreation = action === 'create';
      const wasUnsent = replica.outboxStore.getState().unsentRecordIds.has(id);
      return { isCreation, entity, id, jobId, fields, previous, wasUnsent, createdIds };
    });
    await writer.writeRecords(writes);
  });
  ledger.countEvent(`${outcome}Write`);
  ledger.entries.push(...entries.map((entry) => ({ ...entry, outcome, deviceName: device.name })));
}

/** Retries, edits or discards one change under Needs attention. */
async function resolveRejection({ device, random, ledger }: StepContext) {
  const { replica, actions, writer } = device.app;
  const { changes } = replica.outbox;
  const change = random.drawItem(changes.filter((each) => each.rejection));
  if (!change) return;
  const choice = random.drawItem(['retry', 'edit', 'discard']);
  ledger.countEvent(`${choice}Rejection`);
  if (choice === 'discard') {
    ledger.discardedChanges.push(change, ...listDependants([change], changes));
    await attemptOperation(device, () => actions.discardChange(change.changeId));
  } else if (choice === 'edit' && change.rejection.field === 'end') {
    const end = new Date(Date.parse(change.fields.start as string) + 60_000).toISOString();
    await attemptOperation(device, () => writer.updateRecord('timeEntry', change.id, { end }));
  } else {
    await attemptOperation(device, () => actions.retryChange(change.changeId));
  }
}

const STEPS: Record<keyof typeof STEP_WEIGHTS, (context: StepContext) => unknown> = {
  saveRecords,
  resolveRejection,
  toggleConnection: ({ device }) => device.setConnected(!device.ports.connectivity.getValue()),
  loseSignal: ({ device }) => (device.network.isDown = true),
  removeFaults: ({ device }) => device.removeFaults(),
  unreliableNetwork: ({ device }) => (device.network.faultProbability = 0.35),
  scheduleKill: ({ device, random }) => (device.remainingWriteCount = random.drawInteger(10)),
  kill: ({ device }) => device.kill(),
  fillDisk: ({ device }) => (device.isDiskFull = true),
  shiftClock: ({ device, random }) =>
    (device.ports.clock.offsetMs = random.drawItem([-DAY_MS, 0, DAY_MS])),
  expireAccessToken({ device }) {
    device.network.expiredTokens.add(device.session.api.tokens?.accessToken ?? 'none');
    device.network.dropSockets();
  },
  expireRefreshToken({ device }) {
    const { accessToken = 'none', refreshToken = 'none' } = device.session.api.tokens ?? {};
    device.network.expiredTokens.add(accessToken).add(refreshToken);
  },
  dropSockets: ({ device }) => device.network.dropSockets(),
  toggleForeground: ({ device: { ports } }) =>
    ports.foregroundState.setValue(!ports.foregroundState.getValue()),
  deliverLateRequests: ({ device }) => device.network.deliverLateRequests(),
};

/** Checks that a device which has just started, before any sync, shows all that was saved on it. */
async function assertOwnRecordsAreShown(device: SimulatedDevice, ledger: Ledger) {
  const { getRecord, reader } = device.app;
  for (const { deviceName, entity, id, jobId } of ledger.listSavedCreations()) {
    if (deviceName !== device.name) continue;
    if (jobId) await reader.readJobRecords(jobId);
    assert.ok(getRecord(entity, id), `${device.name} lost ${entity} ${id} in a restart`);
  }
}

/** Relaunches a killed app and signs an expired session in again, as its user would. */
export async function reviveDevice(device: SimulatedDevice, ledger: Ledger) {
  if (device.isKilled || device.status === 'loadFailed') {
    await device.launch();
    if (device.status === 'ready') {
      await attemptOperation(device, () => assertOwnRecordsAreShown(device, ledger));
    }
  }
  if (device.status === 'signedOut') {
    ledger.countEvent('signIn');
    await attemptOperation(device, () => device.signIn());
  }
}

export async function runStep(context: StepContext) {
  const { device, random, ledger } = context;
  await reviveDevice(device, ledger);
  const name = random.drawKey(STEP_WEIGHTS);
  const needsApp = name === 'saveRecords' || name === 'resolveRejection';
  if (needsApp && (device.status !== 'ready' || device.isKilled)) return;
  if (!needsApp) ledger.countEvent(name);
  await STEPS[name](context);
}
