import { fireEvent, screen } from '@testing-library/react-native';

import {
  delayNextResponse,
  fakeServer,
  fillField,
  pressButton,
  renderApp,
} from '../../dev/testing/render-app';

const QUESTION = 'Discard your changes?';

async function openScreen(route) {
  const user = fakeServer.accounts.createUser();
  const { id } = fakeServer.memorials.createMemorial({ ownerId: user.id });
  await renderApp({ initialUrl: route.replace('[id]', id), user });
}

async function leaveEditedProfile() {
  await openScreen('/account/profile');
  await fillField('Your name', 'Maggie');
  await pressButton('Back');
}

test.each([
  ['/account/profile', 'Your name'],
  ['/account/email', 'New email'],
  ['/account/password', 'New password'],
  ['/sign-up', 'Your name'],
  ['/memorials/[id]/invites', 'Their email'],
])('leaving %s with typed text asks first', async (route, label) => {
  await openScreen(route);
  await fillField(label, 'maggie');

  await pressButton('Back');

  expect(await screen.findByText(QUESTION)).toBeVisible();
});

test('leaving Reminders with an unsaved selection asks first', async () => {
  await openScreen('/memorials/[id]/reminders');
  await fireEvent.press(await screen.findByRole('checkbox', { name: /^Their birthday/ }));

  await pressButton('Back');

  expect(await screen.findByText(QUESTION)).toBeVisible();
});

test('leaving a corrected email address asks first', async () => {
  const user = fakeServer.accounts.createUser({ emailVerified: false });
  await renderApp({ initialUrl: '/verify-email', user });
  await pressButton('That’s not my address');
  await fillField('Email', 'ruth@example.com');

  await pressButton('Back');

  expect(await screen.findByText(QUESTION)).toBeVisible();
});

test('declining keeps the text', async () => {
  await leaveEditedProfile();

  await pressButton('Keep them');

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Maggie');
});

test('confirming closes the screen', async () => {
  await leaveEditedProfile();

  await pressButton('Discard');

  expect(await screen.findByText('My memorials')).toBeVisible();
});

test('an unedited form closes without a question', async () => {
  await openScreen('/account/profile');

  await pressButton('Back');

  expect(await screen.findByText('My memorials')).toBeVisible();
});

test('switching from sign-up to sign-in keeps the email address without a question', async () => {
  await renderApp({ initialUrl: '/sign-up' });
  await fillField('Email', 'ruth@example.com');

  await pressButton('I already have an account');

  await screen.findByText('Welcome back');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ruth@example.com');
});

test('reports a save that fails after Back', async () => {
  await openScreen('/account/profile');
  await fillField('Your name', 'Maggie');
  const releaseResponse = delayNextResponse();
  await pressButton('Save');
  await pressButton('Back');
  fakeServer.switches.offline = true;

  await releaseResponse();

  expect(await screen.findByText(/^That didn’t go through/)).toBeOnTheScreen();
});
