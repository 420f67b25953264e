import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { pressButton, renderApp, services } from '../../../dev/testing/render-app';
import { dependencies } from '../../../package.json';
import { loadLicenseNotices } from './licenses';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

test('opens the privacy policy without an account', async () => {
  await renderApp({ initialUrl: '/about' });

  await pressButton('Privacy policy');

  expect(openBrowserAsync).toHaveBeenLastCalledWith(`${services.appOrigin}/privacy`);
});

test('links to the terms at sign-up', async () => {
  await renderApp({ initialUrl: '/sign-up' });

  await fireEvent.press(await screen.findByRole('link', { name: 'Terms' }));

  expect(openBrowserAsync).toHaveBeenLastCalledWith(`${services.appOrigin}/terms`);
});

test('addresses a mail to the support address of the operator', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderApp({ initialUrl: '/about' });

  await pressButton(/^Write to us/);

  expect(openURL).toHaveBeenCalledWith('mailto:support@rosemary.example');
});

test('shows the licence text of a bundled font', async () => {
  await renderApp({ initialUrl: '/about/license?name=Marcellus' });

  expect(await screen.findByText(/This Font Software is licensed under/)).toBeVisible();
});

test('has a licence notice for every third-party dependency', () => {
  const expectedNames = Object.keys(dependencies).filter((name) => !name.startsWith('@rosemary/'));

  expect(loadLicenseNotices().map(({ name }) => name)).toEqual(
    expect.arrayContaining(expectedNames),
  );
});
