import { getText, openJob, openTab, setOffline } from './support/actions';
import { expect, test } from './support/fixtures';
import { renderPhoto } from './support/sampleImages';
import { getPhotoTiles, readImageSize, takePhoto } from './support/ticketActions';
import { logTime } from './support/worklogActions';

test('a time entry and a photo logged offline reach a second device within 10 s of reconnecting', async ({
  browser,
  company,
  openDevice,
}) => {
  await company.createJob();
  const [page, secondPage] = [await openDevice(company.user), await openDevice(company.user)];
  await openJob(page);
  await openJob(secondPage);
  await openTab(secondPage, 'Photos');

  await setOffline(page, true);
  await logTime(page, { start: '09:00', end: '11:30' });
  await openTab(page, 'Photos');
  await takePhoto(page, await renderPhoto(browser));
  await expect(getText(page, 'Offline – 2 changes pending')).toBeVisible();

  await setOffline(page, false);
  // The time entry was queued first, so it has arrived when the photo has.
  await expect(getPhotoTiles(secondPage)).toHaveCount(1, { timeout: 10_000 });
  expect(await readImageSize(getPhotoTiles(secondPage).locator('img'))).toEqual([300, 400]);
  await openTab(secondPage, 'Overview');
  await expect(getText(secondPage, '2.5 h')).toBeVisible();
});
