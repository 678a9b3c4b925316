import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildJob } from '@/test/factories';
import { pressControl } from '@/test/pressControl';
import { renderApp } from '@/test/renderApp';

/** Ends on the sync screen with one job that the free limit refused. */
async function renderRefusedJob() {
  const job = [2, 3, 4, 5, 6, 7, 8, 9].map((number) => buildJob({ number }));
  const app = await renderApp({ plan: 'free', hasJob: true, records: { job } });
  await act(async () => app.services.connectivity.setValue(false));
  await pressControl('button', 'New job');
  fireEvent.changeText(await screen.findByLabelText('Customer'), 'Harbour Dental');
  await pressControl('button', 'Save');
  await screen.findByText('Total cost');
  app.serverWorkspace.saveRecord('job', buildJob({ number: 10 }));
  await act(async () => app.services.connectivity.setValue(true));
  await screen.findByText('Subscription');
  fireEvent.press(screen.getByText(/^Needs attention/));
  await screen.findByText('Job added');
  return app;
}

test('Edit changes a refused job, which stays on the phone', async () => {
  await renderRefusedJob();

  await pressControl('button', 'Edit');
  fireEvent.changeText(await screen.findByLabelText('Item'), 'Backflow valve');
  await pressControl('button', 'Save');

  expect(await screen.findByText(/^Backflow valve/)).toBeOnTheScreen();
});

test('Retry sends the refused job again', async () => {
  const { server } = await renderRefusedJob();
  const pushRoute = jest.spyOn(server.routes, 'POST /sync/push');

  await pressControl('button', 'Retry');

  await waitFor(() => expect(pushRoute).toHaveBeenCalled());
  expect(pushRoute.mock.calls[0][0].body.changes).toMatchObject([{ entity: 'job' }]);
});

test('"Keep it" cancels a discard', async () => {
  await renderRefusedJob();

  await pressControl('button', 'Discard');
  await pressControl('button', 'Keep it');

  expect(await screen.findByText('Job added')).toBeOnTheScreen();
});
