import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { createMemorial, createVerifiedSession, getSeedPhotoPath, requestApi } from './api';
import { openApp, pressButton } from './app';

export function readSeedPhoto(name) {
  return new File([readFileSync(getSeedPhotoPath(name))], `${name}.jpg`);
}

export function uploadMedia(session, memorialId, file) {
  const body = new FormData();
  body.append('file', file);
  return requestApi('POST', `/memorials/${memorialId}/media`, { session, body });
}

/** Opens the media step of a new memorial that has the seed photos `photoNames`. */
export async function openMediaStep(page: Page, photoNames = []) {
  const session = await createVerifiedSession();
  const memorial = await createMemorial(session);
  for (const name of photoNames) await uploadMedia(session, memorial.id, readSeedPhoto(name));
  await openApp(page, `/memorials/${memorial.id}/edit?step=media`, session);
  await page.getByLabel(`Photos, ${photoNames.length} of 30`).waitFor();
  return { session, memorial };
}

export async function chooseFiles(page: Page, buttonName, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(files);
}

export async function openGallery(page: Page, memorialId, session = undefined) {
  await openApp(page, `/memorials/${memorialId}`, session);
  await page.getByRole('tab', { name: 'Gallery' }).click();
}

/** Makes the microphone of every later page load receive a tone of varying volume. */
export function mockMicrophone(page: Page) {
  return page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      const context = new AudioContext();
      const oscillator = context.createOscillator();
      const amplifier = context.createGain();
      const destination = context.createMediaStreamDestination();
      oscillator.connect(amplifier).connect(destination);
      oscillator.start();
      setInterval(() => (amplifier.gain.value = Math.random() ** 3), 100);
      return destination.stream;
    };
  });
}
