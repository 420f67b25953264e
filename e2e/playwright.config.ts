import { execSync } from 'node:child_process';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { apiOrigin, previewOrigin, serverEnvironment } from './support/environment';

const rootDirectory = path.resolve(__dirname, '..');
const serverOptions = {
  cwd: rootDirectory,
  env: serverEnvironment,
  timeout: 400_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
} as const;

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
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
      executablePath: process.env.CHROMIUM_PATH ?? String(execSync('command -v chromium')).trim(),
    },
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: [
    {
      ...serverOptions,
      command: 'tsx scripts/dev.ts --no-app --reset',
      url: `${apiOrigin}/health`,
    },
    { ...serverOptions, command: 'tsx e2e/support/serve-preview.ts', url: previewOrigin },
  ],
});
