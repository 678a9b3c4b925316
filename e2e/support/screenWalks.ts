import { expect } from '@playwright/test';

import { getButton, getText, openJob, openTab, pressButton, setOffline } from './actions';
import { chooseFile } from './customerActions';
import { getLower, getPlural, LONG_LABELS } from './renamedCompany';
import type { ScreenWalker } from './ScreenWalker';

// Every walk starts on the board of an owner whose workspace has `LONG_LABELS`.

async function walkBoardAndJob(walker: ScreenWalker): Promise<void> {
  const { page } = walker;
  await walker.visitTab('board', getPlural('job'), 'Quayside Café');
  await walker.visitSheet('filter', 'Filter');
  await walker.visitScreen('new-job', `New ${getLower('job')}`, async () => {
    await pressButton(page, 'Save');
    await expect(getText(page, 'Check the marked fields above.')).toBeVisible();
  });
  await openJob(page, 'Quayside Café');
  await walker.visitTab('overview', 'Overview', 'Total cost');
  await walker.visitSheet('job-status', 'Status, ');
  await walker.visitSheet('job-menu', /^More$/);
  await pressButton(page, 'More');
  await walker.visitScreen('edit-job', /^Edit$/);
  await pressButton(page, 'More');
  await walker.visitDialog('delete-job', /^Delete$/);
  await walker.visitDialog('switch-timer', 'Start timer');
  await walker.visitScreen('signature', LONG_LABELS.signature);
  await walker.visitScreen('pdf-preview', 'Print PDF', () => getButton(page, 'Print').waitFor());
}

async function walkJobTabs(walker: ScreenWalker): Promise<void> {
  const { page } = walker;
  await openJob(page, 'Quayside Café');
  await walker.visitTab('tasks', getPlural('task'), 'Drain tank');
  await walker.visitSheet('edit-task', 'Edit Drain tank');
  await walker.visitTab('materials', getPlural('material'), 'Anode rod');
  await walker.visitSheet('add-material', `Add ${getLower('material')}`);
  await walker.visitSheet('edit-material', 'Anode rod');
  await walker.visitTab('time', getPlural('time'), '1 h 30 min');
  await walker.visitSheet('log-time', `Log ${getLower('time')}`);
  await walker.visitSheet('edit-time', 'Alex Morgan');
  await walker.visitTab('trips', getPlural('trip'), 'Transit van');
  await walker.visitSheet('log-trip', `Log ${getLower('trip')}`);
  await walker.visitSheet('edit-trip', 'Transit van');
  await walker.visitTab('notes', getPlural('note'), 'Valve is seized');
  await walker.visitSheet('add-note', `Add ${getLower('note')}`);
  await walker.visitSheet('pinned-note', 'Side door');
  await openTab(page, getPlural('photo'));
  await walker.visitSheet('add-photo', `Add ${getLower('photo')}`);
  await pressButton(page, `${LONG_LABELS.photo} 1 of 1`);
  await walker.visitDialog('delete-photo', `Delete ${getLower('photo')}`);
}

async function walkCustomersTeamAndReports(walker: ScreenWalker): Promise<void> {
  const { page } = walker;
  await walker.visitTab('customers', getPlural('customer'), 'Maple Court Flats');
  await walker.visitScreen('new-customer', `Add ${getLower('customer')}`);
  await walker.visitScreen('customer', /^Quayside Café/, () =>
    walker.visitDialog('delete-customer', `Delete ${getLower('customer')}`),
  );
  await walker.visitScreen('import-preview', 'Import', async () => {
    await walker.inspectScreen('import');
    await chooseFile(page, 'Name,Street\nAda Byron,1 Mill Lane\nQuayside Café,\n,2 Mill Lane');
    await walker.findButton('Import 1').waitFor();
  });
  await walker.visitTab('employees', 'Team', 'Lee Park');
  await walker.visitScreen('new-employee', `Add ${getLower('employee')}`);
  await walker.visitSheet('employee-menu', 'Lee Park');
  await walker.visitTab('vehicles', getPlural('vehicle'), 'Transit van');
  await walker.visitSheet('edit-vehicle', 'Transit van');
  await walker.visitTab('reports', 'Reports', 'Hours by day');
  await walker.visitScreen('report-entries', /^Hours/, () => getText(page, 'Anode rod').waitFor());
}

/** Leaves out the Labels screen, which names the default nouns by design. */
async function walkSettings(walker: ScreenWalker): Promise<void> {
  const { page } = walker;
  await walker.visitTab('settings', 'Settings', 'Your words and workflow');
  await walker.visitScreen('company-profile', 'Company profile');
  await walker.visitScreen('subscription', 'Subscription');
  await walker.visitScreen('statuses', 'Statuses', async () => {
    await walker.visitSheet('edit-status', /^Pending/);
    await walker.findButton(/^Pending/).click();
    await pressButton(page, 'Remove status');
    await getButton(page, 'Move and remove').waitFor();
    await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(1);
    await walker.inspectScreen('remove-status');
    await pressButton(page, 'Close');
  });
  await walker.visitScreen('reminder', 'Reminder schedule');
  await walker.visitScreen('close-out', 'Close out the day', () =>
    getText(page, 'Still running').waitFor(),
  );
  await walker.visitScreen('recently-deleted', 'Recently deleted');
  await walker.visitScreen('delete-account', 'Delete account');
  await setOffline(page, true);
  await pressButton(page, 'Stop');
  await walker.visitScreen('sync', 'Offline – 1 change pending');
}

/** Needs a workspace without records. */
export async function walkEmptyStates(walker: ScreenWalker): Promise<void> {
  const { page } = walker;
  const getEmptyTitle = (key: keyof typeof LONG_LABELS) => `No ${getLower(key)}s`;
  await walker.visitTab('no-customers', getPlural('customer'), getEmptyTitle('customer'));
  await walker.visitTab('no-employees', 'Team', '1 of 1 seat');
  await walker.visitTab('no-vehicles', getPlural('vehicle'), getEmptyTitle('vehicle'));
  await walker.visitTab('no-reports', 'Reports', 'Nothing logged');
  await walker.visitTab('no-jobs', getPlural('job'), getEmptyTitle('job'));
  await walker.visitScreen('free-plan', 'See plans');
  await pressButton(page, `New ${getLower('job')}`);
  await page.getByRole('textbox', { name: LONG_LABELS.customer }).fill('Quayside Café');
  await walker.inspectScreen('inline-customer');
  await pressButton(page, 'Save');
  for (const key of ['task', 'material', 'time', 'photo', 'note', 'trip'] as const) {
    await walker.visitTab(`no-${key}`, getPlural(key), getEmptyTitle(key));
  }
  await walker.visitSheet('trip-without-vehicle', `Log ${getLower('trip')}`);
}

/** The walks that need the records of `createCompleteRecords`, by the area that they cover. */
export const WALKS_WITH_RECORDS = {
  'the board and a job': walkBoardAndJob,
  'a job’s tabs and sheets': walkJobTabs,
  'customers, team and reports': walkCustomersTeamAndReports,
  'settings and sync': walkSettings,
};
