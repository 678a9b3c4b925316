import {
  getButton,
  getText,
  getTextField,
  openTab,
  pressButton,
  selectOption,
  setOffline,
  waitUntilSynced,
} from '../support/actions';
import { DEMO_USERS } from '../support/api';
import { captureMainScreen, captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { createJobs } from '../support/jobActions';
import { denyNotifications, getSwitch, openSetting, pressRow } from '../support/settingsActions';

test('settings of an owner', async ({ openDevice }) => {
  const page = await openDevice(DEMO_USERS.owner);
  await openTab(page, 'Settings');
  await getSwitch(page, 'End-of-shift reminder').click();
  await getText(page, 'Company profile and logo').scrollIntoViewIfNeeded();
  await captureMainScreen(page, 'settings/owner');
  await getText(page, /^Jobslip \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/owner-end');
  await pressRow(page, 'Appearance');
  await captureScreen(page, 'settings/appearance');
  await pressButton(page, 'Close');
  await pressRow(page, 'Sign out');
  await captureScreen(page, 'settings/sign-out');
});

test('settings on the free plan', async ({ company, openDevice }) => {
  await createJobs(company, 7);
  const page = await openDevice(company.user);
  await openTab(page, 'Settings');
  await waitUntilSynced(page);
  await captureScreen(page, 'settings/free');
  await setOffline(page, true);
  await getSwitch(page, 'Tracking number').click();
  await expect(getText(page, /1 change pending/)).toBeVisible();
  await pressRow(page, 'Sign out');
  await captureScreen(page, 'settings/sign-out-pending');
});

test('settings of a member', async ({ openDevice }) => {
  const page = await openDevice(DEMO_USERS.member);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings/member');
  await denyNotifications(page);
  await getSwitch(page, 'End-of-shift reminder').click();
  await expect(getButton(page, 'Open phone settings')).toBeVisible();
  await captureScreen(page, 'settings/notifications-refused');
});

test('reminder', async ({ openDevice }) => {
  const page = await openDevice(DEMO_USERS.member);
  await openSetting(page, 'Reminder schedule');
  await getSwitch(page, 'End-of-shift reminder').click();
  await captureMainScreen(page, 'settings/reminder');
});

test('company profile', async ({ openDevice }) => {
  const page = await openDevice(DEMO_USERS.owner);
  await openSetting(page, 'Northside Plumbing');
  await captureMainScreen(page, 'settings/company-profile');
  await selectOption(page, 'Currency', 'EUR – Euro');
  await getText(page, /will read/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/currency-change');
});

test('labels', async ({ company, openDevice }) => {
  await company.renameLabel('customer', 'Client');
  await company.renameLabel('item', 'Appliance or installed system');
  const page = await openDevice(company.user);
  await openSetting(page, 'Labels');
  await captureMainScreen(page, 'settings/labels');
  await pressButton(page, 'Reset all labels');
  await captureScreen(page, 'settings/labels-reset');
  await pressButton(page, 'Cancel');
  await pressRow(page, 'Client');
  await captureScreen(page, 'settings/label-sheet');
  await getTextField(page, 'Singular').fill('');
  await pressButton(page, 'Save');
  await captureScreen(page, 'settings/label-sheet-errors');
});

test('statuses', async ({ openDevice }) => {
  const page = await openDevice(DEMO_USERS.owner);
  await openSetting(page, 'Statuses');
  await captureMainScreen(page, 'settings/statuses');
  await pressRow(page, 'Done');
  await captureScreen(page, 'settings/status-sheet');
  await pressButton(page, 'Remove status');
  await captureScreen(page, 'settings/status-removal');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add status');
  await getTextField(page, 'Name').fill('Done');
  await pressButton(page, 'Save');
  await captureScreen(page, 'settings/status-sheet-error');
});
