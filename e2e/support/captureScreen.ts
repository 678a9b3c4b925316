import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../screenshots');

const ANIMATION_MS = 450;
const PHONE_VIEWPORT = { width: 390, height: 844 };
const OTHER_VIEWPORTS = {
  narrow: { width: 320, height: 568 },
  tablet: { width: 1024, height: 768 },
};

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_MS);
  await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${fileName}.png`) });
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // Covered screens stay in a browser's tab order. A phone has none, and hides them natively.
    .disableRules('aria-hidden-focus')
    .exclude('[aria-hidden=true]:has([role=button])')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** Saves the screen in light and dark, and audits the accessibility of both. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}.${colorScheme}`);
    expect.soft(await findSeriousViolations(page), `${name}.${colorScheme}`).toEqual([]);
  }
}

/** A browser has no text-size setting, so this scales text as far as a phone would at 200%. */
function enlargeText(): () => void {
  const textElements = [...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')];
  const scalableElements = textElements
    .filter((element) => !element.closest('[data-testid=avatar]'))
    .map((element) => ({ element, ...pickFont(getComputedStyle(element)) }))
    .filter(({ fontFamily }) => fontFamily.includes('Inter'));

  function pickFont({ fontFamily, fontSize, lineHeight }: CSSStyleDeclaration) {
    return { fontFamily, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  }

  for (const { element, fontSize, lineHeight } of scalableElements) {
    const scale = element.closest('[data-testid=navigation-bar]') ? 1.2 : 2;
    element.style.fontSize = `${fontSize * scale}px`;
    element.style.lineHeight = `${lineHeight * scale}px`;
  }
  return () => {
    for (const { element } of scalableElements) {
      element.style.fontSize = '';
      element.style.lineHeight = '';
    }
  };
}

/** Like `captureScreen`, and also at 320 pt, on a tablet and with large text. */
export async function captureMainScreen(page: Page, name: string): Promise<void> {
  await captureScreen(page, name);
  for (const [viewportName, viewport] of Object.entries(OTHER_VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await saveScreenshot(page, `${name}.${viewportName}`);
  }
  await page.setViewportSize(PHONE_VIEWPORT);
  await page.waitForTimeout(ANIMATION_MS);
  const restoreText = await page.evaluateHandle(enlargeText);
  await saveScreenshot(page, `${name}.large-text`);
  await restoreText.evaluate((restore) => restore());
}
