import { getText, pressButton, setOffline, waitUntilSynced } from './support/actions';
import { crashScreen, interruptFirstSync } from './support/failureActions';
import { expect, test } from './support/fixtures';
import { createJobOnScreen, getJobCards } from './support/jobActions';
import { setStorageFull } from './support/worklogActions';

test('a crash in a screen offers recovery and loses no queued change', async ({
  company,
  openDevice,
}) => {
  const page = await openDevice(company.user);
  await waitUntilSynced(page);
  await setOffline(page, true);
  await createJobOnScreen(page, 'Harbour Dental');
  await pressButton(page, 'Back');

  await crashScreen(page);
  await pressButton(page, 'Reopen Jobslip');

  await expect(getText(page, 'Offline – 2 changes pending')).toBeVisible();
  await setOffline(page, false);
  await expect(getJobCards(page)).toHaveAccessibleName(/^#1 Harbour Dental/);
});

test('an interrupted first sync carries on after a restart', async ({ company, openDevice }) => {
  await company.createJob('Harbour Dental');
  const page = await openDevice();
  const allowPulls = await interruptFirstSync(page, company.user);

  await allowPulls();
  await page.reload();

  await expect(getJobCards(page)).toHaveAccessibleName(/^#1 Harbour Dental/);
});

test('the header does not say "Synced" while storage is full', async ({ company, openDevice }) => {
  const page = await openDevice(company.user);
  await waitUntilSynced(page);
  await setStorageFull(page, true);

  await company.createJob();

  await expect(getText(page, 'Not synced')).toBeVisible();
});
