import { act, fireEvent, screen } from '@testing-library/react-native';

import * as deadlineBadge from '@/hooks/useDeadlineBadge';
import { buildJob, JOB_ID } from '@/test/factories';
import { renderApp } from '@/test/renderApp';

afterEach(() => jest.restoreAllMocks());

test('a change from another device re-renders only its own card', async () => {
  // Every render of a card calls this hook once, with the card's job.
  const cardRenders = jest.spyOn(deadlineBadge, 'useDeadlineBadge');
  const otherJobs = [buildJob({ number: 2 }), buildJob({ number: 3 })];
  const { serverWorkspace } = await renderApp({ hasJob: true, records: { job: otherJobs } });
  await screen.findByRole('button', { name: /^#3 / });
  cardRenders.mockClear();

  await act(async () => serverWorkspace.saveRecord('job', { id: JOB_ID, itemDetails: 'Boiler' }));
  await screen.findByText('Boiler');

  expect(cardRenders.mock.calls.map(([job]) => job.id)).toEqual([JOB_ID]);
});

test('a screen reader moves a card without a long press', async () => {
  await renderApp({ hasJob: true });
  const card = await screen.findByRole('button', { name: /^#1 / });

  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'move' } });

  expect(await screen.findByText('Move #1 to')).toBeOnTheScreen();
});
