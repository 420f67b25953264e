import { execFileSync } from 'node:child_process';

import { expect, test } from '@playwright/test';

import { createMemorial, createVerifiedSession, requestApi } from '../support/api';
import { openApp, pressButton } from '../support/app';
import { chooseFiles } from '../support/media';
import { pressUpgrade, setBillingMode, subscribeToPlus } from '../support/plan';

const FREE_AUDIO_LIMIT = 5;

function createAudioFile(frequency) {
  const args = ['-v', 'error', '-f', 'lavfi', '-i', `sine=${frequency}:d=1`, '-f', 'mp3', '-'];
  return { name: `${frequency}.mp3`, mimeType: 'audio/mpeg', buffer: execFileSync('ffmpeg', args) };
}

async function createMemorialAtAudioLimit(session) {
  const memorial = await createMemorial(session);
  for (let index = 1; index <= FREE_AUDIO_LIMIT; index++) {
    const { name, buffer } = createAudioFile(index * 100);
    const body = new FormData();
    body.append('file', new Blob([buffer]), name);
    await requestApi('POST', `/memorials/${memorial.id}/media`, { session, body });
  }
  return memorial;
}

async function addAudioFile(page, session, memorial) {
  await openApp(page, `/memorials/${memorial.id}/edit?step=media`, session);
  await page.getByLabel(`Audio, ${FREE_AUDIO_LIMIT} of`).waitFor();
  await chooseFiles(page, 'Files', createAudioFile(880));
}

async function countAudioItems(session, memorial) {
  return (await requestApi('GET', `/memorials/${memorial.id}/quota`, { session })).audio.used;
}

test('acceptance 11: cancelled Plus shows its end date and still allows uploads beyond the free limit', async ({
  page,
  locale,
  timezoneId,
}) => {
  const session = await createVerifiedSession();
  const memorial = await createMemorialAtAudioLimit(session);
  const { periodEnd } = await subscribeToPlus(session);
  const endDate = new Date(periodEnd).toLocaleDateString(locale, {
    dateStyle: 'long',
    timeZone: timezoneId,
  });
  await openApp(page, '/plan', session);

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Cancel Plus');

  await expect(page.getByText(`Active until ${endDate}`)).toBeVisible();
  expect((await requestApi('GET', '/me', { session })).plusStatus).toBe('canceling');

  await addAudioFile(page, session, memorial);

  await expect.poll(() => countAudioItems(session, memorial)).toBe(FREE_AUDIO_LIMIT + 1);
});

test('upgrading from a blocked upload resumes it', async ({ page }) => {
  const session = await createVerifiedSession();
  const memorial = await createMemorialAtAudioLimit(session);
  await addAudioFile(page, session, memorial);
  await page.getByText('There is no more room').waitFor();
  await pressButton(page, 'Upgrade');

  await pressUpgrade(page);

  await expect.poll(() => countAudioItems(session, memorial)).toBe(FREE_AUDIO_LIMIT + 1);
});

test('a pending purchase grants Plus when it is approved after leaving Plan', async ({ page }) => {
  await openApp(page, '/account', await createVerifiedSession());
  await pressButton(page, 'Plan, Free');
  await setBillingMode(page, 'pending');
  await pressUpgrade(page);
  await page.getByText('Waiting for approval').waitFor();
  await pressButton(page, 'Back');

  await page.evaluate(() => globalThis.fakeBilling.setSubscriptionState('active'));

  await expect(page.getByRole('button', { name: 'Plan, Rosemary Plus' })).toBeVisible();
});
