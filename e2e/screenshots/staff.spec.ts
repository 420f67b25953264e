import { test } from '@playwright/test';

import { createMemorial, createVerifiedSession } from '../support/api';
import { pressButton } from '../support/app';
import { captureDesktop, captureMail, captureScreen } from '../support/capture';
import { createComment } from '../support/comments-and-invites';
import { apiOrigin } from '../support/environment';
import { openStaffPage, visitOrderPages, visitReportPages } from '../support/staff';

async function captureOnPhoneAndDesktop(page, name) {
  await captureScreen(page, name, { fullPage: true });
  await captureDesktop(page, name);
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

for (const kind of ['memorial', 'comment']) {
  test(`takedown and reinstatement of a ${kind}`, async ({ page }) => {
    const owner = await createVerifiedSession();
    const memorial = await createMemorial(owner);
    const comment = await createComment(owner, memorial, 'Cheap watches');
    const reviewPath = `${kind}s/${{ memorial, comment }[kind].id}`;
    await openStaffPage(page, reviewPath);
    await page.getByText('Take down this').click();
    await pressButton(page, 'Take down');
    await page.getByRole('link', { name: 'Taken down' }).click();
    await captureScreen(page, `staff-takedowns-${kind}`);

    await page.goto(`${apiOrigin}/staff/${reviewPath}`);
    await pressButton(page, 'Reinstate');
    await page.getByRole('status').waitFor();
    await captureMail(page, `mail-${kind}-taken-down`, owner.user.email, /After reviewing/);
    await captureMail(page, `mail-${kind}-reinstated`, owner.user.email, /looked again/);
  });
}
