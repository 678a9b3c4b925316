import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { getButton, getText, openTab, pressButton, setOffline } from './support/actions';
import { DEMO_USERS } from './support/api';
import { chooseFile, CUSTOMER_FILE, getCustomerCard, openImport } from './support/customerActions';
import { expect, test } from './support/fixtures';

test('the preview explains a file and saves nothing', async ({ company, openDevice }) => {
  const page = await openDevice(company.user);
  await openImport(page);

  await chooseFile(page, CUSTOMER_FILE);

  await expect(getText(page, 'First name, Last name, Company')).toBeVisible();
  await openTab(page, 'Duplicates 1');
  await expect(getText(page, 'Same as row 4.')).toBeVisible();
  await openTab(page, 'Skipped 2');
  await expect(getText(page, /turned “Mobile” into “4.9E\+11”/)).toBeVisible();
  expect((await company.pullRecords()).customer).toBeUndefined();
});

test('imported customers appear once, however often the file is sent', async ({
  company,
  openDevice,
}) => {
  const page = await openDevice(company.user);
  await openImport(page);
  await chooseFile(page, CUSTOMER_FILE);

  await getButton(page, 'Import 3 customers').dblclick();

  await expect(getText(page, '3 customers imported')).toBeVisible();
  await pressButton(page, 'Done');
  await expect(getCustomerCard(page, 'Quayside Café')).toContainText('0113 496 0018');
  await openImport(page);
  await chooseFile(page, CUSTOMER_FILE);
  await expect(page.getByRole('tab', { name: 'New 0' })).toBeVisible();
  expect((await company.pullRecords()).customer).toHaveLength(3);
});

test('an unreadable file gets a message that names the line', async ({ company, openDevice }) => {
  const page = await openDevice(company.user);
  await openImport(page);

  await chooseFile(page, 'Name,Phone\n"Ada,555-0100\nBen,555-0101');

  await expect(getText(page, /^Line 2 has a quotation mark/)).toBeVisible();
});

test('the preview survives going offline', async ({ company, openDevice }) => {
  const page = await openDevice(company.user);
  await openImport(page);
  await chooseFile(page, CUSTOMER_FILE);
  await expect(getButton(page, 'Import 3 customers')).toBeEnabled();

  await setOffline(page, true);
  await expect(getText(page, 'You’re offline. Importing needs a connection.')).toBeVisible();
  await setOffline(page, false);
  await pressButton(page, 'Import 3 customers');

  await expect(getText(page, '3 customers imported')).toBeVisible();
});

test('the owner downloads a ZIP with the tables and the photos', async ({ server, openDevice }) => {
  const page = await openDevice(DEMO_USERS.owner);
  await openTab(page, 'Settings');

  const download = page.waitForEvent('download');
  await pressButton(page, /^Export everything/);

  const outputDirectory = test.info().outputPath('export');
  await server.runPython('-m', 'zipfile', '-e', await (await download).path(), outputDirectory);
  const readMember = (name: string) => readFile(path.join(outputDirectory, name));
  expect(String(await readMember('jobs.csv'))).toContain('"13","Helen Brooks"');
  const [photoPath = ''] =
    /photos\/job-13\/[^"]+/.exec(String(await readMember('photos.csv'))) ?? [];
  expect((await readMember(photoPath)).subarray(0, 2).toString('hex')).toBe('ffd8');
});
