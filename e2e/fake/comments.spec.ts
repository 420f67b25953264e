import { expect } from '@playwright/test';

import { fillField, pressButton } from '../support/app';
import { test } from './fixtures';
import { getVisibleText } from './locators';

const TEXT = 'She taught me to read when everyone else had given up.';

test('a visitor’s comment awaits approval', async ({ page, driver, memorial, openAppAs }) => {
  await openAppAs('noor', `/memorials/${memorial.id}`);
  await page.getByRole('tab', { name: 'Tributes' }).click();
  await pressButton(page, 'Leave a tribute');
  await fillField(page, 'Your tribute', TEXT);
  await page.getByRole('radio', { name: '4 out of 5' }).click();

  await driver.submitRequest('create_comment', ['Send tribute']);

  await expect(page.getByRole('heading', { name: 'Awaiting approval' })).toBeVisible();
  await pressButton(page, 'Done');
  await expect(page.getByText(TEXT)).toBeVisible();
});

test('approval publishes a comment and its rating', async ({
  page,
  driver,
  server,
  memorial,
  openAppAs,
}) => {
  server.comments.createComment(memorial, { text: TEXT, rating: 4, status: 'pending' });
  await openAppAs('margaret', `/memorials/${memorial.id}`);
  await pressButton(page, 'More');
  await pressButton(page, /^Moderation/);

  await driver.submitRequest('approve_comment', ['Approve the tribute from Henry']);

  await pressButton(page, 'Back');
  await expect(getVisibleText(page, '4.5 · page rated by 2 visitors')).toBeVisible();
  await page.getByRole('tab', { name: 'Tributes' }).click();
  await expect(getVisibleText(page, TEXT)).toBeVisible();
});

test('rejection empties the moderation queue', async ({ page, driver, openAppAs }) => {
  await openAppAs('margaret', '/');
  await pressButton(page, '1 tribute to review');

  await driver.submitRequest('reject_comment', ['Reject the tribute from Iris']);

  await expect(page.getByText('No comments waiting')).toBeVisible();
});

test('a visitor reports a memorial', async ({ page, driver, memorial, openAppAs }) => {
  await openAppAs('noor', `/memorials/${memorial.id}/reports/new`);
  await page.getByRole('radio', { name: 'Something else' }).click();
  await fillField(page, 'Details (optional)', 'The dates are wrong.');

  await driver.submitRequest('report_memorial', ['Send report']);

  await expect(page.getByText('Thank you for telling us')).toBeVisible();
});
