import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Refusal } from '../../../dev/fake-server/handlers';
import {
  fakeServer,
  fillField,
  pressButton,
  renderApp,
  restartApp,
  submitSignIn,
} from '../../../dev/testing/render-app';
import { hasUnsentUserData } from '../../application/user-data';
import * as touchableModule from '../../shared/components/touchable';

const PRODUCT_URL = '/products/brass-150x100';
const VERBATIM_TEXT = '  Forever Loved\nada ';

function createOwner(memorialFields = {}) {
  const user = fakeServer.accounts.createUser();
  const memorial = fakeServer.memorials.createMemorial({ ownerId: user.id, ...memorialFields });
  return { user, memorial };
}

async function openProduct(memorialFields = {}) {
  const owner = createOwner(memorialFields);
  await renderApp({ initialUrl: PRODUCT_URL, user: owner.user });
  await waitForPreviewLine(owner.memorial.fullName);
  return owner;
}

function getPreviewLines() {
  return screen
    .getByRole('img', { name: /^Preview of the plaque/ })
    .queryAll((element) => element.type === 'RNSVGTSpan')
    .map((element) => element.props.content);
}

function waitForPreviewLine(text) {
  return waitFor(() => expect(getPreviewLines()).toContain(text));
}

function refuseNextLayout(code, details) {
  const refusal = new Refusal(422, code, { fieldErrors: { engravingText: code }, details });
  fakeServer.nextRefusals.set('compute_plaque_layout', refusal);
}

describe('shop', () => {
  test('counts the plaques in the cart', async () => {
    const { user, memorial } = createOwner();
    fakeServer.cart.createItem({ userId: user.id, memorialId: memorial.id, quantity: 3 });

    await renderApp({ initialUrl: '/shop', user });

    expect(await screen.findByRole('button', { name: 'Cart, 3 plaques' })).toBeVisible();
  });

  test('orders for the memorial that the buyer came from', async () => {
    const { user } = createOwner();
    const memorial = fakeServer.memorials.createMemorial({ fullName: 'Edith Harker' });
    await renderApp({ initialUrl: `/memorials/${memorial.id}`, user });

    await pressButton('Order plaque');
    await pressButton(/^Natural slate/);
    await pressButton('Add to cart');

    expect(await screen.findByText('For Edith Harker')).toBeVisible();
  });
});

describe('product', () => {
  test('prefills the name and years', async () => {
    await openProduct({ fullName: 'Edith Harker' });

    expect(screen.getByLabelText('Engraving')).toHaveDisplayValue('Edith Harker 1938 – 2024');
  });

  test('adds the chosen options and the verbatim text to the cart', async () => {
    await openProduct();

    await fillField('Engraving', VERBATIM_TEXT);
    await fireEvent.press(screen.getByRole('radio', { name: 'Script' }));
    await fireEvent.press(screen.getByRole('radio', { name: 'No artwork' }));
    await pressButton('Add to cart');

    await screen.findByRole('button', { name: 'Checkout' });
    expect(fakeServer.cart.items).toMatchObject([
      { engravingText: VERBATIM_TEXT, font: 'script', artworkId: null },
    ]);
  });

  test('typing updates the preview and re-renders no other control', async () => {
    const renderTouchable = jest.spyOn(touchableModule, 'Touchable');
    await openProduct();
    expect(renderTouchable).toHaveBeenCalled();
    renderTouchable.mockClear();

    await fillField('Engraving', VERBATIM_TEXT);
    await waitForPreviewLine('  Forever Loved');

    expect(renderTouchable).not.toHaveBeenCalled();
  });

  test.each([
    ['engraving_character_missing', { character: '♥', line: 2 }, /“♥” on line 2/],
    ['engraving_character_invisible', { characterName: 'TAB', line: 1 }, /Line 1 .*\(tab\)/],
    ['engraving_line_too_wide', { line: 3 }, /Line 3 is too long/],
  ])('names the cause of %s and keeps the last preview', async (code, details, expectedMessage) => {
    await openProduct();
    refuseNextLayout(code, details);

    await fillField('Engraving', 'Refused');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getPreviewLines()).toContain('Ada Quill');
  });

  test('Retry updates a preview that failed offline', async () => {
    await openProduct();
    fakeServer.switches.offline = true;
    await fillField('Engraving', 'At rest');
    await screen.findByText(/The preview isn’t up to date/, {}, { timeout: 5000 });
    fakeServer.switches.offline = false;

    await pressButton('Retry');

    await waitForPreviewLine('At rest');
  });

  test('keeps the design after a restart', async () => {
    await openProduct();
    await fillField('Engraving', VERBATIM_TEXT);
    await fireEvent.press(screen.getByRole('radio', { name: 'Dove' }));

    await restartApp(PRODUCT_URL);

    expect(await screen.findByLabelText('Engraving')).toHaveProp('value', VERBATIM_TEXT);
    expect(screen.getByRole('radio', { name: 'Dove' })).toBeChecked();
  });

  test('restores a design that version 1.0.0 stored', async () => {
    const drafts = { 'plaque:shop': { engravingText: VERBATIM_TEXT } };
    await AsyncStorage.setItem('plaque-designs', JSON.stringify({ state: { drafts }, version: 1 }));

    await renderApp({ initialUrl: PRODUCT_URL });

    expect(await screen.findByLabelText('Engraving')).toHaveProp('value', VERBATIM_TEXT);
  });

  test('discards restored text on request', async () => {
    await openProduct();
    await fillField('Engraving', VERBATIM_TEXT);
    await restartApp(PRODUCT_URL);

    await pressButton('Discard changes');
    await pressButton('Discard');

    await waitForPreviewLine('Ada Quill');
  });

  test('does not move the text for a deleted memorial to another memorial', async () => {
    const { user, memorial } = await openProduct();
    await fillField('Engraving', 'Our Ada');
    memorial.deletedAt = new Date().toISOString();
    fakeServer.memorials.createMemorial({ ownerId: user.id, fullName: 'Samuel Quill' });

    await restartApp(PRODUCT_URL);

    await waitForPreviewLine('Samuel Quill');
  });

  test('typed text counts as unsent', async () => {
    await openProduct();

    await fillField('Engraving', 'Our Ada');

    expect(await hasUnsentUserData()).toBe(true);
  });

  test('trying a font does not count as unsent', async () => {
    await openProduct();

    await fireEvent.press(screen.getByRole('radio', { name: 'Script' }));

    expect(await hasUnsentUserData()).toBe(false);
  });

  test('keeps the design after signing in', async () => {
    const { user } = createOwner();
    await renderApp({ initialUrl: PRODUCT_URL });
    await fillField('Engraving', VERBATIM_TEXT);

    await pressButton('Sign in to order');
    await submitSignIn(user.email);

    await screen.findByRole('button', { name: 'Add to cart' });
    expect(screen.getByLabelText('Engraving')).toHaveProp('value', VERBATIM_TEXT);
  });

  test('offers to create a memorial to a user who has none', async () => {
    await renderApp({ initialUrl: PRODUCT_URL, user: fakeServer.accounts.createUser() });

    await pressButton('Create a memorial');

    expect(await screen.findByText('New memorial')).toBeVisible();
  });

  test('choosing another memorial replaces typed text, with Undo', async () => {
    const { user } = createOwner({ fullName: 'Samuel Quill' });
    fakeServer.memorials.createMemorial({ ownerId: user.id });
    await renderApp({ initialUrl: PRODUCT_URL, user });
    await fillField('Engraving', 'Our Ada');

    await pressButton(/^Change the memorial/);
    await pressButton(/^Samuel Quill/);
    await waitForPreviewLine('Samuel Quill');
    await pressButton('Undo');

    expect(screen.getByLabelText('Engraving')).toHaveDisplayValue('Our Ada');
  });

  test('the owner can make a private memorial public', async () => {
    const { memorial } = await openProduct({ visibility: 'private' });

    await pressButton('Make public');
    await screen.findByText('Make this memorial public?');
    await pressButton('Make public');

    await screen.findByText('The memorial is now public');
    expect(memorial.visibility).toBe('public');
  });

  test('an invited buyer is warned about a private memorial without Make public', async () => {
    const user = fakeServer.accounts.createUser();
    createOwner({ visibility: 'private', roleByUserId: { [user.id]: 'viewer' } });

    await renderApp({ initialUrl: PRODUCT_URL, user });

    expect(await screen.findByText(/“This memorial is private”/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Make public' })).toBeNull();
  });
});
