import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

function findChromium(): string {
  const script = 'command -v chromium || command -v chromium-browser || true';
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('sh', ['-c', script], { encoding: 'utf8' }).trim();
  if (!executablePath) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Chromium treats a page that was reloaded offline as public, and the API is on loopback.
      args: ['--disable-features=LocalNetworkAccessChecks'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.scenes.ts', timeout: 300_000 },
  ],
});
