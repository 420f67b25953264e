import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { fakeServer, fillField, pressButton, renderApp } from '../../../dev/testing/render-app';

const VERBATIM_TEXT = '  Forever Loved\nada ';

async function openCart(itemFields = {}) {
  const user = fakeServer.accounts.createUser();
  const memorial = fakeServer.memorials.createMemorial({ ownerId: user.id });
  const item = fakeServer.cart.createItem({
    userId: user.id,
    memorialId: memorial.id,
    ...itemFields,
  });
  await renderApp({ initialUrl: '/cart', user });
  await screen.findByText('Brushed brass');
  return item;
}

async function openProof() {
  await openCart();
  await pressButton('Enlarge the proof');
  await screen.findByRole('button', { name: 'Look closer' });
  return screen.getByRole('img', { name: 'Proof of the plaque' });
}

test('the enlarged proof passes every outline to the native views', async () => {
  const proof = await openProof();

  const paths = proof.queryAll(({ type }) => type === 'RNSVGPath').map(({ props }) => props.d);

  const { proofSvg } = fakeServer.plaques.products[0];
  expect(paths).toEqual([...proofSvg.matchAll(/ d="(.*?)"/g)].map((match) => match[1]));
});

test('the plate of a proof refers to its own gradient', async () => {
  const proof = await openProof();

  const [gradient] = proof.queryAll(({ type }) => type === 'RNSVGLinearGradient');
  const plate = proof.queryAll(({ type }) => type === 'RNSVGRect').at(-1);

  expect(plate.props.fill).toEqual({ type: 1, brushRef: gradient.props.name });
});

test('stops the quantity at 10', async () => {
  await openCart({ quantity: 9 });

  await pressButton('Increase quantity');

  expect(await screen.findByText(/Quantity\s10/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Increase quantity' })).toBeDisabled();
});

test('announces a changed quantity', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await openCart();

  await pressButton('Increase quantity');

  await waitFor(() => expect(announce).toHaveBeenCalledWith('Quantity 2'));
});

test('Undo restores a removed item', async () => {
  const fields = { engravingText: VERBATIM_TEXT, artworkId: null, quantity: 2 };
  await openCart(fields);
  await pressButton('Remove Brushed brass');
  await screen.findByText('Your cart is empty');

  await pressButton('Undo');

  await screen.findByText('Brushed brass');
  expect(fakeServer.cart.items).toMatchObject([fields]);
});

test('editing changes the text and keeps the other fields', async () => {
  const fields = { font: 'classic', artworkId: null, quantity: 2 };
  await openCart(fields);

  await pressButton('Edit Brushed brass');
  await fillField('Engraving', 'At rest');
  await pressButton('Save changes');

  await screen.findByRole('button', { name: 'Checkout' });
  expect(fakeServer.cart.items).toMatchObject([{ ...fields, engravingText: 'At rest' }]);
});

test('points out spaces that may be unintended', async () => {
  await openCart({ notices: [{ kind: 'trailing_space', line: 2 }] });

  expect(screen.getByText(/Line 2 ends with a space/)).toBeVisible();
});

test('an item with a problem disables Checkout', async () => {
  await openCart({ problem: 'product_unavailable' });

  expect(screen.getByText('We no longer make this plaque.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Checkout' })).toBeDisabled();
});

test('has no Checkout while ordering is unavailable', async () => {
  fakeServer.cart.orderingAvailable = false;

  await openCart();

  expect(screen.getByText(/Ordering isn’t open yet/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Checkout' })).toBeNull();
});
