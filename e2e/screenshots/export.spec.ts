import { test } from '@playwright/test';

import { createSeedSession, findSeedMemorial } from '../support/api';
import { openApp, pressButton } from '../support/app';
import {
  captureMail,
  captureRequestStates,
  captureScreen,
  captureScreenWithText,
} from '../support/capture';
import { apiOrigin } from '../support/environment';
import { downloadArchive } from '../support/export';

let session;
let route;

test.beforeEach(async () => {
  session = await createSeedSession();
  route = `/memorials/${(await findSeedMemorial(session)).id}`;
});

test('menu, export and its request states', async ({ page }) => {
  await openApp(page, route, session);
  await pressButton(page, /^More/);
  await captureScreenWithText(page, 'owner-menu', 'Download a copy');

  await pressButton(page, 'Download a copy');
  await captureScreenWithText(page, 'export', 'Yours to keep');
  await captureRequestStates(page, 'export', '**/export-size');
});

test('exported page, mail and expired link', async ({ page }, testInfo) => {
  await openApp(page, `${route}/export`, session);
  await pressButton(page, 'Email a link');
  await page.getByText(/^The link is on its way/).waitFor();
  await page.goto(await downloadArchive(page, testInfo.outputPath('archive')));
  await captureScreen(page, 'web-exported-page');
  await captureMail(page, 'mail-export', session.user.email, /\/exports\//);

  await page.goto(`${apiOrigin}/exports/expired`);
  await captureScreen(page, 'web-export-expired');
});

test('printable card', async ({ page }) => {
  await openApp(page, `${route}/share`, session);
  await pressButton(page, 'Print a card');
  await captureScreenWithText(page, 'share-print-card', 'US Letter');
});
