import { expect, test } from '@playwright/test';

import { findInMail, PASSWORD, requestApi } from '../support/api';
import { decodeQrImage, openApp, pressButton, scanImage } from '../support/app';
import { createMemorialWithMember, deleteAccountInApp } from '../support/ownership';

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
  await expect(page.getByText('The memorial is now in your care.')).toBeVisible();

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
  await requestApi('DELETE', '/me', { session: owner, body: { password: PASSWORD } });

  await openApp(page, '/', member);
  await pressButton(page, 'Keep the memorial');
  await pressButton(page, 'Ask to take over');
  await pressButton(page, 'Send the request');

  await expect(page.getByText(/^It becomes yours on/)).toBeVisible();
  await findInMail(owner.user.email, /whom you named as successor/);
});
