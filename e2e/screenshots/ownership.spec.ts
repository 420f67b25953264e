import { expect, test } from '@playwright/test';

import { createSeedSession, findSeedMemorial } from '../support/api';
import { openApp, pressButton } from '../support/app';
import {
  captureMail,
  captureRequestStates,
  captureScreen,
  captureScreenWithText,
} from '../support/capture';
import {
  closeAccount,
  createClaim,
  createMemorialWithMember,
  createOffer,
} from '../support/ownership';

test('transfer', async ({ page }) => {
  const { owner, member, route } = await createMemorialWithMember();
  await openApp(page, `${route}/ownership`, owner);
  await captureScreenWithText(page, 'ownership', 'Name a successor');

  await pressButton(page, 'Choose a new owner');
  await captureScreenWithText(page, 'ownership-members', 'Invite someone else');
  await pressButton(page, /^Daniel Harker/);
  await pressButton(page, 'Send the offer');
  await captureScreenWithText(page, 'ownership-offer-sent', 'Waiting for');

  await openApp(page, '/', member);
  await captureScreenWithText(page, 'home-offer', 'See the offer');
  await pressButton(page, 'See the offer');
  await captureScreenWithText(page, 'ownership-offer', 'An offer for you');
});

test('succession', async ({ page }) => {
  const { owner, member, route } = await createMemorialWithMember();
  await page.goto(await createClaim({ owner, member, route }));
  await captureScreen(page, 'web-claim');
  await captureMail(page, 'mail-claim', owner.user.email, /whom you named as successor/);
  await openApp(page, `${route}/ownership`, owner);
  await captureScreenWithText(page, 'ownership-claim', 'A request for you');
  await pressButton(page, 'No, I’ll keep it');
  await captureScreenWithText(page, 'ownership-successor', 'Your successor');

  await closeAccount(owner);
  await openApp(page, `${route}/ownership`, member);
  await captureScreenWithText(page, 'ownership-account-closed', 'Entrusted to you');
  await pressButton(page, 'Ask to take over');
  await pressButton(page, 'Send the request');
  await captureScreenWithText(page, 'ownership-claim-sent', 'Request sent');
});

test('offer from a closed account', async ({ page }) => {
  const scenario = await createMemorialWithMember();
  await createOffer(scenario);
  await captureMail(page, 'mail-offer', scenario.member.user.email, /become the owner/);
  await closeAccount(scenario.owner);

  await openApp(page, '/', scenario.member);
  await captureScreenWithText(page, 'home-account-closed', 'Keep the memorial');
  await pressButton(page, 'Keep the memorial');
  await captureScreenWithText(page, 'ownership-offer-account-closed', 'An offer for you');
});

test('request states', async ({ page }) => {
  const session = await createSeedSession();
  await openApp(page, `/memorials/${(await findSeedMemorial(session)).id}/ownership`, session);
  await expect(page.getByText('Who looks after it')).toBeVisible();
  await captureRequestStates(page, 'ownership', '**/transfers');
});
