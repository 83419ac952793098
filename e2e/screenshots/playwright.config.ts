import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';
import type { TestOptions } from '../support/fixtures';
import { variants } from './variants';

export default defineConfig<TestOptions>({
  ...baseConfig,
  testMatch: '**/*.scenes.ts',
  outputDir: '../../test-results',
  reporter: [['list'], [require.resolve('./contactSheetReporter')]],
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: variants,
});
