import { screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { pressButton, renderApp } from '../../../dev/testing/render-app';

test('applies the chosen colour scheme to native views', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp({ initialUrl: '/account' });

  await pressButton(/^Appearance/);
  await pressButton('Dark');

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('exposes the current option to screen readers', async () => {
  await renderApp({ initialUrl: '/account' });

  await pressButton(/^Appearance/);

  expect(await screen.findByRole('button', { name: 'Same as my phone' })).toBeSelected();
});
