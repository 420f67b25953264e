import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { callApi } from '../../infrastructure/api/client';
import { queryClient } from '../../infrastructure/api/query-client';
import type { Schemas } from '../../infrastructure/api/types';
import { useCurrentUser } from '../../infrastructure/session/session-store';
import { refreshCart } from '../cart/cart-queries';

export type Order = Schemas['OrderResponse'];
export type OrderSummary = Schemas['OrderSummary'];

function getOrderKey(orderId: string): readonly unknown[] {
  return ['orders', 'detail', orderId];
}

export function useOrders(): UseInfiniteQueryResult<OrderSummary[]> {
  return useInfiniteQuery({
    queryKey: ['orders', 'list'],
    queryFn: ({ pageParam: cursor }) =>
      callApi((api) => api.GET('/orders', { params: { query: { cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export function useOrder(orderId: string): UseQueryResult<Order> {
  const params = { path: { order_id: orderId } };
  return useQuery({
    queryKey: getOrderKey(orderId),
    queryFn: () => callApi((api) => api.GET('/orders/{order_id}', { params })),
    enabled: useCurrentUser() !== null,
  });
}

function cacheOrder(order: Order): Order {
  queryClient.setQueryData(getOrderKey(order.id), order);
  // A live event for this order may have arrived before the response did.
  void refreshOrders();
  if (order.status === 'paid') void refreshCart();
  return order;
}

function refreshOrders(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['orders'] });
}

export async function createOrder(
  body: Schemas['OrderCreate'],
  headers: { 'Idempotency-Key': string },
): Promise<Order> {
  return cacheOrder(await callApi((api) => api.POST('/orders', { body, headers })));
}

/** Cancels a payment that is still payable, so the payment page must be closed. */
export async function confirmPayment(orderId: string): Promise<Order> {
  const params = { path: { order_id: orderId } };
  return cacheOrder(
    await callApi((api) => api.POST('/orders/{order_id}/confirm-payment', { params })),
  );
}

export async function cancelOrder(orderId: string): Promise<void> {
  const params = { path: { order_id: orderId } };
  try {
    cacheOrder(await callApi((api) => api.POST('/orders/{order_id}/cancel', { params })));
  } catch (error) {
    // Production may have started, or only the response may have been lost.
    void refreshOrders();
    throw error;
  }
}
