import { test } from '@playwright/test';

import { createSeedSession } from '../support/api';
import { openApp, pressButton } from '../support/app';
import { captureScreenWithText } from '../support/capture';
import { apiOrigin } from '../support/environment';
import { disconnectApi } from '../support/network';

test('about', async ({ page }) => {
  await openApp(page, '/account', await createSeedSession());
  await pressButton(page, 'About and help');
  await captureScreenWithText(page, 'about', 'Write to us');

  await pressButton(page, 'Open-source licences');
  await captureScreenWithText(page, 'licenses', 'Marcellus');

  await page.getByText('Marcellus').click();
  await captureScreenWithText(page, 'license', 'This Font Software is licensed');
});

test('request states of the support details', async ({ page }) => {
  await page.route(`${apiOrigin}/operator`, () => undefined);
  await openApp(page, '/about');
  await captureScreenWithText(page, 'about-loading', 'If you need help');

  await disconnectApi(page);
  await page.reload();
  await captureScreenWithText(page, 'about-offline', 'needs a connection');
});

test('error boundary', async ({ page }) => {
  // React cannot render an object as text.
  await page.route(`${apiOrigin}/operator`, (route) =>
    route.fulfill({ json: { supportEmail: {} }, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await openApp(page, '/about');
  await captureScreenWithText(page, 'error-boundary', 'Something went wrong');
});
