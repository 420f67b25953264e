/** Opens the card processor's page, and settles the order however that page ends. */
import { router } from 'expo-router';
import { useEffect } from 'react';

import { resolveUrl } from '../../infrastructure/api/client';
import { getServices } from '../../infrastructure/services';
import { useCurrentUser } from '../../infrastructure/session/session-store';
import { confirmAction } from '../../shared/feedback/feedback';
import { createPersistedStore } from '../../shared/persisted-store';
import { confirmPayment, type Order } from '../orders/order-queries';
import { describeOrderStatus, STATUS_PRESENTATION } from '../orders/order-status';

/** Persisted, because the system can kill the app while the payment page is open. */
export const usePaymentStore = createPersistedStore<{ unconfirmedOrderId: string | null }>(
  { unconfirmedOrderId: null },
  { name: 'payment', version: 1 },
);

let awaitedReturnUrl: string | null = null;

/** On Android the router also receives the link that ends the payment page. Checkout handles it. */
export function ignorePaymentReturnLink({ path }: { path: string }): string | null {
  return path === awaitedReturnUrl ? null : path;
}

/** Resolves to the order as it stands after its payment page has closed. */
export async function collectPayment(order: Order, paymentUrl: string): Promise<Order> {
  awaitedReturnUrl = `rosemary://orders/${order.id}`;
  usePaymentStore.setState({ unconfirmedOrderId: order.id });
  try {
    await getServices().openPaymentPage(resolveUrl(paymentUrl), awaitedReturnUrl);
    // The card may have been charged, so a failed confirmation is shown as a pending order.
    return await confirmPayment(order.id).catch(() => order);
  } finally {
    awaitedReturnUrl = null;
    usePaymentStore.setState({ unconfirmedOrderId: null });
  }
}

async function reportInterruptedPayment(orderId: string): Promise<void> {
  const order = await confirmPayment(orderId).catch(() => undefined);
  // The id stays stored, so the next launch tries again.
  if (!order) return;
  usePaymentStore.setState({ unconfirmedOrderId: null });
  const isConfirmed = await confirmAction({
    title: STATUS_PRESENTATION[order.status].headline,
    message: describeOrderStatus(order),
    confirmLabel: `See order ${order.number}`,
    cancelLabel: 'Close',
  });
  if (isConfirmed) router.navigate(`/orders/${order.id}`);
}

/** At launch, tells the buyer the result of a payment during which the app was killed. */
export function useInterruptedPayment(): void {
  const userId = useCurrentUser()?.id;
  useEffect(() => {
    const { unconfirmedOrderId } = usePaymentStore.getState();
    if (userId && unconfirmedOrderId) void reportInterruptedPayment(unconfirmedOrderId);
  }, [userId]);
}
