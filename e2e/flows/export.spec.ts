import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test, type Locator } from '@playwright/test';

import {
  createMemorial,
  createVerifiedSession,
  findInMail,
  getSeedPhotoPath,
  requestApi,
} from '../support/api';
import { openApp, pressButton } from '../support/app';
import { expectNoAxeViolations } from '../support/axe';
import { downloadArchive } from '../support/export';
import { generateMediaFile } from '../support/ffmpeg';

const TEXT = {
  bio: 'A midwife who never lost her nerve.',
  obituary: 'Edith delivered half of the village.',
  eventTitle: 'Qualified in Leeds',
  comment: 'She brought both of my sons into the world.',
};

async function createMemorialWithContent(session, uploadPaths) {
  const { id } = await createMemorial(session, { bio: TEXT.bio, obituary: TEXT.obituary });
  const addContent = (name, body) =>
    requestApi('POST', `/memorials/${id}/${name}`, { session, body });
  await addContent('timeline-events', { date: '1953-07-01', title: TEXT.eventTitle });
  await addContent('comments', { text: TEXT.comment });
  for (const uploadPath of uploadPaths) {
    const form = new FormData();
    form.set('file', new Blob([readFileSync(uploadPath)]), path.basename(uploadPath));
    const item = await addContent('media', form);
    await expect
      .poll(() => requestApi('GET', `/media/${item.id}`, { session }), { timeout: 60_000 })
      .toMatchObject({ status: 'ready' });
  }
  return id;
}

async function expectPlayback(player: Locator) {
  await player.evaluate((element: HTMLMediaElement) => element.play());
  await expect
    .poll(() => player.evaluate((element: HTMLMediaElement) => element.currentTime))
    .toBeGreaterThan(0);
}

test('a downloaded archive holds the whole memorial', async ({ page, context }, testInfo) => {
  const uploadPaths = [
    getSeedPhotoPath('lighthouse'),
    getSeedPhotoPath('poppy-field'),
    generateMediaFile('testsrc', testInfo.outputPath('garden.mov')),
    generateMediaFile('sine', testInfo.outputPath('voice.wav')),
  ];
  const session = await createVerifiedSession();
  const memorialId = await createMemorialWithContent(session, uploadPaths);
  const outputDirectory = testInfo.outputPath('archive');

  const indexUrl = await test.step('download and unzip', async () => {
    await openApp(page, `/memorials/${memorialId}`, session);
    await pressButton(page, 'More');
    await pressButton(page, 'Download a copy');
    await expect(page.getByText('2 photos, 1 video, 1 recording')).toBeVisible();
    return downloadArchive(page, outputDirectory);
  });

  await test.step('the originals equal the uploads', async () => {
    const readEntry = (entryPath) => readFileSync(path.join(outputDirectory, entryPath));
    const { mediaItems } = JSON.parse(String(readEntry('memorial.json')));
    for (const uploadPath of uploadPaths) {
      const item = mediaItems.find(
        ({ originalName }) => originalName === path.basename(uploadPath),
      );
      expect(readEntry(item.originalPath).equals(readFileSync(uploadPath)), uploadPath).toBe(true);
    }
  });

  await test.step('index.html works offline', async () => {
    await context.setOffline(true);
    await page.goto(indexUrl);
    for (const text of Object.values(TEXT)) await expect(page.getByText(text)).toBeVisible();

    const photos = page.locator('a[href^="#photo-"] img');
    await expect(photos).toHaveCount(2);
    for (const photo of await photos.all()) {
      await photo.scrollIntoViewIfNeeded();
      await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
    }
    await expectPlayback(page.locator('video'));
    await expectPlayback(page.locator('audio'));
  });

  await test.step('index.html is accessible', () => expectNoAxeViolations(page));
});

test('the mailed link downloads the archive without a session', async ({ page, request }) => {
  const session = await createVerifiedSession();
  const memorial = await createMemorial(session, { visibility: 'private' });
  await openApp(page, `/memorials/${memorial.id}/export`, session);

  await pressButton(page, 'Email a link');

  const response = await request.get(await findInMail(session.user.email, /http\S+\/exports\/\S+/));
  expect(response.headers()['content-type']).toBe('application/zip');
});

test('an anonymous visitor opens the printable card', async ({ page, context }) => {
  const memorial = await createMemorial(await createVerifiedSession());
  await openApp(page, `/memorials/${memorial.id}/share`);

  await pressButton(page, 'Print a card');
  const [response] = await Promise.all([
    context.waitForEvent('response', (candidate) => candidate.request().isNavigationRequest()),
    pressButton(page, 'A4'),
  ]);

  expect(response.headers()['content-type']).toBe('application/pdf');
});
