import { defineConfig } from '@playwright/test';

/** These tests use Playwright's runner and no browser. */
export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results/faults',
  globalSetup: require.resolve('./support/globalSetup'),
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 3,
  timeout: 600_000,
  expect: { timeout: 90_000 },
});
