/** The screens of a memorial without a profile photo, with long, right-to-left and CJK text. */
import { expect, test } from '@playwright/test';

import {
  createMemorial,
  createSeedSession,
  createVerifiedSession,
  findSeedMemorial,
  LONG_NAME,
  requestApi,
} from '../support/api';
import { openApp } from '../support/app';
import { captureScreen, captureScreenWithText } from '../support/capture';
import { apiOrigin } from '../support/environment';
import { readSeedPhoto, uploadMedia } from '../support/media';

const TEXTS = {
  long: {
    fullName: LONG_NAME,
    sentence:
      'She grew sweet peas by the harbour wall, and knew every child in the village by name. ',
  },
  rtl: {
    fullName: 'فاطمة بنت عبد الرحمن الزهراني',
    sentence: 'كانت تزرع الياسمين في حديقة البيت منذ عام 1962، وتعرف كل طفل في الحي باسمه. ',
  },
  cjk: {
    fullName: '佐藤 美智子',
    sentence: '港のそばでスイートピーを育て、村の子どもたち全員の名前を覚えていました。',
  },
};

function repeatText(sentence, length) {
  return ''.padEnd(length, sentence);
}

async function downloadSeedRecording() {
  const { id } = await findSeedMemorial(await createSeedSession());
  const { recordings } = await requestApi('GET', `/memorials/${id}`);
  return (await fetch(apiOrigin + recordings[0].url)).blob();
}

async function createFilledMemorial(session, { fullName, sentence }) {
  const { id } = await createMemorial(session, { fullName });
  const path = `/memorials/${id}`;
  const story = { bio: sentence, obituary: repeatText(sentence, 20_000) };
  await requestApi('PATCH', path, { session, body: story });
  for (const title of [fullName, repeatText(sentence, 120)]) {
    const body = { date: '1962-09-28', title, description: sentence.repeat(2) };
    await requestApi('POST', `${path}/timeline-events`, { session, body });
  }
  for (const file of [await downloadSeedRecording(), readSeedPhoto('lighthouse')]) {
    const item = await uploadMedia(session, id, file);
    const body = { caption: repeatText(sentence, 500) };
    await requestApi('PATCH', `/media/${item.id}`, { session, body });
  }
  await expect
    .poll(async () => (await requestApi('GET', path)).mediaCounts)
    .toMatchObject({ photo: 1, audio: 1 });
  return path;
}

for (const [suffix, text] of Object.entries(TEXTS)) {
  test(`memorial with ${suffix} text`, async ({ page }) => {
    const session = await createVerifiedSession();
    const path = await createFilledMemorial(session, text);
    const photo = page.getByRole('button', { name: /^Photo 1,/ });
    await openApp(page, path, session);
    await captureScreenWithText(page, `memorial-story-${suffix}`, 'In loving memory');

    await page.mouse.move(195, 600);
    await page.mouse.wheel(0, 1000);
    await captureScreen(page, `memorial-obituary-${suffix}`);

    await page.getByRole('tab', { name: 'Timeline' }).click();
    await captureScreen(page, `memorial-timeline-${suffix}`);

    await page.getByRole('tab', { name: 'Gallery' }).click();
    await captureScreen(page, `gallery-${suffix}`);

    await photo.click();
    await captureScreen(page, `player-${suffix}`);

    await openApp(page, `${path}/edit?step=story`);
    await captureScreenWithText(page, `editor-story-${suffix}`, 'Obituary');

    await page.getByRole('tab', { name: 'Photos and voices' }).click();
    await photo.waitFor();
    await captureScreen(page, `editor-media-${suffix}`);

    await photo.click();
    await captureScreen(page, `media-item-${suffix}`);
  });
}
