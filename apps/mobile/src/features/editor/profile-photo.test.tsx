import { screen, waitFor } from '@testing-library/react-native';

import { Refusal } from '../../../dev/fake-server/handlers';
import {
  fillNewMemorial,
  openStoryStep,
  receiveRemoteChange,
  selectStep,
} from '../../../dev/testing/editor';
import { fakeServer, pressButton } from '../../../dev/testing/render-app';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///picked.jpg' }] }),
  requestCameraPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
}));

async function pickPhoto() {
  await pressButton('Add a photo');
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'Change photo' });
}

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
