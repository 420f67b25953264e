import { expect } from '@playwright/test';

import { openApp } from '../support/app';
import { test } from './fixtures';
import { getVisibleText } from './locators';

test('the offline checkbox disconnects and reconnects an open memorial', async ({
  page,
  context,
  apiOrigin,
  memorial,
}) => {
  const banner = getVisibleText(page, 'changes need a connection');
  const switchesPage = await context.newPage();
  await switchesPage.goto(`${apiOrigin}/dev/switches`);
  await openApp(page, `/memorials/${memorial.id}`);
  await getVisibleText(page, memorial.obituary).waitFor();

  await switchesPage.getByLabel('offline').click();
  await expect(banner).toBeVisible();
  await expect(getVisibleText(page, memorial.obituary)).toBeVisible();

  await switchesPage.getByLabel('offline').click();
  await expect(banner).toBeHidden();
});
