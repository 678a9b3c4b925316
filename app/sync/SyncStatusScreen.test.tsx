import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildJob } from '@/test/factories';
import { renderApp } from '@/test/renderApp';

async function pressButton(name) {
  const button = await screen.findByLabelText(name);
  // The handler's promise is not awaited, because it can be waiting for a dialog.
  await act(async () => void fireEvent.press(button));
}

/** Ends on the sync screen with one job that the free limit refused. */
async function renderRefusedJob() {
  const job = [2, 3, 4, 5, 6, 7, 8, 9].map((number) => buildJob({ number }));
  const app = await renderApp({ plan: 'free', hasJob: true, records: { job } });
  await act(async () => app.services.connectivity.setValue(false));
  await pressButton('New job');
  fireEvent.changeText(await screen.findByLabelText('Customer'), 'Harbour Dental');
  await pressButton('Save');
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

  await pressButton('Edit');
  fireEvent.changeText(await screen.findByLabelText('Item'), 'Backflow valve');
  await pressButton('Save');

  expect(await screen.findByText(/^Backflow valve/)).toBeOnTheScreen();
});

test('Retry sends the refused job again', async () => {
  const { server } = await renderRefusedJob();
  const pushRoute = jest.spyOn(server.routes, 'POST /sync/push');

  await pressButton('Retry');

  await waitFor(() => expect(pushRoute).toHaveBeenCalled());
  expect(pushRoute.mock.calls[0][0].body.changes).toMatchObject([{ entity: 'job' }]);
});

test('"Keep it" cancels a discard', async () => {
  await renderRefusedJob();

  await pressButton('Discard');
  await pressButton('Keep it');

  expect(await screen.findByText('Job added')).toBeOnTheScreen();
});
