import { getButton, getText, openJob, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  createJobs,
  deleteJobElsewhere,
  getColumnChip,
  selectFilter,
  selectJobAction,
} from './support/jobActions';

const MATERIAL = { name: 'Valve', quantity: '3', unitPrice: '12.50' };

test('a duplicate has the tasks, unticked, and none of the logged work', async ({
  company,
  openDevice,
}) => {
  const jobId = await company.createJob('Alder Street Bakery', { itemDetails: 'Boiler' });
  await company.saveRecord('task', { jobId, title: 'Flush tank', order: 1000, done: true });
  await company.saveRecord('materialLine', { jobId, ...MATERIAL });
  const page = await openDevice(company.user);
  await openJob(page);

  await selectJobAction(page, 'Duplicate');

  await expect(page.getByRole('heading', { name: 'Job #2' })).toBeVisible();
  await expect(getText(page, 'Boiler')).toBeVisible();
  await expect(getButton(page, 'Materials $0.00')).toBeVisible();
  await pressButton(page, '0 of 1 task done');
  await expect(getText(page, 'Flush tank')).toBeVisible();
});

test('a deleted job is restored with its records', async ({ company, openDevice }) => {
  const jobId = await company.createJob();
  await company.createJob('Harbour Dental');
  await company.saveRecord('materialLine', { jobId, ...MATERIAL });
  const page = await openDevice(company.user);
  await openJob(page);
  await selectJobAction(page, 'Delete');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(getColumnChip(page, 'Pending', 1)).toBeVisible();

  await selectFilter(page, 'Recently deleted');
  await pressButton(page, 'Restore #1 Alder Street Bakery');
  await expect(getText(page, 'No deleted jobs')).toBeVisible();
  await pressButton(page, 'Back');

  await openJob(page);
  await expect(getButton(page, 'Materials $37.50')).toBeVisible();
});

test('a duplicate and a restore both count against the free limit', async ({
  company,
  openDevice,
}) => {
  await deleteJobElsewhere(company, await company.createJob());
  await createJobs(company, 10);
  const page = await openDevice(company.user);
  const subscriptionHeading = page.getByRole('heading', { name: 'Subscription' });

  await openJob(page, 'Site 10');
  await selectJobAction(page, 'Duplicate');
  await expect(subscriptionHeading).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await selectFilter(page, 'Recently deleted');
  await pressButton(page, /^Restore #1 /);
  await expect(subscriptionHeading).toBeVisible();
  const { job: jobs } = await company.pullRecords();
  expect(jobs.filter((job) => job.deletedAt === null)).toHaveLength(10);
});

test('an open job says so when another device deletes it', async ({ company, openDevice }) => {
  const jobId = await company.createJob();
  const page = await openDevice(company.user);
  await openJob(page);
  await openTab(page, 'Tasks');

  await deleteJobElsewhere(company, jobId);
  await expect(getText(page, 'This job was deleted')).toBeVisible();

  await pressButton(page, 'Restore');
  await expect(getButton(page, 'Print PDF')).toBeVisible();
});

test('tapping the address opens directions', async ({ company, openDevice }) => {
  await company.createJob('Alder Street Bakery', { address: '214 Alder Street (rear)' });
  const page = await openDevice(company.user);
  await openJob(page);
  // The link is recorded instead of opened, so that the test makes no outside request.
  await page.evaluate(() => {
    window.open = (url) => {
      document.body.dataset.openedUrl = String(url);
      return null;
    };
  });

  await page.getByRole('link', { name: /^Directions to/ }).click();

  await expect(page.locator('body')).toHaveAttribute(
    'data-opened-url',
    /destination=214%20Alder%20Street%20%28rear%29$/,
  );
});
