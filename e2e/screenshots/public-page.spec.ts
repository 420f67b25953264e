import { test } from '@playwright/test';

import { captureDesktop, captureScreen } from '../support/capture';
import { apiOrigin } from '../support/environment';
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
    await captureScreen(page, `page-${name.toLowerCase()}`, {
      scrollTarget: page.locator(':target'),
      scrollAlignment: 'start',
    });
  }
});

test('end of the memorial page', async ({ page }) => {
  await page.goto(await URL_FACTORY_BY_PAGE.memorial());
  await captureScreen(page, 'page-end', { scrollTarget: page.locator('.comment-prompt') });
});

test('memorial page on a desktop', async ({ page }) => {
  await page.goto(await URL_FACTORY_BY_PAGE.memorial());
  await captureDesktop(page, 'page-memorial');
});

test('unknown path', async ({ page }) => {
  await page.goto(`${apiOrigin}/unknown`);
  await captureScreen(page, 'web-not-found');
});
