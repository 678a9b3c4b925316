import type { Page } from '@playwright/test';

import { openTab, pickValue, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  denyNotifications,
  getSwitch,
  openSetting,
  readScheduledReminders,
  signOut,
} from './support/settingsActions';

const REMINDER_SWITCH = 'End-of-shift reminder';

async function enableReminder(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await getSwitch(page, REMINDER_SWITCH).click();
  await expect.poll(() => readScheduledReminders(page)).toHaveLength(5);
}

test('a reminder at 17:00 without weekends schedules five weekly triggers', async ({
  company,
  openDevice,
}) => {
  const page = await openDevice(company.user);
  await openSetting(page, 'Reminder schedule');

  await pickValue(page, 'Remind me at', '17:00');
  await getSwitch(page, REMINDER_SWITCH).click();

  const body = "Log today's time and materials before you close out.";
  await expect
    .poll(() => readScheduledReminders(page))
    .toMatchObject([2, 3, 4, 5, 6].map((weekday) => ({ weekday, hour: 17, minute: 0, body })));
});

test('a new time and weekends replace the schedule', async ({ company, openDevice }) => {
  const page = await openDevice(company.user);
  await enableReminder(page);
  await openSetting(page, 'Reminder schedule');

  await pickValue(page, 'Remind me at', '18:30');
  await getSwitch(page, 'Include weekends').click();

  await expect
    .poll(() => readScheduledReminders(page))
    .toMatchObject([1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, hour: 18, minute: 30 })));
});

test('a label renamed on another device changes the reminder text', async ({
  company,
  openDevice,
}) => {
  const page = await openDevice(company.user);
  await enableReminder(page);

  await company.renameLabel('material', 'Part');

  await expect
    .poll(async () => (await readScheduledReminders(page))[0].body)
    .toBe("Log today's time and parts before you close out.");
});

test('signing out cancels the schedule', async ({ company, openDevice }) => {
  const page = await openDevice(company.user);
  await enableReminder(page);

  await signOut(page);

  await expect.poll(() => readScheduledReminders(page)).toEqual([]);
});

test('a refused permission leaves the reminder off and links to system settings', async ({
  company,
  openDevice,
}) => {
  const page = await openDevice(company.user);
  await openTab(page, 'Settings');
  await denyNotifications(page);

  await getSwitch(page, REMINDER_SWITCH).click();
  await pressButton(page, 'Open phone settings');

  await expect(getSwitch(page, REMINDER_SWITCH)).not.toBeChecked();
  expect(await readScheduledReminders(page)).toEqual([]);
  expect(await page.evaluate(() => window.fakeReminders.settingsOpenCount)).toBe(1);
});

test('tapping the reminder opens Close out the day', async ({ company, openDevice }) => {
  const page = await openDevice(company.user);
  await enableReminder(page);

  await page.evaluate(() => window.fakeReminders.tapReminder());

  await expect(page.getByRole('heading', { name: 'Close out the day' })).toBeVisible();
});

test('a tap that starts the app opens Close out the day', async ({ company, openDevice }) => {
  const page = await openDevice(company.user);
  await enableReminder(page);
  await page.addInitScript(() => {
    Object.defineProperty(window, 'fakeReminders', { set: (reminders) => reminders.tapReminder() });
  });

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Close out the day' })).toBeVisible();
});
