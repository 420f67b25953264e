import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';

import { fakeServer, pressButton, renderApp, services } from '../../../dev/testing/render-app';

async function openShareScreen(fields = {}) {
  const user = fakeServer.accounts.createUser();
  const memorial = fakeServer.memorials.createMemorial({ ownerId: user.id, ...fields });
  await renderApp({ initialUrl: `/memorials/${memorial.id}`, user });
  await pressButton('Share QR');
  return memorial;
}

test('passes the link to the system share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const memorial = await openShareScreen();

  await pressButton('Share');
  await pressButton(/^Send the link/);

  expect(share.mock.calls[0][0].message).toContain(`${services.appOrigin}/m/${memorial.qrSlug}`);
});

test('saves the captured card to the photo library', async () => {
  await openShareScreen();

  await pressButton('Save image');

  await waitFor(() =>
    expect(services.fileSharing.saveImage).toHaveBeenCalledWith('file:///capture.png'),
  );
});

test('a denied photo library points to Share', async () => {
  services.fileSharing.requestSavePermission.mockResolvedValue({ granted: false });
  await openShareScreen();

  await pressButton('Save image');

  expect(await screen.findByText(/use Share to send the image/)).toBeVisible();
});

test('says that the code of a private memorial grants no access', async () => {
  await openShareScreen({ visibility: 'private' });

  expect(await screen.findByText(/Sharing this code gives no access/)).toBeVisible();
});

test('opens the printable card in the selected paper size', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await openShareScreen();

  await pressButton('Print a card');
  await pressButton('US Letter');

  await waitFor(() => expect(openUrl).toHaveBeenCalled());
  expect(fakeServer.requestLog).toContainEqual({
    operationId: 'create_card_link',
    body: { paperSize: 'letter' },
  });
});
