import { createFakeReminders, type FakeReminders } from '@/test/createFakeReminders';

declare global {
  interface Window {
    fakeReminders: FakeReminders;
  }
}

/** A browser schedules nothing. Tests and the console use `window.fakeReminders` instead. */
export function createBrowserReminders(): FakeReminders {
  const reminders = createFakeReminders();
  window.fakeReminders = reminders;
  return reminders;
}
