import {
  getButton,
  getText,
  getTextField,
  openTab,
  pressButton,
  setOffline,
} from './support/actions';
import { DEMO_USERS } from './support/api';
import { getCustomerCard, openCustomer } from './support/customerActions';
import { expect, test } from './support/fixtures';

test('a customer added offline reaches the server', async ({ company, openDevice }) => {
  const page = await openDevice(company.user);
  await openTab(page, 'Customers');
  await setOffline(page, true);
  await pressButton(page, 'Add customer');
  await getTextField(page, 'Name').fill('Harbour Dental');
  await getTextField(page, 'Phone').fill('0113 496 0018');
  await getButton(page, 'Save').dblclick();
  await expect(getButton(page, '0113 496 0018 Call')).toBeVisible();

  await setOffline(page, false);

  await expect
    .poll(async () => (await company.pullRecords()).customer)
    .toMatchObject([{ name: 'Harbour Dental', phone: '0113 496 0018' }]);
});

test('an edit keeps what a teammate changed meanwhile', async ({ company, openDevice }) => {
  const id = await company.saveRecord('customer', { name: 'Harbour Dental' });
  const page = await openDevice(company.user);
  await openCustomer(page, 'Harbour Dental');
  await pressButton(page, 'Edit customer');
  await getTextField(page, 'Notes').fill('Park at the back');
  await company.saveRecord('customer', { phone: '555-0100' }, id);

  await pressButton(page, 'Save');

  await expect
    .poll(async () => (await company.pullRecords()).customer)
    .toMatchObject([{ phone: '555-0100', notes: 'Park at the back' }]);
});

test('a search returns the list to its top', async ({ company, openDevice }) => {
  for (let index = 10; index < 50; index++) {
    await company.saveRecord('customer', { name: `Site ${index}` });
  }
  const page = await openDevice(company.user);
  await openTab(page, 'Customers');
  await getCustomerCard(page, 'Site 10').hover();
  await page.mouse.wheel(0, 1500);
  await expect(getCustomerCard(page, 'Site 10')).not.toBeInViewport();

  await page.getByRole('searchbox').fill('site');

  await expect(getCustomerCard(page, 'Site 10')).toBeInViewport();
});

test('search finds a customer by phone digits', async ({ company, openDevice }) => {
  await company.saveRecord('customer', { name: 'Ada King', phone: '(503) 555-0100' });
  await company.saveRecord('customer', { name: 'Ben Okri', phone: '(503) 555-0199' });
  const page = await openDevice(company.user);
  await openTab(page, 'Customers');

  await page.getByRole('searchbox', { name: 'Search name' }).fill('5550199');

  await expect(getCustomerCard(page, 'Ada King')).toHaveCount(0);
  await expect(getCustomerCard(page, 'Ben Okri')).toBeVisible();
});

test('the contact rows open the mail and maps links', async ({ company, openDevice }) => {
  const fields = { email: 'ada@king.example', address: '1 Elm St' };
  await company.saveRecord('customer', { name: 'Ada King', ...fields });
  const page = await openDevice(company.user);
  await openCustomer(page, 'Ada King');
  const openedUrls = await page.evaluateHandle(() => {
    const urls: string[] = [];
    window.open = (url) => (urls.push(String(url)), null);
    return urls;
  });

  await pressButton(page, /Write e-mail$/);
  await pressButton(page, /Directions$/);

  expect(await openedUrls.jsonValue()).toEqual([
    'mailto:ada@king.example',
    expect.stringContaining('1%20Elm%20St'),
  ]);
});

test('a new job starts with the customer and their address', async ({ company, openDevice }) => {
  const fields = { name: 'Ada King', address: '1 Elm St' };
  const customerId = await company.saveRecord('customer', fields);
  const page = await openDevice(company.user);
  await openCustomer(page, 'Ada King');

  await pressButton(page, 'New job');
  await pressButton(page, 'Save');

  await expect
    .poll(async () => (await company.pullRecords()).job)
    .toMatchObject([{ customerId, address: '1 Elm St' }]);
});

test('a customer with a job cannot be deleted', async ({ company, openDevice }) => {
  await company.createJob('Harbour Dental');
  const page = await openDevice(company.user);
  await openCustomer(page, 'Harbour Dental');

  await pressButton(page, 'Delete customer');

  await expect(getText(page, /^Harbour Dental has 1 job\./)).toBeVisible();
  await expect(getButton(page, 'Delete')).toHaveCount(0);
});

test('a customer without jobs is deleted after a question', async ({ company, openDevice }) => {
  await company.saveRecord('customer', { name: 'Harbour Dental' });
  const page = await openDevice(company.user);
  await openCustomer(page, 'Harbour Dental');

  await pressButton(page, 'Delete customer');
  await pressButton(page, 'Delete');

  await expect(getText(page, 'No customers yet')).toBeVisible();
  await expect
    .poll(async () => (await company.pullRecords()).customer)
    .toMatchObject([{ deletedAt: expect.any(String) }]);
});

test('a member is not offered the import', async ({ openDevice }) => {
  const page = await openDevice(DEMO_USERS.member);
  await openTab(page, 'Customers');

  await expect(getButton(page, 'Add customer')).toBeVisible();
  await expect(getButton(page, 'Import customers')).toHaveCount(0);
});
