// `npm run tour`: each project visits every screen in one language, theme and text size.
import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config.js';

const APPEARANCES = [
  ['en', 'light', 1],
  ['de', 'dark', 1],
  ['ru', 'light', 1],
  ['zh', 'dark', 1],
  ['ar', 'light', 1],
  ['es', 'dark', 1],
  ['fr', 'light', 1],
  ['de', 'light', 1.3],
  ['ar', 'dark', 1.3],
  ['en', 'dark', 2],
  ['ru', 'dark', 2],
  ['zh', 'light', 2],
];

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.tour.js',
  outputDir: '../../test-results/tour',
  globalSetup: '../e2e/support/globalSetup.js',
  retries: 0,
  timeout: 600_000,
  use: { ...baseConfig.use, isMobile: true },
  projects: [
    ...APPEARANCES.map(([appLocale, colorScheme, fontScale]) => ({
      name: `${appLocale}-${colorScheme}-${100 * fontScale}`,
      use: { appLocale, colorScheme, fontScale },
    })),
    { name: 'axe', use: { isAudit: true } },
  ],
});
