import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';

function getReminderSwitch() {
  return screen.getByRole('switch', { name: 'End-of-shift reminder' });
}

function setReminderSwitch(isEnabled) {
  return act(async () => fireEvent(getReminderSwitch(), 'valueChange', isEnabled));
}

async function openSettings() {
  const { services } = await renderApp();
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await screen.findByText('On this phone');
  return services;
}

async function enableReminder() {
  const services = await openSettings();
  await setReminderSwitch(true);
  await waitFor(() => expect(services.reminders.scheduledReminders).toHaveLength(5));
  return services;
}

test('turning the reminder off cancels the schedule', async () => {
  const { reminders } = await enableReminder();

  await setReminderSwitch(false);

  expect(reminders.scheduledReminders).toEqual([]);
});

test('the schedule outlasts the unmounted app', async () => {
  const { reminders } = await enableReminder();

  await act(async () => screen.unmount());

  expect(reminders.scheduledReminders).toHaveLength(5);
});

test('a withdrawn permission turns the reminder off on return to the app', async () => {
  const { reminders, foregroundState } = await enableReminder();
  reminders.isPermitted = false;

  await act(async () => foregroundState.setValue(true));

  expect(await screen.findByText(/^Your reminder is off because/)).toBeOnTheScreen();
  expect(getReminderSwitch()).not.toBeChecked();
});

test('a schedule that the system refuses turns the reminder off and says so', async () => {
  const { reminders } = await openSettings();
  reminders.schedule = () => Promise.reject(new Error('alarm limit reached'));

  await setReminderSwitch(true);

  expect(await screen.findByText(/^The reminder couldn’t be set/)).toBeOnTheScreen();
  expect(getReminderSwitch()).not.toBeChecked();
});
