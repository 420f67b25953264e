import { expect, test } from '@playwright/test';

import {
  createEmailAddress,
  createMemorial,
  createVerifiedSession,
  LONG_NAME,
  requestApi,
} from '../support/api';
import { fillField, openApp, pressButton } from '../support/app';
import {
  captureMail,
  captureRequestStates,
  captureScreen,
  captureScreenWithText,
} from '../support/capture';
import { acceptInvite, createInvite } from '../support/comments-and-invites';
import { apiOrigin } from '../support/environment';
import { nominateSuccessor } from '../support/ownership';

let owner;
let recipient;
let memorial;

test.beforeEach(async () => {
  [owner, recipient] = await Promise.all([createVerifiedSession(), createVerifiedSession('Noor')]);
  memorial = await createMemorial(owner, { visibility: 'private' });
});

test('sent invites', async ({ page }) => {
  await openApp(page, `/memorials/${memorial.id}/invites`, owner);
  await expect(page.getByText(/^Nobody yet/)).toBeVisible();
  await captureScreen(page, 'invites-empty');
  await captureRequestStates(page, 'invites', `${apiOrigin}/memorials/*/invites`);

  const revokedInvite = await createInvite(owner, memorial, 'tom.harker@example.com');
  await requestApi('DELETE', `/invites/${revokedInvite.id}`, { session: owner });
  await createInvite(owner, memorial, 'beatrice.featherstonehaugh@example.com');
  await acceptInvite(
    recipient,
    await createInvite(owner, memorial, recipient.user.email, 'editor'),
  );
  await page.reload();
  await expect(page.getByText('Accepted')).toBeVisible();
  await captureScreen(page, 'invites');

  await page.getByRole('button', { name: /^beatrice/ }).click();
  await captureScreen(page, 'invite-menu');

  await pressButton(page, 'Cancel');
  await captureScreen(page, 'invites-list', { scrollTarget: page.getByText('No longer active') });

  await page.getByRole('button', { name: /^Noor/ }).click();
  await pressButton(page, 'Revoke');
  await captureScreen(page, 'invite-revoke');
});

test('received invites', async ({ page }) => {
  const otherMemorial = await createMemorial(owner, { fullName: 'Tobias Quill' });
  await acceptInvite(
    recipient,
    await createInvite(owner, otherMemorial, recipient.user.email, 'editor'),
  );
  await createInvite(owner, memorial, recipient.user.email);
  await openApp(page, '/', recipient);
  await expect(page.getByText(/has invited you/)).toBeVisible();
  await captureScreen(page, 'home-invites');
});

test('invite link', async ({ page }) => {
  const invite = await createInvite(owner, memorial, createEmailAddress());
  await openApp(page, `/i/${invite.token}`);
  await expect(page.getByText('You’re invited to a memorial')).toBeVisible();
  await captureScreen(page, 'invite-link-signed-out');

  await openApp(page, `/i/${invite.token}`, recipient);
  await expect(page.getByText('Switch account')).toBeVisible();
  await captureScreen(page, 'invite-link-other-address');

  await requestApi('DELETE', `/invites/${invite.id}`, { session: owner });
  await page.reload();
  await expect(page.getByText('This invitation is no longer active')).toBeVisible();
  await captureScreen(page, 'invite-link-revoked');
  await captureRequestStates(page, 'invite-link', `${apiOrigin}/invites/accept`);
});

test('invite mail and web page', async ({ page }) => {
  const invite = await createInvite(owner, memorial, createEmailAddress());
  await captureMail(page, 'mail-invite', invite.email, /has invited you/);

  await page.goto(`${apiOrigin}/i/${invite.token}`);
  await captureScreen(page, 'web-invite');

  await requestApi('DELETE', `/invites/${invite.id}`, { session: owner });
  await page.reload();
  await captureScreen(page, 'web-invite-revoked');
});

test('refused email address', async ({ page }) => {
  await openApp(page, `/memorials/${memorial.id}/invites`, owner);
  await fillField(page, 'Their email', 'tom.harker');
  await pressButton(page, 'Send invitation');
  await captureScreenWithText(page, 'invites-refused', 'look like an email address');
});

test('member who is not the owner', async ({ page }) => {
  await acceptInvite(recipient, await createInvite(owner, memorial, recipient.user.email));
  await openApp(page, `/memorials/${memorial.id}/invites`, recipient);
  await captureScreenWithText(page, 'invites-denied', 'Only the owner can invite');
});

test('editor invite with a right-to-left sender and a long name', async ({ page }) => {
  const sender = await createVerifiedSession('فاطمة منصور');
  const { email } = recipient.user;
  await createInvite(
    sender,
    await createMemorial(sender, { fullName: LONG_NAME }),
    email,
    'editor',
  );
  await openApp(page, '/', recipient);
  await captureScreenWithText(page, 'home-invite-long-name', 'has invited you');
  await captureMail(page, 'mail-invite-editor', email, /has invited you/);
});

test('mail after a successor leaves', async ({ page }) => {
  const route = `/memorials/${memorial.id}`;
  await acceptInvite(recipient, await createInvite(owner, memorial, recipient.user.email));
  await nominateSuccessor({ owner, member: recipient, route });
  await requestApi('POST', `${route}/leave`, { session: recipient });
  await captureMail(page, 'mail-successor-left', owner.user.email, /has left the memorial/);
});
