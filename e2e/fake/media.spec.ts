import { expect } from '@playwright/test';

import { getSeedPhotoPath } from '../support/api';
import { fillField, pressButton } from '../support/app';
import { generateMediaFile } from '../support/ffmpeg';
import { chooseFiles, mockMicrophone } from '../support/media';
import { test } from './fixtures';
import { getButton } from './locators';

const MAX_RETRY_DELAY_MS = 15_000;

/** Runs `enqueueFile`. Under a failing switch, it skips the delays of the automatic retries. */
function uploadFile({ page, driver }, enqueueFile) {
  async function startRequest() {
    await enqueueFile();
    if (!driver.isFailing) return;
    await expect(async () => {
      await page.clock.fastForward(MAX_RETRY_DELAY_MS);
      await expect(page.getByText('couldn’t be added')).toBeVisible({ timeout: 200 });
    }).toPass({ intervals: [0], timeout: 40_000 });
  }

  return driver.sendRequest({
    startRequest,
    retryRequest: () => pressButton(page, 'Retry'),
    progress: getButton(page, /upload, \d+%$/),
  });
}

async function openGallery(page) {
  await pressButton(page, 'Save');
  await page.getByRole('tab', { name: 'Gallery' }).click();
}

test.beforeEach(async ({ page, memorial, openAppAs }) => {
  await page.clock.install();
  await mockMicrophone(page);
  await openAppAs('margaret', `/memorials/${memorial.id}/edit?step=media&isNew=true`);
  await getButton(page, /^Photo 1,/).waitFor();
});

test('an uploaded photo opens in the player', async ({ page, driver, server }) => {
  await uploadFile({ page, driver }, () =>
    chooseFiles(page, 'Library', getSeedPhotoPath('poppy-field')),
  );
  await page.getByLabel('Photos, 7 of 30').waitFor();

  await openGallery(page);
  await pressButton(page, 'Photo 7');

  const photo = page.locator(`img[src$="${server.media.items.at(-1).image.largeUrl}"]`);
  await expect(photo).toBeInViewport();
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});

test('an uploaded video has a poster and plays', async ({ page, driver }, testInfo) => {
  const videoPath = generateMediaFile('testsrc,format=yuv420p', testInfo.outputPath('garden.mp4'));
  await uploadFile({ page, driver }, () => chooseFiles(page, 'Library', videoPath));
  await page.getByLabel('Videos, 1 of 3').waitFor();

  await openGallery(page);
  await expect(getButton(page, /^Video 7/).locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await pressButton(page, /^Video 7/);
  await pressButton(page, 'Play video');

  const getPosition = () => page.locator('video').evaluate((video) => video.currentTime);
  await expect.poll(getPosition).toBeGreaterThan(0);
});

test('an uploaded audio file plays and seeks', async ({ page, driver }, testInfo) => {
  const audioPath = generateMediaFile('sine', testInfo.outputPath('Lullaby.mp3'), 60);
  await uploadFile({ page, driver }, () => chooseFiles(page, 'Files', audioPath));
  await getButton(page, 'Recording 1, Lullaby').waitFor();
  const slider = page.getByRole('slider', { name: 'Position in Lullaby' });
  const getPosition = async () => Number(await slider.getAttribute('aria-valuenow'));

  await openGallery(page);
  await pressButton(page, 'Play Lullaby');
  await expect.poll(getPosition).toBeGreaterThan(0);
  await slider.click();

  // The click seeks to 30 seconds, and playback continues from there.
  await expect.poll(getPosition).toBeGreaterThan(30);
});

test('a recording is added with its caption', async ({ page, driver }) => {
  await pressButton(page, 'Record');
  await pressButton(page, 'Start recording');
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
  await pressButton(page, 'Finish');
  await fillField(page, 'Caption', 'Her favourite poem');

  await uploadFile({ page, driver }, () => pressButton(page, 'Add to the memorial'));

  await expect(getButton(page, 'Recording 1, Her favourite poem')).toBeVisible();
});

test('a photo gets a caption, then is deleted', async ({ page, driver }) => {
  await pressButton(page, 'Photo 3');
  await fillField(page, 'Caption', 'The pear tree');
  await driver.submitRequest('update_media_item', ['Save']);

  await pressButton(page, 'Photo 3, The pear tree');
  await driver.submitRequest('delete_media_item', ['Delete this photo', 'Delete']);

  await expect(page.getByLabel('Photos, 5 of 30')).toBeVisible();
});
