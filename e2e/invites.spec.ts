import { readFile } from 'node:fs/promises';

import {
  ACCESS_ENDED_TITLE,
  expectJobBoard,
  fillNewEmployee,
  getTeamCard,
  joinWithCode,
  openRemovedMemberDevice,
  readInviteCode,
  selectEmployeeAction,
} from './support/accountActions';
import {
  getButton,
  getText,
  getTextField,
  openJob,
  openTab,
  pressButton,
  setOffline,
} from './support/actions';
import { createUser } from './support/api';
import { expect, test } from './support/fixtures';
import { upgradeToPro } from './support/settingsActions';
import { logTime, saveSheet } from './support/worklogActions';

test('an invitee joins and logs time, then loses access while the entry stays attributed', async ({
  company,
  openDevice,
}) => {
  await company.createJob();
  const invitee = createUser('Lee Park');
  const ownerPage = await openDevice(company.user);

  await openTab(ownerPage, 'Team');
  await pressButton(ownerPage, 'Add employee');
  await upgradeToPro(ownerPage);
  await pressButton(ownerPage, 'Back');
  await fillNewEmployee(ownerPage, invitee, '40');
  await pressButton(ownerPage, 'Send invite');
  await expect(getTeamCard(ownerPage, 'Lee Park')).toContainText('Invited');

  const inviteePage = await openDevice(invitee);
  await pressButton(inviteePage, 'Accept invite from Morgan Heating');
  await openJob(inviteePage);
  await logTime(inviteePage, { start: '09:00', end: '11:30' });

  await openTab(ownerPage, 'Jobs');
  await openJob(ownerPage);
  await expect(getButton(ownerPage, 'Labour $100.00')).toBeVisible();
  await pressButton(ownerPage, 'Back');
  await openTab(ownerPage, 'Team');
  await selectEmployeeAction(ownerPage, 'Lee Park', 'Remove from team');
  await pressButton(ownerPage, 'Remove');

  await expect(getText(inviteePage, ACCESS_ENDED_TITLE)).toBeVisible();
  await pressButton(inviteePage, 'Erase and continue');
  await expect(getButton(inviteePage, 'Create company')).toBeVisible();

  await openTab(ownerPage, 'Jobs');
  await openJob(ownerPage);
  await openTab(ownerPage, 'Time');
  await expect(getButton(ownerPage, /^Lee Park.*2:30/)).toBeVisible();
});

test('a 26th invite is blocked with a seat message', async ({ company, openDevice }) => {
  await company.upgradeToPro();
  for (let index = 2; index <= 25; index++) {
    await company.sendRequest('/invites', createUser(`Fitter ${index}`));
  }
  const page = await openDevice(company.user);

  await openTab(page, 'Team');
  await expect(getText(page, '25 of 25 seats')).toBeVisible();
  await pressButton(page, 'Add employee');

  await expect(getText(page, /^All 25 seats/)).toBeVisible();
  await expect(company.sendRequest('/invites', createUser())).rejects.toThrow('seat_limit_reached');
});

test('a resent code admits another address, and the earlier code is refused', async ({
  company,
  openDevice,
  server,
}) => {
  const invitee = createUser('Lee Park');
  await company.upgradeToPro();
  await company.sendRequest('/invites', invitee);
  const earlierCode = await readInviteCode(server, invitee);
  const ownerPage = await openDevice(company.user);
  await openTab(ownerPage, 'Team');
  await selectEmployeeAction(ownerPage, 'Lee Park', 'Resend invite');
  await saveSheet(ownerPage, 'Send invite');

  const page = await openDevice(createUser('Lee P.'));
  await pressButton(page, /^Join with a code/);
  await joinWithCode(page, earlierCode);
  await expect(getText(page, /^That invite isn’t valid/)).toBeVisible();
  await joinWithCode(page, (await readInviteCode(server, invitee)).toLowerCase());

  await expectJobBoard(page);
  await expect(getTeamCard(ownerPage, 'Lee Park')).toContainText('Active');
});

test('revoking an invite frees its seat', async ({ company, openDevice }) => {
  await company.upgradeToPro();
  await company.sendRequest('/invites', createUser('Lee Park'));
  const page = await openDevice(company.user);
  await openTab(page, 'Team');
  await expect(getText(page, '2 of 25 seats')).toBeVisible();

  await selectEmployeeAction(page, 'Lee Park', 'Revoke invite');
  await pressButton(page, 'Revoke');

  await expect(getText(page, '1 of 25 seats')).toBeVisible();
});

test('an invite says that it needs a connection and keeps what was typed', async ({
  company,
  openDevice,
}) => {
  await company.upgradeToPro();
  const page = await openDevice(company.user);
  await fillNewEmployee(page, createUser('Lee Park'));

  await setOffline(page, true);
  await pressButton(page, 'Send invite');

  await expect(getText(page, /^This needs a connection/)).toBeVisible();
  await expect(getTextField(page, 'Name')).toHaveValue('Lee Park');
});

test('a removed member can share an unsent entry', async ({ company, openDevice }) => {
  const { page } = await openRemovedMemberDevice(company, openDevice);

  const download = page.waitForEvent('download');
  await pressButton(page, 'Share unsent entries');

  const text = await readFile(await (await download).path(), 'utf8');
  for (const part of ['Lee Park', 'Alder Street Bakery', '11:30', 'Drained tank']) {
    expect(text).toContain(part);
  }
});

test('a reactivated member’s unsent entry goes through', async ({ company, openDevice }) => {
  const { page, memberId } = await openRemovedMemberDevice(company, openDevice);
  await company.saveRecord('member', { active: true }, memberId);

  await pressButton(page, 'Check again');

  await expect
    .poll(async () => (await company.pullRecords()).timeEntry)
    .toMatchObject([{ note: 'Drained tank' }]);
});
