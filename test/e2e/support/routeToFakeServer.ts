import type { Page } from '@playwright/test';

import type { RequestHandler } from '../../fakes/http/responses';

/** Handles the page's requests to `origin` in process. None of them reaches the network. */
export function routeToFakeServer(page: Page, origin: string, handleRequest: RequestHandler) {
  return page.route(`${origin}/**`, async (route, request) => {
    const response = await handleRequest(
      new Request(request.url(), {
        method: request.method(),
        headers: request.headers(),
        body: request.postDataBuffer(),
      }),
    );
    await route.fulfill({
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
}
