import { screen, waitFor } from '@testing-library/react-native';

import { Refusal } from '../../../dev/fake-server/handlers';
import { fakeServer, fillField, pressButton, renderApp } from '../../../dev/testing/render-app';

jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'US' }] }));

async function openAddresses(...streets) {
  const user = fakeServer.accounts.createUser();
  const addresses = streets.map((line1) =>
    fakeServer.addresses.createAddress({ userId: user.id, line1 }),
  );
  await renderApp({ initialUrl: '/addresses', user });
  return addresses;
}

async function fillNewAddress() {
  await openAddresses();
  await pressButton('Add an address');
  await fillField('Recipient’s name', 'Ruth Quill');
  await fillField('Street address', '4 Harbour Row');
  await fillField('Town or city', 'Salem');
  await fillField('State', 'MA');
  await fillField('ZIP code', '01970');
}

test('a new address has the country of the device and appears in the list', async () => {
  await fillNewAddress();

  await pressButton('Save address');

  expect(await screen.findByText('4 Harbour Row Salem, MA 01970 United States')).toBeVisible();
});

test('requires the region where the country does', async () => {
  await fillNewAddress();
  await fillField('State', ' ');

  await pressButton('Save address');

  expect(await screen.findByText('State is needed for delivery.')).toBeVisible();
});

test('does not send the fields that the chosen country lacks', async () => {
  await fillNewAddress();
  await pressButton('Country, United States');
  await fillField('Search countries', 'cote');
  await pressButton('Côte d’Ivoire');

  await pressButton('Save address');

  await waitFor(() =>
    expect(fakeServer.addresses.items).toMatchObject([
      { country: 'CI', city: 'Salem', region: '', postcode: '' },
    ]),
  );
});

test('a refused postcode gets an example', async () => {
  await fillNewAddress();
  const fieldErrors = { postcode: 'invalid_value' };
  fakeServer.nextRefusals.set(
    'create_address',
    new Refusal(422, 'validation_failed', { fieldErrors }),
  );

  await pressButton('Save address');

  expect(await screen.findByText(/should look like 95014/)).toBeVisible();
});

test('keeps typed text after the form is closed', async () => {
  await fillNewAddress();

  await pressButton('Close');
  await pressButton('Add an address');

  expect(await screen.findByDisplayValue('4 Harbour Row')).toBeVisible();
});

test('the form is empty again after a save', async () => {
  await fillNewAddress();
  await pressButton('Save address');

  await pressButton('Add an address');

  expect(await screen.findByLabelText('Street address')).toHaveDisplayValue('');
});

test('edits an address', async () => {
  await openAddresses('1 Mill Lane');
  await pressButton(/Margaret Quill/);
  await fillField('Street address', '2 Mill Lane');

  await pressButton('Save address');

  expect(await screen.findByText(/^2 Mill Lane/)).toBeVisible();
});

test('makes another address the default', async () => {
  const [, secondAddress] = await openAddresses('1 Mill Lane', '9 Quay Street');
  await pressButton('Options for 9 Quay Street');

  await pressButton('Make default');

  await waitFor(() => expect(secondAddress.isDefault).toBe(true));
});

test('deletes an address after confirmation', async () => {
  await openAddresses('1 Mill Lane');
  await pressButton('Options for 1 Mill Lane');

  await pressButton('Delete');
  await pressButton('Delete address');

  expect(await screen.findByText('No saved addresses')).toBeVisible();
});
