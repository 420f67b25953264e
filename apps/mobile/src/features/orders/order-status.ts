/** The user's words for the state of an order. */
import type { Schemas } from '../../infrastructure/api/types';
import type { Tone } from '../../shared/components/tones';
import type { Order } from './order-queries';

export type OrderStatus = Order['status'];

export const STATUS_PRESENTATION: Record<
  OrderStatus,
  { label: string; headline: string; tone: Tone }
> = {
  pending_payment: {
    label: 'Awaiting payment',
    headline: 'Waiting for your payment',
    tone: 'accent',
  },
  paid: { label: 'Paid', headline: 'Your order is confirmed', tone: 'primary' },
  in_production: { label: 'In production', headline: 'Being engraved', tone: 'primary' },
  shipped: { label: 'Shipped', headline: 'On its way', tone: 'primary' },
  delivered: { label: 'Delivered', headline: 'It has arrived', tone: 'primary' },
  cancelled: { label: 'Cancelled', headline: 'This order is cancelled', tone: 'neutral' },
  payment_failed: {
    label: 'Payment failed',
    headline: 'Your payment didn’t go through',
    tone: 'danger',
  },
};

export const NOTICE_BY_REFUND_STATUS = {
  pending: {
    tone: 'accent',
    icon: 'clock',
    message: 'Your refund is on its way. It can take up to 10 working days to reach your card.',
  },
  succeeded: {
    tone: 'primary',
    icon: 'check',
    message: 'Refunded in full. Your bank can take up to 10 working days to show it.',
  },
  failed: {
    tone: 'danger',
    icon: 'error',
    message:
      'Your refund didn’t go through. You are still owed the full amount, and we will send it again.',
  },
} as const;

const MESSAGE_BY_FAILURE_REASON: Record<Schemas['PaymentFailureReason'], string> = {
  declined: 'Your card was declined.',
  abandoned: 'The payment wasn’t finished.',
  amount_mismatch: 'The payment didn’t match the order’s total.',
  memorial_unavailable: 'A memorial in this order is no longer available.',
};

const MESSAGE_BY_CANCELLATION_REASON: Record<Schemas['CancellationReason'], string> = {
  buyer: 'We cancelled it as you asked, and engraved nothing.',
  staff: 'We are sorry that we couldn’t complete it.',
  memorial_unavailable:
    'A memorial in it was removed or is no longer shared with you, so we engraved nothing.',
};

export function describePaymentFailure(order: Order): string {
  const cause = MESSAGE_BY_FAILURE_REASON[order.paymentFailureReason ?? 'abandoned'];
  const charge = order.refundStatus ? 'You get a full refund' : 'Nothing was charged';
  return `${cause} ${charge}, and we kept your cart.`;
}

/** Returns `undefined` where the headline and tracking number say it all. */
export function describeOrderStatus(order: Order): string | undefined {
  switch (order.status) {
    case 'pending_payment':
      return 'We haven’t heard the result yet. If you paid, there is no need to pay again: we’ll email you when it goes through.';
    case 'paid':
      return 'Thank you. We’ll email you when it ships. You can cancel until engraving begins.';
    case 'in_production':
      return 'We’ll email you a tracking number when it ships.';
    case 'cancelled':
      return MESSAGE_BY_CANCELLATION_REASON[order.cancellationReason ?? 'staff'];
    case 'payment_failed':
      return describePaymentFailure(order);
    default:
      return undefined;
  }
}

export function formatStatusDay(timestamp: string, month: 'short' | 'long'): string {
  const date = new Date(timestamp);
  const year = date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  return date
    .toLocaleDateString(undefined, { day: 'numeric', month, year })
    .replace(/ /g, '\u00a0');
}
