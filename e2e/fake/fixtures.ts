/** Gives each test its own seeded in-memory server, so that no other test sees its switches. */
import { test as baseTest, expect } from '@playwright/test';

import { FakeServer } from '../../apps/mobile/dev/fake-server/fake-server';
import { startHttpServer } from '../../apps/mobile/dev/fake-server/http-server';
import { seedFakeServer } from '../../apps/mobile/dev/fake-server/seed';
import { APP_PORT_OFFSET } from '../../apps/mobile/dev/ports';
import { openApp } from '../support/app';
import { firstFakeApiPort } from '../support/environment';
import { startPreviewServer } from '../support/preview';
import { createRequestDriver } from './request-driver';

export const test = baseTest.extend({
  /** The project's switch: `slow`, `offline`, `refusing`, or null. */
  switchName: [null, { option: true }],

  apiPort: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
    async ({}, provide, { parallelIndex }) => {
      const apiPort = firstFakeApiPort + parallelIndex;
      const stopPreviewServer = startPreviewServer(apiPort + APP_PORT_OFFSET);
      await provide(apiPort);
      stopPreviewServer();
    },
    { scope: 'worker' },
  ],

  apiOrigin: ({ apiPort }, provide) => provide(`http://localhost:${apiPort}`),

  baseURL: ({ apiPort }, provide) => provide(`http://localhost:${apiPort + APP_PORT_OFFSET}`),

  server: [
    async ({ apiPort }, provide) => {
      const server = new FakeServer();
      seedFakeServer(server);
      const stopHttpServer = startHttpServer(server, apiPort, '127.0.0.1');
      await provide(server);
      stopHttpServer();
    },
    { auto: true },
  ],

  /** Also fails the test on an uncaught error in the app. */
  page: async ({ page }, provide) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },

  /** The seeded public memorial. Margaret owns it, and Daniel is a member. */
  memorial: ({ server }, provide) =>
    provide(server.memorials.items.find(({ fullName }) => fullName === 'Ada Quill')),

  /** Opens a route, signed in as the seeded `margaret`, `daniel` or `noor`. */
  openAppAs: ({ page, server }, provide) =>
    provide((name, route) => {
      const user = findSeedUser(server, name);
      return openApp(page, route, { token: user.id, user });
    }),

  driver: ({ page, server, apiOrigin, switchName }, provide) =>
    provide(createRequestDriver({ page, server, apiOrigin, switchName })),
});

export function findSeedUser(server, name) {
  return server.accounts.users.find(({ email }) => email === `${name}@example.com`);
}
