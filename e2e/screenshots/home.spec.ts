import { test } from '@playwright/test';

import {
  CJK_NAME,
  createMemorial,
  createVerifiedSession,
  LONG_NAME,
  RTL_NAME,
} from '../support/api';
import { openApp } from '../support/app';
import { captureScreen, captureScreenWithText } from '../support/capture';
import { acceptInvite, createComment, createInvite } from '../support/comments-and-invites';
import { apiOrigin } from '../support/environment';
import { disconnectApi } from '../support/network';

test('Home with every section', async ({ page }) => {
  const [session, relative] = await Promise.all([
    createVerifiedSession(),
    createVerifiedSession('Noor'),
  ]);
  const { email } = session.user;
  const ownedMemorial = await createMemorial(session, { fullName: CJK_NAME });
  await createComment(relative, ownedMemorial, 'He is missed.');
  await createMemorial(session, { fullName: LONG_NAME, visibility: 'private' });
  const sharedMemorial = await createMemorial(relative, { fullName: RTL_NAME });
  await acceptInvite(session, await createInvite(relative, sharedMemorial, email, 'editor'));
  const viewedMemorial = await createMemorial(relative);
  await createInvite(relative, viewedMemorial, email);
  await openApp(page, `/memorials/${viewedMemorial.id}`, session);
  await page.getByText('In loving memory').waitFor();

  await openApp(page);
  await captureScreenWithText(page, 'home-full', /has invited you/);
  await captureScreen(page, 'home-full-end', { scrollTarget: page.getByText('Clear this list') });

  await disconnectApi(page);
  await page.reload();
  await captureScreenWithText(page, 'home-full-cached', /changes need a connection/);
});

test('Home when only Recently viewed is available', async ({ page }) => {
  const memorial = await createMemorial(await createVerifiedSession());
  await page.route(`${apiOrigin}/memorials`, (route) => route.abort());
  await openApp(page, `/memorials/${memorial.id}`, await createVerifiedSession());
  await page.getByText('In loving memory').waitFor();

  await openApp(page);
  await captureScreenWithText(page, 'home-list-error', 'Your memorials didn’t load');
});
