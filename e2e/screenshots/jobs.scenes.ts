import {
  getButton,
  getText,
  getTextField,
  openJob,
  openTab,
  pressButton,
  setOffline,
  waitUntilSynced,
} from '../support/actions';
import { DEMO_USERS } from '../support/api';
import { captureMainScreen, captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  createJobOnScreen,
  deleteJobElsewhere,
  getJobCards,
  pressAndHold,
  searchJobs,
  selectFilter,
  selectJobAction,
} from '../support/jobActions';

test('board', async ({ openDevice }) => {
  const page = await openDevice(DEMO_USERS.owner);
  await waitUntilSynced(page);
  await page.getByRole('tab', { name: 'In Progress' }).click();
  await captureMainScreen(page, 'board/columns');

  await pressAndHold(getJobCards(page).first());
  await captureScreen(page, 'board/move');
  await pressButton(page, 'Close');

  await searchJobs(page, '#10');
  await page.getByRole('tab', { name: 'Done, 1', selected: true }).waitFor();
  await openTab(page, 'Pending, 0');
  await expect(getButton(page, '1 match in Done')).toBeVisible();
  await captureScreen(page, 'board/match-elsewhere');
  await searchJobs(page, 'zebra');
  await expect(getText(page, 'No matching jobs')).toBeVisible();
  await captureScreen(page, 'board/no-match');
  await pressButton(page, 'Clear search');

  await selectFilter(page, 'Overdue');
  await captureScreen(page, 'board/filtered');
  await pressButton(page, 'Filter');
  await captureScreen(page, 'board/filter');
  await pressButton(page, /^Recently deleted/);
  await captureMainScreen(page, 'jobs/recently-deleted');
});

test('board on the free plan', async ({ company, openDevice }) => {
  const fullPage = await openDevice(DEMO_USERS.freeOwner);
  await waitUntilSynced(fullPage);
  await captureMainScreen(fullPage, 'board/free-limit');

  const page = await openDevice(company.user);
  await waitUntilSynced(page);
  await captureScreen(page, 'board/empty');
  await setOffline(page, true);
  await createJobOnScreen(page, 'Lindqvist Residence');
  await captureScreen(page, 'jobs/overview-new');
  await pressButton(page, 'Back');
  await captureScreen(page, 'board/offline');
  await page.getByRole('tab', { name: 'Done' }).click();
  await captureScreen(page, 'board/empty-column');
  await selectFilter(page, 'Recently deleted');
  await captureScreen(page, 'jobs/recently-deleted-empty');
});

test('job detail', async ({ openDevice }) => {
  const page = await openDevice(DEMO_USERS.owner);
  await page.getByRole('tab', { name: 'In Progress' }).click();
  await openJob(page, '#13 ');
  await captureMainScreen(page, 'jobs/overview');
  await getText(page, 'Not signed yet').scrollIntoViewIfNeeded();
  await captureScreen(page, 'jobs/overview-details');

  await pressButton(page, 'More');
  await captureScreen(page, 'jobs/menu');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'jobs/delete');
  await pressButton(page, 'Cancel');
  await selectJobAction(page, 'Edit');
  await captureMainScreen(page, 'jobs/edit');
});

test('job without a rate, then deleted elsewhere', async ({ company, openDevice }) => {
  const jobId = await company.createJob();
  const span = { date: '2027-01-08', start: '2027-01-08T09:00:00Z', end: '2027-01-08T11:30:00Z' };
  await company.saveRecord('timeEntry', { jobId, memberId: company.memberId, ...span });
  const page = await openDevice(company.user);
  await openJob(page);
  await captureScreen(page, 'jobs/overview-no-rate');
  await deleteJobElsewhere(company, jobId);
  await expect(getButton(page, 'Restore')).toBeVisible();
  await captureScreen(page, 'jobs/deleted-elsewhere');
});

test('job deleted elsewhere while it is edited', async ({ company, openDevice }) => {
  const jobId = await company.createJob();
  const page = await openDevice(company.user);
  await openJob(page);
  await selectJobAction(page, 'Edit');
  await deleteJobElsewhere(company, jobId);
  await expect(getText(page, /was deleted meanwhile/)).toBeVisible();
  await captureScreen(page, 'jobs/edit-deleted-elsewhere');
});

test('new job', async ({ openDevice }) => {
  const page = await openDevice(DEMO_USERS.owner);
  await pressButton(page, 'New job');
  await captureScreen(page, 'jobs/new');
  await getTextField(page, 'Customer').fill('Har');
  await captureScreen(page, 'jobs/new-customer-search');
  await getTextField(page, 'Customer').fill('Quay Road Cycles');
  await getTextField(page, 'E-mail').fill('hello@quay');
  await pressButton(page, 'Save');
  await captureScreen(page, 'jobs/new-errors');
});
