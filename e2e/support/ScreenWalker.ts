import { expect, type Locator, type Page } from '@playwright/test';

import { clickWhenSettled, openTab, pressButton } from './actions';

type InspectScreen = (name: string) => Promise<void>;

/** Opens tabs, screens and overlays, and calls `inspectScreen` with a name for each. */
export class ScreenWalker {
  constructor(
    readonly page: Page,
    readonly inspectScreen: InspectScreen,
  ) {}

  /** `buttonName` matches any part of the accessible name, in any letter case. */
  findButton(buttonName: string | RegExp): Locator {
    return this.page.getByRole('button', { name: buttonName }).first();
  }

  /** `expectedText` appears once the tab has loaded its content. */
  async visitTab(name: string, tabTitle: string, expectedText: string): Promise<void> {
    await openTab(this.page, tabTitle);
    const content = this.page.getByText(expectedText).filter({ visible: true });
    await expect(content.first()).toBeVisible();
    await this.inspectScreen(name);
  }

  /** Presses a button that pushes a screen, runs `walkChildren` there, and goes back. */
  async visitScreen(
    name: string,
    buttonName: string | RegExp,
    walkChildren?: () => Promise<unknown>,
  ): Promise<void> {
    const headers = this.page.getByTestId('header');
    const headerCount = await headers.count();
    await clickWhenSettled(this.findButton(buttonName));
    await expect.poll(() => headers.count()).toBeGreaterThan(headerCount);
    await walkChildren?.();
    await this.inspectScreen(name);
    await pressButton(this.page, 'Back');
    await expect(headers).toHaveCount(headerCount);
  }

  async visitSheet(name: string, buttonName: string | RegExp): Promise<void> {
    await clickWhenSettled(this.findButton(buttonName));
    const sheet = this.page.getByRole('dialog', { includeHidden: true });
    await expect(sheet).toBeVisible();
    await this.inspectScreen(name);
    await pressButton(this.page, 'Close');
    await expect(sheet).toHaveCount(0);
  }

  /** Opens a dialog and dismisses it with its last button. */
  async visitDialog(name: string, buttonName: string | RegExp): Promise<void> {
    await clickWhenSettled(this.findButton(buttonName));
    const dialog = this.page.getByRole('alertdialog');
    await expect(dialog).toBeVisible();
    await this.inspectScreen(name);
    await clickWhenSettled(dialog.getByRole('button').last());
    await expect(dialog).toHaveCount(0);
  }
}
