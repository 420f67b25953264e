import type { Page } from '@playwright/test';

import { apiOrigin } from './environment';

/** Fails API requests, and the WebSockets of later page loads. The preview itself still loads. */
export async function disconnectApi(page: Page) {
  await page.route(`${apiOrigin}/**`, (route) => route.abort());
  await page.routeWebSocket(/\/live$/, (socket) => socket.close());
}
