import { createTestSession } from '@/test/createTestSession';
import { buildJob, CUSTOMER_ID, JOB_ID, MEMBER_ID, STATUS_ID } from '@/test/factories';
import { flushPromises } from '@/test/waitUntil';

import { listUnsentChanges } from './listUnsentChanges';

const START = '2027-01-04T09:00:00.000Z';
const END = '2027-01-04T10:00:00.000Z';
const INVALID_ENTRY = {
  jobId: JOB_ID,
  memberId: MEMBER_ID,
  date: '2027-01-04',
  start: START,
  end: '2027-01-04T08:00:00.000Z',
};

function listChanges({ replica }) {
  return listUnsentChanges(replica.outboxStore.getState().changes, replica.view.store.getState());
}

/** Returns a free workspace on whose phone an eleventh job with one task was refused. */
async function createEleventhJob() {
  const jobs = Array.from({ length: 9 }, (_, index) => buildJob({ number: index + 2 }));
  const device = await createTestSession({ plan: 'free', hasJob: true, records: { job: jobs } });
  const onLimit = jest.fn();
  device.engine.limitListeners.add(onLimit);
  device.ports.connectivity.setValue(false);
  const { writer } = device;
  const jobId = await writer.createRecord('job', { customerId: CUSTOMER_ID, statusId: STATUS_ID });
  const taskId = await writer.createRecord('task', { jobId, title: 'Drain', order: 1 });
  await writer.createRecord('note', { jobId: JOB_ID, text: 'Unrelated' });
  device.ports.connectivity.setValue(true);
  await flushPromises();
  return { ...device, jobId, taskId, onLimit };
}

test('the eleventh free job waits with its task while other changes sync', async () => {
  const device = await createEleventhJob();

  expect(device.getRecord('job', device.jobId).number).toBeNull();
  expect(listChanges(device).rejectedChanges).toMatchObject([
    { rejection: { errorCode: 'job_limit_reached' }, dependants: [{ id: device.taskId }] },
  ]);
  expect(device.serverWorkspace.listRecords('note')).toHaveLength(1);
});

test('the waiting job and its task go through once another device frees a slot', async () => {
  const device = await createEleventhJob();

  device.serverWorkspace.saveRecord('job', { id: JOB_ID, deletedAt: END });
  await flushPromises();

  expect(device.getRecord('job', device.jobId).number).toBe(11);
  expect(device.serverWorkspace.listRecords('task')).toMatchObject([{ id: device.taskId }]);
  expect(device.getSyncStatus().pendingChangeCount).toBe(0);
});

test('the limit is signalled once, although the job is edited and retried', async () => {
  const device = await createEleventhJob();

  await device.writer.updateRecord('job', device.jobId, { issue: 'Leak' });
  device.serverWorkspace.saveRecord('job', { id: JOB_ID, issue: 'Other edit' });
  await flushPromises();

  expect(device.onLimit.mock.calls).toEqual([['job_limit_reached']]);
});

test('discarding a rejected creation removes its dependants, also from storage', async () => {
  const device = await createEleventhJob();

  await device.actions.discardChange(listChanges(device).rejectedChanges[0].changeId);

  expect(device.getRecord('job', device.jobId)).toBeUndefined();
  expect(device.getRecord('task', device.taskId)).toBeUndefined();
  expect((await device.restart()).replica.outbox.changes).toEqual([]);
});

test('a rejected entry stays visible with its reason after a restart', async () => {
  const device = await createTestSession({ hasJob: true });
  const id = await device.writer.createRecord('timeEntry', INVALID_ENTRY);
  await flushPromises();

  const restarted = await device.restart();

  expect(listChanges(restarted).rejectedChanges).toMatchObject([
    { action: 'create', record: { id, start: START }, rejection: { field: 'end' } },
  ]);
});

test('editing a rejected entry repairs and sends it', async () => {
  const device = await createTestSession({ hasJob: true });
  const id = await device.writer.createRecord('timeEntry', INVALID_ENTRY);
  await flushPromises();

  await device.writer.updateRecord('timeEntry', id, { end: END });
  await flushPromises();

  expect(device.serverWorkspace.findRecord(id).end).toBe(END);
  expect(device.getSyncStatus().pendingChangeCount).toBe(0);
});

test('an entry that was corrected before its rejection arrived never needs attention', async () => {
  const device = await createTestSession({ hasJob: true });
  device.ports.connectivity.setValue(false);
  const id = await device.writer.createRecord('timeEntry', INVALID_ENTRY);
  await device.writer.updateRecord('timeEntry', id, { end: END });

  await device.actions.syncNow();

  expect(device.serverWorkspace.findRecord(id).end).toBe(END);
  expect(device.getSyncStatus().pendingChangeCount).toBe(0);
});

test('discarding a rejected edit shows the server value again', async () => {
  const device = await createTestSession({ role: 'member' });
  await device.writer.updateRecord('status', STATUS_ID, { name: 'New' });
  await flushPromises();
  expect(device.getRecord('status', STATUS_ID).name).toBe('New');

  await device.actions.discardChange(listChanges(device).rejectedChanges[0].changeId);

  expect(device.getRecord('status', STATUS_ID).name).toBe('Pending');
});

test('a second rejected edit of a field replaces the first under Needs attention', async () => {
  const device = await createTestSession({ role: 'member' });

  for (const name of ['New', 'Open']) {
    await device.writer.updateRecord('status', STATUS_ID, { name });
    await flushPromises();
  }

  expect(listChanges(device).rejectedChanges).toMatchObject([{ fields: { name: 'Open' } }]);
});

test('a status whose deletion was refused is shown again, and Retry deletes it later', async () => {
  const device = await createTestSession({ hasJob: true });
  await device.writer.deleteRecord('status', STATUS_ID);
  await flushPromises();
  expect(device.getRecord('status', STATUS_ID).deletedAt).toBeNull();

  device.serverWorkspace.saveRecord('job', { id: JOB_ID, deletedAt: END });
  await device.actions.retryChange(listChanges(device).rejectedChanges[0].changeId);
  await flushPromises();

  expect(device.serverWorkspace.findRecord(STATUS_ID).deletedAt).not.toBeNull();
});
