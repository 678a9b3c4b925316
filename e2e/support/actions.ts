import { expect, type Locator, type Page } from '@playwright/test';

import type { User } from './api';

/** A string matches the whole accessible name. */
type Name = string | RegExp;

export function getButton(page: Page, name: Name): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getTextField(page: Page, name: Name): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Finds text outside the screens and tabs that navigation keeps mounted but hidden. */
export function getText(page: Page, text: Name): Locator {
  return page.getByText(text, { exact: true }).and(page.locator(':not([aria-hidden=true] *)'));
}

/**
 * A sheet rests below the screen until it is measured. Playwright takes that for a stable position,
 * and its click is lost when the sheet moves between the press and the release.
 */
export async function clickWhenSettled(control: Locator): Promise<void> {
  await expect
    .poll(
      () =>
        control.evaluate((element) => {
          const scrollView = element.closest('[role=dialog]')?.parentElement?.parentElement;
          if (!scrollView) return true;
          const { top, bottom } = scrollView.getBoundingClientRect();
          return top < bottom && Math.abs(bottom - window.innerHeight) <= 2;
        }),
      { intervals: [50] },
    )
    .toBe(true);
  await control.click();
}

export async function pressButton(page: Page, name: Name): Promise<void> {
  await clickWhenSettled(getButton(page, name));
}

/** Signs in through the fake Google account chooser. */
export async function submitSignIn(page: Page, { name, email }: User): Promise<void> {
  const signInButton = page.getByText('Sign in with Google');
  await signInButton.click();
  await getTextField(page, 'Name').fill(name);
  await getTextField(page, 'E-mail').fill(email);
  await getTextField(page, 'E-mail').press('Enter');
  await expect(signInButton).toHaveCount(0);
}

/** Signs in and waits for the board or Workspace Setup. */
export async function signIn(page: Page, user: User): Promise<void> {
  await submitSignIn(page, user);
  await expect(page.getByTestId('header').first()).toBeVisible();
}

export async function openTab(page: Page, name: Name): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function selectOption(page: Page, label: string, option: string): Promise<void> {
  await page.getByRole('combobox', { name: label, exact: true }).selectOption({ label: option });
}

/** Sets a date field to `YYYY-MM-DD`, or a time field to `HH:mm`. */
export async function pickValue(page: Page, label: string, value: string): Promise<void> {
  await clickWhenSettled(page.getByRole('button', { name: `${label}, ` }));
  const input = page.getByLabel(/^Picked (date|time)$/);
  await input.fill(value);
  await pressButton(page, 'Done');
  await expect(input).toHaveCount(0);
}

export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  if (isOffline) {
    // An installed app starts without a network, so its own files bypass the switch.
    await page
      .context()
      .route(`${new URL(page.url()).origin}/**`, async (route) =>
        route.fulfill({ response: await route.fetch({ timeout: 120_000 }) }),
      );
  }
  await page.context().setOffline(isOffline);
}

/** Waits on a main tab until the header shows that nothing is left to send or receive. */
export async function waitUntilSynced(page: Page): Promise<void> {
  await expect(getButton(page, 'Synced')).toBeVisible();
}

/** Opens a job from the board's visible column. */
export async function openJob(page: Page, customerName = 'Alder Street Bakery'): Promise<void> {
  await page.getByRole('button', { name: customerName }).first().click();
  await expect(page.getByRole('tab', { name: 'Overview' })).toBeVisible();
}
