import { expect } from '@playwright/test';

import { fillField, pressButton } from '../support/app';
import { test } from './fixtures';
import { getButton, getVisibleText } from './locators';

const PRIVATE_BIO = 'A boatbuilder, a slow talker and a patient listener.';

test('an invite is sent, then revoked', async ({ page, driver, memorial, openAppAs }) => {
  await openAppAs('margaret', `/memorials/${memorial.id}`);
  await pressButton(page, 'More');
  await pressButton(page, 'Invites');
  await fillField(page, 'Their email', 'henry@example.com');
  await driver.submitRequest('create_invite', ['Send invitation']);

  await driver.submitRequest('revoke_invite', [/henry@.*Pending/, 'Revoke', 'Revoke invitation']);

  await expect(getButton(page, /henry@.*No longer active/)).toBeVisible();
});

test('accepting on Home opens the private memorial', async ({ page, driver, openAppAs }) => {
  await openAppAs('noor', '/');

  await driver.submitRequest('accept_invite', ['Accept the invitation for Samuel Quill']);

  await expect(getVisibleText(page, PRIVATE_BIO)).toBeVisible();
});

test('an invite’s link opens the private memorial', async ({ page, driver, server, openAppAs }) => {
  const { token } = server.invites.items.find(({ status }) => status === 'pending');

  await driver.loadData(() => openAppAs('noor', `/i/${token}`));

  await expect(getVisibleText(page, PRIVATE_BIO)).toBeVisible();
});
