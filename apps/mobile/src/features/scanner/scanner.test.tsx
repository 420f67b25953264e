import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  fakeServer,
  fillField,
  pressButton,
  renderApp,
  services,
} from '../../../dev/testing/render-app';

async function scanContent(content) {
  await renderApp({ initialUrl: '/scan' });
  await fireEvent(await screen.findByTestId('camera'), 'scan', content);
}

function scanMemorial(fields) {
  return scanContent(
    `${services.appOrigin}/m/${fakeServer.memorials.createMemorial(fields).qrSlug}`,
  );
}

function setIsInForeground(isInForeground) {
  return act(() => focusManager.setFocused(isInForeground));
}

beforeEach(() => focusManager.setFocused(true));

test('a scan opens the memorial with one request', async () => {
  await scanMemorial({ bio: 'A teacher.' });

  await screen.findByText('A teacher.');

  expect(fakeServer.requestLog.map(({ operationId }) => operationId)).toEqual([
    'get_memorial_by_slug',
  ]);
});

test('refuses a foreign code', async () => {
  await scanContent('https://other.example/menu');

  expect(await screen.findByText('Not a memorial code')).toBeVisible();
});

test('says that a private memorial is private', async () => {
  await scanMemorial({ visibility: 'private' });

  expect(await screen.findByText('This memorial is private')).toBeVisible();
});

test('says that a deleted memorial is no longer available', async () => {
  await scanMemorial({ deletedAt: new Date().toISOString() });

  expect(await screen.findByText('This memorial is no longer available')).toBeVisible();
});

test('a deleted memorial offers help', async () => {
  await scanMemorial({ deletedAt: new Date().toISOString() });

  await pressButton('Get help');

  expect(await screen.findByText('Write to us')).toBeVisible();
});

test('a scan without a connection can be retried', async () => {
  fakeServer.switches.offline = true;
  await scanMemorial({ bio: 'A teacher.' });
  await screen.findByText('No connection', {}, { timeout: 5000 });
  fakeServer.switches.offline = false;

  await pressButton('Retry');

  expect(await screen.findByText('A teacher.')).toBeVisible();
});

test('asks for the camera only after explaining why', async () => {
  services.qrCamera.getPermission.mockResolvedValueOnce({ granted: false, canAskAgain: true });
  await renderApp({ initialUrl: '/scan' });

  await pressButton('Continue');

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('a denied camera leaves manual entry open', async () => {
  const memorial = fakeServer.memorials.createMemorial({ bio: 'A teacher.' });
  services.qrCamera.getPermission.mockResolvedValue({ granted: false, canAskAgain: false });
  await renderApp({ initialUrl: '/scan' });

  await pressButton('Enter the code instead');
  await fillField('Memorial code', memorial.qrSlug.toLowerCase());
  await pressButton('Open memorial');

  expect(await screen.findByText('A teacher.')).toBeVisible();
});

test('an unknown typed code stays in the field', async () => {
  await renderApp({ initialUrl: '/enter-code' });

  await fillField('Memorial code', 'aaaaa bbbbb');
  await pressButton('Open memorial');

  expect(await screen.findByHintText(/No memorial has this code/)).toHaveDisplayValue(
    'aaaaa bbbbb',
  );
});

test('the torch button turns the torch on', async () => {
  await renderApp({ initialUrl: '/scan' });

  await fireEvent.press(await screen.findByRole('switch', { name: 'Torch' }));

  expect(screen.getByTestId('camera')).toHaveProp('isTorchOn', true);
});

test('releases the camera in the background', async () => {
  await renderApp({ initialUrl: '/scan' });
  await screen.findByTestId('camera');

  await setIsInForeground(false);

  expect(screen.queryByTestId('camera')).toBeNull();
});

test('releases the camera under another screen', async () => {
  await renderApp({ initialUrl: '/scan' });
  await screen.findByTestId('camera');

  await act(() => router.push('/sign-in'));

  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
});

test('starts the camera on return from Settings with the permission granted', async () => {
  services.qrCamera.getPermission.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  await renderApp({ initialUrl: '/scan' });
  await screen.findByText('The camera is turned off');

  await setIsInForeground(false);
  await setIsInForeground(true);

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('Retry restarts a camera that failed', async () => {
  await renderApp({ initialUrl: '/scan' });
  await fireEvent(await screen.findByTestId('camera'), 'error');

  await pressButton('Retry');

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});
