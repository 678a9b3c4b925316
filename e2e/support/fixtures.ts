import { type BrowserContextOptions, expect, type Page, test as base } from '@playwright/test';

import { API_URL_KEY } from '@/dev/browser/storageKeys';
import { startServer, type TestServer } from '@/test/startServer';

import { signIn } from './actions';
import { Company, type User } from './api';
import { servePreview } from './servePreview';

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern. */

const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'UTC',
};

interface TestFixtures {
  /** A new free workspace. `company.user` is its owner. */
  company: Company;
  /** Opens the app on a device with its own storage, signed in when `user` is given. */
  openDevice: (user?: User, options?: BrowserContextOptions) => Promise<Page>;
}

interface WorkerFixtures {
  server: TestServer;
  previewUrl: string;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({}, provide) => {
      const server = await startServer({ hasDemoData: true });
      await provide(server);
      await server.destroy();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  previewUrl: [
    async ({}, provide) => {
      if (process.env.PREVIEW_URL) return provide(process.env.PREVIEW_URL);
      const preview = await servePreview();
      await provide(preview.url);
      preview.close();
    },
    { scope: 'worker' },
  ],

  company: async ({ server }, provide) => provide(await Company.create(server)),

  openDevice: async ({ browser, server, previewUrl }, provide) => {
    const pages: Page[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async (user, options) => {
      const localStorage = [{ name: API_URL_KEY, value: server.url }];
      const context = await browser.newContext({
        ...PHONE,
        ...options,
        storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
      });
      // Keeps a development server from reloading the page during a test.
      await context.routeWebSocket(/\/(hot|message)$/, () => {});
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto(previewUrl, { timeout: 120_000 });
      if (user) await signIn(page, user);
      return page;
    });

    for (const page of pages) {
      await page.context().unrouteAll({ behavior: 'ignoreErrors' });
      await page.context().close();
    }
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
