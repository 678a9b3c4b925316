import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { OverlayProvider } from '@/components/ui/overlays';
import { createFakeDeviceServices } from '@/test/createFakeDeviceServices';
import { createTestSession } from '@/test/createTestSession';
import { buildJob, buildMember, buildTimeEntry, JOB_ID } from '@/test/factories';
import { pressControl } from '@/test/pressControl';

import { SessionProvider } from './SessionProvider';
import { ServicesContext } from './useServices';
import { useTimer } from './useTimer';

const otherJob = buildJob({ number: 2 });

function TimerButtons({ memberId }) {
  const { startTimer, stopTimer } = useTimer(memberId);
  return (
    <>
      <Button title="Start" onPress={() => startTimer(JOB_ID)} />
      <Button title="Stop" onPress={stopTimer} />
    </>
  );
}

async function renderTimer({ memberId, ...options } = {}) {
  const device = await createTestSession({ hasJob: true, ...options });
  const services = { ...device.ports, ...createFakeDeviceServices() };
  render(
    <ServicesContext value={services}>
      <SessionProvider session={device.session}>
        <NavigationContainer>
          <OverlayProvider>
            <TimerButtons memberId={memberId} />
          </OverlayProvider>
        </NavigationContainer>
      </SessionProvider>
    </ServicesContext>,
  );
  const readEntries = async () => (await device.reader.readJobRecords(JOB_ID)).timeEntry;
  return { ...device, haptics: services.haptics, readEntries };
}

test('starting and stopping play haptic feedback', async () => {
  const { haptics } = await renderTimer();

  await pressControl('button', 'Start');
  await pressControl('button', 'Stop');

  expect(haptics.playFeedback.mock.calls).toEqual([['impact'], ['success']]);
});

test('a double tap starts one timer', async () => {
  const { readEntries } = await renderTimer();
  const startButton = screen.getByRole('button', { name: 'Start' });

  await act(async () => {
    fireEvent.press(startButton);
    fireEvent.press(startButton);
  });

  expect(await readEntries()).toHaveLength(1);
});

test('a switch keeps the end that another device stored while the dialog was open', async () => {
  const runningEntry = buildTimeEntry({ jobId: otherJob.id, end: null });
  const end = '2027-01-04T09:30:00.000Z';
  const device = await renderTimer({ records: { job: [otherJob], timeEntry: [runningEntry] } });
  await pressControl('button', 'Start');
  device.serverWorkspace.saveRecord('timeEntry', { id: runningEntry.id, end });
  await act(() => device.actions.syncNow());

  await pressControl('button', 'Switch timer');

  expect(await device.readEntries()).toHaveLength(1);
  expect(device.getRecord('timeEntry', runningEntry.id).end).toBe(end);
});

test('a member cannot switch a timer that a teammate started', async () => {
  const teammate = buildMember();
  const runningEntry = buildTimeEntry({
    jobId: otherJob.id,
    memberId: teammate.id,
    createdBy: teammate.id,
    end: null,
  });
  const { readEntries } = await renderTimer({
    role: 'member',
    memberId: teammate.id,
    records: { member: [teammate], job: [otherJob], timeEntry: [runningEntry] },
  });

  await pressControl('button', 'Start');
  await pressControl('button', 'OK');

  expect(await readEntries()).toEqual([]);
});
