import path from 'node:path';

import { test } from '@playwright/test';

import { captureMail, captureScreen, OUTPUT_DIRECTORY } from '../support/capture';
import { visitOrderPages, visitReportPages } from '../support/staff';

async function captureOnPhoneAndDesktop(page, name) {
  await captureScreen(page, name);
  await page.setViewportSize({ width: 1100, height: 844 });
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}-desktop.png`) });
}

test('payment page, order pages and mails', async ({ page }) => {
  test.slow();
  const { email } = await visitOrderPages(page, (name) => captureOnPhoneAndDesktop(page, name));
  await captureMail(page, 'mail-order-confirmed', email, /Total paid/);
  await captureMail(page, 'mail-order-shipped', email, /Tracking number/);
});

test('report pages', async ({ page }) => {
  await visitReportPages(page, (name) => captureOnPhoneAndDesktop(page, name));
});
