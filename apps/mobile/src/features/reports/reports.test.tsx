import { fireEvent, screen } from '@testing-library/react-native';

import { fakeServer, pressButton, renderApp } from '../../../dev/testing/render-app';

let user;
let memorial;

beforeEach(() => {
  user = fakeServer.accounts.createUser();
  memorial = fakeServer.memorials.createMemorial();
});

async function sendReport() {
  await fireEvent.press(await screen.findByRole('radio', { name: 'Spam or advertising' }));
  await pressButton('Send report');
  await screen.findByText('Thank you for telling us');
}

test('reports a comment from its menu', async () => {
  const comment = fakeServer.comments.createComment(memorial);
  await renderApp({ initialUrl: `/memorials/${memorial.id}`, user });
  await fireEvent.press(await screen.findByRole('tab', { name: 'Tributes' }));
  await pressButton('Options for the tribute from Henry');
  await pressButton('Report this tribute');

  await sendReport();

  expect(fakeServer.reports.items).toEqual([{ targetId: comment.id, reason: 'spam', note: '' }]);
});

test('an unverified user reports a memorial from its menu', async () => {
  user.emailVerified = false;
  await renderApp({ initialUrl: `/memorials/${memorial.id}`, user });
  await pressButton('More');
  await pressButton('Report this memorial');

  await sendReport();

  expect(fakeServer.reports.items).toMatchObject([{ targetId: memorial.id }]);
});

test('requires a reason', async () => {
  await renderApp({ initialUrl: `/memorials/${memorial.id}/reports/new`, user });

  await pressButton('Send report');

  expect(await screen.findByText('Choose a reason.')).toBeVisible();
});
