import { act, renderHook } from '@testing-library/react-native';

import { PNG_DATA_URI } from '@/test/createMemoryFileStores';
import { createTestSession } from '@/test/createTestSession';
import { buildJob, buildPhoto, buildTask, JOB_ID } from '@/test/factories';
import { flushPromises } from '@/test/waitUntil';

import { SessionProvider } from './SessionProvider';
import { useJobRecords } from './useJobRecords';
import { useJobSummary } from './useJobSummary';
import { useMediaUri } from './useMediaUri';
import { useRecord } from './useRecord';
import { useWorkspace } from './useWorkspace';

function renderInSession<Result>({ session }, useHook: () => Result) {
  return renderHook(useHook, {
    wrapper: ({ children }) => <SessionProvider session={session}>{children}</SessionProvider>,
  });
}

function runAndSettle(action = () => undefined) {
  return act(async () => {
    action();
    await flushPromises();
  });
}

test("a job's records load on demand", async () => {
  const device = await createTestSession({ hasJob: true, records: { task: [buildTask()] } });
  const { result } = renderInSession(device, () => useJobRecords(JOB_ID));
  expect(result.current).toMatchObject({ isLoading: true, task: [] });

  await runAndSettle();

  expect(result.current).toMatchObject({ isLoading: false, task: [{ title: 'Replace valve' }] });
});

test('a failed read of a job is reported in place of loading', async () => {
  const device = await createTestSession({ hasJob: true, records: { task: [buildTask()] } });
  const multiGet = device.ports.storage.multiGet.bind(device.ports.storage);
  device.ports.storage.multiGet = (keys) =>
    keys[0].includes(JOB_ID) ? Promise.reject(new Error('I/O error')) : multiGet(keys);
  const { result } = renderInSession(device, () => useJobRecords(JOB_ID));

  await runAndSettle();

  expect(result.current).toMatchObject({ isLoading: false, error: { name: 'StorageError' } });
});

test('a change to another job does not re-render what shows this job', async () => {
  const otherJob = buildJob({ number: 2 });
  const device = await createTestSession({ hasJob: true, records: { job: [otherJob] } });
  const useJob = jest.fn(function useJob() {
    return [useWorkspace(), useRecord('job', JOB_ID), useJobSummary(JOB_ID), useJobRecords(JOB_ID)];
  });
  renderInSession(device, useJob);
  await runAndSettle();
  useJob.mockClear();

  await runAndSettle(() => {
    device.serverWorkspace.saveRecord('job', { id: otherJob.id, issue: 'Leak' });
    device.serverWorkspace.saveRecord('task', buildTask({ jobId: otherJob.id }));
  });

  expect(device.getRecord('job', otherJob.id).issue).toBe('Leak');
  expect(useJob).not.toHaveBeenCalled();
});

test('an image that failed offline loads on reconnect', async () => {
  const { remoteUrl } = buildPhoto();
  const device = await createTestSession();
  device.serverWorkspace.mediaAddresses.add(remoteUrl);
  const setConnected = (isConnected: boolean) => {
    device.server.switches.isOffline = !isConnected;
    device.ports.connectivity.setValue(isConnected);
  };
  setConnected(false);
  const { result } = renderInSession(device, () => useMediaUri(remoteUrl));
  await runAndSettle();
  expect(result.current.hasFailed).toBe(true);

  await runAndSettle(() => setConnected(true));
  await runAndSettle();

  expect(result.current).toMatchObject({ uri: PNG_DATA_URI, hasFailed: false });
});
