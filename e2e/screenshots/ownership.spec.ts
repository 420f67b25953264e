import { expect, test } from '@playwright/test';

import {
  CJK_NAME,
  createMemorial,
  createSeedSession,
  createVerifiedSession,
  findSeedMemorial,
  LONG_NAME,
  requestApi,
  RTL_NAME,
} from '../support/api';
import { openApp, pressButton } from '../support/app';
import {
  captureMail,
  captureRequestStates,
  captureScreen,
  captureScreenWithText,
} from '../support/capture';
import { runPeriodicJob } from '../support/jobs';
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
  await captureMail(page, 'mail-successor-account-closed', member.user.email, /You were named/);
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
  await captureMail(
    page,
    'mail-offer-account-closed',
    scenario.member.user.email,
    /since been closed/,
  );

  await openApp(page, '/', scenario.member);
  await captureScreenWithText(page, 'home-account-closed', 'Keep the memorial');
  await pressButton(page, 'Keep the memorial');
  await captureScreenWithText(page, 'ownership-offer-account-closed', 'An offer for you');
});

test('answers to an offer, with long, right-to-left and CJK names', async ({ page }) => {
  const scenario = await createMemorialWithMember({
    ownerName: RTL_NAME,
    memberName: LONG_NAME,
    fullName: CJK_NAME,
  });
  const { owner, member, route } = scenario;
  await createOffer(scenario);
  await openApp(page, `${route}/ownership`, member);
  await captureScreenWithText(page, 'ownership-offer-scripts', 'An offer for you');

  await pressButton(page, 'Decline');
  await pressButton(page, 'Decline the offer');
  await captureScreenWithText(page, 'ownership-member', 'looks after this memorial');
  await captureMail(page, 'mail-offer-declined', owner.user.email, /offer was declined/);

  await createOffer(scenario);
  await requestApi('POST', `${route}/transfer-offer/accept`, { session: member });
  await captureMail(page, 'mail-former-owner', owner.user.email, /has a new owner/);
  await captureMail(page, 'mail-new-owner', member.user.email, /in your care/);
});

test('declined and cancelled claims', async ({ page }) => {
  const scenario = await createMemorialWithMember({ ownerName: RTL_NAME });
  const { owner, member, route } = scenario;
  const declineUrl = await createClaim(scenario);
  await captureMail(page, 'mail-nomination', member.user.email, /entrusted to you/);

  await page.goto(declineUrl);
  await pressButton(page, 'Decline the request');
  await captureScreenWithText(page, 'web-claim-declined', 'You have declined');
  await page.goto(declineUrl);
  await captureScreen(page, 'web-claim-closed');
  await captureMail(page, 'mail-claim-declined', member.user.email, /request was declined/);

  await requestApi('POST', `${route}/claim`, { session: member });
  await requestApi('DELETE', route, { session: owner });
  runPeriodicJob('advance_pending_claims');
  await captureMail(page, 'mail-claim-cancelled', member.user.email, /request has ended/);
});

test('slow menu action', async ({ page }) => {
  const { owner, route } = await createMemorialWithMember();
  await page.route('**/successor', () => undefined);
  await openApp(page, `${route}/ownership`, owner);
  await pressButton(page, 'Choose a successor');
  await pressButton(page, /^Daniel Harker/);
  await pressButton(page, 'Name as successor');
  await captureScreenWithText(page, 'ownership-saving', 'One moment');
});

test('memorial without members', async ({ page }) => {
  const session = await createVerifiedSession();
  await openApp(page, `/memorials/${(await createMemorial(session)).id}/ownership`, session);
  await pressButton(page, 'Choose a successor');
  await captureScreenWithText(page, 'ownership-members-empty', 'Invite them first');
});

test('request states', async ({ page }) => {
  const session = await createSeedSession();
  await openApp(page, `/memorials/${(await findSeedMemorial(session)).id}/ownership`, session);
  await expect(page.getByText('Who looks after it')).toBeVisible();
  await captureRequestStates(page, 'ownership', '**/transfers');
});
