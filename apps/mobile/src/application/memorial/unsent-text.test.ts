import { screen } from '@testing-library/react-native';

import { fakeServer, pressButton, renderApp, services } from '../../../dev/testing/render-app';
import { setDraft } from '../../features/editor/draft-store';
import { setDesignDraft } from '../../features/shop/design-draft';
import { startSession } from '../../infrastructure/session/session-store';
import { hasUnsentText } from './unsent-text';

const DRAFT = { changes: { text: 'Unsent' }, previous: { text: '' } };

let user, memorial;

beforeEach(async () => {
  jest.useFakeTimers();
  user = fakeServer.accounts.createUser();
  memorial = fakeServer.memorials.createMemorial({ ownerId: user.id });
  await startSession({ token: user.id, user });
});

test.each([
  ['a new memorial', () => 'new/basics'],
  ['a new address', () => 'address:new'],
  ['a new event', () => `${memorial.id}/timeline/new`],
  ['an event', () => `${memorial.id}/timeline/${fakeServer.timeline.createEvent(memorial.id).id}`],
  ['a media item', () => `${memorial.id}/media/${fakeServer.media.createItem(memorial.id).id}`],
])('counts the draft of %s', async (_resource, createDraftKey) => {
  setDraft(createDraftKey(), DRAFT);

  expect(await hasUnsentText()).toBe(true);
});

test.each([
  ['address', () => 'address:deleted-id'],
  ['event', () => `${memorial.id}/timeline/deleted-id`],
  ['media item', () => `${memorial.id}/media/deleted-id`],
])('ignores the draft of a deleted %s', async (_resource, createDraftKey) => {
  setDraft(createDraftKey(), DRAFT);

  expect(await hasUnsentText()).toBe(false);
});

test('ignores the draft of a deleted memorial', async () => {
  setDraft(`${memorial.id}/story`, DRAFT);
  memorial.deletedAt = memorial.createdAt;

  expect(await hasUnsentText()).toBe(false);
});

test.each([
  [null, true],
  ['2027-01-01T00:00:00Z', false],
])('engraving text for a memorial with deletedAt %s counts: %s', async (deletedAt, isCounted) => {
  setDesignDraft('new', { memorialId: memorial.id, engravingText: 'Forever loved' });
  memorial.deletedAt = deletedAt;

  expect(await hasUnsentText()).toBe(isCounted);
});

test.each([
  ['fails', () => Promise.reject(new TypeError('Network request failed.'))],
  ['times out', () => new Promise(() => undefined)],
])('counts a draft whose lookup %s', async (_outcome, sendRequest) => {
  setDraft(`${memorial.id}/media/deleted-id`, DRAFT);
  services.fetch = sendRequest;

  const result = hasUnsentText();
  await jest.advanceTimersByTimeAsync(2000);

  expect(await result).toBe(true);
});

test.each([
  ['story', /Signing out deletes them/],
  ['media/deleted-id', /stay safe in your account/],
])('with the draft %s, sign-out shows %s', async (formKey, expectedMessage) => {
  setDraft(`${memorial.id}/${formKey}`, DRAFT);
  await renderApp({ initialUrl: '/account' });

  await pressButton('Sign out');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});
