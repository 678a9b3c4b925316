import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, pressButton } from './actions';
import type { Company } from './api';
import { readPdf, renderPdf } from './pdf';
import { SIGNATURE_PATH } from './sampleImages';

/** Uploads an image as the company's user and returns its `/photos/{id}` address. */
export async function uploadImage(company: Company, png: Buffer): Promise<string> {
  const body = new FormData();
  body.append('id', randomUUID());
  body.append('file', new Blob([new Uint8Array(png)], { type: 'image/png' }), 'image.png');
  const headers = { authorization: `Bearer ${company.accessToken}` };
  const response = await fetch(`${company.server.url}/photos`, { method: 'POST', headers, body });
  expect(response.ok).toBe(true);
  return (await response.json()).remoteUrl;
}

/** Presses the button that opens the camera or the library, and supplies the images. */
export async function supplyImages(page: Page, buttonName: string | RegExp, ...images: Buffer[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const files = images.map((buffer) => ({ name: 'image.jpg', mimeType: 'image/jpeg', buffer }));
  await (await fileChooser).setFiles(files);
}

/** Takes a photo from the Photos tab. */
export async function takePhoto(page: Page, image: Buffer): Promise<void> {
  await pressButton(page, 'Add photo');
  await supplyImages(page, 'Take photo', image);
}

export function getPhotoTiles(page: Page): Locator {
  return page.getByRole('button', { name: /^Photo \d+ of \d+$/ });
}

/** Waits until `image` has loaded and returns its size in pixels. */
export async function readImageSize(image: Locator): Promise<number[]> {
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
  return image.evaluate((element: HTMLImageElement) => [
    element.naturalWidth,
    element.naturalHeight,
  ]);
}

export async function drawSignature(page: Page): Promise<void> {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover();
  const { x, y, height } = (await pad.boundingBox())!;
  const points = await page.evaluate((pathData) => {
    const path = document.createElementNS('http://www.w3.org/2000/svg', 'path');
    path.setAttribute('d', pathData);
    return Array.from({ length: 90 }, (_, index) => {
      const point = path.getPointAtLength((path.getTotalLength() * index) / 89);
      return { x: point.x, y: point.y };
    });
  }, SIGNATURE_PATH);
  for (const [index, point] of points.entries()) {
    await page.mouse.move(x + 30 + point.x, y + height * 0.62 - 100 + point.y);
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

/** Presses Print on the PDF preview and returns the PDF of what the printer received. */
export async function printTicket(page: Page) {
  await pressButton(page, 'Print');
  const html = await page.locator('#printed-document').getAttribute('srcdoc');
  return readPdf(await renderPdf(page.context().browser()!, html!));
}

/** Counts the files in the browser's stand-in for the phone's media directory. */
export function countStoredFiles(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const getResult = (request: IDBRequest) =>
      new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const databases = await indexedDB.databases();
    const name = databases.find((entry) => entry.name?.startsWith('jobslip-media-'))?.name;
    if (!name) return 0;
    const database = await getResult(indexedDB.open(name));
    return getResult(database.transaction('files').objectStore('files').count());
  });
}

/** Takes a photo while the upload route answers 503, and skips ahead through every retry delay. */
export async function failUpload(page: Page, image: Buffer): Promise<void> {
  const headers = { 'access-control-allow-origin': '*' };
  await page.route('**/photos', (route) => route.fulfill({ status: 503, headers }));
  await page.clock.install();
  await takePhoto(page, image);
  await expect(getPhotoTiles(page)).toHaveCount(1);
  await expect(async () => {
    await page.clock.fastForward(10_000);
    await expect(getButton(page, 'Upload failed. Retry')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
  await page.unroute('**/photos');
}
