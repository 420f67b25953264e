import type { Page } from '@playwright/test';

import { pressButton } from './app';
import { apiOrigin } from './environment';

/** Fails API requests, and the WebSockets of later page loads. The preview itself still loads. */
export async function disconnectApi(page: Page) {
  await page.route(`${apiOrigin}/**`, (route) => route.abort());
  await page.routeWebSocket(/\/live$/, (socket) => socket.close());
}

/** Presses `buttonName`. The server creates the resource, but the app gets no response. */
export async function submitWithLostResponse(page: Page, buttonName) {
  await page.route(`${apiOrigin}/**`, async (route) => {
    if (!route.request().headers()['idempotency-key']) return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await pressButton(page, buttonName);
  await page.getByText(/needs a connection/).waitFor();
  await page.unrouteAll({ behavior: 'wait' });
}
