import { randomUUID } from 'node:crypto';

import * as sdk from '@/services/api/generated/sdk.gen';
import { predictRecord } from '@/services/sync/overlay';

import type { Transport } from '../createFakePorts';
import { startServer, type TestServer } from '../startServer';
import { waitUntil } from '../waitUntil';
import { createNetworkTransport, createOwner } from './accounts';
import { MemoryServer } from './MemoryServer';

const DAY_MS = 86_400_000;
const DELETED_AT = '2027-01-04T09:00:00.000Z';
let realServer: TestServer;

beforeAll(async () => {
  realServer = await startServer();
}, 120_000);

afterAll(() => realServer.destroy());

function buildChange(entity, fields, id: string = randomUUID(), updatedAt = Date.now()) {
  return { changeId: randomUUID(), entity, id, fields, updatedAt };
}

/** Returns a new free workspace with one customer and one job. */
async function createCompany(transport: Transport) {
  const owner = await createOwner(transport);
  const { client, workspaceId } = owner;
  const pull = async (since = 0) =>
    (await sdk.pullChanges({ client, query: { workspaceId, since } })).data;
  const push = async (...changes) =>
    (await sdk.pushChanges({ client, body: { workspaceId, changes } })).data;
  const customer = buildChange('customer', { name: 'Alder Street Bakery' });
  const jobFields = { customerId: customer.id, statusId: (await pull()).changes.status[0].id };
  const job = buildChange('job', jobFields, randomUUID(), Date.now() - DAY_MS);
  await push(customer, job);
  const editJob = (fields, updatedAt?: number) => buildChange('job', fields, job.id, updatedAt);
  const readJob = async () => (await pull()).changes.job[0];
  return { ...owner, pull, push, job, jobFields, editJob, readJob };
}

describe.each([
  ['the in-memory server', (): Transport => new MemoryServer()],
  ['the real server', () => createNetworkTransport(realServer.url)],
])('%s', (_, createTransport) => {
  let transport: Transport;
  let company: Awaited<ReturnType<typeof createCompany>>;

  beforeEach(async () => {
    transport = createTransport();
    company = await createCompany(transport);
  });

  test('stores each created record as the phone predicts it', async () => {
    const { job, memberId, push, pull } = company;
    const [jobId, start] = [job.id, '2027-01-04T09:00:00.000Z'];
    const vehicle = buildChange('vehicle', { name: 'Transit', odometerUnit: 'km' });
    const tripFields = { vehicleId: vehicle.id, startOdometer: '1200', unit: 'km', startAt: start };
    const changes = [
      vehicle,
      buildChange('status', { name: 'Quoted', order: 1 }),
      buildChange('task', { jobId, title: 'Drain', order: 1 }),
      buildChange('materialLine', { jobId, name: 'Pipe', quantity: '3', unitPrice: '12.50' }),
      buildChange('timeEntry', { jobId, memberId, date: '2027-01-04', start }),
      buildChange('trip', { jobId, memberId, ...tripFields }),
      buildChange('note', { jobId, text: 'Call first' }),
    ];
    await push(...changes);

    const page = await pull();
    for (const change of [job, ...changes]) {
      const record = page.changes[change.entity].find(({ id }) => id === change.id);
      const { version, updatedAt, number } = record;
      expect(record).toEqual({ ...predictRecord(change, company), version, updatedAt, number });
    }
  });

  test('answers a repeated change with the same job number and writes nothing', async () => {
    const { cursor } = await company.pull();

    const response = await company.push(company.job);

    expect(response).toMatchObject({ version: cursor, jobNumbers: { [company.job.id]: 1 } });
    expect(response.results).toMatchObject([{ statusCode: 200 }]);
  });

  test('keeps the latest value of each field, whatever the order of arrival', async () => {
    const { push, editJob, readJob } = company;

    await push(editJob({ issue: 'Newer' }, Date.now() - 1000));
    await push(editJob({ issue: 'Older', notes: 'Kept' }, Date.now() - 2000));

    expect(await readJob()).toMatchObject({ issue: 'Newer', notes: 'Kept' });
  });

  test('clamps a timestamp in the future', async () => {
    const { push, editJob, readJob } = company;
    const { serverTime } = await push(editJob({ issue: 'Fast clock' }, Date.now() + DAY_MS));

    await push(editJob({ issue: 'Later edit' }, serverTime));

    expect((await readJob()).issue).toBe('Later edit');
  });

  test('returns only the rows after the cursor, deleted ones included', async () => {
    const { cursor } = await company.pull();
    const { version } = await company.push(company.editJob({ deletedAt: DELETED_AT }));

    const page = await company.pull(cursor);

    expect(Object.keys(page.changes)).toEqual(['job']);
    expect(page.changes.job).toMatchObject([{ deletedAt: DELETED_AT, version }]);
    expect(page).toMatchObject({ cursor: version, latestVersion: version, hasMore: false });
  });

  test('gives each change of a batch its own result', async () => {
    const { job, jobFields, push, editJob } = company;

    const { results } = await push(
      buildChange('note', { jobId: job.id, text: 'a\0b' }),
      buildChange('task', { jobId: randomUUID(), title: 'Drain', order: 1 }),
      buildChange('task', { done: true }),
      buildChange('photo', { jobId: job.id, remoteUrl: `/photos/${randomUUID()}` }),
      buildChange('status', { deletedAt: DELETED_AT }, jobFields.statusId),
      buildChange('member', { name: 'Maya Lind' }),
      editJob({ number: 7 }),
      editJob({ issue: 'Leak' }),
    );

    expect(results).toMatchObject([
      { statusCode: 422, errorCode: 'validation_failed', field: 'text' },
      { statusCode: 404, errorCode: 'reference_not_found', field: 'jobId' },
      { statusCode: 404, errorCode: 'record_not_found' },
      { statusCode: 404, errorCode: 'media_not_found' },
      { statusCode: 409, errorCode: 'status_in_use' },
      { statusCode: 403, errorCode: 'seat_limit_reached' },
      { statusCode: 422, errorCode: 'field_not_writable', field: 'number' },
      { statusCode: 200 },
    ]);
  });

  test('refuses the eleventh free job, and accepts the same change after a deletion', async () => {
    const { jobFields, push, editJob } = company;
    const jobs = Array.from({ length: 10 }, () => buildChange('job', jobFields));
    expect((await push(...jobs)).results[9].errorCode).toBe('job_limit_reached');

    const { jobNumbers } = await push(editJob({ deletedAt: DELETED_AT }), jobs[9]);

    expect(jobNumbers[jobs[9].id]).toBe(11);
  });

  test.each([
    [403, 'membership_ended', () => ({ workspaceId: randomUUID() })],
    [409, 'restore_generation_changed', () => ({ restoreGeneration: 5 })],
    [422, 'validation_failed', () => ({ changes: Array(501).fill(company.job) })],
  ])('refuses a whole push with %i %s', async (statusCode, errorCode, getOverrides) => {
    const { client, workspaceId, editJob, readJob } = company;
    const body = { workspaceId, changes: [editJob({ issue: 'Leak' })], ...getOverrides() };

    await expect(sdk.pushChanges({ client, body })).rejects.toMatchObject({ statusCode, errorCode });

    expect((await readJob()).issue).toBeNull();
  });

  test('exchanges a refresh token when the access token is invalid', async () => {
    await company.api.setTokens({ ...company.tokens, accessToken: 'expired' });

    expect((await company.readJob()).number).toBe(1);
  });

  function subscribe(accessToken: string) {
    const events = { frames: [], closeCode: null };
    const socket = transport.openSocket(`${transport.apiUrl.replace('http', 'ws')}/sync/stream`, {
      onOpen: () => socket.send(JSON.stringify({ accessToken, workspaceId: company.workspaceId })),
      onMessage: (text) => events.frames.push(JSON.parse(text)),
      onClose: (code) => (events.closeCode = code),
    });
    return { socket, events };
  }

  test('acknowledges a subscription and streams the rows that continue its cursor', async () => {
    const { socket, events } = subscribe(company.tokens.accessToken);
    await waitUntil(() => events.frames.length > 0);

    const { version } = await company.push(company.editJob({ issue: 'Leak' }));
    await waitUntil(() => events.frames.at(-1).cursor === version);
    socket.close();

    expect(events.frames[0].changes).toEqual({});
    expect(events.frames.find((frame) => frame.cursor === version)).toMatchObject({
      since: events.frames[0].cursor,
      changes: { job: [{ issue: 'Leak' }] },
    });
  });

  test('closes a socket with an invalid token with code 4401', async () => {
    const { events } = subscribe('expired');

    await waitUntil(() => events.closeCode);

    expect(events).toEqual({ frames: [], closeCode: 4401 });
  });
});
