import type { Page } from '@playwright/test';

import {
  getText,
  getTextField,
  openJob,
  openTab,
  pressButton,
  setOffline,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { addNote, saveSheet } from './support/worklogActions';

async function openNotes(page: Page): Promise<Page> {
  await openJob(page);
  await openTab(page, 'Notes');
  return page;
}

test('notes written on two offline devices both survive', async ({ company, openDevice }) => {
  await company.createJob();
  const firstDevice = await openNotes(await openDevice(company.user));
  const secondDevice = await openNotes(await openDevice(company.user));
  const devices = [firstDevice, secondDevice];
  for (const device of devices) await setOffline(device, true);

  await addNote(firstDevice, 'Anode rod is worn');
  await addNote(secondDevice, 'Customer wants a quote');
  for (const device of devices) await setOffline(device, false);

  for (const device of devices) {
    await expect(getText(device, 'Anode rod is worn')).toBeVisible();
    await expect(getText(device, 'Customer wants a quote')).toBeVisible();
  }
});

test('the pinned note is stored on the job', async ({ company, openDevice }) => {
  await company.createJob();
  const page = await openNotes(await openDevice(company.user));

  await pressButton(page, /^Pinned note/);
  await getTextField(page, 'Note').fill('Gate code 4411\nPark behind');
  await saveSheet(page);

  await expect(getText(page, 'Gate code 4411 Park behind')).toBeVisible();
  await expect
    .poll(async () => (await company.pullRecords()).job)
    .toMatchObject([{ notes: 'Gate code 4411\nPark behind' }]);
});

test('closing the sheet with a typed draft asks first', async ({ company, openDevice }) => {
  await company.createJob();
  const page = await openNotes(await openDevice(company.user));
  await pressButton(page, 'Add note');
  await getTextField(page, 'Note').fill('Anode rod is worn');

  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');

  await expect(getTextField(page, 'Note')).toHaveValue('Anode rod is worn');
});
