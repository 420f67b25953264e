import { focusManager, onlineManager, QueryObserver } from '@tanstack/react-query';

import { queryClient } from '../api/query-client';
import { setServices } from '../services';
import { useSessionStore } from '../session/session-store';
import { COALESCING_DELAY_MS } from './invalidation';
import {
  FIRST_RECONNECT_DELAY_MS,
  HEARTBEAT_INTERVAL_MS,
  RESPONSE_TIMEOUT_MS,
} from './live-connection';
import { startLiveUpdates } from './live-updates';

const MEMORIAL_ID = '00000000-0000-4000-8000-000000000001';
const DETAIL_KEY = ['memorial', MEMORIAL_ID, 'detail'];
const MEMORIAL_EVENT = { resource: 'memorial', id: MEMORIAL_ID };

let sockets;
let stopLiveUpdates;

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  setServices({
    appOrigin: 'https://rosemary.example',
    openWebSocket: (url) => {
      sockets.push({ url, send: jest.fn(), close: jest.fn() });
      return sockets.at(-1);
    },
  });
  useSessionStore.setState({ token: 'secret' });
  stopLiveUpdates = startLiveUpdates();
});

afterEach(() => {
  stopLiveUpdates();
  queryClient.clear();
  jest.clearAllTimers();
});

async function observeQuery(queryKey, queryFn = jest.fn(async () => ({ contentVersion: 1 }))) {
  const unsubscribe = new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(jest.fn());
  await jest.advanceTimersByTimeAsync(1);
  return { queryFn, unsubscribe };
}

async function receiveMessages(...messages) {
  for (const message of messages) sockets.at(-1).onmessage({ data: JSON.stringify(message) });
  await jest.advanceTimersByTimeAsync(COALESCING_DELAY_MS);
}

function confirmSubscription(contentVersion = 1) {
  sockets.at(-1).onopen();
  return receiveMessages({
    resource: 'subscribed',
    contentVersions: { [MEMORIAL_ID]: contentVersion },
  });
}

function getLastRequest() {
  return JSON.parse(sockets.at(-1).send.mock.lastCall[0]);
}

test('subscribes to observed memorials with valid ids on one socket', async () => {
  sockets[0].onopen();

  await observeQuery(DETAIL_KEY);
  await observeQuery(['memorial', MEMORIAL_ID, 'comments']);
  await observeQuery(['memorial', 'truncated-link', 'detail']);

  expect(sockets.map(({ url }) => url)).toEqual(['wss://rosemary.example/live']);
  expect(getLastRequest()).toEqual({ token: 'secret', memorialIds: [MEMORIAL_ID] });
});

test('unsubscribes from a memorial without observers', async () => {
  const { unsubscribe } = await observeQuery(DETAIL_KEY);
  await confirmSubscription();

  unsubscribe();
  await jest.advanceTimersByTimeAsync(1);

  expect(getLastRequest().memorialIds).toEqual([]);
});

test.each([
  [1, 1],
  [2, 2],
])(
  'a subscription at content version %d makes %d fetches in all',
  async (version, expectedCount) => {
    const { queryFn } = await observeQuery(DETAIL_KEY);

    await confirmSubscription(version);

    expect(queryFn).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a user event refetches only its resource', async () => {
  const cart = await observeQuery(['cart']);
  const order = await observeQuery(['orders', 'first']);

  await receiveMessages({ resource: 'orders' });

  expect(order.queryFn).toHaveBeenCalledTimes(2);
  expect(cart.queryFn).toHaveBeenCalledTimes(1);
});

test('a burst of events causes one refetch', async () => {
  const { queryFn } = await observeQuery(DETAIL_KEY);

  await receiveMessages(...Array(30).fill(MEMORIAL_EVENT));

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('an event during the first fetch is not lost', async () => {
  const queryFn = jest.fn(async () => 'current');
  queryFn.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 3000, 'outdated')));
  await observeQuery(DETAIL_KEY, queryFn);

  await receiveMessages(MEMORIAL_EVENT);
  await jest.advanceTimersByTimeAsync(3000);

  expect(queryClient.getQueryData(DETAIL_KEY)).toBe('current');
});

test('a refused subscription refetches the memorial', async () => {
  const { queryFn } = await observeQuery(DETAIL_KEY);

  await receiveMessages({ resource: 'refused', id: MEMORIAL_ID });

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('a refused token refetches the profile', async () => {
  const { queryFn } = await observeQuery(['me']);

  sockets[0].onclose({ code: 4401 });
  await jest.advanceTimersByTimeAsync(COALESCING_DELAY_MS);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('refetches after a reconnection', async () => {
  const { queryFn } = await observeQuery(DETAIL_KEY);
  await confirmSubscription();

  sockets[0].onclose({ code: 1012 });
  await jest.advanceTimersByTimeAsync(FIRST_RECONNECT_DELAY_MS);
  await confirmSubscription();

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('doubles the reconnection delay up to a maximum, less the jitter', () => {
  const delays = Array.from({ length: 7 }, () => {
    const closedAt = Date.now();
    const socketCount = sockets.length;
    jest.spyOn(Math, 'random').mockReturnValueOnce(0);
    sockets.at(-1).onclose({ code: 1006 });
    while (sockets.length === socketCount) jest.advanceTimersByTime(100);
    return Date.now() - closedAt;
  });

  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('replaces a socket that does not answer the heartbeat', async () => {
  await confirmSubscription();

  await jest.advanceTimersByTimeAsync(
    HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS + FIRST_RECONNECT_DELAY_MS,
  );

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test.each([
  ['in the background', (isActive) => focusManager.setFocused(isActive)],
  ['offline', (isActive) => onlineManager.setOnline(isActive)],
])('has no socket while %s', async (_state, setActive) => {
  setActive(false);
  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);

  setActive(true);

  expect(sockets).toHaveLength(2);
});

describe('a failed query that a subscription refetches', () => {
  let resolveRefetch;

  beforeEach(async () => {
    const queryFn = jest
      .fn(() => new Promise((resolve) => (resolveRefetch = resolve)))
      .mockRejectedValueOnce(new Error('The first request failed.'));
    await observeQuery(DETAIL_KEY, queryFn);
    await confirmSubscription();
  });

  test('keeps its error during the request', () => {
    expect(queryClient.getQueryState(DETAIL_KEY)).toMatchObject({
      fetchStatus: 'fetching',
      status: 'error',
      error: expect.any(Error),
    });
  });

  test('loses its error when the request succeeds', async () => {
    resolveRefetch({ contentVersion: 1 });
    await jest.advanceTimersByTimeAsync(1);

    expect(queryClient.getQueryState(DETAIL_KEY)).toMatchObject({ status: 'success', error: null });
  });
});
