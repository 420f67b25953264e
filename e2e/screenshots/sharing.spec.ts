import { test } from '@playwright/test';

import { createMemorial, createVerifiedSession, LONG_NAME } from '../support/api';
import { openApp } from '../support/app';
import { captureRequestStates, captureScreenWithText } from '../support/capture';
import { apiOrigin } from '../support/environment';

async function openShareScreen(page, fullName) {
  const memorial = await createMemorial(await createVerifiedSession(), { fullName });
  await openApp(page, `/memorials/${memorial.id}/share`);
}

test('long name', async ({ page }) => {
  await openShareScreen(page, LONG_NAME);
  await captureScreenWithText(page, 'share-long-name', 'Save image');
});

test('right-to-left name and request states', async ({ page }) => {
  await openShareScreen(page, 'فاطمة منصور');
  await captureScreenWithText(page, 'share-right-to-left', 'Save image');
  await captureRequestStates(page, 'share', `${apiOrigin}/memorials/*`);
});
