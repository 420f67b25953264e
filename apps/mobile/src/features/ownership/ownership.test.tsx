import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Refusal } from '../../../dev/fake-server/handlers';
import { fakeServer, pressButton, renderApp } from '../../../dev/testing/render-app';

let owner;
let member;
let memorial;

beforeEach(() => {
  owner = fakeServer.accounts.createUser();
  member = fakeServer.accounts.createUser({ displayName: 'Noor' });
  memorial = fakeServer.memorials.createMemorial({ ownerId: owner.id });
  fakeServer.invites.addMember(memorial, member, 'viewer');
});

async function openOwnershipScreen(user) {
  await renderApp({ initialUrl: `/memorials/${memorial.id}/ownership`, user });
}

function createClaim() {
  fakeServer.transfers.nominateSuccessor(memorial.id, member.id);
  fakeServer.transfers.setClaimTime(memorial.id, new Date().toISOString());
}

describe('offers', () => {
  test('the owner offers the memorial to a member', async () => {
    await openOwnershipScreen(owner);

    await pressButton('Choose a new owner');
    await pressButton(/^Noor/);
    await pressButton('Send the offer');

    expect(await screen.findByText('Waiting for Noor')).toBeVisible();
  });

  test('announces a sent offer', async () => {
    await openOwnershipScreen(owner);
    await pressButton('Choose a new owner');
    await pressButton(/^Noor/);
    AccessibilityInfo.announceForAccessibility.mockClear();

    await pressButton('Send the offer');

    await screen.findByText('Waiting for Noor');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Handing over. Waiting for Noor',
    );
  });

  test('a pending invite gives no candidate', async () => {
    memorial = fakeServer.memorials.createMemorial({ ownerId: owner.id });
    fakeServer.invites.createInvite(memorial, { email: member.email });
    await openOwnershipScreen(owner);

    await pressButton('Choose a new owner');

    expect(await screen.findByText('Invite them first')).toBeVisible();
  });

  test('the owner cancels an offer', async () => {
    fakeServer.transfers.createOffer(memorial.id, member.id);
    await openOwnershipScreen(owner);

    await pressButton('Cancel the offer');

    expect(await screen.findByText('Hand it over')).toBeVisible();
  });

  test('accepting from Home gives the recipient the owner’s controls', async () => {
    fakeServer.transfers.createOffer(memorial.id, member.id);
    await renderApp({ user: member });

    await pressButton('See the offer');
    await pressButton('Accept');

    expect(await screen.findByText('Name a successor')).toBeVisible();
  });

  test('declining leaves the owner unchanged', async () => {
    fakeServer.transfers.createOffer(memorial.id, member.id);
    await openOwnershipScreen(member);

    await pressButton('Decline');
    await pressButton('Decline the offer');

    expect(await screen.findByText('Margaret Quill looks after this memorial')).toBeVisible();
  });

  test('explains an offer that was cancelled before it was accepted', async () => {
    fakeServer.transfers.createOffer(memorial.id, member.id);
    const refusal = new Refusal(404, 'transfer_offer_not_found');
    fakeServer.nextRefusals.set('accept_transfer_offer', refusal);
    await openOwnershipScreen(member);

    await pressButton('Accept');

    expect(await screen.findByText('This offer is no longer open.')).toBeVisible();
  });
});

describe('succession', () => {
  test('the owner names a successor', async () => {
    await openOwnershipScreen(owner);

    await pressButton('Choose a successor');
    await pressButton(/^Noor/);
    await pressButton('Name as successor');

    expect(await screen.findByText('Your successor')).toBeVisible();
  });

  test('the owner removes the successor', async () => {
    fakeServer.transfers.nominateSuccessor(memorial.id, member.id);
    await openOwnershipScreen(owner);

    await pressButton('Remove');
    await pressButton('Remove successor');

    expect(await screen.findByText('Name a successor')).toBeVisible();
  });

  test('the successor claims from the memorial’s menu', async () => {
    fakeServer.transfers.nominateSuccessor(memorial.id, member.id);
    await renderApp({ initialUrl: `/memorials/${memorial.id}`, user: member });

    await pressButton('More');
    await pressButton('Who looks after it');
    await pressButton('Ask to take over');
    await pressButton('Send the request');

    expect(await screen.findByText(/^It becomes yours on/)).toBeVisible();
  });

  test('the successor withdraws a claim', async () => {
    createClaim();
    await openOwnershipScreen(member);

    await pressButton('Withdraw my request');
    await pressButton('Withdraw');

    expect(await screen.findByText('You are the successor')).toBeVisible();
  });

  test('the owner declines a claim from Home', async () => {
    createClaim();
    await renderApp({ user: owner });

    await pressButton('See the request');
    await pressButton('No, I’ll keep it');

    expect(await screen.findByText('Your successor')).toBeVisible();
  });
});

describe('after the owner closed their account', () => {
  beforeEach(() => {
    fakeServer.transfers.nominateSuccessor(memorial.id, member.id);
    fakeServer.accounts.purgeAtByUserId.set(owner.id, '2091-02-08T12:00:00Z');
    memorial.deletedAt = '2091-01-09T12:00:00Z';
  });

  test('Home gives the purge date', async () => {
    await renderApp({ user: member });

    expect(await screen.findByText(/will be erased on .*February.* 2091/)).toBeVisible();
  });

  test('the successor claims from Home', async () => {
    await renderApp({ user: member });

    await pressButton('Keep the memorial');
    await pressButton('Ask to take over');
    await pressButton('Send the request');

    expect(await screen.findByText(/Nothing is erased while you wait/)).toBeVisible();
  });

  test('the recipient accepts an open offer from Home', async () => {
    fakeServer.transfers.createOffer(memorial.id, member.id);
    await renderApp({ user: member });

    await pressButton('Keep the memorial');
    await pressButton('Accept');

    expect(await screen.findByText('Name a successor')).toBeVisible();
  });

  test.each([
    ['2091-02-08T12:00:00Z', /erased for good on .*February.* 2091/],
    ['2020-02-08T12:00:00Z', /erased for good today/],
  ])('withdrawing warns of the purge that is due at %s', async (purgeAt, expectedWarning) => {
    fakeServer.accounts.purgeAtByUserId.set(owner.id, purgeAt);
    createClaim();
    await openOwnershipScreen(member);

    await pressButton('Withdraw my request');

    expect(await screen.findByText(expectedWarning)).toBeVisible();
  });
});
