import { expect, test } from '@playwright/test';

import { createMemorial, createVerifiedSession } from '../support/api';
import { fillField, openApp, pressButton } from '../support/app';
import { captureScreen } from '../support/capture';
import { apiOrigin } from '../support/environment';

test('search', async ({ page }) => {
  const session = await createVerifiedSession();
  await createMemorial(session, { fullName: 'Henrietta Quillfeather-Montgomery of Saltby' });
  await createMemorial(session, { fullName: 'José Quillán' });
  await createMemorial(session, { fullName: '山田 花子 Quill' });
  await createMemorial(session, { fullName: 'فاطمة Quill' });
  await openApp(page, '/search');
  await expect(page.getByText('Who are you looking for?')).toBeVisible();
  await captureScreen(page, 'search-idle');

  await page.getByRole('searchbox').fill('Quill');
  await expect(page.getByText('José Quillán')).toBeVisible();
  await captureScreen(page, 'search-results');

  await pressButton(page, 'Filter by years');
  await fillField(page, 'Born in', '1066');
  await expect(page.getByText('No memorials match')).toBeVisible();
  await captureScreen(page, 'search-empty');

  await pressButton(page, 'Clear the years');
  await pressButton(page, 'Clear');
  await page.route(`${apiOrigin}/search?*`, () => undefined);
  await page.getByRole('searchbox').fill('Ad');
  await captureScreen(page, 'search-loading');

  await page.route(`${apiOrigin}/search?*`, (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await page.getByRole('searchbox').fill('Edith');
  await expect(page.getByText('This didn’t load')).toBeVisible();
  await captureScreen(page, 'search-error');

  await page.route(`${apiOrigin}/search?*`, (route) => route.abort());
  await page.getByRole('searchbox').fill('Ada');
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'search-offline');
});
