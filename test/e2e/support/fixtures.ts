import { expect, test as baseTest } from '@playwright/test';

import { startApache } from '../../servers/support/startApache';
import { startMinio } from '../../servers/support/startMinio';
import type { TestServer } from '../../servers/support/TestServer';
import { PreviewApp } from './PreviewApp';

async function runWithServer(server: TestServer, runTest: (server: TestServer) => Promise<void>) {
  await runTest(server);
  await server.stop();
}

/** `app` is a newly loaded preview. A test fails when the page logs an error. */
export const test = baseTest.extend<{ app: PreviewApp; apache: TestServer; minio: TestServer }>({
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
  apache: async ({}, runTest) => runWithServer(await startApache(), runTest),
  minio: async ({}, runTest) => runWithServer(await startMinio({ isVersioned: true }), runTest),
});

export { expect };
