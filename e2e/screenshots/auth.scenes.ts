import { joinWithCode, openRemovedMemberDevice } from '../support/accountActions';
import { getButton, getText, getTextField, pressButton, setOffline } from '../support/actions';
import { createUser, DEMO_USERS } from '../support/api';
import { captureMainScreen, captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { renderLogo } from '../support/sampleImages';
import { openSetting } from '../support/settingsActions';
import { supplyImages } from '../support/ticketActions';

test('sign-in', async ({ openDevice }) => {
  const page = await openDevice();
  await expect(getButton(page, 'Sign in with Apple')).toBeVisible();
  await captureMainScreen(page, 'auth/sign-in');

  await page.route('**/auth/google', (route) => route.abort());
  await pressButton(page, 'Sign in with Google');
  await captureScreen(page, 'auth/test-logins');
  await pressButton(page, /^Sam Carter/);
  await expect(getText(page, /^This needs a connection/)).toBeVisible();
  await captureScreen(page, 'auth/sign-in-failed');
});

test('workspace setup', async ({ browser, openDevice }) => {
  const page = await openDevice(DEMO_USERS.newcomer);
  await expect(getButton(page, 'Create company')).toBeVisible();
  await captureMainScreen(page, 'auth/setup');

  await pressButton(page, /^Join with a code/);
  await joinWithCode(page, 'K7QD-2M9X-TB4A');
  await expect(getText(page, /^That invite isn’t valid/)).toBeVisible();
  await captureScreen(page, 'auth/join-with-code');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');

  await supplyImages(page, 'Add logo', await renderLogo(browser));
  await getTextField(page, 'E-mail').fill('office@carter');
  await pressButton(page, 'Create company');
  await setOffline(page, true);
  await captureScreen(page, 'auth/setup-errors');
});

test('pending invite', async ({ company, openDevice }) => {
  const invitee = createUser('Lee Park');
  await company.upgradeToPro();
  await company.sendRequest('/invites', invitee);
  const page = await openDevice(invitee);
  await expect(getText(page, 'You’re invited')).toBeVisible();
  await captureMainScreen(page, 'auth/invite');
});

test('membership ended', async ({ company, openDevice }) => {
  const { page } = await openRemovedMemberDevice(company, openDevice);
  await captureMainScreen(page, 'auth/membership-ended');
});

for (const role of ['owner', 'member'] as const) {
  test(`account deletion as ${role}`, async ({ openDevice }) => {
    const page = await openDevice(DEMO_USERS[role]);
    await openSetting(page, 'Delete account');
    await captureScreen(page, `auth/delete-account-${role}`);
  });
}
