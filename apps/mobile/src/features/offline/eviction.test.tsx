import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import {
  disconnectNetwork,
  listOfflineKeys,
  listStoredIds,
  viewMemorial,
} from '../../../dev/testing/offline';
import {
  fakeServer,
  pressButton,
  renderApp,
  restartApp,
  services,
} from '../../../dev/testing/render-app';
import { queryClient } from '../../infrastructure/api/query-client';
import { endSession, startSession } from '../../infrastructure/session/session-store';
import { refreshMemorial } from '../memorials/memorial-queries';
import { readListRow } from './offline-storage';

const DAY_MS = 24 * 60 * 60 * 1000;

function viewMemorialAs(role, visibility = 'private') {
  const user = fakeServer.accounts.createUser();
  const membership =
    role === 'owner' ? { ownerId: user.id } : { roleByUserId: { [user.id]: role } };
  return viewMemorial({ visibility, ...membership }, user);
}

/** Renders Home with a private memorial that the user was invited to and has not opened. */
async function listInvitedMemorial() {
  const user = fakeServer.accounts.createUser();
  const memorial = fakeServer.memorials.createMemorial({
    visibility: 'private',
    roleByUserId: { [user.id]: 'viewer' },
    photo: fakeServer.files.addImage(undefined),
  });
  await renderApp({ user });
  await screen.findByText('Ada Quill');
  return memorial;
}

async function returnToForeground(dayCount) {
  await act(() => focusManager.setFocused(false));
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
  await act(() => focusManager.setFocused(true));
}

async function backdateStoredRows(dayCount) {
  for (const [key, json] of await AsyncStorage.multiGet(await listOfflineKeys())) {
    const fetchedAt = Date.now() - dayCount * DAY_MS;
    await AsyncStorage.setItem(key, JSON.stringify({ ...JSON.parse(json), fetchedAt }));
  }
}

test.each([
  [{ visibility: 'private' }, 'This memorial is private'],
  [{ deletedAt: '2027-01-01T00:00:00Z' }, 'This memorial is no longer available'],
])('the change %j closes and evicts an open memorial', async (change, expectedTitle) => {
  const memorial = await viewMemorial();
  queryClient.setQueryData(['memorial', memorial.id, 'laterPage'], []);
  Object.assign(memorial, change);

  await act(() => refreshMemorial(memorial.id));

  expect(await screen.findByText(expectedTitle)).toBeVisible();
  expect(await listStoredIds()).toEqual([]);
  const queries = queryClient.getQueriesData({ queryKey: ['memorial'] });
  expect(queries.filter(([, data]) => data !== undefined)).toEqual([]);
});

test('a refusal deletes images that a later page loaded before a restart', async () => {
  const memorial = await viewMemorial();
  const image = fakeServer.files.addImage(undefined);
  await act(() => queryClient.setQueryData(['memorial', memorial.id, 'laterPage'], [{ image }]));
  memorial.visibility = 'private';

  await restartApp(`/memorials/${memorial.id}`);

  await screen.findByText('This memorial is private');
  expect(services.deleteCachedImages).toHaveBeenCalledWith(
    expect.arrayContaining([services.appOrigin + image.largeUrl]),
  );
});

test('a 404 from a proxy evicts nothing', async () => {
  const memorial = await viewMemorial();
  services.fetch = async () => new Response('Not Found', { status: 404 });

  await act(() => refreshMemorial(memorial.id));

  expect(await listStoredIds()).toEqual([memorial.id]);
});

test('a revoked memorial is evicted without being opened', async () => {
  const memorial = await viewMemorialAs('viewer');
  memorial.roleByUserId = {};

  await restartApp();

  await screen.findByText('Create your first memorial');
  expect(await listStoredIds()).toEqual([]);
});

test.each([
  ['viewer', 'private', 6.9, true],
  ['viewer', 'private', 7.1, false],
  ['editor', 'private', 7.1, false],
  ['owner', 'private', 400, true],
  ['viewer', 'public', 400, true],
])('role %s, %s, after %d days: kept is %s', async (role, visibility, dayCount, isKept) => {
  const memorial = await viewMemorialAs(role, visibility);
  await disconnectNetwork();
  await backdateStoredRows(dayCount);

  await restartApp();

  await screen.findByText('My memorials');
  expect(await listStoredIds()).toEqual(isKept ? [memorial.id] : []);
  expect(screen.queryAllByText('Ada Quill').length > 0).toBe(isKept);
});

test('an open memorial that has expired closes when the app returns to the foreground', async () => {
  await viewMemorialAs('viewer');
  await disconnectNetwork();

  await returnToForeground(8);

  expect(await screen.findByText('No connection')).toBeVisible();
});

test('a revocation deletes the portrait of a memorial that was only listed', async () => {
  const memorial = await listInvitedMemorial();
  memorial.roleByUserId = {};

  await act(() => refreshMemorial(memorial.id));

  expect(services.deleteCachedImages).toHaveBeenCalledWith(
    expect.arrayContaining([services.appOrigin + memorial.photo.smallUrl]),
  );
});

test('an expired memorial leaves Home when the app returns to the foreground', async () => {
  await listInvitedMemorial();
  await disconnectNetwork();

  await returnToForeground(8);

  await waitFor(() => expect(screen.queryByText('Ada Quill')).toBeNull());
  expect(await readListRow()).toMatchObject({ memorials: [] });
});

test('signing out deletes every row', async () => {
  await viewMemorialAs('owner');
  await disconnectNetwork();

  await act(endSession);

  expect(await listOfflineKeys()).toEqual([]);
});

test('another user signing in deletes every row', async () => {
  await viewMemorialAs('owner');
  await disconnectNetwork();
  const user = fakeServer.accounts.createUser();

  await act(() => startSession({ token: user.id, user }));

  expect(await listOfflineKeys()).toEqual([]);
});

test('a visitor can clear Recently viewed', async () => {
  await viewMemorial();
  await restartApp();

  await pressButton(/Clear this list/);
  await pressButton('Clear');

  await waitFor(() => expect(screen.queryByText('Recently viewed')).toBeNull());
  expect(await listStoredIds()).toEqual([]);
});
