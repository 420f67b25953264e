import { spacing } from '@rosemary/tokens';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '../../shared/components/button';
import { StackHeader } from '../../shared/components/headers';
import { MessageState } from '../../shared/components/message-state';
import { Screen } from '../../shared/components/screen';
import { Skeleton } from '../../shared/components/skeleton';
import { useColors } from '../../shared/theme/theme';
import { AccountGate } from '../accounts/account-gate';
import type { Address } from '../addresses/address';
import { useAddresses } from '../addresses/address-queries';
import { AddressSkeleton } from '../addresses/address-text';
import { useCart, type Cart } from '../cart/cart-queries';
import { PlaqueSummarySkeleton } from '../plaques/plaque-summary';
import { QueryView } from '../requests/query-view';
import { CheckoutForm } from './checkout-form';
import { listExpectedItems } from './checkout-request';
import { useAddressSelection } from './use-address-selection';
import { usePayment } from './use-payment';

const SKELETON = (
  <>
    <Skeleton height={28} width={120} />
    <AddressSkeleton />
    <Skeleton height={28} width={220} marginTop={spacing.xxxl} />
    <PlaqueSummarySkeleton />
  </>
);

export default function CheckoutScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Checkout" />
      <AccountGate>{() => <CheckoutLoader />}</AccountGate>
    </Screen>
  );
}

function CheckoutLoader(): ReactNode {
  return (
    <QueryView query={useAddresses()} skeleton={SKELETON}>
      {(addresses) => <Checkout addresses={addresses} />}
    </QueryView>
  );
}

function Checkout({ addresses }: { addresses: Address[] }): ReactNode {
  const colors = useColors();
  const payment = usePayment();
  const addressSelection = useAddressSelection(addresses);
  const cartQuery = useCart(addressSelection.selectedAddress?.id);
  // Keeps the items on screen while the shipping to another address loads.
  const defaultCartQuery = useCart();
  // A confirmation holds only for the items that were displayed when it was given.
  const [confirmedItemsJson, setConfirmedItemsJson] = useState<string>();

  function renderCart(cart: Cart): ReactNode {
    if (cart.currency === null) {
      return (
        <MessageState
          icon="cart"
          title="Your cart is empty"
          message="Anything you have paid for is under Orders."
        >
          <Button label="See your orders" onPress={() => router.replace('/orders')} />
        </MessageState>
      );
    }
    const itemsJson = JSON.stringify(listExpectedItems(cart));
    return (
      <CheckoutForm
        cart={cart}
        currency={cart.currency}
        isRepricing={cartQuery.isPending}
        addressSelection={addressSelection}
        isConfirmed={confirmedItemsJson === itemsJson}
        onConfirmedChange={(isConfirmed) =>
          setConfirmedItemsJson(isConfirmed ? itemsJson : undefined)
        }
        payment={payment}
      />
    );
  }

  if (payment.isAwaitingResult) {
    return (
      <MessageState
        icon="card"
        title="Finishing your payment"
        message="We’ll show the result as soon as the payment page closes."
      >
        <ActivityIndicator aria-hidden color={colors.primary} />
      </MessageState>
    );
  }
  return (
    <QueryView query={cartQuery.isPending ? defaultCartQuery : cartQuery} skeleton={SKELETON}>
      {renderCart}
    </QueryView>
  );
}
