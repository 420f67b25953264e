import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { pullToRefresh } from '../../../dev/testing/pull-to-refresh';
import { fakeServer, renderApp } from '../../../dev/testing/render-app';

async function openHome() {
  await renderApp({ user: fakeServer.accounts.createUser() });
  await screen.findByText('Create your first memorial');
  // Lets the refetches that follow the first live message finish.
  await act(() => jest.advanceTimersByTimeAsync(2000));
}

test.each(['list_memorials', 'list_received_invites', 'list_transfers', 'get_cart', 'get_profile'])(
  'pull to refresh requests %s',
  async (operationId) => {
    await openHome();
    const handler = jest.spyOn(fakeServer.handlers, operationId);

    await pullToRefresh('Create your first memorial');

    await waitFor(() => expect(handler).toHaveBeenCalled());
  },
);

test('shows the new date when the app returns from the background', async () => {
  await openHome();
  await act(() => focusManager.setFocused(false));
  jest.setSystemTime(new Date(2091, 1, 14, 12));

  await act(() => focusManager.setFocused(true));

  expect(screen.getByText(/^Wednesday.*(14 February|February 14)$/)).toBeVisible();
});
