import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { TEST_CODE } from '../../../dev/fake-server/accounts';
import { Refusal } from '../../../dev/fake-server/handlers';
import { pullToRefresh } from '../../../dev/testing/pull-to-refresh';
import {
  fakeServer,
  fillField,
  pressButton,
  renderApp,
  services,
  submitSignIn,
} from '../../../dev/testing/render-app';

let owner;
let recipient;
let memorial;

beforeEach(() => {
  owner = fakeServer.accounts.createUser();
  recipient = fakeServer.accounts.createUser({ email: 'noor@example.com', displayName: 'Noor' });
  memorial = fakeServer.memorials.createMemorial({ ownerId: owner.id, visibility: 'private' });
});

function createInvite(fields = {}) {
  return fakeServer.invites.createInvite(memorial, { email: recipient.email, ...fields });
}

function openInvitesScreen(user = owner) {
  return renderApp({ initialUrl: `/memorials/${memorial.id}/invites`, user });
}

function openInviteLink(user) {
  return renderApp({ initialUrl: `/i/${createInvite().token}`, user });
}

async function sendInvite() {
  await fillField('Their email', recipient.email);
  await pressButton('Send invitation');
}

describe('owner', () => {
  test('an invite is view-only by default', async () => {
    await openInvitesScreen();

    await sendInvite();

    expect(await screen.findByText('Pending')).toBeVisible();
    expect(fakeServer.invites.items).toMatchObject([{ email: recipient.email, role: 'viewer' }]);
  });

  test('a long list of invites is virtualised', async () => {
    const invites = Array.from({ length: 200 }, (_, index) =>
      createInvite({ email: `guest${index}@example.com` }),
    );

    await openInvitesScreen();

    expect((await screen.findAllByText('Pending')).length).toBeLessThan(invites.length);
  });

  test('invites an editor', async () => {
    await openInvitesScreen();
    await fireEvent.press(await screen.findByRole('radio', { name: /^Editor/ }));

    await sendInvite();

    await waitFor(() => expect(fakeServer.invites.items).toMatchObject([{ role: 'editor' }]));
  });

  test('a second invite to one address has a new idempotency key', async () => {
    const fetch = jest.spyOn(services, 'fetch');
    await openInvitesScreen();
    await sendInvite();
    await screen.findByText('Pending');

    await sendInvite();

    await waitFor(() => expect(fakeServer.invites.items).toHaveLength(2));
    const keys = fetch.mock.calls.map(([request]) => request.headers.get('Idempotency-Key'));
    expect(new Set(keys.filter(Boolean)).size).toBe(2);
  });

  test('a duplicate address stays in its field with the error', async () => {
    const refusal = new Refusal(409, 'already_invited', {
      fieldErrors: { email: 'already_invited' },
    });
    fakeServer.nextRefusals.set('create_invite', refusal);
    await openInvitesScreen();

    await sendInvite();

    expect(await screen.findByText(/already invited this address/)).toBeVisible();
    expect(screen.getByLabelText('Their email')).toHaveDisplayValue(recipient.email);
  });

  test('resends a pending invite', async () => {
    const invite = createInvite({ lastSentAt: null });
    await openInvitesScreen();

    await pressButton(/noor@example.com/);
    await pressButton('Resend the email');

    await waitFor(() => expect(invite.lastSentAt).not.toBeNull());
  });

  test('shares a pending invite’s link with the address that it needs', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue(undefined);
    const { token } = createInvite();
    await openInvitesScreen();

    await pressButton(/noor@example.com/);
    await pressButton(/^Share the link/);

    const message = expect.stringContaining(`noor@example.com: ${services.appOrigin}/i/${token}`);
    await waitFor(() => expect(share).toHaveBeenCalledWith({ message }));
  });

  test('inviting a revoked editor again sends a view-only invite', async () => {
    createInvite({ status: 'revoked', role: 'editor' });
    await openInvitesScreen();

    await pressButton(/noor@example.com/);
    await pressButton(/^Invite again/);

    const name = /noor@example.com.*Pending.*View only/;
    expect(await screen.findByRole('button', { name })).toBeVisible();
  });

  test('pulling the list loads a changed status', async () => {
    const invite = createInvite();
    await openInvitesScreen();
    await screen.findByText('Pending');
    invite.status = 'accepted';

    await pullToRefresh('Pending');

    expect(await screen.findByText('Accepted')).toBeVisible();
  });

  test('changes a viewer to an editor', async () => {
    const invite = fakeServer.invites.addMember(memorial, recipient);
    await openInvitesScreen();

    await pressButton(/noor@example.com/);
    await pressButton(/^Change to editor/);

    await waitFor(() => expect(invite.role).toBe('editor'));
  });

  test.each([
    ['private', /Noor will lose access/],
    ['public', /Noor will only be able to read/],
  ])('revoking on a %s memorial names its consequence', async (visibility, expectedMessage) => {
    memorial.visibility = visibility;
    fakeServer.invites.addMember(memorial, recipient);
    await openInvitesScreen();

    await pressButton(/noor@example.com/);
    await pressButton('Revoke');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  test('an editor cannot invite', async () => {
    fakeServer.invites.addMember(memorial, recipient, 'editor');
    await openInvitesScreen(recipient);

    expect(await screen.findByText('Only the owner can invite people')).toBeVisible();
  });
});

describe('link', () => {
  test('accepts after sign-in', async () => {
    await openInviteLink(undefined);

    await pressButton('Sign in');
    await submitSignIn(recipient.email);

    expect(await screen.findByText('In loving memory')).toBeVisible();
  });

  test('accepts after verification', async () => {
    recipient.emailVerified = false;
    await openInviteLink(recipient);

    await pressButton('Enter the code');
    await fillField('6-digit code', TEST_CODE);
    await pressButton('Confirm');

    expect(await screen.findByText('In loving memory')).toBeVisible();
  });

  test('accepts after switching from another account', async () => {
    const details = { maskedEmail: 'n***@example.com' };
    fakeServer.nextRefusals.set(
      'accept_invite',
      new Refusal(403, 'invite_email_mismatch', { details }),
    );
    await openInviteLink(fakeServer.accounts.createUser());

    await pressButton('Switch account');
    await pressButton('Sign out');
    await submitSignIn(recipient.email);

    expect(await screen.findByText('In loving memory')).toBeVisible();
    expect(memorial.roleByUserId).toEqual({ [recipient.id]: 'viewer' });
  });

  test.each([
    [403, 'invite_revoked', 'This invitation is no longer active'],
    [404, 'invite_not_found', 'We couldn’t find this invitation'],
    [404, 'memorial_removed', 'This memorial is no longer available'],
  ])('explains %d %s', async (status, code, expectedTitle) => {
    fakeServer.nextRefusals.set('accept_invite', new Refusal(status, code));
    await openInviteLink(recipient);

    expect(await screen.findByText(expectedTitle)).toBeVisible();
  });

  test('Retry accepts once the connection is back', async () => {
    fakeServer.switches.offline = true;
    await openInviteLink(recipient);
    await screen.findByText('No connection', {}, { timeout: 5000 });
    fakeServer.switches.offline = false;

    await pressButton('Retry');

    expect(await screen.findByText('In loving memory')).toBeVisible();
  });
});

describe('recipient', () => {
  test('accepting on Home opens the memorial', async () => {
    createInvite();
    await renderApp({ user: recipient });

    await pressButton('Accept the invitation for Ada Quill');

    expect(await screen.findByText('In loving memory')).toBeVisible();
  });

  test('declining removes the invite from Home', async () => {
    const invite = createInvite();
    await renderApp({ user: recipient });

    await pressButton('Decline the invitation for Ada Quill');
    await pressButton('Decline invitation');

    await waitFor(() => expect(screen.queryByText('Ada Quill')).toBeNull());
    expect(invite.status).toBe('revoked');
  });

  test('a refused acceptance removes the invite from Home', async () => {
    const invite = createInvite();
    await renderApp({ user: recipient });
    await screen.findByText('Ada Quill');
    invite.status = 'revoked';
    fakeServer.nextRefusals.set('accept_invite', new Refusal(403, 'invite_revoked'));

    await pressButton('Accept the invitation for Ada Quill');

    await waitFor(() => expect(screen.queryByText('Ada Quill')).toBeNull());
  });

  test('Home hides pending invites from an unverified account', async () => {
    recipient.emailVerified = false;
    createInvite();
    await renderApp({ user: recipient });
    await screen.findByText('Create your first memorial');

    expect(screen.queryByText('Ada Quill')).toBeNull();
  });

  test('Home lists a memorial whose invite is accepted', async () => {
    fakeServer.invites.addMember(memorial, recipient);
    await renderApp({ user: recipient });

    expect(await screen.findByText('Invited memorials')).toBeVisible();
    expect(screen.getByText('Ada Quill')).toBeVisible();
  });

  test('leaving a memorial returns to Home', async () => {
    const invite = fakeServer.invites.addMember(memorial, recipient);
    await renderApp({ initialUrl: `/memorials/${memorial.id}`, user: recipient });

    await pressButton('More');
    await pressButton('Leave this memorial');
    await pressButton('Leave memorial');

    expect(await screen.findByText('My memorials')).toBeVisible();
    expect(invite.status).toBe('revoked');
  });
});
