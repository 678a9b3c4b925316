import type { Page } from '@playwright/test';

import { saveScreenshot } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { createCompleteRecords, renameAllLabels } from '../support/renamedCompany';
import { ScreenWalker } from '../support/ScreenWalker';
import { walkEmptyStates, WALKS_WITH_RECORDS } from '../support/screenWalks';

function createScreenshotWalker(page: Page): ScreenWalker {
  return new ScreenWalker(page, (name) => saveScreenshot(page, `long-labels/${name}.light`));
}

test.beforeEach(({ company }) => renameAllLabels(company));

for (const [area, walkArea] of Object.entries(WALKS_WITH_RECORDS)) {
  test(`30-character labels in ${area}`, async ({ browser, company, openDevice }) => {
    await createCompleteRecords(company, browser);
    await walkArea(createScreenshotWalker(await openDevice(company.user)));
  });
}

test('30-character labels in empty states', async ({ company, openDevice }) => {
  await walkEmptyStates(createScreenshotWalker(await openDevice(company.user)));
});
