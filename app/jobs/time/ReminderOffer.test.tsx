import { screen } from '@testing-library/react-native';

import { buildTimeEntry } from '@/test/factories';
import { pressControl } from '@/test/pressControl';
import { renderJobDetail } from '@/test/renderJobDetail';

async function renderTimeTab() {
  const { services } = await renderJobDetail({ records: { timeEntry: [buildTimeEntry()] } });
  await pressControl('tab', 'Time');
  return services.reminders;
}

test('accepting the offer schedules the weekday reminders', async () => {
  const reminders = await renderTimeTab();
  await pressControl('button', 'Set reminder');
  expect(reminders.scheduledReminders).toHaveLength(5);
});

test('a refused permission is explained', async () => {
  const reminders = await renderTimeTab();
  reminders.isPermitted = false;
  await pressControl('button', 'Set reminder');
  expect(await screen.findByText(/notifications aren’t allowed/)).toBeOnTheScreen();
});

test('declining the offer hides it', async () => {
  await renderTimeTab();
  await pressControl('button', 'No thanks');
  expect(screen.queryByRole('button', { name: 'Set reminder' })).toBeNull();
});
