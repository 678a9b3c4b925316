import { addMember, joinWithCode } from '../support/accountActions';
import {
  getButton,
  getText,
  getTextField,
  openJob,
  pressButton,
  setOffline,
} from '../support/actions';
import { createUser, DEMO_USERS } from '../support/api';
import { captureMainScreen, captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { renderLogo } from '../support/sampleImages';
import { openSetting } from '../support/settingsActions';
import { supplyImages } from '../support/ticketActions';
import { addMaterial, logTime } from '../support/worklogActions';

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
  await company.createJob();
  const member = await addMember(company);
  const page = await openDevice(member.user);
  await openJob(page);
  await setOffline(page, true);
  await logTime(page, { start: '09:00', end: '11:30', note: 'Drained tank' });
  await addMaterial(page, { name: 'Anode rod', quantity: '1', price: '32.50' });
  await company.saveRecord('member', { active: false }, member.memberId);
  await setOffline(page, false);
  await expect(getButton(page, 'Share unsent entries')).toBeVisible();
  await captureMainScreen(page, 'auth/membership-ended');
});

for (const role of ['owner', 'member'] as const) {
  test(`account deletion as ${role}`, async ({ openDevice }) => {
    const page = await openDevice(DEMO_USERS[role]);
    await openSetting(page, 'Delete account');
    await captureScreen(page, `auth/delete-account-${role}`);
  });
}
