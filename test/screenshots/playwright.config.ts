import { defineConfig } from '@playwright/test';

import baseConfig from '../e2e/playwright.config';

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 412, height: 915 },
  { width: 915, height: 412 },
  { width: 600, height: 960 },
  { width: 1280, height: 800 },
];

export default defineConfig(baseConfig, {
  projects: [
    ...VIEWPORTS.map((viewport) => ({
      name: `${viewport.width}x${viewport.height}`,
      use: { viewport, deviceScaleFactor: 2 },
    })),
    { name: 'large-text', metadata: { fontScale: 2 }, use: { viewport: { width: 384, height: 854 } } },
  ],
});
