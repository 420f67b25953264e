import { fireEvent, screen } from '@testing-library/react-native';

import {
  delayNextResponse,
  fakeServer,
  pressButton,
  renderApp,
} from '../../../dev/testing/render-app';

async function openFromMenu() {
  await pressButton('More');
  await pressButton('Reminders');
}

async function openRemindersScreen(fields = {}) {
  const { id } = fakeServer.memorials.createMemorial(fields);
  await renderApp({ initialUrl: `/memorials/${id}`, user: fakeServer.accounts.createUser() });
  await openFromMenu();
}

async function saveBirthdayReminder() {
  await fireEvent.press(await screen.findByRole('checkbox', { name: /^Their birthday/ }));
  await pressButton('Save');
  await screen.findByText('We’ll email you on the day');
}

test('saves only the selected day, with the device’s time zone', async () => {
  await openRemindersScreen();

  await saveBirthdayReminder();

  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  expect(fakeServer.requestLog).toContainEqual({
    operationId: 'update_reminders',
    body: { birthday: true, anniversary: false, timeZone },
  });
});

test('shows the saved selection when opened again', async () => {
  await openRemindersScreen();
  await saveBirthdayReminder();

  await openFromMenu();

  expect(await screen.findByRole('checkbox', { name: /^Their birthday/ })).toBeChecked();
});

test('a save that ends after Back does not close the memorial', async () => {
  await openRemindersScreen();
  await screen.findByText('Days to remember');
  const releaseResponse = delayNextResponse();
  await pressButton('Save');
  await pressButton('Back');

  await releaseResponse();

  expect(screen.getByRole('button', { name: 'Share QR' })).toBeVisible();
});

test('explains why a date without a day has no reminder', async () => {
  await openRemindersScreen({ birthDatePrecision: 'year' });

  expect(await screen.findByText(/doesn’t give the exact day/)).toBeVisible();
  expect(screen.queryByRole('checkbox', { name: /^Their birthday/ })).toBeNull();
});

test('asks an anonymous visitor to sign in', async () => {
  await renderApp({ initialUrl: `/memorials/${fakeServer.memorials.createMemorial().id}` });

  await openFromMenu();

  expect(await screen.findByText('Welcome back')).toBeVisible();
});
