import { defineConfig } from '@playwright/test';

import { findChromium, rootDirectory } from '../scripts/commands';
import { apiOrigin, previewOrigin, serverEnvironment } from './support/environment';

const serverOptions = {
  cwd: rootDirectory,
  env: serverEnvironment,
  timeout: 400_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
} as const;
const apiServer = {
  ...serverOptions,
  command: 'tsx scripts/dev.ts --no-app --reset',
  url: `${apiOrigin}/health`,
};

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewOrigin,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // West of UTC, where a calendar date that is parsed as an instant shows the previous day.
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
    },
  },
  projects: [
    // The real server needs the other cores.
    { name: 'flows', testDir: 'flows', webServer: apiServer, workers: '50%' },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      // In a run of both projects, `flows` has started it.
      webServer: { ...apiServer, reuseExistingServer: true },
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
    { name: 'fake', testDir: 'fake' },
    ...['slow', 'offline', 'refusing'].map((switchName) => ({
      name: `fake-${switchName}`,
      testDir: 'fake',
      testIgnore: 'switches-page.spec.ts',
      use: { switchName },
    })),
  ],
  webServer: { ...serverOptions, command: 'tsx e2e/support/serve-preview.ts', url: previewOrigin },
});
