import { addMember } from './support/accountActions';
import { getButton, getText, getTextField, pressButton, signIn } from './support/actions';
import { expect, test } from './support/fixtures';
import { openSetting } from './support/settingsActions';

test('an owner deletes the company only after a typed confirmation', async ({
  company,
  openDevice,
}) => {
  await company.createJob();
  const page = await openDevice(company.user);
  await openSetting(page, 'Delete account');

  await pressButton(page, 'Delete company and account');
  await expect(getText(page, 'Type the word DELETE.')).toBeVisible();
  await getTextField(page, 'Type DELETE to confirm').fill('delete');
  await pressButton(page, 'Delete company and account');

  await signIn(page, company.user);
  await expect(getButton(page, 'Create company')).toBeVisible();
  await expect(company.pullRecords()).rejects.toThrow('membership_ended');
});

test('an owner can export before deleting', async ({ company, openDevice }) => {
  const page = await openDevice(company.user);
  await openSetting(page, 'Delete account');

  const download = page.waitForEvent('download');
  await pressButton(page, 'Export everything');

  expect((await download).suggestedFilename()).toMatch(/\.zip$/);
});

test('a member’s deletion erases the login and keeps the name', async ({ company, openDevice }) => {
  const member = await addMember(company);
  const page = await openDevice(member.user);
  await openSetting(page, 'Delete account');

  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete');

  await expect(getButton(page, 'Sign in with Google')).toBeVisible();
  expect((await company.pullRecords()).member).toContainEqual(
    expect.objectContaining({ name: 'Lee Park', email: null, userId: null, active: false }),
  );
});
