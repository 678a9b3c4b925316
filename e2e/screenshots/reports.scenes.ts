import { getButton, getText, openTab, pressButton } from '../support/actions';
import { DEMO_USERS } from '../support/api';
import { captureMainScreen, captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('the owner’s reports', async ({ openDevice }) => {
  const page = await openDevice(DEMO_USERS.owner);
  await openTab(page, 'Reports');
  await expect(getText(page, 'Hours by day')).toBeVisible();
  await captureMainScreen(page, 'reports/week');

  await getText(page, 'By job').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'reports/breakdowns');
  await getText(page, 'Jobs by status').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'reports/spreadsheets-and-statuses');

  await openTab(page, 'Month');
  await captureScreen(page, 'reports/month');
  await openTab(page, 'Range');
  await captureScreen(page, 'reports/range');

  await pressButton(page, /^Maya Ruiz/);
  await expect(getButton(page, 'Back')).toBeVisible();
  await captureScreen(page, 'reports/entries');
});

test('a member’s report', async ({ openDevice }) => {
  const page = await openDevice(DEMO_USERS.member);
  await openTab(page, 'Reports');
  await expect(getText(page, 'By job')).toBeVisible();
  await captureScreen(page, 'reports/member');
});

test('an empty report', async ({ company, openDevice }) => {
  const page = await openDevice(company.user);
  await openTab(page, 'Reports');
  await expect(getText(page, 'Nothing logged in this period')).toBeVisible();
  await captureScreen(page, 'reports/empty');
});
