import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fakeServer, pressButton, renderApp, services } from '../../../dev/testing/render-app';

async function openExportScreen(fields = {}) {
  const user = fakeServer.accounts.createUser();
  const memorial = fakeServer.memorials.createMemorial({ ownerId: user.id, ...fields });
  await renderApp({ initialUrl: `/memorials/${memorial.id}/export`, user });
}

test('lists only the kinds of media that the memorial has', async () => {
  await openExportScreen({ mediaCounts: { photo: 24, video: 0, audio: 1 } });

  expect(await screen.findByText('24 photos, 1 recording')).toBeVisible();
});

test.each([
  [412_300, '412 KB'],
  [48_200_000, '48 MB'],
  [4_630_000_000, '4.6 GB'],
])('shows %i bytes as %s', async (bytes, expectedSize) => {
  fakeServer.exports.archiveBytes = bytes;

  await openExportScreen();

  expect(await screen.findByText(`One ZIP file of ${expectedSize}`)).toBeVisible();
});

test('recommends Wi-Fi for a large archive', async () => {
  fakeServer.exports.archiveBytes = 2_000_000_000;

  await openExportScreen();

  expect(await screen.findByText(/Use Wi-Fi/)).toBeVisible();
});

test('passes an absolute download URL to the system browser', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await openExportScreen();

  await pressButton('Download');

  await waitFor(() =>
    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining(`${services.appOrigin}/files/`)),
  );
});

test('requests the mail only when the user asks for it', async () => {
  await openExportScreen();

  await pressButton('Email a link');

  await screen.findByText(/^The link is on its way/);
  expect(fakeServer.requestLog.filter(({ body }) => body?.sendMail)).toHaveLength(1);
});
