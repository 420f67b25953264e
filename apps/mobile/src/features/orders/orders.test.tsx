import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { AccessibilityInfo } from 'react-native';

import { Refusal } from '../../../dev/fake-server/handlers';
import { pullToRefresh } from '../../../dev/testing/pull-to-refresh';
import { fakeServer, pressButton, renderApp } from '../../../dev/testing/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const ENGRAVING_TEXT = '  Forever Loved\nada ';

async function openOrder(...statuses) {
  const user = fakeServer.accounts.createUser();
  const memorial = fakeServer.memorials.createMemorial();
  fakeServer.cart.createItem({
    userId: user.id,
    memorialId: memorial.id,
    engravingText: ENGRAVING_TEXT,
  });
  const address = fakeServer.addresses.createAddress({ userId: user.id });
  const order = fakeServer.orders.createOrder(address.id);
  fakeServer.orders.changeStatus(order, ...statuses);
  await renderApp({ initialUrl: '/orders', user });
  await pressButton(new RegExp(`${order.number}`));
  return order;
}

test('shows the empty state without orders', async () => {
  await renderApp({ initialUrl: '/account', user: fakeServer.accounts.createUser() });

  await pressButton('Orders');

  expect(await screen.findByText('No orders yet')).toBeVisible();
});

test('shows the engraving text unchanged', async () => {
  await openOrder('paid');

  expect((await screen.findByTestId('engraving-text')).children).toEqual([ENGRAVING_TEXT]);
});

test('marks the steps that are still to come', async () => {
  await openOrder('paid', 'in_production');

  expect(await screen.findByLabelText('Shipped, not yet')).toBeVisible();
  expect(screen.queryByLabelText('In production, not yet')).toBeNull();
});

test('copies the tracking number', async () => {
  const order = await openOrder('paid', 'in_production', 'shipped');

  await pressButton(/^Copy tracking number/);

  expect(setStringAsync).toHaveBeenCalledWith(order.trackingNumber);
});

test('a cancelled order shows its refund', async () => {
  await openOrder('paid');

  await pressButton('Cancel order');
  await pressButton('Cancel and refund');

  expect(await screen.findByText(/Your refund is on its way/)).toBeVisible();
});

test('announces a changed refund status', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const order = await openOrder('paid', 'cancelled');
  await screen.findByText('This order is cancelled');
  order.refundStatus = 'succeeded';

  await pullToRefresh('This order is cancelled');

  await waitFor(() =>
    expect(announce).toHaveBeenCalledWith(expect.stringContaining('Refunded in full')),
  );
});

test('a cancellation that loses to production shows the new status', async () => {
  const order = await openOrder('paid');
  await pressButton('Cancel order');
  fakeServer.orders.changeStatus(order, 'in_production');
  fakeServer.nextRefusals.set('cancel_order', new Refusal(409, 'order_not_cancellable'));

  await pressButton('Cancel and refund');

  expect(await screen.findByText('Being engraved')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Cancel order' })).toBeNull();
});

test('a pending payment can be checked again', async () => {
  await openOrder();

  await pressButton('Check again');

  expect(await screen.findByText('Your order is confirmed')).toBeVisible();
});
