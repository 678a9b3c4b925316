import type { Page } from '@playwright/test';

import {
  getButton,
  getText,
  getTextField,
  openJob,
  openTab,
  pressButton,
  selectOption,
  setOffline,
  waitUntilSynced,
} from './support/actions';
import { DEMO_USERS } from './support/api';
import { expect, test } from './support/fixtures';
import { selectJobAction } from './support/jobActions';
import { getSwitch, openSetting, pressRow } from './support/settingsActions';
import { printTicket, supplyImages } from './support/ticketActions';
import { saveSheet } from './support/worklogActions';

test('Customer renamed to Client reads Client in Job Edit and in the printed PDF', async ({
  company,
  openDevice,
}) => {
  await company.createJob();
  const page = await openDevice(company.user);

  await openSetting(page, 'Labels');
  await pressRow(page, 'Customer');
  await getTextField(page, 'Singular').fill('Client');
  await saveSheet(page);
  await pressButton(page, 'Back');

  await expect(page.getByRole('tab', { name: 'Clients' })).toBeVisible();
  await openTab(page, 'Jobs');
  await openJob(page);
  await selectJobAction(page, 'Edit');
  await expect(getText(page, 'Client')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Print PDF');
  const { text } = await printTicket(page);
  expect(text).toMatch(/client/i);
  expect(text).not.toMatch(/customer/i);
});

test('resetting all labels brings back the standard words', async ({ company, openDevice }) => {
  await company.renameLabel('job', 'Repair');
  await company.renameLabel('customer', 'Client');
  const page = await openDevice(company.user);
  await openSetting(page, 'Labels');

  await pressButton(page, 'Reset all labels');
  await pressButton(page, 'Reset');

  await expect
    .poll(async () => (await company.pullRecords()).label.map((label) => label.pluralText))
    .toEqual(expect.arrayContaining(['Jobs', 'Customers']));
});

test('the tracking switch shows and hides the field and keeps its value', async ({
  company,
  openDevice,
}) => {
  await company.createJob(undefined, { trackingNumber: '1Z999' });
  const page = await openDevice(company.user);
  await openJob(page);
  await selectJobAction(page, 'Edit');
  await expect(getButton(page, 'Save')).toBeVisible();
  await expect(getTextField(page, 'Tracking number')).toHaveCount(0);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openTab(page, 'Settings');
  await getSwitch(page, 'Tracking number').click();

  await openTab(page, 'Jobs');
  await openJob(page);
  await selectJobAction(page, 'Edit');
  await expect(getTextField(page, 'Tracking number')).toHaveValue('1Z999');
});

test('the signature switch reaches the server', async ({ company, openDevice }) => {
  const page = await openDevice(company.user);
  await openTab(page, 'Settings');

  await getSwitch(page, 'Customer signature').click();

  await expect
    .poll(async () => (await company.pullRecords()).workspace[0].signatureEnabled)
    .toBe(true);
});

test('the company profile saves its name, currency and logo', async ({ company, openDevice }) => {
  const page = await openDevice(company.user);
  await openSetting(page, 'Morgan Heating');

  await getTextField(page, 'Company name').fill('Morgan & Sons');
  await supplyImages(page, 'Add logo', await page.screenshot());
  await expect(getButton(page, 'Change logo')).toBeVisible();
  await selectOption(page, 'Currency', 'EUR – Euro');
  await expect(getText(page, /100 USD will read 100 EUR/)).toBeVisible();
  await pressButton(page, 'Save');

  await expect
    .poll(async () => (await company.pullRecords()).workspace[0])
    .toMatchObject({ name: 'Morgan & Sons', currency: 'EUR', logoUrl: expect.any(String) });
});

test('the chosen appearance survives a restart', async ({ company, openDevice }) => {
  const page = await openDevice(company.user, { colorScheme: 'light' });
  await openSetting(page, 'Appearance');

  await pressButton(page, 'Dark');
  await expect(getButton(page, 'Appearance Dark')).toBeVisible();
  await page.reload();

  await openTab(page, 'Settings');
  await expect(getText(page, 'Morgan Heating')).toHaveCSS('color', 'rgb(236, 237, 238)');
});

test('a member sees no owner-only control in Settings', async ({ openDevice }) => {
  const page = await openDevice(DEMO_USERS.member);

  await openTab(page, 'Settings');

  await expect(page.getByRole('switch')).toHaveAccessibleName('End-of-shift reminder');
  const ownerRows = /Company profile|Subscription|Labels|Statuses|Import|Export/;
  await expect(page.getByRole('button', { name: ownerRows })).toHaveCount(0);
});

test.describe('signing out with a pending change', () => {
  let page: Page;

  test.beforeEach(async ({ company, openDevice }) => {
    page = await openDevice(company.user);
    await waitUntilSynced(page);
    await setOffline(page, true);
    await openTab(page, 'Settings');
    await getSwitch(page, 'Tracking number').click();
    await expect(getText(page, /1 change pending/)).toBeVisible();
    await pressRow(page, 'Sign out');
    await expect(page.getByRole('alertdialog')).toHaveAccessibleName('Sign out and lose 1 change?');
  });

  test('staying signed in keeps the change', async ({ company }) => {
    await pressButton(page, 'Stay signed in');
    await setOffline(page, false);

    await expect
      .poll(async () => (await company.pullRecords()).workspace[0].trackingEnabled)
      .toBe(true);
  });

  test('confirming leads to Sign-in', async () => {
    await pressButton(page, 'Erase and sign out');

    await expect(page.getByRole('button', { name: /Google/ })).toBeVisible();
  });
});
