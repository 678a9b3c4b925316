import { getButton, getText, pressButton, setOffline, waitUntilSynced } from './support/actions';
import { expect, test } from './support/fixtures';
import { createJobOnScreen, createJobs } from './support/jobActions';
import { addMemberToFreeCompany, openSetting, upgradeToPro } from './support/settingsActions';

test('an upgrade allows an 11th job', async ({ company, openDevice }) => {
  await createJobs(company, 10);
  const page = await openDevice(company.user);
  await pressButton(page, 'New job');
  await expect(getText(page, /^The free plan holds 10 jobs/)).toBeVisible();

  await upgradeToPro(page);
  await pressButton(page, 'Back');
  await createJobOnScreen(page, 'Birch Lane Dental');

  await expect(page.getByRole('heading', { name: 'Job #11' })).toBeVisible();
});

test('a job refused at the limit opens Subscription and syncs after the upgrade', async ({
  company,
  openDevice,
}) => {
  await createJobs(company, 9);
  const page = await openDevice(company.user);
  await waitUntilSynced(page);
  await setOffline(page, true);
  await createJobOnScreen(page, 'Birch Lane Dental');
  await company.createJob();

  await setOffline(page, false);
  await upgradeToPro(page);

  await expect.poll(async () => (await company.pullRecords()).job).toHaveLength(11);
});

test('usage shows offline, and Upgrade waits for a connection', async ({ company, openDevice }) => {
  await createJobs(company, 3);
  const page = await openDevice(company.user);
  await waitUntilSynced(page);
  await setOffline(page, true);

  await openSetting(page, 'Subscription');

  await expect(getText(page, '3 of 10 free jobs used')).toBeVisible();
  await expect(getButton(page, 'Upgrade to Pro')).toBeDisabled();
});

test('a member at the limit sees the owner’s name and no Upgrade', async ({
  company,
  openDevice,
}) => {
  await createJobs(company, 10);
  const member = await addMemberToFreeCompany(company);
  const page = await openDevice(member);

  await pressButton(page, 'New job');

  await expect(getText(page, 'Only the owner can change the plan. Ask Alex Morgan.')).toBeVisible();
  await expect(page.getByRole('button', { name: /Upgrade|Restore/ })).toHaveCount(0);
});
