import { expect, test } from '@playwright/test';

import {
  createMemorial,
  createSeedSession,
  createVerifiedSession,
  findSeedMemorial,
  LONG_NAME,
} from '../support/api';
import { fillField, openApp, pressButton } from '../support/app';
import {
  captureMail,
  captureRequestStates,
  captureScreen,
  captureScreenWithText,
} from '../support/capture';
import { createComment } from '../support/comments-and-invites';
import { apiOrigin } from '../support/environment';
import { disconnectApi } from '../support/network';

test('published and pending comments', async ({ page }) => {
  const session = await createSeedSession();
  await openApp(page, `/memorials/${(await findSeedMemorial(session)).id}`, session);
  await page.getByRole('tab', { name: 'Tributes' }).click();
  await captureScreen(page, 'comments');

  await pressButton(page, 'More');

  await pressButton(page, /Moderation/);
  await expect(page.getByText(/only after you approve/)).toBeVisible();
  await captureScreen(page, 'moderation');
  await captureRequestStates(page, 'moderation', `${apiOrigin}/memorials/*/moderation-queue*`);
});

test('composer and report', async ({ page }) => {
  const [owner, visitor] = await Promise.all([
    createVerifiedSession(),
    createVerifiedSession('Iris'),
  ]);
  const memorial = await createMemorial(owner);
  await openApp(page, `/memorials/${memorial.id}`, visitor);
  await page.getByRole('tab', { name: 'Tributes' }).click();
  await captureScreen(page, 'comments-empty');

  await createComment(owner, memorial, 'She came to my first day at the library with a cake.', 5);
  await pressButton(page, 'Leave a tribute');
  await fillField(page, 'Your tribute', 'I still plant sweet peas the way she showed me.');
  await page.getByRole('radio', { name: '4 out of 5' }).click();
  await captureScreen(page, 'composer');

  await pressButton(page, 'Send tribute');
  await expect(page.getByRole('heading', { name: 'Awaiting approval' })).toBeVisible();
  await captureScreen(page, 'composer-sent');

  await pressButton(page, 'Done');
  await captureScreen(page, 'comments-own-pending');

  await pressButton(page, 'Options for the tribute from Ruth Quill');
  await pressButton(page, 'Report this tribute');
  await pressButton(page, 'Send report');
  await captureScreenWithText(page, 'report-error', 'Choose a reason');

  await page.getByRole('radio', { name: 'Shares private details' }).click();
  await captureScreen(page, 'report');

  await pressButton(page, 'Send report');
  await expect(page.getByText('Thank you for telling us')).toBeVisible();
  await captureScreen(page, 'report-sent');
});

test('blocking an author with a long name', async ({ page }) => {
  const [owner, author] = await Promise.all([
    createVerifiedSession(),
    createVerifiedSession(LONG_NAME),
  ]);
  const memorial = await createMemorial(owner);
  await createComment(author, memorial, 'Cheap flowers, delivered the same day.', 1);
  await openApp(page, `/memorials/${memorial.id}/moderation`, owner);
  await pressButton(page, `Options for the tribute from ${LONG_NAME}`);
  await captureScreen(page, 'comment-menu');

  await pressButton(page, 'Block this person');
  await captureScreenWithText(page, 'comment-block', 'their waiting tributes');

  await pressButton(page, 'Block');
  await expect(page.getByText('No comments waiting')).toBeVisible();
  await page.getByText('They can’t write here').waitFor({ state: 'hidden' });
  await captureScreen(page, 'moderation-empty');

  await page.getByRole('tab', { name: 'Rejected' }).click();
  await expect(page.getByText(/Cheap flowers/)).toBeVisible();
  await captureScreen(page, 'moderation-rejected');

  await page.getByRole('tab', { name: 'Blocked' }).click();
  await expect(page.getByText('Unblock')).toBeVisible();
  await captureScreen(page, 'moderation-blocked');
});

test('right-to-left and CJK comments, and the moderation mail', async ({ page }) => {
  const [owner, arabicAuthor, japaneseAuthor] = await Promise.all(
    ['Ruth Quill', 'فاطمة منصور', '山田太郎'].map((name) => createVerifiedSession(name)),
  );
  const memorial = await createMemorial(owner);
  await createComment(arabicAuthor, memorial, 'كانت جارة طيبة، ولن ننسى ابتسامتها كل صباح.', 5);
  await createComment(japaneseAuthor, memorial, 'いつも優しく声をかけてくださいました。');
  await openApp(page, `/memorials/${memorial.id}/moderation`, owner);
  await expect(page.getByText('山田太郎')).toBeVisible();
  await captureScreen(page, 'moderation-scripts');

  await captureMail(page, 'mail-moderation', owner.user.email, /to read for/);
});

test('composer, signed out and without a connection', async ({ page }) => {
  const owner = await createVerifiedSession();
  const memorial = await createMemorial(owner, { fullName: LONG_NAME });
  const route = `/memorials/${memorial.id}/comments/new`;
  await openApp(page, route);
  await pressButton(page, 'Sign in to send');
  await captureScreenWithText(page, 'composer-signed-out', 'Write a few words first');
  await captureRequestStates(page, 'composer', `${apiOrigin}/memorials/*`);

  await openApp(page, route, owner);
  await fillField(page, 'Your tribute', 'كانت جارة طيبة، ولن ننسى ابتسامتها كل صباح.');
  await disconnectApi(page);
  await pressButton(page, 'Send tribute');
  await captureScreenWithText(page, 'composer-unsent', 'connection');
});

test('empty lists of moderation, and a visitor’s refusal', async ({ page }) => {
  const owner = await createVerifiedSession();
  const route = `/memorials/${(await createMemorial(owner)).id}/moderation`;
  await openApp(page, route, await createVerifiedSession());
  await captureScreenWithText(page, 'moderation-denied', 'Only the owner and editors');

  await openApp(page, route, owner);
  await page.getByRole('tab', { name: 'Rejected' }).click();
  await captureScreenWithText(page, 'moderation-rejected-empty', 'Nothing rejected');

  await page.getByRole('tab', { name: 'Blocked' }).click();
  await captureScreenWithText(page, 'moderation-blocked-empty', 'Nobody is blocked');
});
