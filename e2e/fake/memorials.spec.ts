import { expect } from '@playwright/test';

import { getSeedPhotoPath } from '../support/api';
import { fillField, pressButton } from '../support/app';
import { chooseFiles } from '../support/media';
import { test } from './fixtures';
import { getButton, getVisibleText } from './locators';

async function expectProfilePhoto(page, memorial) {
  await expect(getButton(page, 'Share QR')).toBeVisible();
  const [photoPath] = memorial.photo.smallUrl.split('?');
  const photo = page.locator(`img[src*="${photoPath}"]`).filter({ visible: true }).first();
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
}

test('the four steps create a memorial', async ({ page, driver, server, openAppAs }) => {
  await openAppAs('noor', '/');
  await pressButton(page, 'Begin');
  await fillField(page, 'Full name', 'Edith Harker');
  await fillField(page, 'Born, year', '1931');
  await fillField(page, 'Passed away, year', '2020');
  await page.getByRole('radio', { name: /^Public/ }).click();
  await pressButton(page, 'Add a photo');
  await chooseFiles(page, 'Choose from library', getSeedPhotoPath('portrait-3'));
  await getButton(page, 'Change photo').waitFor();
  await driver.submitRequest('create_memorial', ['Next: their story']);

  await fillField(page, 'Short biography', 'She kept bees.');
  await fillField(page, 'Obituary', 'Edith delivered half of the village.');
  await driver.submitRequest('update_memorial', ['Next: timeline']);

  await pressButton(page, 'Add an event');
  await fillField(page, 'Title', 'Married Tom');
  await fillField(page, 'Date, year', '1955');
  await driver.submitRequest('create_timeline_event', ['Save event']);
  await pressButton(page, 'Next: photos');

  await chooseFiles(page, 'Library', getSeedPhotoPath('poppy-field'));
  await getButton(page, 'Photo 1').waitFor();
  await pressButton(page, 'Save');

  await expectProfilePhoto(page, server.memorials.items[0]);
  await expect(getVisibleText(page, 'She kept bees.')).toBeVisible();
  await expect(getVisibleText(page, 'Edith delivered half of the village.')).toBeVisible();
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await expect(page.getByRole('heading', { name: 'Married Tom' })).toBeVisible();
  await page.getByRole('tab', { name: 'Gallery' }).click();
  await expect(getButton(page, /^Photo \d/)).toHaveCount(1);
});

test('the editor changes the name', async ({ page, driver, memorial, openAppAs }) => {
  await openAppAs('margaret', `/memorials/${memorial.id}`);
  await pressButton(page, 'More');
  await pressButton(page.getByRole('dialog'), 'Edit');
  await fillField(page, 'Full name', 'Ada Rose Quill');

  await driver.submitRequest('update_memorial', ['Save']);

  await expect(getButton(page, 'Share QR')).toBeVisible();
  await expect(getVisibleText(page, 'Ada Rose Quill')).toBeVisible();
});

test('the editor replaces the profile photo', async ({ page, driver, memorial, openAppAs }) => {
  await openAppAs('margaret', `/memorials/${memorial.id}/edit?isNew=true`);
  await pressButton(page, 'Change photo');
  await chooseFiles(page, 'Choose from library', getSeedPhotoPath('portrait-3'));
  await page.locator('img[src^="blob:"]').waitFor();

  await driver.submitRequest('upload_profile_photo', ['Save'], {
    retryButtonNames: ['OK', 'Save'],
  });

  await expectProfilePhoto(page, memorial);
});

test('Recently deleted restores a memorial', async ({ page, driver, memorial, openAppAs }) => {
  await openAppAs('margaret', `/memorials/${memorial.id}`);
  await pressButton(page, 'More');
  await pressButton(page, 'Delete');
  await driver.submitRequest('delete_memorial', ['Delete this memorial', 'Delete']);
  await expect(getVisibleText(page, 'Samuel Quill')).toBeVisible();
  await expect(getVisibleText(page, 'Ada Quill')).toBeHidden();

  await pressButton(page, 'Account');
  await pressButton(page, 'Recently deleted');
  await driver.submitRequest('restore_memorial', ['Restore Ada Quill']);
  await pressButton(page, 'Open');

  await expect(getVisibleText(page, memorial.bio)).toBeVisible();
});

test('a reminder is saved', async ({ page, driver, memorial, openAppAs }) => {
  const birthdayCheckbox = page.getByRole('checkbox', { name: 'Their birthday' });
  await openAppAs('daniel', `/memorials/${memorial.id}`);
  await pressButton(page, 'More');
  await pressButton(page, 'Reminders');
  await birthdayCheckbox.check();

  await driver.submitRequest('update_reminders', ['Save']);

  await pressButton(page, 'More');
  await pressButton(page, 'Reminders');
  await expect(birthdayCheckbox).toBeChecked();
});
