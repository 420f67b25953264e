import { expect, test } from '@playwright/test';

import { createSeedSession, findSeedMemorial, getSeedPhotoPath, requestApi } from '../support/api';
import { openApp, pressButton } from '../support/app';
import { captureRequestStates, captureScreen, captureScreenWithText } from '../support/capture';
import { apiOrigin } from '../support/environment';
import { chooseFiles, mockMicrophone, openGallery, openMediaStep } from '../support/media';

test('gallery and player', async ({ page }) => {
  await openGallery(page, (await findSeedMemorial(await createSeedSession())).id);
  await page.getByRole('button', { name: /^Play / }).click();
  await captureScreen(page, 'gallery');

  await page.getByRole('button', { name: /^Photo 1,/ }).click();
  await captureScreen(page, 'player-photo');

  await pressButton(page, 'Close');
  await page.getByRole('button', { name: /^Video \d/ }).click();
  await captureScreen(page, 'player-video');
});

test('player without its item', async ({ page }) => {
  const { id } = await findSeedMemorial(await createSeedSession());
  await openApp(page, `/memorials/${id}/player?index=99`);
  await captureScreenWithText(page, 'player-deleted', /no longer in the gallery/);
  await captureRequestStates(page, 'player', `${apiOrigin}/memorials/${id}`);
});

test('form of a recording', async ({ page }) => {
  const session = await createSeedSession();
  const { id } = await findSeedMemorial(session);
  await openApp(page, `/memorials/${id}/edit?step=media`, session);
  await page.getByRole('button', { name: /^Recording 1,/ }).click();
  await captureScreenWithText(page, 'media-item-recording', 'Delete this recording');

  await pressButton(page, 'Delete this recording');
  await captureScreen(page, 'media-item-delete');
  await captureRequestStates(page, 'media-item', `${apiOrigin}/memorials/${id}/media/all`);
});

test('media step and item', async ({ page }) => {
  const session = await createSeedSession();
  const memorial = await findSeedMemorial(session);
  await openApp(page, `/memorials/${memorial.id}/edit?step=media`, session);
  const firstPhoto = page.getByRole('button', { name: /^Photo 1,/ });
  await expect(firstPhoto).toBeVisible();
  await captureScreen(page, 'editor-media');

  await firstPhoto.click();
  await captureScreen(page, 'media-item');

  await pressButton(page, 'Close');
  await page.route(/\/(media\/all|quota)$/, () => undefined);
  await page.evaluate(() => localStorage.clear());
  await openApp(page, `/memorials/${memorial.id}/edit?step=media`, session);
  await expect(page.getByRole('button', { name: 'Library' })).toBeVisible();
  await captureScreen(page, 'editor-media-loading');

  await page.route(/\/(media\/all|quota)$/, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'editor-media-error', {
    scrollTarget: page.getByText('No connection'),
  });
});

test('upload states', async ({ page }) => {
  await openMediaStep(page, ['cottage-garden', 'harbour-evening', 'poppy-field']);
  const textFile = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Plain text') };
  await chooseFiles(page, 'Library', textFile);
  await pressButton(page, 'Photo upload, Not added');
  await captureScreen(page, 'upload-failure');

  await pressButton(page, 'Close');
  await page.route(/\/media\?kind=/, () => undefined);
  await chooseFiles(page, 'Library', ['spring-blossom', 'winter-night'].map(getSeedPhotoPath));
  await expect(page.getByText('Waiting')).toBeVisible();
  await captureScreen(page, 'editor-media-uploading', { scrollTarget: page.getByText('Waiting') });

  await chooseFiles(page, 'Library', Array(28).fill(getSeedPhotoPath('portrait-1')));
  await expect(page.getByText('Adding 25 of 28 photos')).toBeVisible();
  await captureScreen(page, 'editor-media-over-quota');
});

test('unsent files', async ({ page }) => {
  await mockMicrophone(page);
  const { session, memorial } = await openMediaStep(page);
  await page.route(/\/media\?kind=/, (route) =>
    route.fulfill({
      status: 403,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'forbidden' },
    }),
  );
  const photoNames = ['cottage-garden', 'harbour-evening', 'poppy-field'];
  await chooseFiles(page, 'Library', photoNames.map(getSeedPhotoPath));
  await expect(page.getByText(/^3 photos couldn’t be added/)).toBeVisible();
  await pressButton(page, 'Record');
  await pressButton(page, 'Start recording');
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
  await pressButton(page, 'Finish');
  await expect(page.getByText('Listen back', { exact: true })).toBeVisible();
  await openApp(page, '/');
  await captureScreenWithText(page, 'home-unsent-files', /still to add/);

  await requestApi('DELETE', `/memorials/${memorial.id}`, { session });
  await pressButton(page, 'Save or remove');
  await captureScreenWithText(page, 'unsent-files', 'Only copy');

  await pressButton(page, 'Recording upload, Only copy');
  await captureScreen(page, 'unsent-files-dialog');

  await pressButton(page, 'Remove all 4');
  await pressButton(page, 'Delete');
  await captureScreenWithText(page, 'unsent-files-empty', /Nothing left/);
  await captureRequestStates(page, 'unsent-files', `${apiOrigin}/memorials`);
});

test('offline queue and denied microphone', async ({ page, context }) => {
  await openMediaStep(page, ['lighthouse']);
  await pressButton(page, 'Record');
  await pressButton(page, 'Start recording');
  await captureScreenWithText(page, 'recorder-denied', /microphone is turned off/);

  await pressButton(page, 'Not now');
  await pressButton(page, 'Close');
  await context.setOffline(true);
  await chooseFiles(page, 'Library', getSeedPhotoPath('poppy-field'));
  await captureScreen(page, 'editor-media-offline', {
    scrollTarget: page.getByText(/back online/),
  });
});

test('empty states and recorder', async ({ page }) => {
  await mockMicrophone(page);
  const { session, memorial } = await openMediaStep(page);
  await captureScreen(page, 'editor-media-empty');

  await openGallery(page, memorial.id, session);
  await captureScreen(page, 'gallery-empty');

  await pressButton(page, 'Add photos and voices');
  await pressButton(page, 'Record');
  await captureScreen(page, 'recorder');

  await pressButton(page, 'Start recording');
  await expect(page.getByRole('timer')).toHaveText(/0:0[2-9]/);
  await captureScreen(page, 'recorder-recording');

  await pressButton(page, 'Pause');
  await captureScreenWithText(page, 'recorder-paused', 'Continue');

  await pressButton(page, 'Finish');
  await expect(page.getByText('Listen back')).toBeVisible();
  await captureScreen(page, 'recorder-review');
});
