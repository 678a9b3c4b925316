import type { Browser } from '@playwright/test';

const LOGO = `
  <rect width="240" height="240" rx="52" fill="#23639a"/>
  <path d="M120 42c34 44 54 72 54 100a54 54 0 0 1-108 0c0-28 20-56 54-100z" fill="#fff"/>
  <path d="M92 146a30 30 0 0 0 26 28" fill="none" stroke="#23639a" stroke-width="10" stroke-linecap="round"/>`;

/** The path of a signature in a box of 280 × 112. */
export const SIGNATURE_PATH =
  'M14 96C24 60 30 20 36 18c40-14 44 30-6 40 20 4 26 40 44 34 16-6 14-30 2-26-14 8-4 34 16 20 8-6 12-22 14-20 10 22 0 32 14 20 10-10 20-26 22-14 0 20 10 18 22 2C176 50 184 12 178 18c-12 30-4 84 14 66 8-10 10-20 16-14 4 20 14 14 22 0 6 18 20 10 40-4';

function drawPipework(index: number): string {
  const hue = (200 + index * 47) % 360;
  const pipeY = 190 + (index % 3) * 90;
  const pipe = `M0 ${pipeY}H${220 + (index % 4) * 40}V520H500`;
  return `
    <rect width="900" height="1200" fill="hsl(${hue} 18% 74%)"/>
    <rect y="1020" width="900" height="180" fill="hsl(${hue} 10% 42%)"/>
    <path d="${pipe}M630 0V330" fill="none" stroke="#b87333" stroke-width="38" stroke-linejoin="round"/>
    <rect x="440" y="300" width="380" height="780" rx="70" fill="#eef0f2"/>
    <rect x="540" y="820" width="180" height="130" rx="14" fill="#374151"/>
    <circle cx="630" cy="885" r="34" fill="#dc2626"/>
    <circle cx="130" cy="${pipeY}" r="72" fill="#fff" stroke="#374151" stroke-width="14"/>
    <path d="M130 ${pipeY}l34-38" stroke="#dc2626" stroke-width="10" stroke-linecap="round"/>`;
}

async function renderPng(browser: Browser, width: number, height: number, shapes: string) {
  const page = await browser.newPage({ viewport: { width, height } });
  await page.setContent(`<svg style="position:fixed;inset:0" width="100%" height="100%">${shapes}`);
  const png = await page.screenshot({ omitBackground: true });
  await page.close();
  return png;
}

export function renderLogo(browser: Browser): Promise<Buffer> {
  return renderPng(browser, 240, 240, LOGO);
}

export function renderSignature(browser: Browser): Promise<Buffer> {
  const path = `<path d="${SIGNATURE_PATH}" transform="scale(2)" fill="none" stroke="#111827" stroke-width="2.6" stroke-linecap="round"/>`;
  return renderPng(browser, 560, 224, path);
}

/** Returns a 900 × 1200 drawing that differs for each `index`. */
export function renderPhoto(browser: Browser, index = 0): Promise<Buffer> {
  return renderPng(browser, 900, 1200, drawPipework(index));
}

export function toPngDataUri(png: Buffer): string {
  return `data:image/png;base64,${png.toString('base64')}`;
}
