import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Refusal } from '../../../dev/fake-server/handlers';
import { BIO, cacheMemorial, disconnectNetwork, viewMemorial } from '../../../dev/testing/offline';
import { fakeServer, renderApp, restartApp, services } from '../../../dev/testing/render-app';
import { refreshMemorial } from '../memorials/memorial-queries';
import { readMemorialRows } from './offline-storage';

const BANNER = /changes need a connection/;

test('a visitor reopens a memorial from Home after a cold start without a network', async () => {
  await viewMemorial();
  await disconnectNetwork();
  await restartApp();
  await screen.findByText('Recently viewed');

  await fireEvent.press(screen.getByText('Ada Quill'));

  expect(await screen.findByText(BIO)).toBeVisible();
});

test('every tab shows the banner', async () => {
  await viewMemorial();
  await disconnectNetwork();

  for (const index of screen.getAllByRole('tab').keys()) {
    await fireEvent.press(screen.getAllByRole('tab')[index]);
    expect(screen.getByText(BANNER)).toBeVisible();
  }
});

test('announces the loss of the network', async () => {
  await viewMemorial();

  await disconnectNetwork();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(BANNER),
  );
});

test.each(['offline', 'refusing'])('a server that is %s causes the banner', async (name) => {
  const memorial = await viewMemorial();
  fakeServer.switches[name] = true;

  await restartApp(`/memorials/${memorial.id}`);

  expect(await screen.findByText(BANNER)).toBeVisible();
});

test('Home shows a visitor the banner when the server is unreachable', async () => {
  await viewMemorial();
  fakeServer.switches.offline = true;

  await restartApp();

  expect(await screen.findByText(BANNER)).toBeVisible();
});

test('a revisit by slug renders before any response', async () => {
  const memorial = await viewMemorial();
  services.fetch = () => new Promise(() => undefined);

  await restartApp(`/m/${memorial.qrSlug}`);

  expect(await screen.findByText(BIO)).toBeVisible();
});

test('a start renews the images of stored memorials', async () => {
  const photo = fakeServer.files.addImage(undefined);
  await viewMemorial({ photo });

  await restartApp();

  await screen.findByText('Recently viewed');
  expect(services.renewCachedImages).toHaveBeenLastCalledWith(
    expect.arrayContaining([services.appOrigin + photo.smallUrl]),
  );
});

test('a refetch updates the stored copy', async () => {
  const memorial = await viewMemorial();
  memorial.bio = 'A gardener.';

  await act(() => refreshMemorial(memorial.id));

  expect(await readMemorialRows()).toMatchObject([{ memorial: { bio: 'A gardener.' } }]);
});

test('Home lists owned memorials after a cold start without a network', async () => {
  const user = fakeServer.accounts.createUser();
  fakeServer.memorials.createMemorial({ ownerId: user.id });
  await renderApp({ user });
  await screen.findByText('Ada Quill');
  await disconnectNetwork();

  await restartApp();

  expect(await screen.findByText('Ada Quill')).toBeVisible();
  expect(screen.getByText(BANNER)).toBeVisible();
});

test('Home keeps Recently viewed when its list has never loaded', async () => {
  cacheMemorial();
  fakeServer.nextRefusals.set('list_memorials', new Refusal(400, 'bad_request'));

  await renderApp({ user: fakeServer.accounts.createUser() });

  expect(await screen.findByText('Your memorials didn’t load')).toBeVisible();
  expect(screen.getByText('Ada Quill')).toBeVisible();
});
