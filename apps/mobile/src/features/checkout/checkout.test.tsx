import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Refusal } from '../../../dev/fake-server/handlers';
import {
  fakeServer,
  pressButton,
  renderApp,
  restartApp,
  services,
} from '../../../dev/testing/render-app';
import { ignorePaymentReturnLink } from './payment-page';

const CONFIRMATION_TITLE = 'Your order is confirmed';

let user, memorial, cartItem, defaultAddress;

beforeEach(() => {
  user = fakeServer.accounts.createUser();
  memorial = fakeServer.memorials.createMemorial({ ownerId: user.id });
  cartItem = fakeServer.cart.createItem({ userId: user.id, memorialId: memorial.id });
  defaultAddress = fakeServer.addresses.createAddress({ userId: user.id });
  jest.spyOn(services, 'fetch');
});

function openCheckout() {
  return renderApp({ initialUrl: '/checkout', user });
}

async function confirmAndPay() {
  await fireEvent.press(await screen.findByRole('checkbox'));
  await fireEvent.press(await screen.findByRole('button', { name: /^Pay/, busy: false }));
}

/** Returns a function that closes the payment page. */
async function leavePaymentPageOpen() {
  let closePage;
  services.openPaymentPage.mockReturnValue(new Promise((resolve) => (closePage = resolve)));
  await openCheckout();
  await confirmAndPay();
  await screen.findByText('Finishing your payment');
  return () => act(async () => closePage());
}

function listRequestBodies(operationId) {
  return fakeServer.requestLog
    .filter((entry) => entry.operationId === operationId)
    .map(({ body }) => body);
}

function listIdempotencyKeys() {
  return services.fetch.mock.calls
    .map(([request]) => request.headers.get('Idempotency-Key'))
    .filter(Boolean);
}

test('orders the displayed items and total to the default address', async () => {
  fakeServer.addresses.createAddress({ userId: user.id, line1: '9 Quay Street' });
  await openCheckout();

  await confirmAndPay();

  expect(await screen.findByText(CONFIRMATION_TITLE)).toBeVisible();
  expect(listRequestBodies('create_order')).toMatchObject([
    {
      addressId: defaultAddress.id,
      expectedItems: [{ engravingText: cartItem.engravingText, quantity: 1 }],
      expectedTotalCents: fakeServer.orders.items[0].totalCents,
    },
  ]);
});

test('orders to another chosen address', async () => {
  const address = fakeServer.addresses.createAddress({ userId: user.id, line1: '9 Quay Street' });
  await openCheckout();
  await pressButton('Choose another');
  await fireEvent.press(screen.getByRole('radio', { name: /9 Quay Street/ }));

  await confirmAndPay();

  await waitFor(() =>
    expect(listRequestBodies('create_order')).toMatchObject([{ addressId: address.id }]),
  );
});

test('requires confirmation of the engraving', async () => {
  await openCheckout();

  await fireEvent.press(await screen.findByRole('button', { name: /^Pay/, busy: false }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/Please check the engraving/);
  expect(fakeServer.orders.items).toEqual([]);
});

test('says what visitors to a private memorial will see', async () => {
  memorial.visibility = 'private';

  await openCheckout();

  expect(await screen.findByText(/will see “This memorial is private”/)).toBeVisible();
});

test('paying again after a decline uses a new idempotency key', async () => {
  fakeServer.orders.paymentResult = 'payment_failed';
  await openCheckout();
  await confirmAndPay();
  await screen.findByText('Your card was declined. Nothing was charged, and we kept your cart.');

  await pressButton(/^Pay/);

  await waitFor(() => expect(new Set(listIdempotencyKeys()).size).toBe(2));
});

test('Retry after an unknown payment status reuses the idempotency key', async () => {
  fakeServer.nextRefusals.set('create_order', new Refusal(503, 'payment_status_unknown'));
  await openCheckout();
  await confirmAndPay();

  await pressButton('Retry');

  await screen.findByText(CONFIRMATION_TITLE);
  const [firstKey] = listIdempotencyKeys();
  expect(listIdempotencyKeys()).toEqual([firstKey, firstKey]);
});

test('a cart that changed elsewhere is shown and must be confirmed again', async () => {
  await openCheckout();
  await screen.findByRole('button', { name: /^Pay/, busy: false });
  cartItem.engravingText = 'Edited on another phone';
  fakeServer.nextRefusals.set('create_order', new Refusal(409, 'cart_changed'));

  await confirmAndPay();

  expect(await screen.findByText('Edited on another phone')).toBeVisible();
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('a connection lost on the payment page shows the order as pending', async () => {
  services.openPaymentPage.mockImplementation(async () => (fakeServer.switches.offline = true));
  await openCheckout();

  await confirmAndPay();

  expect(await screen.findByText(/no need to pay again/)).toBeVisible();
});

test('does not confirm the payment while its page is open', async () => {
  await leavePaymentPageOpen();

  expect(listRequestBodies('confirm_order_payment')).toEqual([]);
});

test('reports a decline to a buyer who has left Checkout', async () => {
  fakeServer.orders.paymentResult = 'payment_failed';
  const closePaymentPage = await leavePaymentPageOpen();
  await pressButton('Back');

  await closePaymentPage();

  expect(await screen.findByText(/^Your card was declined/)).toBeOnTheScreen();
});

test('the router ignores only the return link of the open payment page', async () => {
  await leavePaymentPageOpen();
  const [, returnUrl] = services.openPaymentPage.mock.calls[0];

  expect(ignorePaymentReturnLink({ path: returnUrl })).toBeNull();
  expect(ignorePaymentReturnLink({ path: 'rosemary://orders/1' })).toBe('rosemary://orders/1');
});

test('reports the result after the app was killed on the payment page', async () => {
  await leavePaymentPageOpen();

  await restartApp();

  expect(await screen.findByText(CONFIRMATION_TITLE)).toBeOnTheScreen();
});
