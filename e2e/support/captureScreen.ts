import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../screenshots');

const ANIMATION_MS = 250;
const MAX_CAPTURE_COUNT = 8;
const PHONE_VIEWPORT = { width: 390, height: 844 };
const OTHER_VIEWPORTS = {
  narrow: { width: 320, height: 568 },
  tablet: { width: 1024, height: 768 },
};

/** Captures until two pictures in a row are equal, which means that the animations have ended. */
export async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  let previousImage: Buffer | undefined;
  for (let count = 0; count < MAX_CAPTURE_COUNT; count++) {
    await page.waitForTimeout(ANIMATION_MS);
    const image = await page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, `${fileName}.png`),
    });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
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
  for (const colorScheme of ['light', 'dark'] as const) {
    await saveScreenshot(page, `${name}.${colorScheme}`);
    expect.soft(await findSeriousViolations(page), `${name}.${colorScheme}`).toEqual([]);
    // The scheme changes on an idle screen: a render in the same frame would miss the change.
    await page.emulateMedia({ colorScheme: colorScheme === 'light' ? 'dark' : 'light' });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

/** A browser has no text-size setting, so this scales text as far as a phone would at 200%. */
function enlargeText(): () => void {
  /** react-native-web drops the scaling props, so they are read from the React tree. */
  function getMaxScale(element: HTMLElement): number {
    let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    for (; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier)
        return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return 2;
  }

  const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')].map(
    (element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, originalStyle: element.style.cssText };
    },
  );
  for (const { element, fontSize, lineHeight } of texts) {
    const scale = getMaxScale(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
  return () => {
    for (const { element, originalStyle } of texts) element.style.cssText = originalStyle;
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
