import {
  clickWhenSettled,
  getButton,
  getText,
  getTextField,
  openJob,
  openTab,
  pickValue,
  pressButton,
} from './support/actions';
import { Company, DEMO_USERS } from './support/api';
import { expect, test } from './support/fixtures';
import {
  fillTimeSheet,
  getTabTotal,
  logTime,
  pullTimeEntries,
  saveSheet,
  setStorageFull,
} from './support/worklogActions';

async function createJobAtRate(company: Company, hourlyRate: string): Promise<string> {
  await company.saveRecord('member', { hourlyRate }, company.memberId);
  return company.createJob();
}

test('acceptance 3: 09:00 to 11:30 at rate 40 shows 2.5 h and labour 100.00', async ({
  company,
  openDevice,
}) => {
  await createJobAtRate(company, '40');
  const page = await openDevice(company.user);
  await openJob(page);

  await logTime(page, { start: '09:00', end: '11:30' });

  await openTab(page, 'Overview');
  await expect(getButton(page, 'Hours 2.5 h')).toBeVisible();
  await expect(getButton(page, 'Labour $100.00')).toBeVisible();
});

test('an overnight entry ends the next day and is dated by its start', async ({
  company,
  openDevice,
}) => {
  await createJobAtRate(company, '40');
  const page = await openDevice(company.user, { timezoneId: 'America/Los_Angeles' });
  await openJob(page);

  await fillTimeSheet(page, { date: '2027-01-15', start: '22:30', end: '01:00' });
  await expect(getText(page, 'Ends the next day')).toBeVisible();
  await saveSheet(page);

  await expect(page.getByRole('heading', { name: 'Jan 15' })).toBeVisible();
  await openTab(page, 'Overview');
  await expect(getButton(page, 'Hours 2.5 h')).toBeVisible();
  await expect(getButton(page, 'Labour $100.00')).toBeVisible();
  await expect
    .poll(() => pullTimeEntries(company))
    .toMatchObject([
      { date: '2027-01-15', start: '2027-01-16T06:30:00.000Z', end: '2027-01-16T09:00:00.000Z' },
    ]);
});

test('40 minutes at rate 55 cost 36.67', async ({ company, openDevice }) => {
  await createJobAtRate(company, '55');
  const page = await openDevice(company.user);
  await openJob(page);

  await logTime(page, { start: '09:00', end: '09:40' });

  await openTab(page, 'Overview');
  await expect(getButton(page, 'Labour $36.67')).toBeVisible();
});

test('more than 12 hours are saved only after a question', async ({ company, openDevice }) => {
  await company.createJob();
  const page = await openDevice(company.user);
  await openJob(page);
  await fillTimeSheet(page, { date: '2027-01-05', start: '09:00', end: '05:00' });

  await pressButton(page, 'Save');
  await expect(page.getByRole('alertdialog', { name: 'Log 20 h?' })).toBeVisible();
  await pressButton(page, 'Change the times');
  await pickValue(page, 'End', '22:00');
  await pressButton(page, 'Save');
  await saveSheet(page, 'Yes, log it');

  await expect(getTabTotal(page)).toContainText('13 h');
});

test('editing the note of a long entry from another time zone keeps its instants', async ({
  company,
  openDevice,
}) => {
  const jobId = await company.createJob();
  const span = {
    date: '2027-01-05',
    start: '2027-01-04T20:00:40.000Z',
    end: '2027-01-06T22:15:40.000Z',
  };
  await company.saveRecord('timeEntry', { jobId, memberId: company.memberId, ...span });
  const page = await openDevice(company.user);
  await openJob(page);
  await openTab(page, 'Time');

  await pressButton(page, /50:15$/);
  await getTextField(page, 'Note').fill('Flood call-out');
  await saveSheet(page);

  await expect
    .poll(() => pullTimeEntries(company))
    .toMatchObject([{ ...span, note: 'Flood call-out' }]);
});

test('a failed storage write keeps the sheet open, and Save then works', async ({
  company,
  openDevice,
}) => {
  await company.createJob();
  const page = await openDevice(company.user);
  await openJob(page);
  await fillTimeSheet(page, { start: '09:00', end: '10:00', note: 'Drained tank' });

  await setStorageFull(page, true);
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('free storage');
  await expect(getTextField(page, 'Note')).toHaveValue('Drained tank');

  await setStorageFull(page, false);
  await saveSheet(page);
  await expect.poll(() => pullTimeEntries(company)).toMatchObject([{ note: 'Drained tank' }]);
});

test('a double tap on Save logs one entry', async ({ company, openDevice }) => {
  await company.createJob();
  const page = await openDevice(company.user);
  await openJob(page);
  await fillTimeSheet(page, { start: '09:00', end: '10:00' });

  await getButton(page, 'Save').dblclick();

  await expect.poll(() => pullTimeEntries(company)).toHaveLength(1);
  await expect(getTabTotal(page)).toHaveText('Total1 h');
});

test('a member cannot open the entry of a teammate', async ({ openDevice }) => {
  const page = await openDevice(DEMO_USERS.member);
  await openTab(page, /^In Progress/);
  await openJob(page, 'Helen Brooks');
  await openTab(page, 'Time');

  await clickWhenSettled(getButton(page, /^Jon /).first());

  await expect(
    getText(page, 'Only the owner or the person it belongs to can change this.'),
  ).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
