import { createTestSession } from '@/test/createTestSession';
import { CUSTOMER_ID, JOB_ID, STATUS_ID } from '@/test/factories';
import { flushPromises } from '@/test/waitUntil';

/** Returns an offline device with a new employee, for whom the free plan has no seat. */
async function addEmployeeWithoutSeat() {
  const device = await createTestSession({ plan: 'free', hasJob: true });
  device.ports.connectivity.setValue(false);
  const assigneeId = await device.writer.createRecord('member', { name: 'Priya Nair' });
  const reconnect = async () => {
    device.ports.connectivity.setValue(true);
    await flushPromises();
  };
  return { ...device, assigneeId, reconnect };
}

async function createJobWithNote(writer, assigneeId: string) {
  const fields = { customerId: CUSTOMER_ID, statusId: STATUS_ID, assigneeId };
  const jobId = await writer.createRecord('job', fields);
  await writer.createRecord('note', { jobId, text: 'Call first' });
  return jobId;
}

test('a job behind a rejected assignee is sent with its records once it is unassigned', async () => {
  const { writer, assigneeId, reconnect, serverWorkspace } = await addEmployeeWithoutSeat();
  const jobId = await createJobWithNote(writer, assigneeId);
  await reconnect();

  await writer.updateRecord('job', jobId, { assigneeId: null });
  await flushPromises();

  expect(serverWorkspace.listRecords('note')).toMatchObject([{ jobId }]);
});

test('a job that was unassigned before its assignee was rejected does not wait', async () => {
  const { writer, assigneeId, reconnect, serverWorkspace } = await addEmployeeWithoutSeat();
  const jobId = await createJobWithNote(writer, assigneeId);
  await writer.updateRecord('job', jobId, { assigneeId: null });

  await reconnect();

  expect(serverWorkspace.listRecords('note')).toMatchObject([{ jobId }]);
});

test('an edit passes an earlier edit of its field that waits behind a rejection', async () => {
  const { writer, assigneeId, reconnect, serverWorkspace } = await addEmployeeWithoutSeat();
  await writer.updateRecord('job', JOB_ID, { assigneeId, issue: 'Leak' });
  await reconnect();

  await writer.updateRecord('job', JOB_ID, { issue: 'Burst pipe' });
  await flushPromises();

  expect(serverWorkspace.findRecord(JOB_ID)).toMatchObject({
    issue: 'Burst pipe',
    assigneeId: null,
  });
});
