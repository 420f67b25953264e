import { createHash } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import openapi from '../../../../../server/openapi.json';
import { Refusal } from '../../../dev/fake-server/handlers';
import {
  fakeServer,
  pressButton,
  renderApp,
  restartApp,
  services,
} from '../../../dev/testing/render-app';
import { queryClient } from '../../infrastructure/api/query-client';
import { endSession, startSession } from '../../infrastructure/session/session-store';
import { getMemorialDetailKey, refreshMemorial } from '../memorials/memorial-queries';
import { storeMemorial } from './memorial-cache';
import { FORMAT_VERSION, readListRow, readMemorialRows } from './offline-storage';
import { MAX_ENTRY_COUNT } from './retention';

const BIO = 'A teacher.';
const BANNER = /changes need a connection/;
const DAY_MS = 24 * 60 * 60 * 1000;

afterEach(() => act(() => onlineManager.setOnline(true)));

async function viewMemorial(fields = {}, user = undefined) {
  const memorial = fakeServer.memorials.createMemorial({ bio: BIO, ...fields });
  await renderApp({ initialUrl: `/memorials/${memorial.id}`, user });
  await screen.findByText(BIO);
  return memorial;
}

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

function disconnectNetwork() {
  fakeServer.switches.offline = true;
  return act(() => onlineManager.setOnline(false));
}

function cacheMemorial(fields = {}) {
  const memorial = fakeServer.memorials.createMemorial(fields);
  queryClient.setQueryData(getMemorialDetailKey(memorial.id), memorial);
  storeMemorial(memorial.id, Date.now());
  return memorial.id;
}

async function listStoredIds() {
  return (await readMemorialRows()).map(({ memorial }) => memorial.id);
}

async function listOfflineKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('offline/'));
}

async function backdateStoredRows(dayCount) {
  for (const [key, json] of await AsyncStorage.multiGet(await listOfflineKeys())) {
    const fetchedAt = Date.now() - dayCount * DAY_MS;
    await AsyncStorage.setItem(key, JSON.stringify({ ...JSON.parse(json), fetchedAt }));
  }
}

describe('reading', () => {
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
});

describe('eviction', () => {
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
});

describe('storage', () => {
  test('evicts the least recently viewed memorial beyond the count limit', async () => {
    const ids = Array.from({ length: MAX_ENTRY_COUNT + 1 }, () => cacheMemorial());

    expect(await listStoredIds()).toEqual(ids.slice(1));
  });

  test('limits the total size in UTF-8 bytes', async () => {
    const ids = Array.from({ length: 3 }, () => cacheMemorial({ obituary: '愛'.repeat(300_000) }));

    expect(await listStoredIds()).toEqual(ids.slice(1));
  });

  test('skips an oversized memorial without evicting others', async () => {
    const id = cacheMemorial();

    cacheMemorial({ obituary: '愛'.repeat(900_000) });

    expect(await listStoredIds()).toEqual([id]);
  });

  test.each([
    [FORMAT_VERSION + 1, '{"memorial":{},"fetchedAt":1,"viewedAt":1,"imageUrls":[]}'],
    [FORMAT_VERSION, '{"memorial":'],
    [FORMAT_VERSION, 'null'],
  ])('deletes the unreadable row of version %d: %s', async (version, json) => {
    const id = cacheMemorial();
    await AsyncStorage.setItem(`offline/${version}/memorial/other`, json);

    expect(await listStoredIds()).toEqual([id]);
    expect(await listOfflineKeys()).toHaveLength(1);
  });

  // On failure, increment FORMAT_VERSION and record it here with the new fingerprint.
  test('FORMAT_VERSION matches the stored API types', () => {
    function expandSchema({ $ref, type, items, anyOf = [], properties = {} }) {
      if ($ref) return expandSchema(openapi.components.schemas[$ref.split('/').pop()]);
      const fields = Object.entries(properties).map(([name, field]) => [name, expandSchema(field)]);
      return [type, items && expandSchema(items), anyOf.map(expandSchema), fields];
    }
    const shapes = ['MemorialDetail', 'MemorialListItem'].map(($ref) => expandSchema({ $ref }));

    const fingerprint = createHash('sha256').update(JSON.stringify(shapes)).digest('hex');

    expect([FORMAT_VERSION, fingerprint.slice(0, 12)]).toEqual([1, 'a1ebb6507ed9']);
  });
});
