import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { TEST_CODE, TEST_PASSWORD } from '../../../dev/fake-server/accounts';
import { Refusal } from '../../../dev/fake-server/handlers';
import {
  delayNextResponse,
  fakeServer,
  fillField,
  pressButton,
  renderApp,
  restartApp,
  submitSignIn,
} from '../../../dev/testing/render-app';
import { restoreSession } from '../../infrastructure/session/session-store';

async function submitSignUp() {
  await renderApp();
  await pressButton('Create an account');
  await fillField('Your name', 'Ruth');
  await fillField('Email', 'ruth@example.com');
  await fillField('Password', 'a long password');
  await pressButton('Create account');
}

async function signIn(email, password) {
  await renderApp({ initialUrl: '/sign-in' });
  await submitSignIn(email, password);
}

test.each(['123 456', '١٢٣٤٥٦'])('verifying with %s leads to the empty Home', async (code) => {
  await submitSignUp();

  await fillField('6-digit code', code);
  await pressButton('Confirm');

  expect(await screen.findByText('Create your first memorial')).toBeVisible();
});

test('shows a server error on the field that caused it', async () => {
  const fieldErrors = { email: 'email_taken' };
  fakeServer.nextRefusals.set('sign_up', new Refusal(409, 'email_taken', { fieldErrors }));

  await submitSignUp();

  expect(await screen.findByHintText(/already an account/)).toHaveDisplayValue('ruth@example.com');
});

test('a mistyped email address can be corrected before verification', async () => {
  await submitSignUp();

  await pressButton('That’s not my address');
  await fillField('Email', 'ruth.quill@example.com');
  await pressButton('Send the code');

  expect(await screen.findByText(/We sent a code to ruth.quill@example.com/)).toBeVisible();
});

test('an unverified user must verify before creating a memorial', async () => {
  await renderApp({ user: fakeServer.accounts.createUser({ emailVerified: false }) });

  await pressButton('Begin');

  expect(await screen.findByText('Check your email')).toBeVisible();
});

test('asks for no code when the address was verified on another device', async () => {
  await renderApp({ initialUrl: '/verify-email', user: fakeServer.accounts.createUser() });

  expect(await screen.findByText('Your email is confirmed')).toBeVisible();
});

test('explains a wrong password', async () => {
  await signIn(fakeServer.accounts.createUser().email, 'wrong password');

  expect(await screen.findByText(/don’t match an account/)).toBeVisible();
});

test('asks for a retry when the server is unreachable', async () => {
  fakeServer.switches.offline = true;

  await signIn('ruth@example.com', TEST_PASSWORD);

  expect(await screen.findByText(/needs a connection.*check your signal/)).toBeVisible();
});

test('sign-in returns to the private memorial whose link started the app', async () => {
  const user = fakeServer.accounts.createUser();
  const fields = { ownerId: user.id, visibility: 'private', bio: 'A teacher.' };
  await renderApp({ initialUrl: `/m/${fakeServer.memorials.createMemorial(fields).qrSlug}` });
  await pressButton('Sign in');

  await submitSignIn(user.email);

  expect(await screen.findByText('A teacher.')).toBeVisible();
});

test('a sign-in that ends after Back does not close another screen', async () => {
  await renderApp({ initialUrl: '/memorials/new' });
  await pressButton('Sign in');
  const releaseResponse = delayNextResponse();
  await submitSignIn(fakeServer.accounts.createUser().email);
  await pressButton('Back');

  await releaseResponse();

  expect(await screen.findByLabelText('Full name')).toBeVisible();
});

test('resetting the password signs the user in', async () => {
  const user = fakeServer.accounts.createUser();
  await renderApp({ initialUrl: `/reset-password?email=${user.email}` });

  await pressButton('Send the code');
  await fillField('6-digit code', TEST_CODE);
  await fillField('New password', 'a new password');
  await pressButton('Save and sign in');

  expect(await screen.findByText('My memorials')).toBeVisible();
});

test('the session survives a restart', async () => {
  await renderApp({ user: fakeServer.accounts.createUser() });

  await restartApp();

  expect(await screen.findByText('My memorials')).toBeVisible();
});

test('a failed read does not overwrite the stored session', async () => {
  await AsyncStorage.setItem('session', 'the stored session');
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('database is locked'));

  await restoreSession();

  expect(await AsyncStorage.getItem('session')).toBe('the stored session');
});

test('offers sign-in when the server refuses the token', async () => {
  fakeServer.nextRefusals.set('get_profile', new Refusal(401, 'unauthenticated'));

  await renderApp({ user: fakeServer.accounts.createUser() });

  expect(await screen.findByText('Please sign in again')).toBeVisible();
});

test('Account shows a changed name', async () => {
  await renderApp({ initialUrl: '/account', user: fakeServer.accounts.createUser() });

  await pressButton(/^Profile/);
  await fillField('Your name', 'Maggie');
  await pressButton('Save');

  expect(await screen.findByText('Maggie')).toBeVisible();
});

test('signing out leads to Welcome', async () => {
  await renderApp({ initialUrl: '/account', user: fakeServer.accounts.createUser() });

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(await screen.findByText('Keep theirs close.')).toBeVisible();
});

describe('changing the email address', () => {
  async function submitEmailChange(email, password = TEST_PASSWORD) {
    const user = fakeServer.accounts.createUser({ email: 'old@example.com' });
    await renderApp({ initialUrl: '/account/profile', user });
    await pressButton(/^Change email/);
    await fillField('New email', email);
    await fillField('Password', password);
    await pressButton('Send the code');
  }

  test('Profile shows the new address after its code is entered', async () => {
    await submitEmailChange('new@example.com');

    await fillField('6-digit code', TEST_CODE);
    await pressButton('Confirm');

    expect(await screen.findByLabelText('Change email, new@example.com')).toBeVisible();
  });

  test('shows a wrong password on its field', async () => {
    await submitEmailChange('new@example.com', 'wrong password');

    expect(await screen.findByHintText(/isn’t your password/)).toHaveDisplayValue('wrong password');
  });

  test('refuses the current address', async () => {
    await submitEmailChange(' Old@Example.com');

    expect(await screen.findByText('This is already your email address.')).toBeVisible();
  });

  test('a mistyped new address can be corrected', async () => {
    await submitEmailChange('nwe@example.com');

    await pressButton('That’s not my address');
    await fillField('New email', 'new@example.com');
    await fillField('Password', TEST_PASSWORD);
    await pressButton('Send the code');

    expect(await screen.findByText(/We sent a code to new@example.com/)).toBeVisible();
  });

  test('a pending change can be cancelled', async () => {
    const user = fakeServer.accounts.createUser({ pendingEmail: 'new@example.com' });
    await renderApp({ initialUrl: '/account/profile', user });

    await pressButton('Cancel the change');

    await screen.findByText('Your email address stays the same');
    expect(screen.queryByText('Confirm your new address')).toBeNull();
  });
});

test('changes the password', async () => {
  const user = fakeServer.accounts.createUser();
  await renderApp({ initialUrl: '/account/password', user });

  await fillField('Current password', TEST_PASSWORD);
  await fillField('New password', 'a new password');
  await pressButton('Change password');

  await screen.findByText('Your password has been changed');
  expect(fakeServer.accounts.passwordByUserId.get(user.id)).toBe('a new password');
});

describe('a closed account', () => {
  function createClosedUser() {
    const user = fakeServer.accounts.createUser();
    fakeServer.accounts.purgeAtByUserId.set(user.id, '2031-02-08T12:00:00+00:00');
    return user;
  }

  test('sign-in shows the purge date', async () => {
    await signIn(createClosedUser().email, TEST_PASSWORD);

    expect(await screen.findByText(/will be erased on .*February.* 2031/)).toBeVisible();
  });

  test('sign-in restores it after a confirmation', async () => {
    await signIn(createClosedUser().email, TEST_PASSWORD);

    await pressButton('Restore my account');

    expect(await screen.findByText('My memorials')).toBeVisible();
  });

  test('stays closed when the user declines', async () => {
    const user = createClosedUser();
    await signIn(user.email, TEST_PASSWORD);

    await pressButton('Leave it closed');

    await screen.findByRole('button', { name: 'Sign in', busy: false });
    expect(fakeServer.accounts.purgeAtByUserId.has(user.id)).toBe(true);
  });

  test('a password reset restores it with the new password', async () => {
    await renderApp({ initialUrl: `/reset-password?email=${createClosedUser().email}` });

    await pressButton('Send the code');
    await fillField('6-digit code', TEST_CODE);
    await fillField('New password', 'a new password');
    await pressButton('Save and sign in');
    await pressButton('Restore my account');

    expect(await screen.findByText('My memorials')).toBeVisible();
  });
});
