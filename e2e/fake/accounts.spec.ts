import { expect } from '@playwright/test';

import { TEST_CODE, TEST_PASSWORD } from '../../apps/mobile/dev/fake-server/accounts';
import { fillField, openApp, pressButton } from '../support/app';
import { findSeedUser, test } from './fixtures';
import { getButton, getVisibleText } from './locators';

const EMAIL = 'margaret@example.com';
const NEW_PASSWORD = 'a new password';

async function fillSignInForm(page) {
  await getButton(page, 'Sign in').first().click();
  await fillField(page, 'Email', EMAIL);
  await fillField(page, 'Password', TEST_PASSWORD);
}

test('signing up and verifying leads to an empty Home', async ({ page, driver }) => {
  await openApp(page);
  await pressButton(page, 'Create an account');
  await fillField(page, 'Your name', 'Ruth');
  await fillField(page, 'Email', 'ruth@example.com');
  await fillField(page, 'Password', NEW_PASSWORD);
  await driver.submitRequest('sign_up', ['Create account']);

  await fillField(page, '6-digit code', TEST_CODE);
  await driver.submitRequest('verify_email', ['Confirm']);

  await expect(page.getByText('Create your first memorial')).toBeVisible();
});

test('signing in lists the memorials, and signing out removes them', async ({ page, driver }) => {
  await openApp(page);
  await fillSignInForm(page);
  await driver.submitRequest('log_in', ['Sign in']);
  await expect(getVisibleText(page, 'Samuel Quill')).toBeVisible();

  await pressButton(page, 'Account');
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');

  await expect(page.getByText('Keep theirs close.')).toBeVisible();
  await expect(page.getByText('Samuel Quill')).toHaveCount(0);
});

test('resetting a forgotten password signs in', async ({ page, driver, server }) => {
  await openApp(page, '/sign-in');
  await fillField(page, 'Email', EMAIL);
  await pressButton(page, 'I forgot my password');
  await driver.submitRequest('request_password_reset', ['Send the code']);

  await fillField(page, '6-digit code', TEST_CODE);
  await fillField(page, 'New password', NEW_PASSWORD);
  await driver.submitRequest('confirm_password_reset', ['Save and sign in']);

  await expect(getVisibleText(page, 'Samuel Quill')).toBeVisible();
  expect([...server.accounts.passwordByUserId.values()]).toContain(NEW_PASSWORD);
});

test('Profile changes the password, email and name', async ({ page, driver, openAppAs }) => {
  await openAppAs('margaret', '/account');
  await pressButton(page, 'Profile');

  await pressButton(page, 'Change password');
  await fillField(page, 'Current password', TEST_PASSWORD);
  await fillField(page, 'New password', NEW_PASSWORD);
  await driver.submitRequest('change_password', ['Change password']);
  await expect(page.getByText('Your password has been changed')).toBeVisible();

  await pressButton(page, /^Change email/);
  await fillField(page, 'New email', 'peggy@example.com');
  await fillField(page, 'Password', NEW_PASSWORD);
  await driver.submitRequest('update_profile', ['Send the code']);
  await fillField(page, '6-digit code', TEST_CODE);
  await driver.submitRequest('verify_email', ['Confirm']);
  await expect(getButton(page, 'Change email, peggy@example.com')).toBeVisible();

  await fillField(page, 'Your name', 'Peggy Quill');
  await driver.submitRequest('update_profile', ['Save']);
  await expect(getVisibleText(page, 'Peggy Quill')).toBeVisible();
});

test('signing in restores a deleted account', async ({ page, driver, server, openAppAs }) => {
  await openAppAs('margaret', '/account');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Continue');
  await fillField(page, 'Password', TEST_PASSWORD);
  await driver.submitRequest('delete_account', ['Delete my account']);
  await pressButton(page, 'Done');
  expect(server.accounts.purgeAtByUserId.has(findSeedUser(server, 'margaret').id)).toBe(true);

  await fillSignInForm(page);
  await driver.submitRequest('restore_account', ['Sign in', 'Restore my account']);

  await expect(getVisibleText(page, 'Samuel Quill')).toBeVisible();
});
