import { expect, type Page } from '@playwright/test';

import { createMemorial, createVerifiedSession, findInMail, PASSWORD, requestApi } from './api';
import { fillField, openApp, pressButton } from './app';
import { acceptInvite, createInvite } from './comments-and-invites';

/** Returns a public memorial, its route, and the sessions of its owner and of one invited member. */
export async function createMemorialWithMember({
  ownerName = 'Ruth Harker',
  memberName = 'Daniel Harker',
  ...fields
} = {}) {
  const [owner, member] = await Promise.all([
    createVerifiedSession(ownerName),
    createVerifiedSession(memberName),
  ]);
  const memorial = await createMemorial(owner, fields);
  const route = `/memorials/${memorial.id}`;
  await acceptInvite(member, await createInvite(owner, memorial, member.user.email));
  return { owner, member, memorial, route };
}

export async function deleteAccountInApp(page: Page, session) {
  await openApp(page, '/account', session);
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Continue');
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Delete my account');
  await expect(page.getByRole('dialog', { name: 'Your account is closed' })).toBeVisible();
}

export function createOffer({ owner, member, route }) {
  const body = { userId: member.user.id };
  return requestApi('PUT', `${route}/transfer-offer`, { session: owner, body });
}

export function nominateSuccessor({ owner, member, route }) {
  const body = { userId: member.user.id };
  return requestApi('PUT', `${route}/successor`, { session: owner, body });
}

/** Returns the URL of the page on which the owner can decline the claim. */
export async function createClaim({ owner, member, route }) {
  await nominateSuccessor({ owner, member, route });
  await requestApi('POST', `${route}/claim`, { session: member });
  return findInMail(owner.user.email, /http\S+\/claims\/\S+/);
}

export function closeAccount(session) {
  return requestApi('DELETE', '/me', { session, body: { password: PASSWORD } });
}
