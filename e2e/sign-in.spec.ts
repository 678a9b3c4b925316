import { expectJobBoard } from './support/accountActions';
import { getButton, getText, getTextField, pressButton, setOffline } from './support/actions';
import { Company, createUser } from './support/api';
import { expect, test } from './support/fixtures';
import { renderLogo } from './support/sampleImages';
import { supplyImages } from './support/ticketActions';

test('a demo login opens its workspace', async ({ openDevice }) => {
  const page = await openDevice();

  await pressButton(page, 'Sign in with Apple');
  await pressButton(page, /^Maya Ruiz/);

  await expectJobBoard(page);
});

test('a new Apple user reaches setup and can sign out from there', async ({ openDevice }) => {
  const user = createUser();
  const page = await openDevice();

  await pressButton(page, 'Sign in with Apple');
  await getTextField(page, 'Name').fill(user.name);
  await getTextField(page, 'E-mail').fill(user.email);
  await pressButton(page, 'Continue');
  await pressButton(page, `Sign out ${user.email}`);

  await expect(getButton(page, 'Sign in with Apple')).toBeVisible();
});

test('setup saves the profile, logo and currency', async ({ browser, openDevice, server }) => {
  const user = createUser();
  const page = await openDevice(user);

  await getTextField(page, 'Company name').fill('Carter Electrical');
  await getTextField(page, 'Phone').fill('555 0100');
  await supplyImages(page, 'Add logo', await renderLogo(browser));
  await expect(getButton(page, 'Change logo')).toBeVisible();
  await pressButton(page, 'Create company');

  await expectJobBoard(page);
  const company = await Company.open(server, user);
  await expect
    .poll(async () => (await company.pullRecords()).workspace[0])
    .toMatchObject({
      name: 'Carter Electrical',
      phone: '555 0100',
      currency: 'USD',
      logoUrl: expect.stringMatching(/^\/photos\//),
    });
});

test('setup shows errors beside their fields', async ({ openDevice }) => {
  const page = await openDevice(createUser());

  await getTextField(page, 'E-mail').fill('office@carter');
  await pressButton(page, 'Create company');

  await expect(getText(page, 'Fill this in.')).toBeVisible();
  await expect(getText(page, 'Enter an e-mail like name@example.com.')).toBeVisible();
});

test('setup keeps what was typed while offline', async ({ openDevice }) => {
  const page = await openDevice(createUser());
  await getTextField(page, 'Company name').fill('Carter Electrical');

  await setOffline(page, true);
  await pressButton(page, 'Create company');
  await expect(getText(page, /^This needs a connection/)).toBeVisible();
  await setOffline(page, false);
  await pressButton(page, 'Create company');

  await expectJobBoard(page);
});

test('setup can be repeated after a lost response', async ({ openDevice }) => {
  const page = await openDevice(createUser());
  await page.route(
    '**/workspaces',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await getTextField(page, 'Company name').fill('Carter Electrical');

  await pressButton(page, 'Create company');
  await expect(getText(page, /^This needs a connection/)).toBeVisible();
  await pressButton(page, 'Create company');

  await expectJobBoard(page);
});
