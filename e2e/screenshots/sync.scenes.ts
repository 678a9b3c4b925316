import {
  getButton,
  openJob,
  openTab,
  pressButton,
  setOffline,
  waitUntilSynced,
} from '../support/actions';
import { captureMainScreen, captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { createJobs, editJob, exceedLimitOffline } from '../support/jobActions';
import { renderPhoto } from '../support/sampleImages';
import { failUpload } from '../support/ticketActions';
import { addMaterial, logTime, setStorageFull } from '../support/worklogActions';

test('sync status', async ({ company, openDevice }) => {
  await company.createJob();
  const page = await openDevice(company.user);
  await pressButton(page, 'Synced');
  await captureScreen(page, 'sync/synced');
  await pressButton(page, 'Back');

  await openJob(page);
  await setOffline(page, true);
  await editJob(page, { Item: 'Water heater, 50 gal' });
  await logTime(page, { start: '09:00', end: '11:30', note: 'Drained tank' });
  await addMaterial(page, { name: 'Copper pipe', quantity: '3', unit: 'm', price: '12.50' });
  await pressButton(page, /^Offline – /);
  await captureMainScreen(page, 'sync/pending');
});

test('needs attention', async ({ company, openDevice }) => {
  await createJobs(company, 9);
  const page = await openDevice(company.user);
  await exceedLimitOffline(page, company);
  await pressButton(page, /^Needs attention/);
  await captureMainScreen(page, 'sync/needs-attention');
  await pressButton(page, 'Discard');
  await captureScreen(page, 'sync/discard');
});

test('full storage', async ({ company, openDevice }) => {
  const page = await openDevice(company.user);
  await waitUntilSynced(page);
  await setStorageFull(page, true);
  await company.createJob();
  await getButton(page, 'The phone’s storage is full').waitFor();
  await captureScreen(page, 'sync/storage-full-bar');
  await pressButton(page, 'The phone’s storage is full');
  await captureScreen(page, 'sync/storage-full');
});

test('failed upload', async ({ browser, company, openDevice }) => {
  await company.createJob();
  const page = await openDevice(company.user);
  await openJob(page);
  await openTab(page, 'Photos');
  await failUpload(page, await renderPhoto(browser));
  await pressButton(page, 'Back');
  await pressButton(page, 'Not sent');
  await expect(getButton(page, 'Retry upload')).toBeVisible();
  await captureScreen(page, 'sync/upload-failed');
});
