import { captureScreen } from '../support/captureScreen';
import {
  crashScreen,
  interruptFirstSync,
  restartWithStalledStorage,
} from '../support/failureActions';
import { test } from '../support/fixtures';

test('the first sync without a connection', async ({ company, openDevice }) => {
  const page = await openDevice();
  await interruptFirstSync(page, company.user);
  await captureScreen(page, 'recovery/first-sync');
});

test('the stored workspace is loading', async ({ company, openDevice }) => {
  const page = await openDevice(company.user);
  await restartWithStalledStorage(page);
  await captureScreen(page, 'recovery/loading');
});

test('the recovery screen', async ({ company, openDevice }) => {
  await company.createJob();
  const page = await openDevice(company.user);
  await crashScreen(page);
  await captureScreen(page, 'recovery/crash');
});
