import {
  addMember,
  fillNewEmployee,
  getTeamCard,
  selectEmployeeAction,
} from './support/accountActions';
import {
  getButton,
  getText,
  getTextField,
  openTab,
  pressButton,
  setOffline,
} from './support/actions';
import { createUser, DEMO_USERS } from './support/api';
import { expect, test } from './support/fixtures';
import { getSwitch } from './support/settingsActions';
import { saveSheet } from './support/worklogActions';

test('an employee added offline without a login can be invited later', async ({
  company,
  openDevice,
}) => {
  await company.upgradeToPro();
  const page = await openDevice(company.user);
  await fillNewEmployee(page, { name: 'Lee Park', email: '' }, '38.50');
  await setOffline(page, true);
  await getSwitch(page, 'Invite to the app').click();
  await pressButton(page, 'Save');
  await expect(getTeamCard(page, 'Lee Park')).toContainText('Active, no login');

  await setOffline(page, false);
  await selectEmployeeAction(page, 'Lee Park', 'Invite to the app');
  await getTextField(page, 'E-mail').fill(createUser().email);
  await saveSheet(page, 'Send invite');

  await expect(getTeamCard(page, 'Lee Park')).toContainText(/Invited.*\$38\.50\/h/);
  await expect(getText(page, '2 of 25 seats')).toBeVisible();
});

test('changing a rate says that it reprices past jobs', async ({ company, openDevice }) => {
  const page = await openDevice(company.user);
  await openTab(page, 'Team');
  await selectEmployeeAction(page, 'Alex Morgan', 'Edit name and rate');

  await getTextField(page, 'Hourly rate (USD)').fill('55');
  await expect(getText(page, /reprices the hours .* past jobs/)).toBeVisible();
  await pressButton(page, 'Save');

  await expect(getTeamCard(page, 'Alex Morgan')).toContainText('$55.00/h');
});

test('a reactivated member takes a seat again', async ({ company, openDevice }) => {
  const member = await addMember(company);
  await company.saveRecord('member', { active: false }, member.memberId);
  const page = await openDevice(company.user);
  await openTab(page, 'Team');
  await expect(getText(page, '1 of 25 seats')).toBeVisible();

  await selectEmployeeAction(page, 'Lee Park', 'Reactivate');

  await expect(getText(page, '2 of 25 seats')).toBeVisible();
});

test('a vehicle can be added, archived and restored', async ({ company, openDevice }) => {
  const page = await openDevice(company.user);
  await openTab(page, 'Team');
  await openTab(page, 'Vehicles');

  await pressButton(page, 'Add vehicle');
  await getTextField(page, 'Name').fill('Transit van');
  await getTextField(page, 'Plate').fill('482 KLM');
  await saveSheet(page);
  await getTeamCard(page, 'Transit van').click();
  await saveSheet(page, 'Archive');
  await expect(getTeamCard(page, 'Transit van')).toContainText('Archived');
  await getTeamCard(page, 'Transit van').click();
  await saveSheet(page, 'Restore');

  await expect
    .poll(async () => (await company.pullRecords()).vehicle)
    .toMatchObject([{ plate: '482 KLM', odometerUnit: 'mi', archived: false }]);
});

test('a member sees employees and vehicles read-only', async ({ openDevice }) => {
  const page = await openDevice(DEMO_USERS.member);

  await openTab(page, 'Team');
  await expect(getText(page, 'Dana Whitfield')).toBeVisible();
  await expect(getButton(page, /^Add employee|^Dana Whitfield/)).toHaveCount(0);

  await openTab(page, 'Vehicles');
  await expect(getText(page, 'Only the owner can add or change vehicles.')).toBeVisible();
  await expect(getButton(page, 'Add vehicle')).toHaveCount(0);
});
