import { spacing } from '@rosemary/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { describeErrorCode } from '../../infrastructure/api/error-messages';
import { Button } from '../../shared/components/button';
import { FieldError } from '../../shared/components/field-error';
import { StackHeader } from '../../shared/components/headers';
import { MessageState } from '../../shared/components/message-state';
import { Notice } from '../../shared/components/notice';
import { PullToRefresh } from '../../shared/components/pull-to-refresh';
import { Screen, ScreenFooter, ScreenScrollView } from '../../shared/components/screen';
import { RowsSkeleton } from '../../shared/components/skeleton';
import { AccountGate } from '../accounts/account-gate';
import { PlaqueSummarySkeleton } from '../plaques/plaque-summary';
import { QueryView } from '../requests/query-view';
import { CartItemCard } from './cart-item-card';
import { useCart, type Cart } from './cart-queries';
import { PriceSummary } from './price-summary';

export default function CartScreen(): ReactNode {
  const query = useCart();
  const skeleton = (
    <>
      <PlaqueSummarySkeleton />
      <RowsSkeleton rowCount={2} />
    </>
  );
  return (
    <Screen>
      <StackHeader title="Cart" />
      <AccountGate allowsUnverified>
        {() => (
          <QueryView query={query} skeleton={skeleton}>
            {(cart) => <CartContent cart={cart} onRefresh={query.refetch} />}
          </QueryView>
        )}
      </AccountGate>
    </Screen>
  );
}

interface CartContentProps {
  cart: Cart;
  onRefresh: () => Promise<unknown>;
}

function CartContent({ cart, onRefresh }: CartContentProps): ReactNode {
  // Only an empty cart has no currency.
  if (cart.currency === null) {
    return (
      <MessageState title="Your cart is empty" message="A plaque links a place to their story.">
        <Button label="See the plaques" onPress={() => router.dismissTo('/shop')} />
      </MessageState>
    );
  }
  return (
    <>
      <ScreenScrollView
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={{ paddingBottom: spacing.xl }}
      >
        {cart.items.map((item) => (
          <CartItemCard key={item.id} item={item} />
        ))}
        <PriceSummary amounts={cart} currency={cart.currency} />
      </ScreenScrollView>
      <ScreenFooter>
        <CheckoutAction cart={cart} />
      </ScreenFooter>
    </>
  );
}

function CheckoutAction({ cart }: { cart: Cart }): ReactNode {
  if (!cart.orderingAvailable) {
    return <Notice icon="clock" message={describeErrorCode('payments_unavailable')} />;
  }
  const hasProblem = cart.items.some(({ problem }) => problem !== null);
  return (
    <>
      {hasProblem && <FieldError message="Edit or remove each plaque that can’t be made." />}
      <Button
        label="Checkout"
        isDisabled={hasProblem}
        onPress={() => router.navigate('/checkout')}
      />
    </>
  );
}
