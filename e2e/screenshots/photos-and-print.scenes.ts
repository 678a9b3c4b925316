import { getButton, getText, openJob, openTab, pressButton, setOffline } from '../support/actions';
import { captureMainScreen, captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { renderLogo, renderPhoto } from '../support/sampleImages';
import {
  drawSignature,
  failUpload,
  getPhotoTiles,
  takePhoto,
  uploadImage,
} from '../support/ticketActions';

const JOB_FIELDS = {
  address: '214 Alder Street, Portland',
  itemDetails: 'Water heater, 50 gal, gas',
  issue: 'No hot water since Friday. Pilot lights, then goes out after a minute.',
};

test('photos', async ({ browser, company, openDevice }) => {
  const jobId = await company.createJob(undefined, JOB_FIELDS);
  const page = await openDevice(company.user);
  await openJob(page);
  await openTab(page, 'Photos');
  await captureScreen(page, 'photos/empty');

  await page.evaluate(() => localStorage.setItem('cameraPermission', 'denied'));
  await pressButton(page, 'Add photo');
  await captureScreen(page, 'photos/add-sheet');
  await pressButton(page, 'Take photo');
  await captureScreen(page, 'photos/camera-denied');
  await pressButton(page, 'Open settings');

  for (let index = 1; index <= 7; index += 1) {
    const remoteUrl = await uploadImage(company, await renderPhoto(browser, index));
    await company.saveRecord('photo', { jobId, remoteUrl });
  }
  await expect(getPhotoTiles(page).locator('img')).toHaveCount(7);
  await pressButton(page, 'Photo 2 of 7');
  await captureMainScreen(page, 'photos/viewer');
  await pressButton(page, 'Delete photo');
  await captureScreen(page, 'photos/delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');

  await setOffline(page, true);
  await takePhoto(page, await renderPhoto(browser));
  await expect(getText(page, 'Waiting')).toBeVisible();
  await captureMainScreen(page, 'photos/grid-offline');
  await openTab(page, 'Overview');
  await pressButton(page, 'Start timer');
  await openTab(page, 'Photos');
  await pressButton(page, 'Photo 7 of 8');
  await captureScreen(page, 'photos/viewer-offline');
});

test('a failed upload', async ({ browser, company, openDevice }) => {
  await company.createJob();
  const page = await openDevice(company.user);
  await openJob(page);
  await openTab(page, 'Photos');
  await failUpload(page, await renderPhoto(browser));
  await captureScreen(page, 'photos/upload-failed');
});

test('signature and PDF preview', async ({ browser, company, openDevice }) => {
  const jobId = await company.createJob(undefined, JOB_FIELDS);
  const logoUrl = await uploadImage(company, await renderLogo(browser));
  const profile = { logoUrl, phone: '(503) 555-0142', address: '88 Foundry Road, Portland' };
  await company.saveRecord(
    'workspace',
    { signatureEnabled: true, ...profile },
    company.workspaceId,
  );
  await company.saveRecord('task', { jobId, title: 'Flush the tank', done: true, order: 1 });
  const line = { name: 'Copper pipe, 3/4 in', quantity: '3', unit: 'ft', unitPrice: '12.50' };
  await company.saveRecord('materialLine', { jobId, ...line });
  const page = await openDevice(company.user);
  await openJob(page);

  await pressButton(page, 'Signature');
  await captureMainScreen(page, 'signature/empty');
  await drawSignature(page);
  await captureScreen(page, 'signature/drawn');
  await pressButton(page, 'Save');
  await pressButton(page, 'Signature');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await captureScreen(page, 'signature/saved');
  await pressButton(page, 'Sign again');
  await captureScreen(page, 'signature/replace');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await pressButton(page, 'Print PDF');
  await expect(getButton(page, 'Print')).toBeVisible();
  await captureMainScreen(page, 'ticket/preview');

  const start = new Date().toISOString();
  const timer = { jobId, memberId: company.memberId, date: start.slice(0, 10), start, end: null };
  await company.saveRecord('timeEntry', timer);
  await expect(getText(page, 'A running timer isn’t included.')).toBeVisible();
  await captureScreen(page, 'ticket/preview-running-timer');
});
