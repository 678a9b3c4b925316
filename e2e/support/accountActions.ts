import { expect, type Locator, type Page } from '@playwright/test';

import type { TestServer } from '@/test/startServer';

import { getText, getTextField, openJob, openTab, pressButton, setOffline } from './actions';
import { Company, createUser, fetchTokens, sendRequest, type User } from './api';
import { logTime } from './worklogActions';

export const ACCESS_ENDED_TITLE = 'You’re no longer part of Morgan Heating';

export async function expectJobBoard(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { name: 'Jobs', exact: true })).toBeVisible();
}

export async function readInviteCode(server: TestServer, user: User): Promise<string> {
  const { body } = await sendRequest(server, `/dev/mails/latest?recipient=${user.email}`);
  return /\w{4}-\w{4}-\w{4}/.exec(body)?.[0] ?? '';
}

export async function joinWithCode(page: Page, code: string): Promise<void> {
  await getTextField(page, 'Invite code').fill(code);
  await pressButton(page, 'Join');
}

/** Upgrades `company`, and adds a member with a login through the API. */
export async function addMember(company: Company, name = 'Lee Park'): Promise<Company> {
  const { server } = company;
  const user = createUser(name);
  await company.upgradeToPro();
  const invite = await company.sendRequest('/invites', user);
  const { accessToken } = await fetchTokens(server, user);
  await sendRequest(server, '/invites/accept', { body: { inviteId: invite.id }, accessToken });
  return Company.open(server, user);
}

/** Returns the device of a member who logged time offline and was removed before reconnecting. */
export async function openRemovedMemberDevice(
  company: Company,
  openDevice: (user: User) => Promise<Page>,
): Promise<{ page: Page; memberId: string }> {
  await company.createJob();
  const { user, memberId } = await addMember(company);
  const page = await openDevice(user);
  await openJob(page);
  await setOffline(page, true);
  await logTime(page, { start: '09:00', end: '11:30', note: 'Drained tank' });
  await company.saveRecord('member', { active: false }, memberId);
  await setOffline(page, false);
  await expect(getText(page, ACCESS_ENDED_TITLE)).toBeVisible();
  return { page, memberId };
}

/** An owner's card of an employee or vehicle on the Team tab. */
export function getTeamCard(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name} `) });
}

export async function selectEmployeeAction(page: Page, name: string, action: string) {
  await getTeamCard(page, name).click();
  await pressButton(page, action);
}

/** Opens the form for a new employee from any main tab and fills it in, without saving. */
export async function fillNewEmployee(page: Page, user: User, hourlyRate = ''): Promise<void> {
  await openTab(page, 'Team');
  await pressButton(page, 'Add employee');
  await getTextField(page, 'Name').fill(user.name);
  await getTextField(page, 'E-mail').fill(user.email);
  await getTextField(page, /^Hourly rate/).fill(hourlyRate);
}
