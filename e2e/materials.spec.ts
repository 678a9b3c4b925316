import {
  getButton,
  getText,
  getTextField,
  openJob,
  openTab,
  pressButton,
  setOffline,
} from './support/actions';
import { Company } from './support/api';
import { expect, test } from './support/fixtures';
import { addMaterial, getTabTotal, saveSheet } from './support/worklogActions';

const COPPER_PIPE = { name: 'Copper pipe', quantity: '3', unit: 'm', unitPrice: '12.50' };

test('acceptance 4: 3 × 12.50 and 1 × 5 total 42.50', async ({ company, openDevice }) => {
  await company.createJob();
  const page = await openDevice(company.user);
  await openJob(page);
  await setOffline(page, true);

  await addMaterial(page, { name: 'Copper pipe', quantity: '3', unit: 'm', price: '12.50' });
  await addMaterial(page, { name: 'Solder', quantity: '1', price: '5' });

  await expect(getButton(page, /^Copper pipe 3 m × \$12\.50 .*\$37\.50$/)).toBeVisible();
  await expect(getTabTotal(page)).toContainText('$42.50');
  await openTab(page, 'Overview');
  await expect(getButton(page, 'Materials $42.50')).toBeVisible();
});

test('a German phone reads 2,5 × 4,20 as 10.50', async ({ server, openDevice }) => {
  const company = await Company.create(server, { currency: 'EUR' });
  await company.createJob();
  const page = await openDevice(company.user, { locale: 'de-DE' });
  await openJob(page);

  await addMaterial(page, { name: 'Kabel', quantity: '2,5', price: '4,20' });

  await expect(getTabTotal(page)).toContainText('10,50 €');
});

test('a material used on another job takes three taps from the Overview', async ({
  company,
  openDevice,
}) => {
  await company.saveRecord('materialLine', {
    jobId: await company.createJob('Harbour Dental'),
    ...COPPER_PIPE,
  });
  await company.createJob();
  const page = await openDevice(company.user);
  await openJob(page);

  await pressButton(page, 'Add material');
  await pressButton(page, 'Copper pipe $12.50 / m');
  await saveSheet(page);

  await openTab(page, 'Materials');
  await expect(getButton(page, /^Copper pipe 1 m × \$12\.50/)).toBeVisible();
});

test('typing narrows the suggestions, which carry the latest price', async ({
  company,
  openDevice,
}) => {
  const jobId = await company.createJob();
  await company.saveRecord('materialLine', { jobId, ...COPPER_PIPE });
  await company.saveRecord('materialLine', { jobId, ...COPPER_PIPE, unitPrice: '13' });
  await company.saveRecord('materialLine', { jobId, ...COPPER_PIPE, name: 'Hose' });
  const page = await openDevice(company.user);
  await openJob(page);

  await pressButton(page, 'Add material');
  await getTextField(page, 'Name').fill('pip');

  await expect(page.getByRole('group', { name: 'Used before' }).getByRole('button')).toHaveText([
    'Copper pipe$13.00 / m',
  ]);
});

test('editing and deleting a line changes the total', async ({ company, openDevice }) => {
  await company.saveRecord('materialLine', { jobId: await company.createJob(), ...COPPER_PIPE });
  const page = await openDevice(company.user);
  await openJob(page);
  await openTab(page, 'Materials');

  await pressButton(page, /^Copper pipe/);
  await getTextField(page, 'Quantity').fill('4');
  await saveSheet(page);
  await expect(getTabTotal(page)).toContainText('$50.00');

  await pressButton(page, /^Copper pipe/);
  await saveSheet(page, 'Delete');
  await expect(getText(page, 'No materials yet')).toBeVisible();
});
