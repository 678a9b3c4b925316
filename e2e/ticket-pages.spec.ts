import { type Browser, expect, test } from '@playwright/test';

import { createLabels } from '@/models/labels';
import { buildTicketHtml } from '@/models/ticket/buildTicketHtml';
import { getPageLayout } from '@/models/ticket/pageLayout';
import { IOS_CONDITION } from '@/models/ticket/ticketStyles';
import { buildMaterialLines, buildTicketContent, LONG_TICKET } from '@/test/buildTicketContent';

import { readPdf, renderPdf } from './support/pdf';
import { renderLogo, toPngDataUri } from './support/sampleImages';

async function printTicket(browser: Browser, overrides = {}) {
  return readPdf(await renderPdf(browser, buildTicketHtml(buildTicketContent(overrides))));
}

function isOverlapping(first, second): boolean {
  const tolerance = 1;
  return (
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x) >
      tolerance &&
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y) >
      tolerance
  );
}

test('a typical ticket has all its content on one page', async ({ browser }) => {
  const logoDataUri = toPngDataUri(await renderLogo(browser));
  const { text, pageTexts, images } = await printTicket(browser, { logoDataUri });

  expect(pageTexts).toHaveLength(1);
  expect(images).toMatchObject([{ width: 240, height: 240 }]);
  for (const expectedText of [
    'Northside Plumbing',
    '(503) 555-0142 · office@northside.example',
    'Job #42',
    'Alder Street Bakery',
    'Mar 10, 2027',
    'Water heater, 50 gal, gas',
    'No hot water since Friday.',
    'Drain and flush the tank',
    'Copper pipe, 3/4 in 3 ft $12.50 $37.50',
    'Total $42.50',
    'Maya Ruiz 2:30 2.5 h',
    'Total 3.75 h',
    'Transit van',
    'Total 18.4 mi',
  ]) {
    expect(text).toContain(expectedText);
  }
});

for (const [regionCode, width, height] of [
  ['US', 612, 792],
  ['DE', 595, 842],
] as const) {
  test(`a ticket in region ${regionCode} is ${width} × ${height} points`, async ({ browser }) => {
    const pdf = await printTicket(browser, { layout: getPageLayout(regionCode) });
    expect([Math.round(pdf.width), Math.round(pdf.height)]).toEqual([width, height]);
  });
}

test('markup in text prints as typed, on two lines', async ({ browser }) => {
  const issue = 'flow <3 l/min & 1/2" valve\n<b>second line</b>';
  const { text } = await printTicket(browser, { job: { issue } });
  expect(text).toContain(issue);
});

test("other scripts print offline with the system's fonts", async ({ browser }) => {
  const labels = createLabels([{ key: 'customer', text: 'Клиент', pluralText: 'Клиенты' }]);
  const { text } = await printTicket(browser, { labels, job: { itemDetails: '热水器' } });

  // Every phone has a Chinese font and a test machine may not, so an unstyled page is the reference.
  const reference = await readPdf(await renderPdf(browser, '<p>热水器</p>'));
  expect(text).toContain(`Item\n${reference.text}`);
  expect(text).toContain('Клиент');
});

test('a word wider than the page wraps without losing characters', async ({ browser }) => {
  const materialLine = buildMaterialLines(['Z'.repeat(200), '1', '', '1']);
  const overrides = { job: { issue: 'Q'.repeat(500) }, records: { materialLine } };
  const { text } = await printTicket(browser, overrides);
  expect(text.replaceAll('\n', '')).toMatch(/Q{500}.*Z{200}/);
});

// Chromium applies the iOS styles when their condition is replaced with one that holds.
const STYLE_CONDITIONS = { Android: IOS_CONDITION, iOS: '(display: block)' };

for (const [platform, condition] of Object.entries(STYLE_CONDITIONS)) {
  test.describe(`a long ticket with the ${platform} styles`, () => {
    let pdf: Awaited<ReturnType<typeof readPdf>>;
    test.beforeAll(async ({ browser }) => {
      const html = buildTicketHtml(buildTicketContent(LONG_TICKET));
      pdf = await readPdf(await renderPdf(browser, html.replace(IOS_CONDITION, condition)));
    });

    test('prints every line once', () => {
      expect(pdf.text.match(/Reading \d+:/g)).toHaveLength(70);
      expect(pdf.text.match(/Fitting \d+ 1 pc \$1\.25 \$1\.25/g)).toHaveLength(80);
    });

    test('repeats the table header on each page of materials', () => {
      const materialPages = pdf.pageTexts.filter((text) => text.includes('Fitting'));
      expect(materialPages.length).toBeGreaterThan(1);
      for (const text of materialPages) expect(text).toContain('Quantity Unit price Amount');
    });

    test('prints one total of 100.00', () => {
      expect(pdf.text.match(/Total \$.*/g)).toEqual(['Total $100.00']);
    });

    test('has no overlapping text', () => {
      const overlappingTexts = pdf.pageItems.flatMap((items) => {
        const words = items.filter((item) => item.str.trim() !== '');
        return words.filter((word) =>
          words.some((other) => other !== word && isOverlapping(word, other)),
        );
      });
      expect(overlappingTexts).toEqual([]);
    });
  });
}
