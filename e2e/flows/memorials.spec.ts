import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import {
  createEmailAddress,
  createMemorial,
  createVerifiedSession,
  findInMail,
  getSeedPhotoPath,
  PASSWORD,
} from '../support/api';
import {
  createQrImage,
  decodeQrImage,
  fillField,
  openApp,
  pressButton,
  scanImage,
} from '../support/app';
import { apiOrigin } from '../support/environment';

async function fillBasics(page, passingYear) {
  await fillField(page, 'Full name', 'Edith Harker');
  await fillField(page, 'Born, day', '1');
  await fillField(page, 'Born, month', '3');
  await fillField(page, 'Born, year', '1950');
  await fillField(page, 'Passed away, year', passingYear);
}

test('a new user creates a memorial whose QR code opens in the scanner and in a browser', async ({
  page,
  browser,
}) => {
  const email = createEmailAddress();
  await openApp(page);
  await pressButton(page, 'Create an account');
  await fillField(page, 'Your name', 'Ruth');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Create account');
  await fillField(page, '6-digit code', await findInMail(email, /\b\d{6}\b/));
  await pressButton(page, 'Confirm');

  await pressButton(page, 'Begin');
  await fillBasics(page, '2024');
  await page.getByRole('radio', { name: /^Public/ }).click();
  await pressButton(page, 'Add a photo');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await fileChooser).setFiles(getSeedPhotoPath('portrait-1'));
  await page.getByRole('button', { name: 'Change photo' }).waitFor();
  await pressButton(page, 'Next: their story');
  await fillField(page, 'Short biography', 'She kept bees.');
  await pressButton(page, 'Save');
  await pressButton(page, 'Share QR');
  const qrImage = await page.getByRole('img', { name: 'QR code' }).screenshot();

  const scannerPage = await browser.newPage();
  await scanImage(scannerPage, qrImage);
  await expect(scannerPage.getByText('She kept bees.')).toBeVisible();
  await expect(scannerPage.getByText('1 March 1950 – 2024')).toBeVisible();

  const webPage = await browser.newPage({ javaScriptEnabled: false });
  await webPage.goto(decodeQrImage(qrImage));
  await expect(webPage.getByText('She kept bees.')).toBeVisible();
  await expect(webPage.locator('img[src*="/media/"]')).toBeVisible();
  await Promise.all([scannerPage.close(), webPage.close()]);
});

test('acceptance 1: a new verified account sees the empty state', async ({ page }) => {
  await openApp(page, '/', await createVerifiedSession());

  await expect(page.getByText('Create your first memorial')).toBeVisible();
});

test('acceptance 2: a passing date before the birth date blocks Save', async ({ page }) => {
  await openApp(page, '/memorials/new', await createVerifiedSession());
  await fillBasics(page, '1924');

  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText('The date of passing is before the birth date.');
  await expect(page).toHaveURL('/memorials/new');
});

test('approximate and partial dates before 1900 are shown as typed', async ({ page }) => {
  await openApp(page, '/memorials/new', await createVerifiedSession());
  await fillBasics(page, '1899');
  await fillField(page, 'Born, year', '1821');
  await page.getByRole('checkbox', { name: 'This date is approximate' }).click();

  await pressButton(page, 'Save');

  await expect(page.getByText('1 March 1821 – c. 1899')).toBeVisible();
});

test('acceptance 6: a signed-out scan of a private memorial reveals nothing', async ({ page }) => {
  const memorial = await createMemorial(await createVerifiedSession(), { visibility: 'private' });

  await scanImage(page, await createQrImage(`${apiOrigin}/m/${memorial.qrSlug}`));

  await expect(page.getByText('This memorial is private')).toBeVisible();
  await expect(page.getByText(memorial.fullName)).toHaveCount(0);
});

test('acceptance 7: an unrelated QR code is not a memorial code', async ({ page }) => {
  await scanImage(page, await createQrImage('https://other.example/m/7K2M9QX4TB'));

  await expect(page.getByText('Not a memorial code')).toBeVisible();
});

test('the saved QR image decodes to the memorial link', async ({ page }) => {
  const memorial = await createMemorial(await createVerifiedSession());
  await openApp(page, `/memorials/${memorial.id}/share`);

  const download = page.waitForEvent('download');
  await pressButton(page, 'Save image');

  const png = readFileSync(await (await download).path());
  expect(decodeQrImage(png)).toBe(`${apiOrigin}/m/${memorial.qrSlug}`);
});
