import type { Page } from '@playwright/test';

import {
  getText,
  getTextField,
  openJob,
  openTab,
  pressButton,
  selectOption,
  setOffline,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  createRunningTimer,
  getTabTotal,
  pullTimeEntries,
  saveSheet,
} from './support/worklogActions';

const MINUTE_MS = 60_000;

function getTimerBar(page: Page) {
  return page.getByTestId('running-timer').and(page.locator(':not([aria-hidden=true] *)'));
}

test('a timer started offline survives a restart and rounds to the minute', async ({
  company,
  openDevice,
}) => {
  await company.createJob();
  const page = await openDevice(company.user);
  await openJob(page);
  await setOffline(page, true);
  const startMs = Date.now();
  await page.clock.setFixedTime(startMs);
  await pressButton(page, 'Start timer');
  await expect(getTimerBar(page)).toBeVisible();

  await page.clock.setFixedTime(startMs + 47 * MINUTE_MS + 31_000);
  await page.reload();
  await expect(getTimerBar(page)).toContainText('0:47:31#1 Alder Street Bakery');
  await pressButton(page, 'Stop');

  await expect(getText(page, 'Logged 48 min')).toBeVisible();
  await expect(getTimerBar(page)).toHaveCount(0);
});

test('the timer is pinned on main tabs, pushed screens and job tabs', async ({
  company,
  openDevice,
}) => {
  await createRunningTimer(company, await company.createJob(), MINUTE_MS);
  const page = await openDevice(company.user);

  await openTab(page, 'Settings');
  await expect(getTimerBar(page)).toBeVisible();
  await pressButton(page, /^Recently deleted/);
  await getTimerBar(page).getByRole('button', { name: 'Alder Street Bakery' }).click();

  await expect(page.getByRole('tab', { name: 'Time', selected: true })).toBeVisible();
  await expect(getTimerBar(page)).toBeVisible();
});

test('starting a second timer offers to switch and keeps the first one’s time', async ({
  company,
  openDevice,
}) => {
  const firstJobId = await company.createJob('Harbour Dental');
  const secondJobId = await company.createJob();
  await createRunningTimer(company, firstJobId, 30 * MINUTE_MS);
  const page = await openDevice(company.user);
  await openJob(page);

  await pressButton(page, 'Start timer');
  await pressButton(page, 'Cancel');
  await expect(getTimerBar(page)).toContainText('Harbour Dental');
  await pressButton(page, 'Start timer');
  await pressButton(page, 'Switch timer');

  await expect(getTimerBar(page)).toContainText('Alder Street Bakery');
  await expect
    .poll(() => pullTimeEntries(company))
    .toMatchObject([
      { jobId: firstJobId, end: expect.any(String) },
      { jobId: secondJobId, end: null },
    ]);
});

test('the sheet starts and stops the timer of another employee', async ({
  company,
  openDevice,
}) => {
  await company.upgradeToPro();
  const memberId = await company.saveRecord('member', { name: 'Jo Park' });
  await company.createJob();
  const page = await openDevice(company.user);
  await openJob(page);
  await openTab(page, 'Time');
  await page.clock.setFixedTime(Date.now());

  await pressButton(page, 'Log time');
  await selectOption(page, 'Employee', 'Jo Park');
  await getTextField(page, 'Note').fill('Flushing');
  await saveSheet(page, 'Start timer instead');
  await expect(getTimerBar(page)).toHaveCount(0);
  await pressButton(page, /^Jo Park Since/);
  await saveSheet(page, 'Stop timer');

  await expect(getTabTotal(page)).toContainText('1 min');
  await expect
    .poll(() => pullTimeEntries(company))
    .toMatchObject([{ memberId, note: 'Flushing', end: expect.any(String) }]);
});

test('stopping a forgotten timer leads to its entry', async ({ company, openDevice }) => {
  await createRunningTimer(company, await company.createJob(), 15 * 60 * MINUTE_MS);
  const page = await openDevice(company.user);

  await pressButton(page, 'Stop');
  await pressButton(page, 'Check the time');

  await expect(getTabTotal(page)).toContainText('15 h');
});
