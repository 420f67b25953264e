import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter } from 'react-native';

import { fakeServer, pressButton, renderApp } from '../../dev/testing/render-app';

function pressBackButton() {
  return act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('closes a dialog and keeps its screen', async () => {
  await renderApp({ initialUrl: '/account', user: fakeServer.accounts.createUser() });
  await pressButton('Sign out');
  await screen.findByText('Sign out?');

  await pressBackButton();

  expect(await screen.findByRole('button', { name: 'Delete account' })).toBeVisible();
});

test('returns to the previous step of a screen', async () => {
  await renderApp({ initialUrl: '/account/delete', user: fakeServer.accounts.createUser() });
  await pressButton('Continue');

  await pressBackButton();

  expect(await screen.findByText('Before you go')).toBeVisible();
});

test('closes a screen that a link opened above a screen with steps', async () => {
  await renderApp({ initialUrl: '/reset-password' });
  await screen.findByText('Reset your password');
  await act(() => router.navigate('/about'));
  await screen.findByText('If you need help');

  await pressBackButton();

  expect(await screen.findByText('Reset your password')).toBeVisible();
});
