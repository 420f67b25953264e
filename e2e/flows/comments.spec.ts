import { expect, test } from '@playwright/test';

import { createMemorial, createVerifiedSession, PASSWORD, requestApi } from '../support/api';
import { fillField, openApp, pressButton } from '../support/app';
import { createComment } from '../support/comments-and-invites';

const TEXT = 'She taught me to read when everyone else had given up.';

let owner;
let visitor;
let memorial;

test.beforeEach(async () => {
  [owner, visitor] = await Promise.all([createVerifiedSession(), createVerifiedSession('Noor')]);
  memorial = await createMemorial(owner);
});

function selectTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

async function openCommentsTab(page, session = undefined) {
  await openApp(page, `/memorials/${memorial.id}`, session);
  await selectTab(page, 'Tributes');
}

test('acceptance 4: a comment and its rating are public only after approval', async ({
  page,
  browser,
}) => {
  await openCommentsTab(page, visitor);
  await pressButton(page, 'Leave a tribute');
  await fillField(page, 'Your tribute', TEXT);
  await page.getByRole('radio', { name: '4 out of 5' }).click();
  await pressButton(page, 'Send tribute');
  await expect(page.getByRole('heading', { name: 'Awaiting approval' })).toBeVisible();

  const anonymousPage = await browser.newPage();
  await openCommentsTab(anonymousPage);
  await expect(anonymousPage.getByText('No tributes yet')).toBeVisible();
  expect(await requestApi('GET', `/memorials/${memorial.id}`)).toMatchObject({ ratingCount: 0 });

  await openApp(page, '/', owner);
  await pressButton(page, '1 tribute to review');
  await pressButton(page, 'Approve the tribute from Noor');
  await expect(page.getByText('No comments waiting')).toBeVisible();

  await openCommentsTab(anonymousPage);
  await expect(anonymousPage.getByText(TEXT)).toBeVisible();
  await selectTab(anonymousPage, 'Story');
  await expect(anonymousPage.getByText('4.0 · page rated by 1 visitor')).toBeVisible();
  await anonymousPage.close();
});

test('acceptance 5: a rejected comment stays hidden and leaves the average unchanged', async ({
  page,
}) => {
  await createComment(owner, memorial, 'We miss you, Mum.', 5);
  await createComment(visitor, memorial, TEXT, 1);
  await openApp(page, `/memorials/${memorial.id}/moderation`, owner);

  await pressButton(page, 'Reject the tribute from Noor');
  await expect(page.getByText('No comments waiting')).toBeVisible();

  await openCommentsTab(page, visitor);
  await expect(page.getByText('We miss you, Mum.')).toBeVisible();
  await expect(page.getByText(TEXT)).toBeHidden();
  await selectTab(page, 'Story');
  await expect(page.getByText('5.0 · page rated by 1 visitor')).toBeVisible();
});

test('a signed-out visitor writes first and sends after signing in', async ({ page }) => {
  await openCommentsTab(page);
  await pressButton(page, 'Leave a tribute');
  await fillField(page, 'Your tribute', TEXT);

  await pressButton(page, 'Sign in to send');
  await fillField(page, 'Email', visitor.user.email);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Send tribute');
  await pressButton(page, 'Done');

  await expect(page.getByText(TEXT)).toBeVisible();
  await expect(page.getByText('Awaiting approval')).toBeVisible();
});

test('the pending count changes in an open menu', async ({ page }) => {
  await openApp(page, `/memorials/${memorial.id}`, owner);
  await pressButton(page, 'More');

  await createComment(visitor, memorial, TEXT);

  await expect(page.getByRole('button', { name: 'Moderation 1 waiting' })).toBeVisible();
});

test('scrolling loads every page of comments', async ({ page }) => {
  for (let index = 0; index < 45; index++) await createComment(owner, memorial, `Comment ${index}`);
  await openCommentsTab(page);
  await page.getByText('Comment 44').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText('Comment 0')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
});
