import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TEST_PASSWORD } from '../../../dev/fake-server/accounts';
import { Refusal } from '../../../dev/fake-server/handlers';
import {
  fakeServer,
  fillField,
  pressButton,
  renderApp,
  restartApp,
} from '../../../dev/testing/render-app';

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

test('an unsaved obituary survives a restart', async () => {
  const { url } = await openStoryStep();
  await fillField('Obituary', 'Born by the harbour.');

  await restartApp(url);

  expect(await screen.findByLabelText('Obituary')).toHaveDisplayValue('Born by the harbour.');
});

test('a draft survives an expired session', async () => {
  const { user } = await openStoryStep();
  await fillField('Obituary', 'Born by the harbour.');
  fakeServer.nextRefusals.set('update_memorial', new Refusal(401, 'unauthenticated'));
  await pressButton('Save');
  await screen.findByText('Please sign in again');

  await pressButton('Sign in');
  await fillField('Email', user.email);
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Sign in');

  expect(await screen.findByLabelText('Obituary')).toHaveDisplayValue('Born by the harbour.');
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
