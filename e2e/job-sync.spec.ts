import {
  getButton,
  getText,
  getTextField,
  openJob,
  pressButton,
  setOffline,
  waitUntilSynced,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  createJobOnScreen,
  createJobs,
  deleteJobElsewhere,
  editJob,
  exceedLimitOffline,
  getJobCards,
} from './support/jobActions';

test('a job created offline survives a restart and reaches a second device numbered', async ({
  company,
  openDevice,
}) => {
  const page = await openDevice(company.user);
  const secondPage = await openDevice(company.user);
  await waitUntilSynced(page);
  await setOffline(page, true);

  await createJobOnScreen(page, 'Lindqvist Residence');
  await expect(page.getByRole('heading', { name: 'Job #—' })).toBeVisible();
  await page.reload();
  await expect(getJobCards(page)).toHaveAccessibleName('#— Lindqvist Residence, Waiting');
  await expect(getButton(page, 'Offline – 2 changes pending')).toBeVisible();

  await setOffline(page, false);
  await expect(getJobCards(secondPage)).toHaveAccessibleName('#1 Lindqvist Residence');
  await expect(getJobCards(page)).toHaveAccessibleName('#1 Lindqvist Residence');
});

test('offline edits of different fields on two devices both survive', async ({
  company,
  openDevice,
}) => {
  await company.createJob('Alder Street Bakery', { itemDetails: 'Heater', issue: 'Cold' });
  const pages = [await openDevice(company.user), await openDevice(company.user)];
  for (const page of pages) {
    await openJob(page);
    await setOffline(page, true);
  }

  await editJob(pages[0], { Item: 'Water heater, 50 gal' });
  await editJob(pages[1], { Issue: 'Pilot goes out' });
  for (const page of pages) await setOffline(page, false);

  for (const page of pages) {
    await expect(getText(page, 'Water heater, 50 gal')).toBeVisible();
    await expect(getText(page, 'Pilot goes out')).toBeVisible();
  }
});

test('saving a form keeps what a teammate changed while it was open', async ({
  company,
  openDevice,
}) => {
  const jobId = await company.createJob('Alder Street Bakery', { issue: 'Cold' });
  const page = await openDevice(company.user);
  await openJob(page);
  await pressButton(page, 'More');
  await pressButton(page, 'Edit');
  await getTextField(page, 'Item').fill('Water heater');

  await company.saveRecord('job', { issue: 'Pilot goes out' }, jobId);
  await expect(page.getByText('Pilot goes out').first()).toBeAttached();
  await pressButton(page, 'Save');

  await expect
    .poll(async () => (await company.pullRecords()).job)
    .toMatchObject([{ itemDetails: 'Water heater', issue: 'Pilot goes out' }]);
});

test('the sync screen lists pending work until it is sent', async ({ company, openDevice }) => {
  await company.createJob();
  const page = await openDevice(company.user);
  await openJob(page);
  await setOffline(page, true);
  await editJob(page, { Item: 'Water heater' });

  await pressButton(page, 'Offline – 1 change pending');
  await expect(getText(page, 'Job changed')).toBeVisible();
  await expect(getText(page, 'Water heater')).toBeVisible();

  await setOffline(page, false);
  await expect(getText(page, 'Everything is synced')).toBeVisible();
  await expect(getText(page, 'Waiting to be sent')).toHaveCount(0);
});

test('an 11th job created offline needs attention, and is sent once there is room', async ({
  company,
  openDevice,
}) => {
  await createJobs(company, 9);
  const page = await openDevice(company.user);
  const teammateJobId = await exceedLimitOffline(page, company);
  await pressButton(page, /^Needs attention/);
  await expect(getText(page, /^The free plan has no room for more jobs\./)).toBeVisible();

  await deleteJobElsewhere(company, teammateJobId);

  await expect(getText(page, 'Everything is synced')).toBeVisible();
  const { job: jobs, materialLine: lines } = await company.pullRecords();
  const recoveredJob = jobs.find((job) => job.number === 11);
  expect(lines).toMatchObject([{ jobId: recoveredJob.id, name: 'Mixer cartridge' }]);
});

test('discarding a refused job first names the work that goes with it', async ({
  company,
  openDevice,
}) => {
  await createJobs(company, 9);
  const page = await openDevice(company.user);
  await exceedLimitOffline(page, company);
  await pressButton(page, /^Needs attention/);

  await pressButton(page, 'Discard');
  await expect(page.getByRole('alertdialog')).toContainText('Mixer cartridge · 2 × $18.50');
  await pressButton(page, 'Discard 2 changes');

  await expect(getText(page, 'Everything is synced')).toBeVisible();
  expect((await company.pullRecords()).job).toHaveLength(10);
});
