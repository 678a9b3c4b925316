import {
  getButton,
  getText,
  openJob,
  pressButton,
  selectOption,
  waitUntilSynced,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  createJobs,
  findStatusId,
  getColumnChip,
  getJobCards,
  pressAndHold,
  saveJob,
  searchJobs,
  selectFilter,
  selectJobAction,
} from './support/jobActions';

test('a search leads to the column that has the match', async ({ company, openDevice }) => {
  await company.createJob('Harbour Dental');
  await company.createJob('Café Müller', { statusId: await findStatusId(company, 'Invoiced') });
  const page = await openDevice(company.user);

  await searchJobs(page, 'CAFE muller');

  await expect(getColumnChip(page, 'Pending', 0)).toBeVisible();
  await expect(getJobCards(page)).toHaveAccessibleName('#2 Café Müller');
  await expect(getJobCards(page)).toBeInViewport({ ratio: 1 });
});

test('clearing a search returns to the previous column', async ({ company, openDevice }) => {
  await company.createJob('Harbour Dental');
  await company.createJob('Café Müller', { statusId: await findStatusId(company, 'Invoiced') });
  const page = await openDevice(company.user);
  await searchJobs(page, 'Müller');
  await expect(getJobCards(page)).toHaveAccessibleName('#2 Café Müller');

  await pressButton(page, 'Clear search');

  await expect(getJobCards(page)).toHaveAccessibleName('#1 Harbour Dental');
});

test('paging sideways selects the next column', async ({ company, openDevice }) => {
  await company.createJob('Harbour Dental');
  await company.createJob('Maple Court', { statusId: await findStatusId(company, 'In Progress') });
  const page = await openDevice(company.user);

  await getJobCards(page).hover();
  await page.mouse.wheel(390, 0);

  await expect(getColumnChip(page, 'In Progress', 1)).toHaveAttribute('aria-selected', 'true');
  await expect(getJobCards(page)).toHaveText([/Maple Court/]);
});

test('the chips scroll to keep the selection in view', async ({ company, openDevice }) => {
  await company.createJob();
  const page = await openDevice(company.user);

  await getColumnChip(page, 'Done', 0).click();

  await expect(getColumnChip(page, 'Invoiced', 0)).toBeInViewport({ ratio: 1 });
});

test('a tablet shows several columns at once', async ({ company, openDevice }) => {
  await company.createJob('Harbour Dental');
  await company.createJob('Maple Court', { statusId: await findStatusId(company, 'Done') });
  const page = await openDevice(company.user, { viewport: { width: 1024, height: 768 } });

  await expect(getButton(page, '#1 Harbour Dental')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, '#2 Maple Court')).toBeInViewport({ ratio: 1 });
});

test('a long press moves a card, and Undo moves it back', async ({ company, openDevice }) => {
  await company.createJob();
  const page = await openDevice(company.user);

  await pressAndHold(getJobCards(page));
  await pressButton(page, 'Done');
  await expect(getColumnChip(page, 'Done', 1)).toBeVisible();

  await pressButton(page, 'Undo');
  await expect(getColumnChip(page, 'Pending', 1)).toBeVisible();
});

test('closing an overdue job removes its badge', async ({ company, openDevice }) => {
  await company.createJob('Alder Street Bakery', { deadline: '2020-01-08' });
  await company.createJob('Harbour Dental');
  const page = await openDevice(company.user);
  await selectFilter(page, 'Overdue');
  await expect(getJobCards(page)).toHaveText([/Overdue · Jan 8, 2020/]);

  await openJob(page);
  await pressButton(page, 'Status, Pending');
  await pressButton(page, 'Done');
  await expect(getText(page, 'Jan 8, 2020')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getText(page, 'No matching jobs')).toBeVisible();
});

test('the Mine filter shows assigned jobs and survives a restart', async ({
  company,
  openDevice,
}) => {
  await createJobs(company, 3);
  const page = await openDevice(company.user);
  await openJob(page, 'Site 2');
  await selectJobAction(page, 'Edit');
  await selectOption(page, 'Assigned to', company.user.name);
  await saveJob(page);
  await pressButton(page, 'Back');

  await selectFilter(page, 'Mine');
  await expect(getColumnChip(page, 'Pending', 1)).toBeVisible();
  await waitUntilSynced(page);
  await page.reload();
  await expect(getJobCards(page)).toHaveAccessibleName(`#2 Site 2, ${company.user.name}`);

  await pressButton(page, 'Clear filter: Mine');
  await expect(getJobCards(page)).toHaveCount(3);
});

test('the selected column survives a rotation', async ({ company, openDevice }) => {
  await company.createJob('Harbour Dental');
  await company.createJob('Maple Court', { statusId: await findStatusId(company, 'Invoiced') });
  const page = await openDevice(company.user);
  await getColumnChip(page, 'Invoiced', 1).click();

  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByRole('heading', { name: 'Done', exact: true })).toBeInViewport();
  await page.setViewportSize({ width: 390, height: 844 });

  await expect(getText(page, 'Nothing in Done')).toHaveCount(0);
  await expect(getButton(page, '#2 Maple Court')).toBeInViewport({ ratio: 1 });
  await expect(getColumnChip(page, 'Invoiced', 1)).toHaveAttribute('aria-selected', 'true');
});
