import { defineConfig } from '@playwright/test';

import { findProgram } from '../support/findProgram';

export default defineConfig({
  outputDir: '../../test-results',
  globalSetup: require.resolve('./support/setUpPreview'),
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 412, height: 915 },
    hasTouch: true,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findProgram('chromium') },
  },
});
