import type { Schemas } from '../../infrastructure/api/types';

export type Address = Schemas['AddressResponse'];
export type Country = Schemas['CountryResponse'];

/** Returns the lines under the recipient's name. */
export function formatAddressLines(address: Schemas['AddressSnapshot']): string[] {
  return [
    [address.line1, address.line2],
    [address.city, `${address.region} ${address.postcode}`.trim()],
    [address.countryName],
  ]
    .map((parts) => parts.filter(Boolean).join(', '))
    .filter(Boolean);
}
