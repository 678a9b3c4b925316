import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { getButton, getText, openJob, openTab, pressButton, setOffline } from './support/actions';
import { expect, test } from './support/fixtures';
import { renderPhoto } from './support/sampleImages';
import {
  failUpload,
  getPhotoTiles,
  readImageSize,
  supplyImages,
  takePhoto,
  uploadImage,
} from './support/ticketActions';

async function openPhotos(page) {
  await openJob(page);
  await openTab(page, 'Photos');
  return page;
}

async function openViewer(page, tileName: string) {
  await pressButton(page, tileName);
  // The thumbnail stays in the page for a moment after the full image is added.
  return page.getByRole('img', { name: tileName.replace(/ of .*/, ''), exact: true }).last();
}

let jobId: string;
test.beforeEach(async ({ company }) => {
  jobId = await company.createJob();
});

test('with the camera denied, the app explains why and the library still works', async ({
  browser,
  company,
  openDevice,
}) => {
  const page = await openPhotos(await openDevice(company.user));
  await page.evaluate(() => localStorage.setItem('cameraPermission', 'denied'));

  await pressButton(page, 'Add photo');
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('dialog', { name: 'Camera access is off' })).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();

  const images = [await renderPhoto(browser, 0), await renderPhoto(browser, 1)];
  await supplyImages(page, 'Choose from library', ...images);
  await expect(getPhotoTiles(page)).toHaveCount(2);
});

test('a 4000 × 3000 JPEG with EXIF orientation 6 reaches the team upright at 1500 × 2000', async ({
  company,
  openDevice,
}) => {
  const page = await openPhotos(await openDevice(company.user));
  await takePhoto(page, await readFile(path.join(__dirname, 'fixtures/exif-orientation-6.jpg')));

  const secondPage = await openPhotos(await openDevice(company.user));
  await expect(getPhotoTiles(secondPage)).toHaveCount(1);
  const image = await openViewer(secondPage, 'Photo 1 of 1');
  await expect.poll(() => readImageSize(image)).toEqual([1500, 2000]);

  // The fixture's red half is at the top when it is upright.
  const topRightRed = await image.evaluate((element: HTMLImageElement) => {
    const context = new OffscreenCanvas(1500, 2000).getContext('2d');
    context.drawImage(element, 0, 0);
    return context.getImageData(1400, 100, 1, 1).data[0];
  });
  expect(topRightRed).toBeGreaterThan(200);
});

test('a photo taken offline survives a restart and is uploaded once, not enlarged', async ({
  browser,
  company,
  openDevice,
}) => {
  const page = await openPhotos(await openDevice(company.user));
  const uploads = [];
  page.on('requestfinished', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/photos')) uploads.push(request);
  });
  await setOffline(page, true);
  await takePhoto(page, await renderPhoto(browser));
  await expect(getText(page, 'Waiting')).toBeVisible();

  await page.reload();
  await openPhotos(page);
  await expect(getText(page, 'Waiting')).toBeVisible();
  await setOffline(page, false);

  const secondPage = await openPhotos(await openDevice(company.user));
  const image = await openViewer(secondPage, 'Photo 1 of 1');
  await expect.poll(() => readImageSize(image)).toEqual([900, 1200]);
  expect(uploads).toHaveLength(1);
});

test('the retry icon sends a photo whose upload failed', async ({
  browser,
  company,
  openDevice,
}) => {
  const page = await openPhotos(await openDevice(company.user));
  await failUpload(page, await renderPhoto(browser));
  await pressButton(page, 'Upload failed. Retry');
  await expect.poll(async () => (await company.pullRecords()).photo).toHaveLength(1);
});

test('an unreadable image is reported and the others are saved', async ({
  browser,
  company,
  openDevice,
}) => {
  const page = await openPhotos(await openDevice(company.user));
  await pressButton(page, 'Add photo');
  await supplyImages(page, /^Choose from library/, Buffer.from('text'), await renderPhoto(browser));

  await expect(page.getByRole('alert')).toContainText('1 photo couldn’t be saved');
  await expect(getPhotoTiles(page)).toHaveCount(1);
});

test.describe('the viewer', () => {
  let page;
  let photoIds: string[];
  test.beforeEach(async ({ browser, company, openDevice }) => {
    const remoteUrl = await uploadImage(company, await renderPhoto(browser));
    photoIds = [];
    while (photoIds.length < 3) {
      photoIds.unshift(await company.saveRecord('photo', { jobId, remoteUrl }));
    }
    page = await openPhotos(await openDevice(company.user));
  });

  test('deletes the photo that was paged to', async ({ company }) => {
    await openViewer(page, 'Photo 2 of 3');
    await pressButton(page, 'Next');
    await expect(page.getByRole('img', { name: 'Photo 3' }).last()).toBeInViewport();
    await pressButton(page, 'Delete photo');
    await pressButton(page, 'Delete');

    await expect(getText(page, '2 of 2')).toBeVisible();
    const readDeletedIds = async () =>
      (await company.pullRecords()).photo.filter((photo) => photo.deletedAt).map(({ id }) => id);
    await expect.poll(readDeletedIds).toEqual([photoIds[2]]);
  });

  test('zooms in and out on a double tap', async () => {
    const image = await openViewer(page, 'Photo 1 of 3');
    const readWidth = async () => Math.round((await image.boundingBox())?.width);
    await expect.poll(readWidth).toBe(390);

    await page.mouse.dblclick(195, 400);
    await expect.poll(readWidth).toBe(975);
    await page.mouse.dblclick(195, 400);
    await expect.poll(readWidth).toBe(390);
  });
});
