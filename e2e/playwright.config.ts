import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './support/chromium';
import type { TestOptions } from './support/fixtures';

export default defineConfig<TestOptions>({
  testMatch: '**/*.spec.ts',
  outputDir: '../test-results',
  globalSetup: require.resolve('./support/globalSetup'),
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Europe/Lisbon',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
