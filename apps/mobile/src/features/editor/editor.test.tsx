import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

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
import * as textFieldModule from '../../shared/components/text-field';
import * as touchableModule from '../../shared/components/touchable';
import { refreshMemorial } from '../memorials/memorial-queries';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///picked.jpg' }] }),
  requestCameraPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
}));

async function fillNewMemorial({ passingYear = '2024' } = {}) {
  await renderApp({ initialUrl: '/memorials/new', user: fakeServer.accounts.createUser() });
  await fillField('Full name', 'Ada Quill');
  await fillField('Born, year', '1938');
  await fillField('Passed away, year', passingYear);
}

async function pickPhoto() {
  await pressButton('Add a photo');
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'Change photo' });
}

async function openStoryStep() {
  const user = fakeServer.accounts.createUser();
  const memorial = fakeServer.memorials.createMemorial({ ownerId: user.id });
  const url = `/memorials/${memorial.id}/edit?step=story`;
  await renderApp({ initialUrl: url, user });
  return { user, memorial, url };
}

async function saveWithExpiredSession(operationId) {
  fakeServer.nextRefusals.set(operationId, new Refusal(401, 'unauthenticated'));
  await pressButton('Save');
  await screen.findByText('Please sign in again');
  await pressButton('Sign in');
}

async function receiveRemoteChange(memorial, fields) {
  Object.assign(memorial, fields);
  await act(() => refreshMemorial(memorial.id));
}

async function selectStep(name) {
  await fireEvent.press(await screen.findByRole('tab', { name }));
}

async function saveConflictingBio() {
  const { memorial } = await openStoryStep();
  await fillField('Short biography', 'From the phone.');
  memorial.bio = 'From the tablet.';
  const fieldErrors = { bio: 'edit_conflict' };
  fakeServer.nextRefusals.set(
    'update_memorial',
    new Refusal(409, 'edit_conflict', { fieldErrors }),
  );
  await pressButton('Save');
  return memorial;
}

test('saving Basics and Story leads to the Memorial view', async () => {
  await fillNewMemorial();

  await pressButton('Next: their story');
  await fillField('Short biography', 'A teacher.');
  await pressButton('Save');

  expect(await screen.findByText('A teacher.')).toBeVisible();
});

test('blocks a passing date before the birth date', async () => {
  await fillNewMemorial({ passingYear: '1924' });

  await pressButton('Save');

  expect(await screen.findByText('The date of passing is before the birth date.')).toBeVisible();
  expect(fakeServer.memorials.items).toEqual([]);
});

test('the calendar fills the date inputs', async () => {
  await fillNewMemorial();

  await pressButton('Born, calendar');
  await fireEvent(screen.getByTestId('date-picker'), 'select', new Date(1950, 2, 1));

  expect(screen.getByLabelText('Born, month')).toHaveDisplayValue('March');
});

test('uploads the picked profile photo on Save', async () => {
  await fillNewMemorial();
  await pickPhoto();

  await pressButton('Save');

  await waitFor(() => expect(fakeServer.memorials.items[0].photo).toBeTruthy());
});

test('a failed photo upload is retried without creating a second memorial', async () => {
  await fillNewMemorial();
  await pickPhoto();
  fakeServer.nextRefusals.set('upload_profile_photo', new Refusal(500, 'internal_error'));
  await pressButton('Save');
  await pressButton('OK');
  await screen.findByText(/We kept what you were writing/);

  await pressButton('Save');

  await waitFor(() =>
    expect(fakeServer.memorials.items).toMatchObject([{ photo: { placeholder: null } }]),
  );
});

test('a photo that the server rejects does not block the next Save', async () => {
  await fillNewMemorial();
  await pickPhoto();
  fakeServer.nextRefusals.set('upload_profile_photo', new Refusal(422, 'media_damaged'));
  await pressButton('Save');
  await pressButton('OK');
  await screen.findByRole('button', { name: 'Add a photo' });

  await pressButton('Save');

  await screen.findByText('In loving memory');
  expect(fakeServer.memorials.items).toMatchObject([{ photo: null }]);
});

test('a picked photo can be undone without removing the saved one', async () => {
  const { memorial } = await openStoryStep();
  await selectStep('The basics');
  await receiveRemoteChange(memorial, { photo: { smallUrl: '/photo.jpg' } });
  await pressButton('Change photo');
  await pressButton('Choose from library');

  await pressButton('Change photo');
  await pressButton('Keep the earlier photo');
  await pressButton('Next: their story');

  await screen.findByLabelText('Obituary');
  expect(memorial.photo).toEqual({ smallUrl: '/photo.jpg' });
});

test('a denied camera points to the library', async () => {
  await fillNewMemorial();

  await pressButton('Add a photo');
  await pressButton('Take a photo');

  expect(await screen.findByText(/choose a photo from your library instead/)).toBeVisible();
});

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

test('typing in the obituary re-renders only that field', async () => {
  const renderTextField = jest.spyOn(textFieldModule, 'TextField');
  const renderTouchable = jest.spyOn(touchableModule, 'Touchable');
  await openStoryStep();
  await screen.findByLabelText('Obituary');
  expect(renderTouchable).toHaveBeenCalled();
  renderTextField.mockClear();
  renderTouchable.mockClear();

  await fillField('Obituary', 'Born by the harbour.');

  const renderedLabels = renderTextField.mock.calls.map(([props]) => props.label);
  expect(new Set(renderedLabels)).toEqual(new Set(['Obituary']));
  expect(renderTouchable).not.toHaveBeenCalled();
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

test('a newer memorial updates the unedited fields only', async () => {
  const { memorial } = await openStoryStep();
  await fillField('Short biography', 'From the phone.');

  await receiveRemoteChange(memorial, { bio: 'From the tablet.', obituary: 'A newer obituary.' });

  await screen.findByDisplayValue('A newer obituary.');
  expect(screen.getByLabelText('Short biography')).toHaveDisplayValue('From the phone.');
});

test('an edited field keeps its previous value when a newer memorial arrives', async () => {
  const { memorial } = await openStoryStep();
  await fillField('Short biography', 'From the phone.');
  await receiveRemoteChange(memorial, { bio: 'From the tablet.', obituary: 'A newer obituary.' });
  await screen.findByDisplayValue('A newer obituary.');

  await pressButton('Save');

  const body = { bio: 'From the phone.', previous: { bio: '' } };
  await waitFor(() =>
    expect(fakeServer.requestLog).toContainEqual({ operationId: 'update_memorial', body }),
  );
});

test('signing out warns about a draft', async () => {
  await fillNewMemorial();
  await restartApp('/account');

  await pressButton('Sign out');

  expect(await screen.findByText(/Signing out deletes them/)).toBeVisible();
});

test('Save explains a biography over the limit in code points', async () => {
  await openStoryStep();
  await fillField('Short biography', '\u{1F339}'.repeat(502));

  await pressButton('Save');

  expect(await screen.findByText('This is 2 characters too long.')).toBeVisible();
});

test('sends only the changed field with its previous value', async () => {
  await openStoryStep();
  await fillField('Short biography', 'A teacher.');

  await pressButton('Save');

  const body = { bio: 'A teacher.', previous: { bio: '' } };
  await waitFor(() =>
    expect(fakeServer.requestLog).toContainEqual({ operationId: 'update_memorial', body }),
  );
});

test('an undecided conflict keeps the typed text', async () => {
  await saveConflictingBio();

  await pressButton('Decide later');

  expect(await screen.findByHintText(/changed on another device/)).toHaveDisplayValue(
    'From the phone.',
  );
});

test('a conflict can be resolved with the local version', async () => {
  const memorial = await saveConflictingBio();

  await pressButton('Replace it with mine');

  await waitFor(() => expect(memorial.bio).toBe('From the phone.'));
});
