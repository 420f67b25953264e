import { expect, test } from '@playwright/test';

import { createSeedSession, findSeedMemorial } from '../support/api';
import { openApp } from '../support/app';
import { captureScreen } from '../support/capture';
import { disconnectApi } from '../support/network';

test('recently viewed and offline reading', async ({ page }) => {
  const { qrSlug } = await findSeedMemorial(await createSeedSession());
  await openApp(page, `/m/${qrSlug}`);
  await expect(page.getByText('In loving memory')).toBeVisible();
  await openApp(page);
  await expect(page.getByText('Recently viewed')).toBeVisible();
  await captureScreen(page, 'home-recently-viewed');

  await disconnectApi(page);
  // A phone has viewed images in its disk cache, which the browser preview lacks.
  await page.route('**/media/**', (route) => route.continue());
  await page.reload();
  await expect(page.getByText(/changes need a connection/)).toBeVisible();
  await captureScreen(page, 'home-cached');

  await page.getByText('Ada Quill').click();
  await expect(page.getByText('In loving memory')).toBeVisible();
  await captureScreen(page, 'memorial-story-cached');

  await page.getByRole('tab', { name: 'Timeline' }).click();
  await captureScreen(page, 'memorial-timeline-cached');

  await page.getByRole('tab', { name: 'Gallery' }).click();
  await captureScreen(page, 'gallery-cached');
  await page.getByRole('tab', { name: 'Tributes' }).click();
  await captureScreen(page, 'comments-cached');
});
