import { act, fireEvent, screen } from '@testing-library/react-native';

import { refreshMemorial } from '../../src/features/memorials/memorial-queries';
import { fakeServer, fillField, renderApp } from './render-app';

export async function fillNewMemorial({ passingYear = '2024' } = {}) {
  await renderApp({ initialUrl: '/memorials/new', user: fakeServer.accounts.createUser() });
  await fillField('Full name', 'Ada Quill');
  await fillField('Born, year', '1938');
  await fillField('Passed away, year', passingYear);
}

export async function openStoryStep() {
  const user = fakeServer.accounts.createUser();
  const memorial = fakeServer.memorials.createMemorial({ ownerId: user.id });
  const url = `/memorials/${memorial.id}/edit?step=story`;
  await renderApp({ initialUrl: url, user });
  return { user, memorial, url };
}

export async function receiveRemoteChange(memorial, fields) {
  Object.assign(memorial, fields);
  await act(() => refreshMemorial(memorial.id));
}

export async function selectStep(name) {
  await fireEvent.press(await screen.findByRole('tab', { name }));
}
