import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.audit.ts',
  outputDir: '../../test-results/audit',
  timeout: 30 * 60_000,
});
