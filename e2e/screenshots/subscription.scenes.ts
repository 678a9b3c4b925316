import { getButton, getText, pressButton, setOffline } from '../support/actions';
import { DEMO_USERS } from '../support/api';
import { captureMainScreen, captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { createJobs } from '../support/jobActions';
import {
  addMemberToFreeCompany,
  openSetting,
  overridePlanDetails,
  upgradeToPro,
} from '../support/settingsActions';

test('at the job limit', async ({ openDevice }) => {
  const page = await openDevice(DEMO_USERS.freeOwner);
  await pressButton(page, 'New job');
  await expect(getButton(page, 'Request a custom plan')).toBeEnabled();
  await captureMainScreen(page, 'subscription/job-limit');
  await pressButton(page, 'Restore purchase');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'subscription/nothing-to-restore');
  await pressButton(page, 'OK');
  await setOffline(page, true);
  await captureScreen(page, 'subscription/offline');
});

test('without checkout', async ({ openDevice }) => {
  const page = await openDevice(DEMO_USERS.freeOwner);
  await overridePlanDetails(page, { checkoutUrl: null });
  await openSetting(page, 'Subscription');
  await expect(getButton(page, 'Ask for Pro')).toBeVisible();
  await captureScreen(page, 'subscription/no-checkout');
});

test('after a checkout that is not confirmed yet', async ({ company, openDevice }) => {
  const page = await openDevice(company.user);
  const json = await company.sendRequest('/billing/plan');
  await page.route('**/billing/purchases', (route) => route.fulfill({ json }));
  await openSetting(page, 'Subscription');
  await pressButton(page, 'Upgrade to Pro');
  await expect(getText(page, /^If you’ve paid/)).toBeVisible();
  await captureScreen(page, 'subscription/awaiting-payment');
});

test('while the server fails', async ({ openDevice }) => {
  const page = await openDevice(DEMO_USERS.freeOwner);
  await page.route('**/billing/plan', (route) => route.fulfill({ status: 503 }));
  await openSetting(page, 'Subscription');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'subscription/error');
});

test('on paid plans', async ({ company, openDevice }) => {
  await createJobs(company, 4);
  const page = await openDevice(company.user);
  await openSetting(page, 'Subscription');
  await upgradeToPro(page);
  await captureScreen(page, 'subscription/pro');
  await company.setPlan('custom', '--seat-limit', '60');
  await expect(getText(page, 'Custom plan')).toBeVisible();
  await captureScreen(page, 'subscription/custom');
});

test('as a member', async ({ company, openDevice }) => {
  await createJobs(company, 10);
  const page = await openDevice(await addMemberToFreeCompany(company));
  await pressButton(page, 'New job');
  await captureScreen(page, 'subscription/member');
});
