import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { Refusal } from '../../../dev/fake-server/handlers';
import { fillNewMemorial, openStoryStep, selectStep } from '../../../dev/testing/editor';
import {
  delayNextResponse,
  fakeServer,
  fillField,
  pressButton,
  renderApp,
  restartApp,
  submitSignIn,
} from '../../../dev/testing/render-app';

async function saveWithExpiredSession(operationId) {
  fakeServer.nextRefusals.set(operationId, new Refusal(401, 'unauthenticated'));
  await pressButton('Save');
  await screen.findByText('Please sign in again');
  await pressButton('Sign in');
}

test('unsaved Basics survive a restart', async () => {
  await fillNewMemorial();

  await restartApp('/memorials/new');

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Ada Quill');
});

test('a saved memorial leaves no draft for the next one', async () => {
  await fillNewMemorial();
  await pressButton('Save');
  await screen.findByText('In loving memory');

  await restartApp('/memorials/new');

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('');
});

test('an unsaved obituary survives a restart', async () => {
  const { url } = await openStoryStep();
  await fillField('Obituary', 'Born by the harbour.');

  await restartApp(url);

  expect(await screen.findByLabelText('Obituary')).toHaveDisplayValue('Born by the harbour.');
});

test('a draft survives an expired session', async () => {
  const { user } = await openStoryStep();
  await fillField('Obituary', 'Born by the harbour.');
  await saveWithExpiredSession('update_memorial');

  await submitSignIn(user.email);

  expect(await screen.findByLabelText('Obituary')).toHaveDisplayValue('Born by the harbour.');
});

test('the open form is emptied when another user signs in', async () => {
  await fillNewMemorial();
  await saveWithExpiredSession('create_memorial');

  await submitSignIn(fakeServer.accounts.createUser().email);

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('');
});

test('a corrupt draft does not affect the others', async () => {
  await fillNewMemorial();
  await AsyncStorage.setItem('drafts/1/other/story', '{"changes":{"bi');

  await restartApp('/memorials/new');

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Ada Quill');
});

test('warns when a draft cannot be stored', async () => {
  await fillNewMemorial();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await fillField('Full name', 'Ada Mary Quill');

  expect(await screen.findByText(/can’t keep your changes/)).toBeOnTheScreen();
});

test('a draft that the server already has is not reported as unsaved', async () => {
  const { memorial, url } = await openStoryStep();
  await fillField('Obituary', 'Born by the harbour.');
  memorial.obituary = 'Born by the harbour.';

  await restartApp(url);

  await screen.findByLabelText('Obituary');
  expect(screen.queryByText(/We kept what you were writing/)).toBeNull();
});

test('a slow save keeps the text typed after its step was reopened', async () => {
  const { url } = await openStoryStep();
  await fillField('Short biography', 'A teacher.');
  const releaseResponse = delayNextResponse();
  await pressButton('Save');
  await selectStep('The basics');
  await selectStep('Their story');
  await fillField('Obituary', 'Born by the harbour.');

  await releaseResponse();

  await restartApp(url);
  expect(await screen.findByLabelText('Obituary')).toHaveDisplayValue('Born by the harbour.');
});

test('opens a draft that version 1.0.0 stored', async () => {
  const json = '{"changes":{"fullName":"Ada Quill"},"previous":{"fullName":""}}';
  await AsyncStorage.setItem('drafts/1/new/basics', json);

  await renderApp({ initialUrl: '/memorials/new', user: fakeServer.accounts.createUser() });

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Ada Quill');
});
