import type { Page } from '@playwright/test';

import { addMember } from '../support/accountActions';
import {
  getButton,
  getTextField,
  openJob,
  openTab,
  pickValue,
  pressButton,
  setOffline,
} from '../support/actions';
import { DEMO_USERS } from '../support/api';
import { captureMainScreen, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { openSetting } from '../support/settingsActions';
import {
  createOpenWork,
  createVehicle,
  fillTimeSheet,
  saveSheet,
  setStorageFull,
} from '../support/worklogActions';

/** Goes offline, so that the demo data stays as it is. */
async function openDemoJob(page: Page, tabName: string): Promise<void> {
  await openTab(page, /^In Progress/);
  await openJob(page, 'Helen Brooks');
  await setOffline(page, true);
  await openTab(page, tabName);
}

async function discardSheet(page: Page): Promise<void> {
  await pressButton(page, 'Close');
  await saveSheet(page, 'Discard');
}

test('tasks', async ({ openDevice }) => {
  const page = await openDevice(DEMO_USERS.owner);
  await openDemoJob(page, 'Tasks');
  await captureMainScreen(page, 'tasks/list');
  await getButton(page, /^Move /)
    .nth(2)
    .press('Enter');
  await captureScreen(page, 'tasks/move');
  await saveSheet(page, 'Close');
  await getButton(page, /^Edit /)
    .first()
    .click();
  await captureScreen(page, 'tasks/edit');
  await saveSheet(page, 'Delete');
  await captureScreen(page, 'tasks/undo');
});

test('materials', async ({ openDevice }) => {
  const page = await openDevice(DEMO_USERS.owner);
  await openDemoJob(page, 'Materials');
  await captureMainScreen(page, 'materials/list');
  await pressButton(page, 'Add material');
  await captureMainScreen(page, 'materials/add');
  await getTextField(page, 'Name').fill('Sealant');
  await getTextField(page, 'Quantity').fill('0');
  await pressButton(page, 'Save');
  await captureScreen(page, 'materials/errors');
  await discardSheet(page);
  await getButton(page, / × /).first().click();
  await captureScreen(page, 'materials/edit');
});

test('time', async ({ openDevice }) => {
  const page = await openDevice(DEMO_USERS.owner);
  await openDemoJob(page, 'Time');
  await captureMainScreen(page, 'time/list');
  await fillTimeSheet(page, { start: '22:30', end: '01:00' });
  await captureMainScreen(page, 'time/add');
  await pickValue(page, 'End', '13:00');
  await pressButton(page, 'Save');
  await captureScreen(page, 'time/long-entry');
  await setStorageFull(page, true);
  await pressButton(page, 'Yes, log it');
  await captureScreen(page, 'time/failed-save');
  await setStorageFull(page, false);
  await discardSheet(page);
  await getButton(page, /^Maya Ruiz/)
    .first()
    .click();
  await captureScreen(page, 'time/edit');
});

test('timer', async ({ openDevice }) => {
  const page = await openDevice(DEMO_USERS.owner);
  await openDemoJob(page, 'Time');
  await pressButton(page, 'Start timer');
  await captureMainScreen(page, 'timer/running');
  await pressButton(page, /^Dana Whitfield Since/);
  await captureScreen(page, 'timer/edit');
  await saveSheet(page, 'Close');
  await pressButton(page, 'Log time');
  await captureScreen(page, 'timer/sheet');
  await saveSheet(page, 'Close');
  await pressButton(page, 'Back');
  await openTab(page, /^Pending/);
  await getButton(page, /^#\d+ /)
    .first()
    .click();
  await pressButton(page, 'Start timer');
  await captureScreen(page, 'timer/switch');
  await pressButton(page, 'Cancel');
  await page.clock.setSystemTime(Date.now() + 15 * 3_600_000);
  await pressButton(page, 'Stop');
  await captureScreen(page, 'timer/forgotten');
});

test('trips', async ({ openDevice }) => {
  const page = await openDevice(DEMO_USERS.owner);
  await openDemoJob(page, 'Trips');
  await pressButton(page, 'Log trip');
  await captureMainScreen(page, 'trips/add');
  await saveSheet(page, 'Start trip');
  await captureMainScreen(page, 'trips/list');
  await pressButton(page, /Finish$/);
  await captureScreen(page, 'trips/finish');
  await getTextField(page, /^End odometer/).fill('1150');
  await pressButton(page, 'Save');
  await captureMainScreen(page, 'trips/errors');
});

test('notes', async ({ openDevice }) => {
  const page = await openDevice(DEMO_USERS.member);
  await openDemoJob(page, 'Notes');
  await captureMainScreen(page, 'notes/list');
  await pressButton(page, /^Pinned note/);
  await captureScreen(page, 'notes/pinned');
  await saveSheet(page, 'Close');
  await pressButton(page, 'Add note');
  await captureScreen(page, 'notes/add');
  await getTextField(page, 'Note').fill('Anode rod is worn');
  await pressButton(page, 'Close');
  await captureScreen(page, 'notes/discard');
});

test('empty job tabs', async ({ company, openDevice }) => {
  await company.createJob();
  const page = await openDevice(company.user);
  await openJob(page);
  for (const tabName of ['Tasks', 'Materials', 'Time', 'Notes', 'Trips']) {
    await openTab(page, tabName);
    await captureScreen(page, `${tabName.toLowerCase()}/empty`);
  }
  await pressButton(page, 'Log trip');
  await captureScreen(page, 'trips/no-vehicle');
});

test('a member’s limits, with long labels', async ({ company, openDevice }) => {
  const member = await addMember(company);
  const jobId = await company.createJob();
  await company.saveRecord('timeEntry', {
    jobId,
    memberId: company.memberId,
    date: '2026-01-05',
    start: '2026-01-05T22:30:00Z',
    end: '2026-01-06T01:00:00Z',
    note: 'Night call-out: isolated the riser, drained the basement and fitted a temporary pump',
  });
  await company.renameLabel('trip', 'Journey to the customer site');
  await company.renameLabel('vehicle', 'Company-owned service vehicle');
  const page = await openDevice(member.user);
  await openJob(page);
  await openTab(page, /^Journey/);
  await pressButton(page, /^Log journey/);
  await captureScreen(page, 'trips/no-vehicle-member');
  await createVehicle(company, 'Mercedes Sprinter, long wheelbase');
  await getButton(page, /^Start journey/).waitFor();
  await captureMainScreen(page, 'trips/long-labels');
  await saveSheet(page, 'Close');
  await openTab(page, 'Time');
  await pressButton(page, /Night call-out/);
  await captureScreen(page, 'time/not-allowed');
});

test('close out the day', async ({ company, openDevice }) => {
  const page = await openDevice(company.user);
  await openSetting(page, 'Close out the day');
  await captureScreen(page, 'close-out/empty');
  await createOpenWork(company);
  await getButton(page, /^Log time on #3/).waitFor();
  await captureMainScreen(page, 'close-out/open-work');
  await pressButton(page, 'Stop timer');
  await pressButton(page, /Finish$/);
  await getTextField(page, /^End odometer/).fill('1212');
  await saveSheet(page);
  await pressButton(page, /^Add material to/);
  await getTextField(page, 'Name').fill('Pump seal');
  await getTextField(page, /^Unit price/).fill('18.40');
  await saveSheet(page);
  await captureMainScreen(page, 'close-out/finished');
});
