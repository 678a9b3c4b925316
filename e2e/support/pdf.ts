import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

import type { Browser } from '@playwright/test';
import { extractImages, extractText, extractTextItems, getDocumentProxy } from 'unpdf';

// eslint-disable-next-line no-extend-native -- PDF.js calls this method, which Node 20 lacks.
ArrayBuffer.prototype.transferToFixedLength ??= function (length) {
  return this.slice(0, length);
};

/** Prints `html` with Chromium, offline, on the paper size that the document asks for. */
export async function renderPdf(browser: Browser, html: string): Promise<Buffer> {
  const page = await browser.newPage({ offline: true });
  await page.setContent(html);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  await page.close();
  return pdf;
}

/** Returns a PDF's text, positioned text items, images and page size in points. */
export async function readPdf(pdf: Buffer) {
  const document = await getDocumentProxy(new Uint8Array(pdf));
  const { text: rawPageTexts } = await extractText(document);
  // NFKC undoes ligatures and turns no-break spaces into spaces.
  const pageTexts = rawPageTexts.map((text) => text.normalize('NFKC'));
  const { items: pageItems } = await extractTextItems(document);
  const images = await Promise.all(pageTexts.map((_, index) => extractImages(document, index + 1)));
  const { width, height } = (await document.getPage(1)).getViewport({ scale: 1 });
  return { text: pageTexts.join('\n'), pageTexts, pageItems, images: images.flat(), width, height };
}

/** Playwright runs tests as CommonJS, which cannot resolve an export that is for `import` only. */
function resolveEsModule(specifier: string): URL {
  const script = `process.stdout.write(import.meta.resolve('${specifier}'))`;
  return new URL(execFileSync(process.execPath, ['--input-type=module', '-e', script]).toString());
}

/** Returns each page as a PNG, drawn in the browser by the PDF.js build that unpdf ships. */
export async function renderPdfPages(browser: Browser, pdf: Buffer): Promise<Buffer[]> {
  const librarySource = await readFile(resolveEsModule('unpdf/pdfjs'), 'utf8');
  const page = await browser.newPage({ offline: true });
  const dataUris = await page.evaluate(
    async ({ source, bytes }) => {
      const moduleUrl = URL.createObjectURL(new Blob([source], { type: 'text/javascript' }));
      const pdfjs = await import(moduleUrl);
      const pdfDocument = await pdfjs.getDocument({ data: new Uint8Array(bytes) }).promise;
      const results: string[] = [];
      for (let pageNumber = 1; pageNumber <= pdfDocument.numPages; pageNumber += 1) {
        const pdfPage = await pdfDocument.getPage(pageNumber);
        const viewport = pdfPage.getViewport({ scale: 1.5 });
        const canvas = document.createElement('canvas');
        Object.assign(canvas, { width: viewport.width, height: viewport.height });
        await pdfPage.render({ canvas, viewport }).promise;
        results.push(canvas.toDataURL());
      }
      return results;
    },
    { source: librarySource, bytes: [...pdf] },
  );
  await page.close();
  return dataUris.map((dataUri) => Buffer.from(dataUri.split(',')[1]!, 'base64'));
}
