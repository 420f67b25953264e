import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { Refusal } from '../../../dev/fake-server/handlers';
import {
  fakeServer,
  fillField,
  pressButton,
  renderApp,
  restartApp,
  submitSignIn,
} from '../../../dev/testing/render-app';
import { CODE_LIFETIME_MS, NEW_CODE_MESSAGE } from './verification-code';

async function countResentCodes() {
  await screen.findByText('Check your email');
  await act(() => jest.advanceTimersByTimeAsync(100));
  return fakeServer.requestLog.filter(({ operationId }) => operationId === 'resend_code').length;
}

async function signUp() {
  await renderApp({ initialUrl: '/sign-up?email=ruth@example.com' });
  await fillField('Your name', 'Ruth');
  await fillField('Password', 'a long password');
  await pressButton('Create account');
  await screen.findByText('Check your email');
}

async function openWithRefusedRenewal() {
  fakeServer.nextRefusals.set('resend_code', new Refusal(503, 'service_unavailable'));
  const user = fakeServer.accounts.createUser({ emailVerified: false });
  await renderApp({ initialUrl: '/verify-email', user });
}

test('signing in to an unverified account sends a new code', async () => {
  await renderApp({ initialUrl: '/sign-in' });

  await submitSignIn(fakeServer.accounts.createUser({ emailVerified: false }).email);

  expect(await countResentCodes()).toBe(1);
});

test('a restart does not replace the unexpired code of a sign-up', async () => {
  await signUp();

  await restartApp('/verify-email');

  expect(await countResentCodes()).toBe(0);
});

test('the code of a changed address is not replaced', async () => {
  const user = fakeServer.accounts.createUser({ emailVerified: false });
  await renderApp({ initialUrl: '/account/email', user });
  await fillField('Email', 'new@example.com');

  await pressButton('Send the code');

  expect(await countResentCodes()).toBe(0);
});

test('returning to the foreground replaces an expired code', async () => {
  await signUp();
  await act(() => focusManager.setFocused(false));
  jest.setSystemTime(Date.now() + CODE_LIFETIME_MS);

  await act(() => focusManager.setFocused(true));

  expect(await countResentCodes()).toBe(1);
});

test('a failed renewal is not described as sent', async () => {
  await openWithRefusedRenewal();

  expect(await screen.findByText(/We couldn’t send a new code/)).toBeVisible();
});

test('a failed renewal can be retried', async () => {
  await openWithRefusedRenewal();

  await pressButton('Retry');

  expect(await screen.findByText(NEW_CODE_MESSAGE)).toBeVisible();
});
