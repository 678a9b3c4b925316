import {
  getButton,
  getText,
  getTextField,
  openJob,
  pickValue,
  pressButton,
  waitUntilSynced,
} from './support/actions';
import { createUser } from './support/api';
import { expect, test } from './support/fixtures';
import {
  createJobOnScreen,
  createJobs,
  editJob,
  getColumnChip,
  getJobCards,
  saveJob,
  selectJobAction,
} from './support/jobActions';
import { getSwitch } from './support/settingsActions';

test('a new user sets up a company and sees their first job under Pending as #1', async ({
  openDevice,
}) => {
  const page = await openDevice(createUser());
  await getTextField(page, 'Company name').fill('Morgan Heating');
  await pressButton(page, 'Create company');
  await expect(getText(page, 'No jobs yet – create your first.')).toBeVisible();

  await createJobOnScreen(page, 'Harbour Dental');
  await pressButton(page, 'Back');

  await expect(getColumnChip(page, 'Pending', 1)).toHaveAttribute('aria-selected', 'true');
  await expect(getJobCards(page)).toHaveAccessibleName('#1 Harbour Dental');
  await expect(getText(page, '1 of 10 free jobs used')).toBeVisible();
});

test('"+" opens Subscription when a free workspace has 10 jobs', async ({
  company,
  openDevice,
}) => {
  await createJobs(company, 10);
  const page = await openDevice(company.user);
  await expect(getText(page, '10 of 10 free jobs used')).toBeVisible();

  await pressButton(page, 'New job');

  await expect(page.getByRole('heading', { name: 'Subscription' })).toBeVisible();
  expect((await company.pullRecords()).job).toHaveLength(10);
});

test('the tracking field appears once it is switched on', async ({ company, openDevice }) => {
  const page = await openDevice(company.user);
  await pressButton(page, 'New job');
  await expect(getTextField(page, 'Issue')).toBeVisible();
  await expect(getTextField(page, 'Tracking number')).toHaveCount(0);
  await pressButton(page, 'Back');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await getSwitch(page, 'Tracking number').click();
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await pressButton(page, 'New job');

  await expect(getTextField(page, 'Tracking number')).toBeVisible();
});

test('an edit keeps a tracking number that is hidden', async ({ company, openDevice }) => {
  await company.createJob('Alder Street Bakery', { trackingNumber: '1Z999' });
  const page = await openDevice(company.user);
  await openJob(page);
  await expect(getText(page, '1Z999')).toHaveCount(0);

  await editJob(page, { Item: 'Oven' });

  await expect
    .poll(async () => (await company.pullRecords()).job)
    .toMatchObject([{ itemDetails: 'Oven', trackingNumber: '1Z999' }]);
});

test('a picked customer supplies the address and is not created again', async ({
  company,
  openDevice,
}) => {
  await company.saveRecord('customer', { name: 'Café Müller', address: '7 Quay Road' });
  const page = await openDevice(company.user);
  await pressButton(page, 'New job');
  await getTextField(page, 'Customer').fill('muller');
  await pressButton(page, /^Café Müller/);
  await expect(getTextField(page, 'Address')).toHaveValue('7 Quay Road');
  await saveJob(page);

  await expect(page.getByRole('link', { name: 'Directions to 7 Quay Road' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Job #1' })).toBeVisible();
  expect((await company.pullRecords()).customer).toHaveLength(1);
});

test('an invalid form shows inline errors and keeps what was typed', async ({
  company,
  openDevice,
}) => {
  const page = await openDevice(company.user);
  await pressButton(page, 'New job');
  await getTextField(page, 'Issue').fill('No hot water');
  await pressButton(page, 'Save');

  await expect(getText(page, 'Pick the customer, or type a new name.')).toBeVisible();
  await expect(getTextField(page, 'Issue')).toHaveValue('No hot water');
});

test('a deadline saved three times in Los Angeles is the same day in Auckland', async ({
  company,
  openDevice,
}) => {
  await company.createJob();
  const page = await openDevice(company.user, { timezoneId: 'America/Los_Angeles' });
  await openJob(page);
  await selectJobAction(page, 'Edit');
  await pickValue(page, 'Deadline', '2027-03-10');
  await saveJob(page);
  await editJob(page, { Item: 'Oven' });
  await selectJobAction(page, 'Edit');
  await pressButton(page, /^Deadline, /);
  await pressButton(page, 'Done');
  await expect(getButton(page, 'Done')).toHaveCount(0);
  await saveJob(page);
  await expect(getText(page, 'Wednesday, Mar 10, 2027')).toBeVisible();
  await pressButton(page, 'Back');
  await waitUntilSynced(page);

  const aucklandPage = await openDevice(company.user, { timezoneId: 'Pacific/Auckland' });
  await openJob(aucklandPage);
  await expect(getText(aucklandPage, 'Wednesday, Mar 10, 2027')).toBeVisible();
  expect((await company.pullRecords()).job[0].deadline).toBe('2027-03-10');
});
