import {
  addMember,
  fillNewEmployee,
  getTeamCard,
  selectEmployeeAction,
} from '../support/accountActions';
import { getTextField, openTab, pressButton, setOffline } from '../support/actions';
import { createUser, DEMO_USERS } from '../support/api';
import { captureMainScreen, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('employees and vehicles', async ({ openDevice }) => {
  const page = await openDevice(DEMO_USERS.owner);
  await openTab(page, 'Team');
  await captureMainScreen(page, 'team/employees');

  await openTab(page, 'Vehicles');
  await captureMainScreen(page, 'team/vehicles');
  await page.getByRole('button', { name: / mi$/ }).first().click();
  await captureScreen(page, 'team/vehicle-sheet');
});

test('employee forms', async ({ openDevice }) => {
  const page = await openDevice(DEMO_USERS.owner);
  await fillNewEmployee(page, { name: 'Lee Park', email: 'lee@northside.example' }, '38.50');
  await captureScreen(page, 'team/new-employee');

  await getTextField(page, 'E-mail').fill('lee@northside');
  await setOffline(page, true);
  await pressButton(page, 'Send invite');
  await captureScreen(page, 'team/new-employee-offline');

  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await selectEmployeeAction(page, 'Maya Ruiz', 'Edit name and rate');
  await getTextField(page, /^Hourly rate/).fill('64');
  await captureScreen(page, 'team/rate-change');
});

test('invite states', async ({ company, openDevice }) => {
  const formerMember = await addMember(company, 'Noor Haddad');
  await company.saveRecord('member', { active: false }, formerMember.memberId);
  await company.saveRecord('member', { name: 'Tom Becker', hourlyRate: '22' });
  await company.sendRequest('/invites', { ...createUser('Lee Park'), hourlyRate: '38.5' });
  const page = await openDevice(company.user);
  await openTab(page, 'Team');
  await captureScreen(page, 'team/invite-states');

  await getTeamCard(page, 'Lee Park').click();
  await captureScreen(page, 'team/employee-menu');
  await pressButton(page, 'Resend invite');
  await captureScreen(page, 'team/resend-invite');
});

test('free plan', async ({ company, openDevice }) => {
  const page = await openDevice(company.user);
  await openTab(page, 'Team');
  await captureScreen(page, 'team/free-plan');
  await openTab(page, 'Vehicles');
  await captureScreen(page, 'team/no-vehicles');
});

test('as a member', async ({ openDevice }) => {
  const page = await openDevice(DEMO_USERS.member);
  await openTab(page, 'Team');
  await captureScreen(page, 'team/read-only');
});
