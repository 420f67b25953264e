import { expect, test } from '@playwright/test';

import { createSeedSession, findSeedMemorial, getSeedPhotoPath, requestApi } from '../support/api';
import { fillField, pressButton } from '../support/app';
import { apiOrigin } from '../support/environment';
import { chooseFiles, mockMicrophone, openGallery, openMediaStep } from '../support/media';

const DRAG_STEP_COUNT = 20;
const UPLOAD_URL = /\/media\?kind=/;

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

async function findSeedMemorialId() {
  return (await findSeedMemorial(await createSeedSession())).id;
}

async function listItems({ session, memorial }) {
  return (await requestApi('GET', `/memorials/${memorial.id}/media/all`, { session })).items;
}

async function dragPointer(page, [startX, startY], [endX, endY], holdDurationMs = 0) {
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  await page.waitForTimeout(holdDurationMs);
  // Explicit timestamps give the gesture the same velocity however slow the machine is.
  const devTools = await page.context().newCDPSession(page);
  const startTimeSec = Date.now() / 1000;
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    const fraction = (step / DRAG_STEP_COUNT) ** 2;
    await devTools.send('Input.dispatchMouseEvent', {
      type: 'mouseMoved',
      button: 'left',
      buttons: 1,
      x: startX + (endX - startX) * fraction,
      y: startY + (endY - startY) * fraction,
      timestamp: startTimeSec + step / 100,
    });
  }
  await page.mouse.move(endX, endY);
  await page.mouse.up();
}

async function performPinchZoom(page, [x, y]) {
  const devTools = await page.context().newCDPSession(page);
  for (let step = 0; step <= DRAG_STEP_COUNT; step++) {
    const offset = 30 + 5 * step;
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 1, x: x - offset, y },
        { id: 2, x: x + offset, y },
      ],
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Opens the seed memorial's first photo in the player, and returns its large rendition. */
async function openFirstPhoto(page) {
  await openGallery(page, await findSeedMemorialId());
  await page.getByRole('button', { name: /^Photo 1,/ }).click();
  const image = page.locator('img[src*="large.webp"]').first();
  await expect(image).toBeVisible();
  return image;
}

test('acceptance 3: a free memorial with 30 photos refuses another and offers Upgrade', async ({
  page,
}) => {
  const owner = await openMediaStep(page, Array(30).fill('portrait-1'));

  await chooseFiles(page, 'Library', getSeedPhotoPath('lighthouse'));

  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('This memorial has an allowance of 30 photos.');
  await dialog.getByRole('button', { name: 'Upgrade' }).click();
  await expect(page).toHaveURL(/\/plan$/);
  expect(await listItems(owner)).toHaveLength(30);
});

test('an uploaded photo turns ready without a refresh', async ({ page }) => {
  await openMediaStep(page);

  await chooseFiles(page, 'Library', getSeedPhotoPath('lighthouse'));

  await expect(getButton(page, 'Photo 1').locator('img[src*="small.webp"]')).toBeVisible();
});

test('an upload whose response was lost is not duplicated after a restart', async ({ page }) => {
  const owner = await openMediaStep(page);
  await page.evaluate(() =>
    Object.defineProperty(XMLHttpRequest.prototype, 'onload', { set: () => undefined }),
  );
  const firstResponse = page.waitForResponse(UPLOAD_URL);
  await chooseFiles(page, 'Library', getSeedPhotoPath('lighthouse'));
  await firstResponse;

  await Promise.all([page.waitForResponse(UPLOAD_URL), page.reload()]);

  expect(await listItems(owner)).toHaveLength(1);
});

test('a long press and a drag reorder photos', async ({ page }) => {
  const owner = await openMediaStep(page, ['lighthouse', 'poppy-field', 'winter-night']);
  const listIds = async () => (await listItems(owner)).map(({ id }) => id);
  const [first, second, third] = await listIds();
  const { x, y, width } = await getButton(page, 'Photo 1').boundingBox();

  await dragPointer(page, [x + 50, y + 50], [x + 50 + 2 * width, y + 50], 1000);

  await expect.poll(listIds).toEqual([second, third, first]);
});

test('a recording made in the app reaches the gallery with its caption', async ({ page }) => {
  await mockMicrophone(page);
  await openMediaStep(page);
  await pressButton(page, 'Record');
  await pressButton(page, 'Start recording');
  await expect(page.getByRole('timer')).toHaveText(/0:0[2-9]/);
  await pressButton(page, 'Finish');

  await fillField(page, 'Caption', 'Her favourite poem');
  await pressButton(page, 'Add to the memorial');

  await expect(getButton(page, 'Recording 1, Her favourite poem')).toBeVisible();
});

test('audio plays, pauses and seeks', async ({ page }) => {
  await openGallery(page, await findSeedMemorialId());
  const slider = page.getByRole('slider', { name: /^Position in/ });
  const getPosition = async () => Number(await slider.getAttribute('aria-valuenow'));
  await page.getByRole('button', { name: /^Play / }).click();
  await expect.poll(getPosition).toBeGreaterThan(0);
  await page.getByRole('button', { name: /^Pause / }).click();

  const { x, y, width, height } = await slider.boundingBox();
  await dragPointer(page, [x + 20, y + height / 2], [x + width * 0.55, y + height / 2]);
  await expect.poll(getPosition).toBeGreaterThan(9);
  const seekPosition = await getPosition();
  await page.getByRole('button', { name: /^Play / }).click();

  await expect.poll(getPosition, { timeout: 5000 }).toBeGreaterThan(seekPosition);
});

test('a video plays only after Play, and stops on leaving it', async ({ page }) => {
  await openGallery(page, await findSeedMemorialId());
  await page.getByRole('button', { name: /^Video \d/ }).click();
  const video = page.locator('video');
  await expect(getButton(page, 'Play video')).toBeVisible();
  await expect(video).toHaveCount(0);

  await pressButton(page, 'Play video');
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0);
  await pressButton(page, 'Previous');

  await expect(video).toHaveCount(0);
});

test('a horizontal swipe shows the next photo, also after a resting finger', async ({ page }) => {
  await openFirstPhoto(page);

  await dragPointer(page, [360, 420], [30, 420], 1000);

  await expect(page.getByText(/^2 of \d+$/)).toBeVisible();
});

test('a vertical swipe closes only the player', async ({ page }) => {
  await openFirstPhoto(page);

  await dragPointer(page, [195, 350], [195, 650]);

  await expect(page).not.toHaveURL(/player/);
  await expect(page.getByRole('tab', { name: 'Gallery' })).toBeVisible();
});

test('a pinch enlarges the photo', async ({ page }) => {
  const image = await openFirstPhoto(page);
  const getWidth = async () => (await image.boundingBox()).width;
  const initialWidth = await getWidth();

  await performPinchZoom(page, [195, 420]);

  await expect.poll(getWidth).toBeGreaterThan(2 * initialWidth);
});

test('the player shows the thumbnail when the large rendition fails', async ({ page }) => {
  await openGallery(page, await findSeedMemorialId());
  const name = /^Photo 1,/;
  const thumbnailSelector = 'img[src*="small.webp"]';
  const tile = page.getByRole('button', { name });
  await expect(tile.locator(thumbnailSelector)).not.toHaveJSProperty('naturalWidth', 0);
  // Offline, a phone has the thumbnail in its disk cache, which the browser preview lacks.
  await page.route(/large\.webp/, (route) => route.abort());

  await tile.click();

  const thumbnail = page.getByRole('img', { name }).locator(thumbnailSelector).first();
  await expect(thumbnail).toBeInViewport();
  await expect(thumbnail).not.toHaveJSProperty('naturalWidth', 0);
});

test('a gallery of 500 photos mounts only the visible tiles and loads only thumbnails', async ({
  page,
}) => {
  const memorialId = await findSeedMemorialId();
  const detail = await requestApi('GET', `/memorials/${memorialId}`);
  const items = Array.from({ length: 500 }, (_, index) => ({
    ...detail.gallery.items[0],
    id: `photo-${index}`,
    caption: '',
    url: `/generated/${index}/large`,
    image: {
      placeholder: null,
      smallUrl: `/generated/${index}/small`,
      mediumUrl: `/generated/${index}/medium`,
      largeUrl: `/generated/${index}/large`,
    },
  }));
  const buildPage = (offset) => ({
    items: items.slice(offset, offset + 60),
    nextCursor: offset + 60 < items.length ? String(offset + 60) : null,
  });
  const headers = { 'Access-Control-Allow-Origin': '*' };
  const imageUrls = new Set();
  await page.route(`${apiOrigin}/memorials/${memorialId}`, (route) => {
    const mediaCounts = { photo: 500, video: 0, audio: 1 };
    return route.fulfill({ headers, json: { ...detail, mediaCounts, gallery: buildPage(0) } });
  });
  await page.route(`${apiOrigin}/memorials/${memorialId}/media*`, (route) => {
    const offset = Number(new URL(route.request().url()).searchParams.get('cursor'));
    return route.fulfill({ headers, json: buildPage(offset) });
  });
  await page.route(`${apiOrigin}/generated/**`, (route) => {
    imageUrls.add(route.request().url());
    return route.fulfill({ path: getSeedPhotoPath('portrait-1') });
  });
  const tiles = page.locator('[role="button"][aria-label^="Photo "]');

  await openGallery(page, memorialId);
  await expect(getButton(page, 'Photo 1').locator('img')).toBeVisible();
  expect(await tiles.count()).toBeLessThan(40);
  expect(imageUrls.size).toBeLessThan(40);

  await page.mouse.move(195, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getButton(page, 'Photo 500')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
  expect(await tiles.count()).toBeLessThan(60);
  expect([...imageUrls].filter((url) => !url.endsWith('/small'))).toEqual([]);
});
