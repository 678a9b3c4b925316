import { expect, type Page, type Route } from '@playwright/test';

import { getText, pressButton, submitSignIn } from './actions';
import type { User } from './api';

/** Makes the next screen that formats an amount throw while it renders, until it is reopened. */
export async function crashScreen(page: Page): Promise<void> {
  const restoreFormat = await page.evaluateHandle(() => {
    const descriptor = Object.getOwnPropertyDescriptor(Intl.NumberFormat.prototype, 'format')!;
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', { value: undefined });
    return () => Object.defineProperty(Intl.NumberFormat.prototype, 'format', descriptor);
  });
  await pressButton(page, /^#/);
  await expect(getText(page, 'Something went wrong')).toBeVisible();
  await restoreFormat.evaluate((restore) => void restore());
}

/** Restarts the app with a storage that never answers the listing of its keys. */
export async function restartWithStalledStorage(page: Page): Promise<void> {
  await page.addInitScript(() => {
    IDBObjectStore.prototype.getAllKeys = () => ({}) as IDBRequest;
  });
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
}

/** Signs in while every pull fails. Returns a function that lets pulls through again. */
export async function interruptFirstSync(page: Page, user: User): Promise<() => Promise<void>> {
  const abortRequest = (route: Route) => route.abort();
  await page.route('**/sync/pull*', abortRequest);
  await submitSignIn(page, user);
  await expect(page.getByRole('progressbar', { name: 'First sync' })).toBeVisible();
  return () => page.unroute('**/sync/pull*', abortRequest);
}
