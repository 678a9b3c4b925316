import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { createLabels } from '@/models/labels';
import { buildTicketHtml } from '@/models/ticket/buildTicketHtml';
import { getPageLayout } from '@/models/ticket/pageLayout';
import { buildTicketContent, LONG_TICKET } from '@/test/buildTicketContent';

import { SCREENSHOT_DIRECTORY } from '../support/captureScreen';
import { renderPdf, renderPdfPages } from '../support/pdf';
import { renderLogo, renderSignature, toPngDataUri } from '../support/sampleImages';

const OTHER_SCRIPTS_TICKET = {
  labels: createLabels([{ key: 'customer', text: 'Клиент', pluralText: 'Клиенты' }]),
  workspace: { currency: 'EUR', trackingEnabled: true },
  job: { itemDetails: '热水器', issue: 'flow <3 l/min & 1/2" valve\nصمام الأمان يسرّب الماء' },
  locale: 'de-DE',
  layout: getPageLayout('DE'),
};

test('printed tickets', async ({ browser }) => {
  const signedTicket = {
    logoDataUri: toPngDataUri(await renderLogo(browser)),
    signatureDataUri: toPngDataUri(await renderSignature(browser)),
    job: { signatureUrl: '/photos/signature', signedAt: '2027-01-08T14:20:00.000Z' },
  };
  const tickets = { signed: signedTicket, long: LONG_TICKET, scripts: OTHER_SCRIPTS_TICKET };
  const outputDirectory = path.join(SCREENSHOT_DIRECTORY, 'ticket');
  await mkdir(outputDirectory, { recursive: true });

  for (const [name, overrides] of Object.entries(tickets)) {
    const pdf = await renderPdf(browser, buildTicketHtml(buildTicketContent(overrides)));
    await writeFile(path.join(outputDirectory, `${name}.pdf`), pdf);
    const pngs = await renderPdfPages(browser, pdf);
    expect(pngs.length).toBeGreaterThan(0);
    for (const [index, png] of pngs.entries()) {
      await writeFile(path.join(outputDirectory, `${name}.page-${index + 1}.png`), png);
    }
  }
});
