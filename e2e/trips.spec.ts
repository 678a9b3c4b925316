import {
  getButton,
  getText,
  getTextField,
  openJob,
  openTab,
  pickValue,
  pressButton,
  selectOption,
  setOffline,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { createVehicle, getTabTotal, saveSheet } from './support/worklogActions';

const START_ODOMETER = 'Start odometer (mi)';
const END_ODOMETER = 'End odometer (mi)';

test('acceptance 5: an end reading below the start is refused inline', async ({
  company,
  openDevice,
}) => {
  await createVehicle(company);
  await company.createJob();
  const page = await openDevice(company.user);
  await openJob(page);
  await openTab(page, 'Trips');
  await pressButton(page, 'Log trip');
  await pickValue(page, 'Left at', '08:20');
  await pickValue(page, 'Arrived at', '08:55');

  await getTextField(page, START_ODOMETER).fill('1200');
  await getTextField(page, END_ODOMETER).fill('1150');
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'The end reading can’t be below the start.',
  );

  await getTextField(page, END_ODOMETER).fill('1218.4');
  await saveSheet(page);
  await expect(getTabTotal(page)).toContainText('18.4 mi');
  await expect
    .poll(async () => (await company.pullRecords()).trip)
    .toMatchObject([{ startOdometer: '1200', endOdometer: '1218.4', unit: 'mi' }]);
});

test('a trip starts from the last reading of its vehicle and is finished later', async ({
  company,
  openDevice,
}) => {
  await createVehicle(company, 'Box truck');
  await company.saveRecord('trip', {
    jobId: await company.createJob('Harbour Dental'),
    vehicleId: await createVehicle(company, 'Transit van'),
    memberId: company.memberId,
    unit: 'mi',
    startOdometer: '1180',
    endOdometer: '1200.5',
    startAt: '2026-01-05T08:00:00Z',
    endAt: '2026-01-05T08:30:00Z',
  });
  await company.createJob();
  const page = await openDevice(company.user);
  await openJob(page);
  await setOffline(page, true);
  await openTab(page, 'Trips');

  await pressButton(page, 'Log trip');
  await selectOption(page, 'Vehicle', 'Transit van');
  await expect(getTextField(page, START_ODOMETER)).toHaveValue('1200.5');
  await saveSheet(page, 'Start trip');
  await expect(getTabTotal(page)).toContainText('0 mi');

  await pressButton(page, /Finish$/);
  await getTextField(page, END_ODOMETER).fill('1212');
  await saveSheet(page);
  await expect(getTabTotal(page)).toContainText('11.5 mi');
});

test('an owner without a vehicle adds one from the trip sheet', async ({ company, openDevice }) => {
  await company.createJob();
  const page = await openDevice(company.user);
  await openJob(page);
  await openTab(page, 'Trips');

  await pressButton(page, 'Log trip');
  await expect(getText(page, 'No vehicles yet')).toBeVisible();
  await pressButton(page, 'Add vehicle');
  await getTextField(page, 'Name').fill('Transit van');
  await pressButton(page, 'Save');

  await expect(page.getByRole('combobox', { name: 'Vehicle' })).toHaveText('Transit van');
  await expect(getButton(page, 'Start trip')).toBeVisible();
});
