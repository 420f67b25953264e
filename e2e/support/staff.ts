/** Drives the staff pages. */
import type { Page } from '@playwright/test';

import { createMemorial, createVerifiedSession, PASSWORD, requestApi } from './api';
import { fillField, pressButton } from './app';
import { createComment } from './comments-and-invites';
import { apiOrigin } from './environment';
import { createBuyerSession, createOrder, enterCard, TEST_CARDS } from './orders';

const LONG_NAME =
  'María de los Ángeles Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh 山田 花子';

export async function signInAsStaff(page: Page) {
  await page.goto(`${apiOrigin}/staff`);
  await page.getByLabel('Email').fill('staff@example.com');
  await page.getByLabel('Password').fill(PASSWORD);
  await pressButton(page, 'Sign in');
  await page.getByRole('heading', { name: 'Orders', exact: true }).waitFor();
}

export async function openStaffPage(page: Page, path) {
  await signInAsStaff(page);
  await page.goto(`${apiOrigin}/staff/${path}`);
}

/** Pays for and ships a new order, calling `inspectPage` on each web page. Returns the buyer. */
export async function visitOrderPages(page: Page, inspectPage) {
  const session = await createBuyerSession(['  Forever Loved\nada '], { fullName: LONG_NAME });
  const order = await createOrder(session, { name: 'ليلى حداد' });
  await page.goto(order.paymentUrl);
  await inspectPage('payment-page');
  await enterCard(page, TEST_CARDS.declined);
  await inspectPage('payment-page-declined');
  await enterCard(page, TEST_CARDS.approved);
  await inspectPage('payment-return');

  await page.goto(`${apiOrigin}/staff`);
  await inspectPage('staff-sign-in');
  await signInAsStaff(page);
  await inspectPage('staff-orders');
  await page.getByRole('link', { name: `Order ${order.number}` }).click();
  await pressButton(page, 'Start production');
  await fillField(page, 'Tracking number', 'RM 111 GB');
  await inspectPage('staff-order');
  await pressButton(page, 'Mark as shipped');
  await page.getByText('Mark as delivered').waitFor();
  for (const section of ['refunds', 'log']) {
    await page.goto(`${apiOrigin}/staff/${section}`);
    await inspectPage(`staff-${section}`);
  }
  return session.user;
}

/** Reports a new memorial and its comment, and calls `inspectPage` on each page of their review. */
export async function visitReportPages(page: Page, inspectPage) {
  const [owner, reporter] = await Promise.all([createVerifiedSession(), createVerifiedSession()]);
  const memorial = await createMemorial(owner, { fullName: LONG_NAME, bio: 'Cheap watches' });
  const comment = await createComment(owner, memorial, 'اشترِ الآن');
  const contentPaths = { memorial: `memorials/${memorial.id}`, comment: `comments/${comment.id}` };
  for (const path of Object.values(contentPaths)) {
    const body = { reason: 'spam', note: 'This is an advertisement.' };
    await requestApi('POST', `/${path}/reports`, { session: reporter, body });
  }

  await signInAsStaff(page);
  const pathByName = { reports: 'reports', ...contentPaths, takedowns: 'takedowns' };
  for (const [name, path] of Object.entries(pathByName)) {
    await page.goto(`${apiOrigin}/staff/${path}`);
    await inspectPage(`staff-${name}`);
  }
}
