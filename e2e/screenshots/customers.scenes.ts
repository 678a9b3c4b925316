import {
  getButton,
  getText,
  getTextField,
  openTab,
  pressButton,
  setOffline,
} from '../support/actions';
import { DEMO_USERS } from '../support/api';
import { captureMainScreen, captureScreen } from '../support/captureScreen';
import { chooseFile, CUSTOMER_FILE, openCustomer, openImport } from '../support/customerActions';
import { expect, test } from '../support/fixtures';

test('customer list and detail', async ({ openDevice }) => {
  const page = await openDevice(DEMO_USERS.owner);
  await openTab(page, 'Customers');
  await captureMainScreen(page, 'customers/list');
  await page.getByRole('searchbox', { name: 'Search name' }).fill('zzz');
  await expect(getText(page, 'No matching customers')).toBeVisible();
  await captureScreen(page, 'customers/no-matches');

  await openCustomer(page, 'Helen Brooks');
  await captureMainScreen(page, 'customers/detail');
  await pressButton(page, 'Delete customer');
  await captureScreen(page, 'customers/delete-refused');
  await pressButton(page, 'OK');
  await pressButton(page, 'Edit customer');
  await captureMainScreen(page, 'customers/edit');
});

test('first customer', async ({ company, openDevice }) => {
  const page = await openDevice(company.user);
  await openTab(page, 'Customers');
  await captureScreen(page, 'customers/empty');

  await pressButton(page, 'Add customer');
  await getTextField(page, 'E-mail').fill('desk@harbour');
  await pressButton(page, 'Save');
  await captureScreen(page, 'customers/new-invalid');
  await getTextField(page, 'Name').fill(
    'Harbour Dental and Orthodontic Practice of North Portland',
  );
  await getTextField(page, 'E-mail').clear();
  await pressButton(page, 'Save');
  await captureScreen(page, 'customers/detail-name-only');
  await pressButton(page, 'Delete customer');
  await captureScreen(page, 'customers/delete-confirmation');
  await pressButton(page, 'Cancel');

  const [customer] = (await company.pullRecords()).customer;
  await company.saveRecord('customer', { deletedAt: new Date().toISOString() }, customer?.id);
  await expect(getText(page, 'This customer was deleted')).toBeVisible();
  await captureScreen(page, 'customers/deleted-elsewhere');
});

test('import that succeeds', async ({ company, openDevice }) => {
  const page = await openDevice(company.user);
  await openImport(page);
  await captureMainScreen(page, 'import/start');

  await chooseFile(page, CUSTOMER_FILE);
  await expect(getButton(page, 'Import 3 customers')).toBeVisible();
  await captureMainScreen(page, 'import/preview');
  await openTab(page, 'Duplicates 1');
  await captureScreen(page, 'import/preview-duplicates');
  await pressButton(page, 'Import 3 customers');
  await expect(getText(page, '3 customers imported')).toBeVisible();
  await captureScreen(page, 'import/result');
});

test('import that fails', async ({ company, openDevice }) => {
  const page = await openDevice(company.user);
  await openImport(page);
  await chooseFile(page, 'Phone,Town\n555-0100,Leeds');
  await expect(getText(page, /^No column of names/)).toBeVisible();
  await captureScreen(page, 'import/refused');

  await chooseFile(page, Buffer.from('Name,Email\nJosé Muñoz,ask at the desk', 'latin1'));
  await expect(getButton(page, 'Import 1 customer')).toBeVisible();
  await captureScreen(page, 'import/preview-warnings');
  await setOffline(page, true);
  await captureScreen(page, 'import/offline');
  await setOffline(page, false);

  await page.route('**/customers/import', (route) => route.abort(), { times: 1 });
  await pressButton(page, 'Import 1 customer');
  await expect(getText(page, /^This needs a connection/)).toBeVisible();
  await captureScreen(page, 'import/save-failed');

  await page.route('**/customers/import', () => {});
  await chooseFile(page, CUSTOMER_FILE);
  await captureScreen(page, 'import/reading');
});
