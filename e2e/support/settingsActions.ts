import { expect, type Locator, type Page } from '@playwright/test';

import { addMember } from './accountActions';
import { clickWhenSettled, getText, openTab, pressButton } from './actions';
import type { Company, User } from './api';

/** Presses a row by its title. The row's accessible name continues with its description. */
export async function pressRow(page: Page, title: string): Promise<void> {
  await clickWhenSettled(page.getByRole('button', { name: new RegExp(`^${title}`) }));
}

/** Opens a row of the Settings tab from any main tab. */
export async function openSetting(page: Page, title: string): Promise<void> {
  await openTab(page, 'Settings');
  await pressRow(page, title);
}

export function getSwitch(page: Page, name: string): Locator {
  return page.getByRole('switch', { name, exact: true });
}

/** Buys Pro through the fake store. Starts and ends on the Subscription screen. */
export async function upgradeToPro(page: Page): Promise<void> {
  await pressButton(page, 'Upgrade to Pro');
  await expect(getText(page, 'Pro plan')).toBeVisible();
}

/** Signs out from any main tab, when no change is pending. */
export async function signOut(page: Page): Promise<void> {
  await openSetting(page, 'Sign out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: /Google/ })).toBeVisible();
}

/** Reads the schedule of the browser's stand-in for the phone's notifications. */
export function readScheduledReminders(page: Page) {
  return page.evaluate(() => window.fakeReminders.scheduledReminders);
}

export async function denyNotifications(page: Page): Promise<void> {
  await page.evaluate(() => (window.fakeReminders.isPermitted = false));
}

/** Makes the server's answer to `GET /billing/plan` that of other settings. */
export async function overridePlanDetails(page: Page, overrides: object): Promise<void> {
  await page.route('**/billing/plan', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
  });
}

/** Adds a member on Pro, then ends the plan, which locks nobody out. */
export async function addMemberToFreeCompany(company: Company): Promise<User> {
  const member = await addMember(company);
  await company.setPlan('free');
  return member.user;
}
