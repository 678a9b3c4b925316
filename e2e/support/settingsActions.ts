import { expect, type Locator, type Page } from '@playwright/test';

import { getText, openTab, pressButton } from './actions';

/** Presses a row by its title. The row's accessible name continues with its description. */
export async function pressRow(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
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
