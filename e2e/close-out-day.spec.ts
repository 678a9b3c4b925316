import {
  getButton,
  getText,
  getTextField,
  pickValue,
  pressButton,
  setOffline,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { openSetting } from './support/settingsActions';
import { createOpenWork, saveSheet } from './support/worklogActions';

test('a running timer, an open trip and an unlogged job are fixed offline', async ({
  company,
  openDevice,
}) => {
  await createOpenWork(company);
  const page = await openDevice(company.user);
  await openSetting(page, 'Close out the day');
  await setOffline(page, true);
  await expect(getText(page, '3 things to check')).toBeVisible();

  await pressButton(page, 'Stop timer');
  await expect(getText(page, '2 things to check')).toBeVisible();

  await pressButton(page, /Finish$/);
  await getTextField(page, 'End odometer (mi)').fill('1212');
  await saveSheet(page);
  await expect(getText(page, '1 thing to check')).toBeVisible();

  await pressButton(page, 'Log time on #3 Maple Court Flats');
  await pickValue(page, 'Date', new Date().toISOString().slice(0, 10));
  await pickValue(page, 'Start', '09:00');
  await pickValue(page, 'End', '10:15');
  await saveSheet(page);

  await expect(getText(page, 'You’re all closed out')).toBeVisible();
  await expect(getButton(page, /^#3 Maple Court Flats .*1:15$/)).toBeVisible();
});

test('the owner sees only their own entries of today', async ({ company, openDevice }) => {
  await company.upgradeToPro();
  const teammateId = await company.saveRecord('member', { name: 'Jo Park' });
  const jobId = await company.createJob();
  const today = new Date().toISOString().slice(0, 10);
  for (const [memberId, date, note] of [
    [company.memberId, today, 'Own work'],
    [company.memberId, '2026-01-05', 'Earlier work'],
    [teammateId, today, 'Teammate work'],
  ]) {
    const span = { date, start: `${date}T09:00:00Z`, end: `${date}T10:00:00Z` };
    await company.saveRecord('timeEntry', { jobId, memberId, note, ...span });
  }
  const page = await openDevice(company.user);

  await openSetting(page, 'Close out the day');

  await expect(getButton(page, /Alder Street Bakery/)).toHaveText([/Own work/]);
});
