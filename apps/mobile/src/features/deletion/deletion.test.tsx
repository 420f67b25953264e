import { screen } from '@testing-library/react-native';

import { TEST_CODE, TEST_PASSWORD } from '../../../dev/fake-server/accounts';
import { Refusal } from '../../../dev/fake-server/handlers';
import {
  fakeServer,
  fillField,
  pressButton,
  renderApp,
  services,
} from '../../../dev/testing/render-app';
import { setDraft, useDraftStore } from '../editor/draft-store';

let user;
let memorial;

beforeEach(() => {
  user = fakeServer.accounts.createUser();
  memorial = fakeServer.memorials.createMemorial({ ownerId: user.id });
});

describe('memorial deletion', () => {
  async function deleteFromMenu() {
    await renderApp({ initialUrl: `/memorials/${memorial.id}`, user });
    await pressButton('More');
    await pressButton('Delete');
    await pressButton('Delete this memorial');
    await pressButton('Delete');
  }

  test('removes the memorial from Home', async () => {
    await deleteFromMenu();

    expect(await screen.findByText('Create your first memorial')).toBeVisible();
  });

  test('Undo puts the memorial back on Home', async () => {
    await deleteFromMenu();
    await screen.findByText('Create your first memorial');

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: 'Open memorial' })).toBeVisible();
  });

  test('shows a failure', async () => {
    fakeServer.nextRefusals.set('delete_memorial', new Refusal(500, 'internal_error'));

    await deleteFromMenu();

    expect(await screen.findByText(/went wrong on our side/)).toBeVisible();
  });

  test('warns about ordered plaques and their refund', async () => {
    fakeServer.deletion.plaqueCountByMemorialId.set(memorial.id, 2);

    await renderApp({ initialUrl: `/memorials/${memorial.id}/delete`, user });

    expect(await screen.findByText(/^2 ordered plaques will stop working.*refunded/)).toBeVisible();
  });

  test('is not in an editor’s menu', async () => {
    const editor = fakeServer.accounts.createUser();
    memorial.roleByUserId[editor.id] = 'editor';
    await renderApp({ initialUrl: `/memorials/${memorial.id}`, user: editor });

    await pressButton('More');

    await screen.findByText('Reminders');
    expect(screen.queryByText('Delete')).toBeNull();
  });

  test('a memorial opens again after a restore from Recently deleted', async () => {
    memorial.deletedAt = new Date().toISOString();
    await renderApp({ initialUrl: '/account', user });

    await pressButton('Recently deleted');
    await pressButton('Restore Ada Quill');
    await pressButton('Open');

    expect(await screen.findByRole('button', { name: 'Share QR' })).toBeVisible();
  });

  test('Recently deleted shows the purge date', async () => {
    memorial.deletedAt = '2031-01-15T12:00:00Z';

    await renderApp({ initialUrl: '/account/recently-deleted', user });

    expect(await screen.findByText(/^Will be erased on .*February.* 2031/)).toBeVisible();
  });
});

describe('account deletion', () => {
  async function openConfirmation() {
    await renderApp({ initialUrl: '/account/delete', user });
    await pressButton('Continue');
  }

  async function submitPassword(password = TEST_PASSWORD) {
    await fillField('Password', password);
    await pressButton('Delete my account');
  }

  test('offers a transfer first', async () => {
    await renderApp({ initialUrl: '/account/delete', user });

    await pressButton(/^Hand it over instead/);

    expect(await screen.findByRole('button', { name: 'Choose a new owner' })).toBeVisible();
  });

  test('warns about an offer that is not accepted yet', async () => {
    const recipient = fakeServer.accounts.createUser({ displayName: 'Noor' });
    fakeServer.transfers.createOffer(memorial.id, recipient.id);

    await openConfirmation();

    expect(await screen.findByText(/^Noor hasn’t accepted/)).toBeVisible();
  });

  test('clears the token and drafts from the device', async () => {
    await openConfirmation();
    setDraft('story', { changes: { bio: 'Unsaved' }, previous: { bio: '' } });

    await submitPassword();

    await screen.findByText('Your account is closed');
    expect(await services.secureStorage.getItem('session-token')).toBeNull();
    expect(useDraftStore.getState().drafts).toEqual({});
  });

  test.each([
    ['active', 1],
    ['canceling', 0],
  ])('with Plus %s, calls billing.cancel %i times', async (plusStatus, expectedCallCount) => {
    user.plusStatus = plusStatus;
    // The promise never settles, as when the user stays on the store's page.
    const cancel = jest.spyOn(services.billing, 'cancel').mockReturnValue(new Promise(() => {}));
    await openConfirmation();

    await submitPassword();

    await screen.findByText('Your account is closed');
    expect(cancel).toHaveBeenCalledTimes(expectedCallCount);
  });

  test('continues after the reset of a forgotten password', async () => {
    await openConfirmation();
    await pressButton('I forgot my password');
    await pressButton('Send the code');
    await fillField('6-digit code', TEST_CODE);
    await fillField('New password', 'a new password');

    await pressButton('Save and sign in');

    expect(await screen.findByText('Confirm it’s you')).toBeVisible();
  });

  test('a wrong password does not cancel Plus', async () => {
    user.plusStatus = 'active';
    const cancel = jest.spyOn(services.billing, 'cancel');
    await openConfirmation();

    await submitPassword('wrong password');

    await screen.findByText('That isn’t your password.');
    expect(cancel).not.toHaveBeenCalled();
  });
});
