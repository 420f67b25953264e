import { test } from '@playwright/test';

import { captureScreen } from '../support/capture';
import { URL_FACTORY_BY_PAGE } from '../support/public-pages';

for (const [name, createUrl] of Object.entries(URL_FACTORY_BY_PAGE)) {
  test(`${name} page`, async ({ page }) => {
    await page.goto(await createUrl());
    await captureScreen(page, `page-${name}`);
  });
}

test('memorial page sections', async ({ page }) => {
  await page.goto(await URL_FACTORY_BY_PAGE.memorial());
  for (const name of ['Timeline', 'Gallery', 'Tributes']) {
    await page.getByRole('link', { name, exact: true }).click();
    await captureScreen(page, `page-${name.toLowerCase()}`);
  }
});
