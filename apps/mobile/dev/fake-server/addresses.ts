import type { Schemas } from '../../src/infrastructure/api/types';
import { createId, createPage, requireItem, requireUser, type Handlers } from './handlers';

type Address = Schemas['AddressResponse'];

const city = { label: 'Town or city', isRequired: true };
const COUNTRIES: Schemas['CountryResponse'][] = [
  { code: 'CI', name: 'Côte d’Ivoire', city, region: null, postcode: null, postcodeExample: null },
  {
    code: 'GB',
    name: 'United Kingdom',
    city,
    region: null,
    postcode: { label: 'Postcode', isRequired: true },
    postcodeExample: 'EC1Y 8SY',
  },
  {
    code: 'US',
    name: 'United States',
    city,
    region: { label: 'State', isRequired: true },
    postcode: { label: 'ZIP code', isRequired: true },
    postcodeExample: '95014',
  },
];

export class FakeAddresses {
  items: Address[] = [];

  createAddress(fields: Partial<Address> & Pick<Address, 'userId'>): Address {
    const address: Address = {
      id: createId(),
      name: 'Margaret Quill',
      line1: '12 Orchard Lane',
      line2: '',
      city: 'Saltby',
      region: '',
      postcode: 'LE14 4QN',
      country: 'GB',
      countryName: '',
      isDefault: false,
      ...fields,
    };
    this.items.unshift(address);
    return this.updateDerivedFields(address);
  }

  /** Sets `countryName` and one `isDefault` on the addresses of the user of `changedAddress`. */
  private updateDerivedFields(changedAddress: Address): Address {
    const addresses = this.items.filter(({ userId }) => userId === changedAddress.userId);
    const defaults = addresses.filter(({ isDefault }) => isDefault);
    const defaultAddress = defaults.includes(changedAddress)
      ? changedAddress
      : (defaults[0] ?? addresses[0]);
    for (const address of addresses) {
      address.isDefault = address === defaultAddress;
      address.countryName = COUNTRIES.find(({ code }) => code === address.country)?.name ?? '';
    }
    return changedAddress;
  }

  readonly handlers: Handlers = {
    list_countries: () => createPage(COUNTRIES),
    list_addresses: ({ user }) =>
      createPage(this.items.filter(({ userId }) => userId === requireUser(user).id)),
    create_address: ({ body, user }) =>
      this.createAddress({ ...body, userId: requireUser(user).id }),
    update_address: ({ path, body }) =>
      this.updateDerivedFields(Object.assign(requireItem(this.items, path.address_id), body)),
    delete_address: ({ path }) => {
      const address = requireItem(this.items, path.address_id);
      this.items = this.items.filter((item) => item !== address);
      this.updateDerivedFields(address);
    },
  };
}
