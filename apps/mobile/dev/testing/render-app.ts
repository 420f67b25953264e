/** Renders the whole app on an in-memory server. Each test gets new ones, and empty storage. */
import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { clearUserData } from '../../src/application/user-data';
import { useVerificationCodeStore } from '../../src/features/accounts/verification-code';
import { queryClient } from '../../src/infrastructure/api/query-client';
import { setServices } from '../../src/infrastructure/services';
import { startSession, useSessionStore } from '../../src/infrastructure/session/session-store';
import { useFeedbackStore } from '../../src/shared/feedback/feedback';
import { useAppearanceStore } from '../../src/shared/theme/appearance-store';
import { TEST_PASSWORD } from '../fake-server/accounts';
import { FakeServer } from '../fake-server/fake-server';
import { createTestServices } from './test-services';

export let fakeServer: FakeServer;
export let services: ReturnType<typeof createTestServices>;

async function resetMemory() {
  for (const store of [
    useSessionStore,
    useFeedbackStore,
    useAppearanceStore,
    useVerificationCodeStore,
  ]) {
    store.setState(store.getInitialState());
  }
  await clearUserData();
  queryClient.clear();
}

beforeEach(async () => {
  fakeServer = new FakeServer();
  services = createTestServices(fakeServer);
  setServices(services);
  await resetMemory();
  await AsyncStorage.clear();
});

export async function renderApp({ initialUrl = '/', user = undefined } = {}) {
  if (user) await startSession({ token: user.id, user: { ...user } });
  return renderRouter(path.resolve(__dirname, '../../app'), { initialUrl });
}

/** Closes the app and opens it again with only what it had stored. */
export async function restartApp(initialUrl = '/') {
  await screen.unmount();
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await resetMemory();
  await AsyncStorage.multiSet(storedEntries);
  return renderApp({ initialUrl });
}

export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Withholds the response to the next request, until the returned function is called. */
export function delayNextResponse() {
  let releaseResponse;
  const release = new Promise((resolve) => (releaseResponse = resolve));
  jest.spyOn(services, 'fetch').mockImplementationOnce(async (request) => {
    await release;
    return fakeServer.fetch(request);
  });
  return () =>
    act(async () => {
      releaseResponse();
      await jest.advanceTimersByTimeAsync(100);
    });
}

export async function submitSignIn(email, password = TEST_PASSWORD) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}
