import { expect, type Locator, type Page } from '@playwright/test';

import { openTab, pressButton } from './actions';

/** A list as a spreadsheet saves it, with a duplicate, a damaged number and a nameless row. */
export const CUSTOMER_FILE = [
  '\uFEFFClient list, January',
  '',
  'First name;Last name;Company;Mobile;E-mail;Street;City;Balance',
  'Zoë;Lindgren;;+44 7700 900456;zoe@lindgren.example;3 Maple Court;Leeds;0',
  ';;Quayside Café;0113 496 0018;;7 Quay Road;Leeds;120',
  'Omar;Haddad;Haddad Lettings;07700 900321;;;;0',
  'Zoë;Lindgren;;07700 900456;;;;0',
  'Tom;Keller;;4.9E+11;;;;0',
  ';;;07700 900789;;;;0',
].join('\r\n');

export function getCustomerCard(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name}(,|$)`) });
}

export async function openCustomer(page: Page, name: string): Promise<void> {
  await openTab(page, 'Customers');
  await page.getByRole('searchbox', { name: 'Search name' }).fill(name);
  await getCustomerCard(page, name).click();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function openImport(page: Page): Promise<void> {
  await openTab(page, 'Customers');
  await pressButton(page, /^Import (customers|from a file)$/);
}

export async function chooseFile(page: Page, content: string | Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^(Choose (a|another) file|Change file)$/);
  const file = { name: 'clients.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}
