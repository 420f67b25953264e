import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '../../infrastructure/api/client';
import { queryClient } from '../../infrastructure/api/query-client';
import type { Schemas } from '../../infrastructure/api/types';
import { useCurrentUser } from '../../infrastructure/session/session-store';

export type Cart = Schemas['CartResponse'];
export type CartItem = Schemas['CartItemResponse'];

/** The cart, with shipping to `addressId` or else to the default address. */
export function useCart(addressId?: string): UseQueryResult<Cart> {
  return useQuery({
    queryKey: ['cart', addressId ?? null],
    queryFn: () => callApi((api) => api.GET('/cart', { params: { query: { addressId } } })),
    enabled: useCurrentUser() !== null,
  });
}

export function refreshCart(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['cart'] });
}

export async function addCartItem(
  body: Schemas['CartItemCreate'],
  headers: { 'Idempotency-Key': string },
): Promise<CartItem> {
  const item = await callApi((api) => api.POST('/cart/items', { body, headers }));
  await refreshCart();
  return item;
}

export async function updateCartItem(
  itemId: string,
  body: Schemas['CartItemUpdate'],
): Promise<void> {
  const params = { path: { item_id: itemId } };
  await callApi((api) => api.PATCH('/cart/items/{item_id}', { params, body }));
  await refreshCart();
}

export async function deleteCartItem(itemId: string): Promise<void> {
  const params = { path: { item_id: itemId } };
  await callApi((api) => api.DELETE('/cart/items/{item_id}', { params }));
  await refreshCart();
}
