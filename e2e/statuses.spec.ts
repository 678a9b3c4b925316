import {
  clickWhenSettled,
  getButton,
  getText,
  getTextField,
  openTab,
  pressButton,
  selectOption,
  setOffline,
  waitUntilSynced,
} from './support/actions';
import type { Company } from './support/api';
import { expect, test } from './support/fixtures';
import { createJobs, findStatusId, getColumnChip } from './support/jobActions';
import { getSwitch, openSetting, pressRow } from './support/settingsActions';

async function pullStatuses(company: Company) {
  const { status: statuses } = await company.pullRecords();
  return statuses
    .filter((status) => status.deletedAt === null)
    .sort((first, second) => first.order - second.order);
}

async function pullStatusNames(company: Company): Promise<string[]> {
  return (await pullStatuses(company)).map((status) => status.name);
}

test('an added status becomes the last column of the board', async ({ company, openDevice }) => {
  const page = await openDevice(company.user);
  await openSetting(page, 'Statuses');

  await pressButton(page, 'Add status');
  await getTextField(page, 'Name').fill('Paid');
  await clickWhenSettled(getSwitch(page, 'Counts as closed'));
  await pressButton(page, 'Save');

  await expect
    .poll(async () => (await pullStatuses(company)).at(-1))
    .toMatchObject({ name: 'Paid', isClosed: true });
});

test('a renamed status shows on the board', async ({ company, openDevice }) => {
  await company.createJob();
  const page = await openDevice(company.user);
  await openSetting(page, 'Statuses');

  await pressRow(page, 'Pending');
  await getTextField(page, 'Name').fill('Booked');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await openTab(page, 'Jobs');
  await expect(getColumnChip(page, 'Booked', 1)).toBeVisible();
});

test('a status moves up', async ({ company, openDevice }) => {
  const page = await openDevice(company.user);
  await openSetting(page, 'Statuses');

  await pressButton(page, 'Move Done');
  await pressButton(page, 'Move up');

  await expect
    .poll(() => pullStatusNames(company))
    .toEqual(['Pending', 'Done', 'In Progress', 'Invoiced']);
});

test('a status with jobs is removed, offline too, only by moving them', async ({
  company,
  openDevice,
}) => {
  await createJobs(company, 2);
  const page = await openDevice(company.user);
  await waitUntilSynced(page);
  await setOffline(page, true);
  await openSetting(page, 'Statuses');
  await pressRow(page, 'Pending');
  await pressButton(page, 'Remove status');

  await pressButton(page, 'Move and remove');
  await expect(getText(page, 'Choose a status.')).toBeVisible();
  await selectOption(page, 'Move to', 'Done');
  await pressButton(page, 'Move and remove');
  await setOffline(page, false);

  await expect.poll(() => pullStatusNames(company)).toEqual(['In Progress', 'Done', 'Invoiced']);
  const doneId = await findStatusId(company, 'Done');
  expect((await company.pullRecords()).job.map((job) => job.statusId)).toEqual([doneId, doneId]);
});

test('the last status cannot be removed', async ({ company, openDevice }) => {
  const page = await openDevice(company.user);
  await openSetting(page, 'Statuses');
  for (const name of ['Pending', 'In Progress', 'Done']) {
    await pressRow(page, name);
    await pressButton(page, 'Remove status');
    await pressButton(page, 'Remove');
  }

  await pressRow(page, 'Invoiced');

  await expect(getText(page, /at least one must remain/)).toBeVisible();
  await expect(getButton(page, 'Remove status')).toHaveCount(0);
});
