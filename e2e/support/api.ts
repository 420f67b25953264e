/** Prepares data through the real API. */
import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { expect } from '@playwright/test';

import { apiOrigin } from './environment';

export const PASSWORD = 'rosemary-dev';
export const LONG_NAME =
  'María de los Ángeles Wolfeschlegelsteinhausen-Featherstonehaugh y Fernández Ruiz';
export const RTL_NAME = 'فاطمة عبد الرحمن';
export const CJK_NAME = '山田 花子';

export function getSeedPhotoPath(name) {
  return path.resolve(__dirname, `../../server/dev/seed/media/${name}.jpg`);
}

export function createEmailAddress() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

export async function requestApi(method, route, { session = undefined, body = undefined } = {}) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(apiOrigin + route, {
    method,
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      Connection: 'close',
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...(session && { Authorization: `Bearer ${session.token}` }),
    },
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${route} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

/** Waits for a mail to `email` whose text matches `pattern`. */
export async function findMail(email, pattern) {
  let mail;
  await expect(async () => {
    const mails = await requestApi('GET', `/dev/mail?to=${encodeURIComponent(email)}`);
    mail = mails.find(({ text }) => pattern.test(text));
    expect(mail).toBeTruthy();
  }).toPass({ timeout: 30_000 });
  return mail;
}

/** Returns the text that matches `pattern` in a mail to `email`. */
export async function findInMail(email, pattern) {
  return pattern.exec((await findMail(email, pattern)).text)[0];
}

/** Returns `{token, user}` of a new verified account. */
export async function createVerifiedSession(displayName = 'Ruth Quill') {
  const body = { email: createEmailAddress(), password: PASSWORD, displayName };
  const session = await requestApi('POST', '/auth/signup', { body });
  const code = await findInMail(body.email, /\b\d{6}\b/);
  return {
    ...session,
    user: await requestApi('POST', '/auth/verify', { session, body: { code } }),
  };
}

/** Signs in as a seeded user. Tests run in parallel, so they must not change seeded data. */
export function createSeedSession(name = 'margaret') {
  return requestApi('POST', '/auth/login', {
    body: { email: `${name}@example.com`, password: PASSWORD },
  });
}

export async function findSeedMemorial(session, fullName = 'Ada Quill') {
  const { items } = await requestApi('GET', '/memorials', { session });
  return items.find((memorial) => memorial.fullName === fullName);
}

export function createMemorial(session, fields = {}) {
  const defaults = {
    fullName: 'Edith Harker',
    birthDate: '1931-06-01',
    passingDate: '2020-02-11',
    visibility: 'public',
  };
  return requestApi('POST', '/memorials', { session, body: { ...defaults, ...fields } });
}
