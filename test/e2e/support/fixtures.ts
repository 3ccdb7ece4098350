import { expect, test as baseTest } from '@playwright/test';

import { PreviewApp } from './PreviewApp';

/** `app` is a freshly loaded preview. A test fails when the page logs an error. */
export const test = baseTest.extend<{ app: PreviewApp }>({
  app: async ({ page }, runTest) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.stack));
    page.on('console', (message) => {
      // The browser itself logs each HTTP error status, which the providers expect and handle.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        errorMessages.push(message.text());
    });
    // Keeps the dev server's live reload from restarting the page during a test.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);

    await runTest(await PreviewApp.openPreview(page));

    expect(errorMessages).toEqual([]);
  },
});

export { expect };
