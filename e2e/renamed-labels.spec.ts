import type { Page } from '@playwright/test';

import { DEFAULT_LABELS } from '@/constants/defaultLabels';

import { openJob, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { createCompleteRecords, LONG_LABELS, renameAllLabels } from './support/renamedCompany';
import { ScreenWalker } from './support/ScreenWalker';
import { walkEmptyStates, WALKS_WITH_RECORDS } from './support/screenWalks';
import { printTicket } from './support/ticketActions';

const DEFAULT_NOUN = new RegExp(`\\b(${Object.values(DEFAULT_LABELS).flat().join('|')})\\b`, 'i');
/** The address label names where the work is done, so it does not apply to this field. */
const COMPANY_ADDRESS = 'Company address';

/** Returns every text, placeholder and accessible name in the app. */
function readTexts(page: Page): Promise<string[]> {
  return page
    .locator('#root *')
    .evaluateAll((elements) =>
      elements.flatMap((element) => [
        ...[...element.childNodes].map((node) => (node instanceof Text ? node.data : '')),
        ...['aria-label', 'placeholder', 'alt'].map((name) => element.getAttribute(name) ?? ''),
      ]),
    );
}

function createNounChecker(page: Page): ScreenWalker {
  return new ScreenWalker(page, async (screenName) => {
    const texts = await readTexts(page);
    expect(texts, screenName).toContain('Settings');
    const defaultTexts = texts.filter(
      (text) => text !== COMPANY_ADDRESS && DEFAULT_NOUN.test(text),
    );
    expect.soft(defaultTexts, screenName).toEqual([]);
  });
}

test.beforeEach(({ company }) => renameAllLabels(company));

for (const [area, walkArea] of Object.entries(WALKS_WITH_RECORDS)) {
  test(`no default noun is left in ${area}`, async ({ browser, company, openDevice }) => {
    await createCompleteRecords(company, browser);

    await walkArea(createNounChecker(await openDevice(company.user)));
  });
}

test('no default noun is left in an empty state', async ({ company, openDevice }) => {
  await walkEmptyStates(createNounChecker(await openDevice(company.user)));
});

test('no default noun is left on the printed ticket', async ({ browser, company, openDevice }) => {
  await createCompleteRecords(company, browser);
  const page = await openDevice(company.user);
  await openJob(page, 'Quayside Café');
  await pressButton(page, 'Print PDF');

  const { text } = await printTicket(page);

  expect(text).toContain(LONG_LABELS.signature);
  expect(text).not.toMatch(DEFAULT_NOUN);
});
