import {
  createMemorial,
  createSeedSession,
  createVerifiedSession,
  findSeedMemorial,
  LONG_NAME,
  requestApi,
} from './api';
import { apiOrigin } from './environment';

function encodeCursor(sortKey) {
  return encodeURIComponent(btoa(JSON.stringify(sortKey)));
}

async function getSeedPageUrl() {
  const { qrSlug } = await findSeedMemorial(await createSeedSession());
  return `${apiOrigin}/m/${qrSlug}`;
}

async function createPageUrl(fields, { isDeleted = false } = {}) {
  const session = await createVerifiedSession();
  const { id, qrSlug } = await createMemorial(session, fields);
  if (isDeleted) await requestApi('DELETE', `/memorials/${id}`, { session });
  return `${apiOrigin}/m/${qrSlug}`;
}

/** Each function prepares one page for people without the app, and returns its URL. */
export const URL_FACTORY_BY_PAGE = {
  memorial: getSeedPageUrl,
  photo: async () => `${await getSeedPageUrl()}#photo-2`,
  'more-photos': async () => `${await getSeedPageUrl()}?galleryCursor=${encodeCursor(0)}`,
  'earlier-tributes': async () =>
    `${await getSeedPageUrl()}?commentCursor=${encodeCursor([new Date(), crypto.randomUUID()])}`,
  'long-name': () =>
    createPageUrl({
      fullName: LONG_NAME,
      bio: 'كانت معلمة أحبت البحر وحديقتها.',
      obituary:
        '彼女は海のそばで育ち、四十年間教師を務めました。\n\nהיא אהבה את הים ואת הגינה שלה.',
    }),
  private: () => createPageUrl({ visibility: 'private' }),
  removed: () => createPageUrl({}, { isDeleted: true }),
  unknown: () => `${apiOrigin}/m/AAAAABBBBB`,
  home: () => apiOrigin,
};
