import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './test/e2e/support/chromium.js';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.js',
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    // A page reloaded offline has no address, so Chromium asks before it reaches the test server.
    permissions: ['clipboard-read', 'clipboard-write', 'local-network-access'],
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
