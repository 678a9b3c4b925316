import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildJob } from '@/test/factories';
import { pressControl } from '@/test/pressControl';
import { renderApp } from '@/test/renderApp';

async function fillNewJob(options = {}) {
  const app = await renderApp(options);
  fireEvent.press(screen.getByRole('button', { name: 'New job' }));
  fireEvent.changeText(await screen.findByLabelText('Customer'), 'Harbour Dental');
  await screen.findByLabelText('Phone');
  return app;
}

test('a failed save keeps the form open, and the next save succeeds', async () => {
  const { services } = await fillNewJob();
  services.storage.isFull = true;
  await pressControl('button', 'Save');
  expect(await screen.findByText(/Check that the phone has free storage/)).toBeOnTheScreen();

  services.storage.isFull = false;
  await pressControl('button', 'Save');

  expect(await screen.findByRole('link', { name: 'Harbour Dental' })).toBeOnTheScreen();
});

test('Save opens Subscription when a teammate took the last free slot meanwhile', async () => {
  const job = [2, 3, 4, 5, 6, 7, 8, 9].map((number) => buildJob({ number }));
  const { serverWorkspace } = await fillNewJob({ plan: 'free', hasJob: true, records: { job } });
  await act(async () => serverWorkspace.saveRecord('job', buildJob({ number: 10 })));
  await screen.findByText('10 of 10 free jobs used', { includeHiddenElements: true });

  await pressControl('button', 'Save');

  expect(await screen.findByText('Subscription')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Harbour Dental', { includeHiddenElements: true })).toBeTruthy();
});
