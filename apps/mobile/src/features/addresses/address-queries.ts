import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '../../infrastructure/api/client';
import { queryClient } from '../../infrastructure/api/query-client';
import type { Schemas } from '../../infrastructure/api/types';
import type { CreateOnce } from '../../infrastructure/api/use-create-once';
import { refreshCart } from '../cart/cart-queries';
import { confirmReuse } from '../editor/confirm-reuse';
import type { Address, Country } from './address';

export function useAddresses(): UseQueryResult<Address[]> {
  return useQuery({
    queryKey: ['addresses'],
    queryFn: async () => (await callApi((api) => api.GET('/addresses'))).items,
  });
}

export function useCountries(): UseQueryResult<Country[]> {
  return useQuery({
    queryKey: ['countries'],
    queryFn: async () => (await callApi((api) => api.GET('/countries'))).items,
    staleTime: 'static',
  });
}

/** Also refetches the cart, whose shipping depends on the address. */
export async function refreshAddresses(): Promise<void> {
  await Promise.all([queryClient.invalidateQueries({ queryKey: ['addresses'] }), refreshCart()]);
}

export async function createAddress(
  body: Schemas['AddressCreate'],
  createOnce: CreateOnce,
): Promise<void> {
  await createOnce({
    postResource: (headers) => callApi((api) => api.POST('/addresses', { body, headers })),
    async reuseResource(address, isRestored) {
      if (isRestored && !(await confirmReuse('address', address.line1, body.line1))) return false;
      await updateAddress(address.id, body);
      return true;
    },
  });
  await refreshAddresses();
}

export async function updateAddress(
  addressId: string,
  body: Schemas['AddressUpdate'],
): Promise<void> {
  const params = { path: { address_id: addressId } };
  await callApi((api) => api.PATCH('/addresses/{address_id}', { params, body }));
  await refreshAddresses();
}

export async function deleteAddress(addressId: string): Promise<void> {
  const params = { path: { address_id: addressId } };
  await callApi((api) => api.DELETE('/addresses/{address_id}', { params }));
  await refreshAddresses();
}
