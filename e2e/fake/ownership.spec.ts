import { expect } from '@playwright/test';

import { pressButton } from '../support/app';
import { findSeedUser, test } from './fixtures';

test('the owner offers the memorial', async ({ page, driver, memorial, openAppAs }) => {
  await openAppAs('margaret', `/memorials/${memorial.id}`);
  await pressButton(page, 'More');
  await pressButton(page, 'Who looks after it');

  await driver.submitRequest('create_transfer_offer', [
    'Choose a new owner',
    /^Daniel/,
    'Send the offer',
  ]);

  await expect(page.getByText('Waiting for Daniel')).toBeVisible();
});

test('a member accepts an offer', async ({ page, driver, server, memorial, openAppAs }) => {
  server.transfers.createOffer(memorial.id, findSeedUser(server, 'daniel').id);
  await openAppAs('daniel', '/');
  await pressButton(page, 'See the offer');

  await driver.submitRequest('accept_transfer_offer', ['Accept']);

  await expect(page.getByText('Name a successor')).toBeVisible();
});

test('the owner names a successor', async ({ page, driver, memorial, openAppAs }) => {
  await openAppAs('margaret', `/memorials/${memorial.id}/ownership`);

  await driver.submitRequest('nominate_successor', [
    'Choose a successor',
    /^Daniel/,
    'Name as successor',
  ]);

  await expect(page.getByText('Your successor', { exact: true })).toBeVisible();
});

test('a successor claims the memorial', async ({ page, driver, server, memorial, openAppAs }) => {
  server.transfers.nominateSuccessor(memorial.id, findSeedUser(server, 'daniel').id);
  await openAppAs('daniel', `/memorials/${memorial.id}/ownership`);

  await driver.submitRequest('claim_memorial', ['Ask to take over', 'Send the request']);

  await expect(page.getByText(/^It becomes yours on/)).toBeVisible();
});
