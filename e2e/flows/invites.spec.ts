import { expect, test } from '@playwright/test';

import {
  createMemorial,
  createVerifiedSession,
  findInMail,
  PASSWORD,
  requestApi,
} from '../support/api';
import { fillField, openApp, pressButton } from '../support/app';
import { expectNoAxeViolations } from '../support/axe';
import { acceptInvite, createInvite } from '../support/comments-and-invites';
import { apiOrigin } from '../support/environment';

const BIO = 'A lighthouse keeper’s daughter.';

let owner;
let recipient;
let memorial;

test.beforeEach(async () => {
  [owner, recipient] = await Promise.all([createVerifiedSession(), createVerifiedSession('Noor')]);
  memorial = await createMemorial(owner, { visibility: 'private', bio: BIO });
});

test('revoking a mailed invite closes the recipient’s open memorial', async ({ page, browser }) => {
  await openApp(page, `/memorials/${memorial.id}`, owner);
  await pressButton(page, 'More');
  await pressButton(page, 'Invites');
  await fillField(page, 'Their email', ` ${recipient.user.email.toUpperCase()} `);
  await pressButton(page, 'Send invitation');

  const invitePath = await findInMail(recipient.user.email, /\/i\/[\w-]+/);
  const recipientPage = await browser.newPage();
  await openApp(recipientPage, invitePath, recipient);
  await expect(recipientPage.getByText(BIO)).toBeVisible();

  await page.getByRole('button', { name: /Noor.*Accepted/ }).click();
  await pressButton(page, 'Revoke');
  await pressButton(page, 'Revoke invitation');

  await expect(page.getByText('No longer active')).toBeVisible();
  await expect(recipientPage.getByText('This memorial is private')).toBeVisible();
  await expect(recipientPage.getByText(BIO)).toBeHidden();
  await expect
    .poll(() => recipientPage.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(memorial.fullName);

  await recipientPage.goto(invitePath);
  await expect(recipientPage.getByText('This invitation is no longer active')).toBeVisible();
  await recipientPage.close();
});

test('a link for another address is accepted after switching account', async ({ page }) => {
  const invite = await createInvite(owner, memorial, recipient.user.email);
  await openApp(page, `/i/${invite.token}`, await createVerifiedSession('Henry'));

  await pressButton(page, 'Switch account');
  await pressButton(page, 'Sign out');
  await fillField(page, 'Email', recipient.user.email);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Sign in');

  await expect(page.getByText(BIO)).toBeVisible();
});

test('a new invite appears on Home and can be accepted there', async ({ page }) => {
  await openApp(page, '/', recipient);
  await expect(page.getByText('Create your first memorial')).toBeVisible();

  await createInvite(owner, memorial, recipient.user.email);
  await pressButton(page, `Accept the invitation for ${memorial.fullName}`);

  await expect(page.getByText(BIO)).toBeVisible();
});

test('leaving a private memorial removes it from Home', async ({ page }) => {
  await acceptInvite(recipient, await createInvite(owner, memorial, recipient.user.email));
  await openApp(page, `/memorials/${memorial.id}`, recipient);

  await pressButton(page, 'More');
  await pressButton(page, 'Leave this memorial');
  await pressButton(page, 'Leave memorial');

  await expect(page.getByRole('heading', { name: 'My memorials' })).toBeVisible();
  await expect(page.getByText(memorial.fullName)).toHaveCount(0);
});

test('the web pages of a pending and a revoked invite have no axe violations', async ({ page }) => {
  const invite = await createInvite(owner, memorial, recipient.user.email);
  await page.goto(`${apiOrigin}/i/${invite.token}`);
  await expect(page.getByRole('link', { name: 'Open in Rosemary' })).toBeVisible();
  await expectNoAxeViolations(page);

  await requestApi('DELETE', `/invites/${invite.id}`, { session: owner });
  await page.reload();
  await expect(page.getByRole('heading', { name: /no longer active/ })).toBeVisible();
  await expectNoAxeViolations(page);
});
