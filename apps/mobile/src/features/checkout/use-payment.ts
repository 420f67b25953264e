import { router, useNavigation } from 'expo-router';
import { useRef, useState } from 'react';

import { ApiError } from '../../infrastructure/api/api-error';
import { describeError } from '../../infrastructure/api/error-messages';
import type { Schemas } from '../../infrastructure/api/types';
import { useIdempotencyKey } from '../../infrastructure/api/use-idempotency-key';
import { reportUnexpectedError } from '../../infrastructure/crash-reports';
import { showToast } from '../../shared/feedback/feedback';
import { playSuccessHaptic } from '../../shared/haptics';
import { refreshAddresses } from '../addresses/address-queries';
import { createOrder, type Order } from '../orders/order-queries';
import { describePaymentFailure } from '../orders/order-status';
import { collectPayment } from './payment-page';

export interface Payment {
  payForCart: (request: Schemas['OrderCreate']) => Promise<void>;
  /** True from the opening of the payment page until its result is shown. */
  isAwaitingResult: boolean;
  failure: { message: string; isRetryable: boolean } | undefined;
}

function openOrder(order: Order): void {
  if (order.status === 'paid') playSuccessHaptic();
  // Back must not lead to the checkout and cart of an order that is already placed.
  if (router.canDismiss()) router.dismissAll();
  router.push(`/orders/${order.id}`);
}

export function usePayment(): Payment {
  const navigation = useNavigation();
  const getIdempotencyHeaders = useIdempotencyKey();
  const failedOrderId = useRef<string>(null);
  const [isAwaitingResult, setIsAwaitingResult] = useState(false);
  const [failure, setFailure] = useState<Payment['failure']>();

  function showFailure(message: string, isRetryable: boolean): void {
    setFailure({ message, isRetryable });
    setIsAwaitingResult(false);
    // The buyer can leave the screen while a slow request is running.
    if (!navigation.isFocused()) showToast(message);
  }

  async function payForCart(request: Schemas['OrderCreate']): Promise<void> {
    setFailure(undefined);
    try {
      // The key of a failed order would return that order again.
      const headers = getIdempotencyHeaders([request, failedOrderId.current]);
      let order = await createOrder(request, headers);
      if (!navigation.isFocused()) return;
      if (order.status === 'pending_payment' && order.paymentUrl) {
        setIsAwaitingResult(true);
        order = await collectPayment(order, order.paymentUrl);
      }
      if (order.status === 'payment_failed') {
        failedOrderId.current = order.id;
        showFailure(describePaymentFailure(order), false);
      } else {
        openOrder(order);
      }
    } catch (error) {
      reportUnexpectedError(error);
      const isRetryable = !(error instanceof ApiError) || error.isRetryable;
      // A refusal means that the displayed cart or address is out of date.
      if (!isRetryable) await refreshAddresses();
      showFailure(describeError(error), isRetryable);
    }
  }

  return { payForCart, isAwaitingResult, failure };
}
