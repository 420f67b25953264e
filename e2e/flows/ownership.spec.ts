import { expect, test } from '@playwright/test';

import { findInMail } from '../support/api';
import { decodeQrImage, openApp, pressButton, scanImage } from '../support/app';
import { expectNoAxeViolations } from '../support/axe';
import {
  closeAccount,
  createClaim,
  createMemorialWithMember,
  createOffer,
  deleteAccountInApp,
  nominateSuccessor,
} from '../support/ownership';

test('the QR code works after a transfer and the former owner’s account deletion', async ({
  page,
}) => {
  const { owner, member, memorial, route } = await createMemorialWithMember();
  await openApp(page, `${route}/share`, owner);
  const qrImage = await page.getByRole('img', { name: 'QR code' }).screenshot();

  await openApp(page, route);
  await pressButton(page, 'More');
  await pressButton(page, 'Who looks after it');
  await pressButton(page, 'Choose a new owner');
  await pressButton(page, /^Daniel Harker/);
  await pressButton(page, 'Send the offer');
  await expect(page.getByText('Waiting for Daniel Harker')).toBeVisible();

  await openApp(page, '/', member);
  await pressButton(page, 'See the offer');
  await pressButton(page, 'Accept');
  await expect(page.getByText('The memorial is now in your care')).toBeVisible();

  await deleteAccountInApp(page, owner);

  await scanImage(page, qrImage);
  await expect(page.getByRole('heading', { name: memorial.fullName })).toBeVisible();
  await page.goto(decodeQrImage(qrImage));
  await expect(page.getByRole('heading', { name: memorial.fullName, level: 1 })).toBeVisible();
});

test('a successor claims the memorial of a closed account', async ({ page }) => {
  const { owner, member, route } = await createMemorialWithMember();
  await openApp(page, `${route}/ownership`, owner);
  await pressButton(page, 'Choose a successor');
  await pressButton(page, /^Daniel Harker/);
  await pressButton(page, 'Name as successor');
  await expect(page.getByText('Your successor', { exact: true })).toBeVisible();
  await closeAccount(owner);

  await openApp(page, '/', member);
  await pressButton(page, 'Keep the memorial');
  await pressButton(page, 'Ask to take over');
  await pressButton(page, 'Send the request');

  await expect(page.getByText(/^It becomes yours on/)).toBeVisible();
  await findInMail(owner.user.email, /whom you named as successor/);
});

test('an offer can be accepted after the owner closed their account', async ({ page }) => {
  const scenario = await createMemorialWithMember();
  await createOffer(scenario);
  await closeAccount(scenario.owner);
  await openApp(page, '/', scenario.member);

  await pressButton(page, 'Keep the memorial');
  await pressButton(page, 'Accept');

  await expect(page.getByText('Name a successor')).toBeVisible();
});

test('the owner cancels an offer', async ({ page }) => {
  const scenario = await createMemorialWithMember();
  await createOffer(scenario);
  await openApp(page, `${scenario.route}/ownership`, scenario.owner);

  await pressButton(page, 'Cancel the offer');

  await expect(page.getByText('Hand it over')).toBeVisible();
});

test('the recipient declines an offer', async ({ page }) => {
  const scenario = await createMemorialWithMember();
  await createOffer(scenario);
  await openApp(page, `${scenario.route}/ownership`, scenario.member);

  await pressButton(page, 'Decline');
  await pressButton(page, 'Decline the offer');

  await expect(page.getByText('Ruth Harker looks after this memorial')).toBeVisible();
});

test('the owner removes the successor', async ({ page }) => {
  const scenario = await createMemorialWithMember();
  await nominateSuccessor(scenario);
  await openApp(page, `${scenario.route}/ownership`, scenario.owner);

  await pressButton(page, 'Remove');
  await pressButton(page, 'Remove successor');

  await expect(page.getByText('Name a successor')).toBeVisible();
});

test('the successor withdraws a claim', async ({ page }) => {
  const scenario = await createMemorialWithMember();
  await createClaim(scenario);
  await openApp(page, `${scenario.route}/ownership`, scenario.member);

  await pressButton(page, 'Withdraw my request');
  await pressButton(page, 'Withdraw');

  await expect(page.getByText('You are the successor')).toBeVisible();
});

test('the owner declines a claim on the accessible page of the mailed link', async ({ page }) => {
  await page.goto(await createClaim(await createMemorialWithMember()));
  await expectNoAxeViolations(page);

  await pressButton(page, 'Decline the request');

  await expect(page.getByRole('heading', { name: 'You have declined the request' })).toBeVisible();
  await expectNoAxeViolations(page);
});
