import { spacing } from '@rosemary/tokens';
import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewInstance,
} from 'react-native';

import { describeErrorCode } from '../../infrastructure/api/error-messages';
import { Button } from '../../shared/components/button';
import { Card } from '../../shared/components/card';
import { Checkbox } from '../../shared/components/checkbox';
import { FieldError } from '../../shared/components/field-error';
import { Icon } from '../../shared/components/icon';
import { Notice } from '../../shared/components/notice';
import { ScreenFooter } from '../../shared/components/screen';
import { SectionTitle } from '../../shared/components/section-title';
import { Text } from '../../shared/components/text';
import { formatPrice } from '../../shared/formatting/prices';
import type { Cart } from '../cart/cart-queries';
import { PriceSummary } from '../cart/price-summary';
import { PlaqueSummary } from '../plaques/plaque-summary';
import { PrivateMemorialNotice } from '../plaques/private-memorial-notice';
import { AddressSection } from './address-section';
import { buildOrderRequest } from './checkout-request';
import type { AddressSelection } from './use-address-selection';
import type { Payment } from './use-payment';

// Scrolling to the confirmation leaves this part of the window for the notices above it.
const CONFIRMATION_POSITION_RATIO = 0.45;

interface CheckoutFormProps {
  cart: Cart;
  currency: string;
  /** True while the shipping of `cart` is not yet that of the selected address. */
  isRepricing: boolean;
  addressSelection: AddressSelection;
  isConfirmed: boolean;
  onConfirmedChange: (isConfirmed: boolean) => void;
  payment: Payment;
}

export function CheckoutForm({
  cart,
  currency,
  isRepricing,
  addressSelection,
  isConfirmed,
  onConfirmedChange,
  payment,
}: CheckoutFormProps): ReactNode {
  const scrollView = useRef<ScrollViewInstance>(null);
  const windowHeight = useWindowDimensions().height;
  const confirmationOffset = useRef(0);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { selectedAddress, addAddress } = addressSelection;
  const memorialById = new Map(cart.items.map((item) => [item.memorialId, item.memorial]));

  async function submitOrder(addressId: string): Promise<void> {
    setIsSubmitted(true);
    if (isConfirmed) await payment.payForCart(buildOrderRequest(cart, addressId));
    else
      scrollView.current?.scrollTo({
        y: confirmationOffset.current - windowHeight * CONFIRMATION_POSITION_RATIO,
      });
  }

  function renderFooter(): ReactNode {
    if (!cart.orderingAvailable) {
      return <Notice icon="clock" message={describeErrorCode('payments_unavailable')} />;
    }
    if (cart.items.some(({ problem }) => problem)) {
      return (
        <>
          <FieldError message="A plaque in your cart can no longer be ordered as it is." />
          <Button label="Review your cart" onPress={() => router.dismissTo('/cart')} />
        </>
      );
    }
    if (!selectedAddress) return <Button label="Add an address to continue" onPress={addAddress} />;
    if (cart.shippingCents === null && !isRepricing) {
      return <FieldError message={describeErrorCode('shipping_unavailable')} />;
    }
    return (
      <>
        <FieldError message={payment.failure?.message} />
        <Button
          {...(payment.failure?.isRetryable
            ? { label: 'Retry', icon: 'retry' }
            : { label: `Pay ${formatPrice(cart.totalCents, currency)}`, icon: 'lock' })}
          isLoading={isRepricing}
          onPress={() => submitOrder(selectedAddress.id)}
        />
      </>
    );
  }

  return (
    <>
      <ScrollView ref={scrollView} contentContainerStyle={styles.content}>
        <SectionTitle title="Deliver to" />
        <AddressSection {...addressSelection} />
        <SectionTitle title="Check the engraving" />
        {cart.items.map((item) => (
          <PlaqueSummary key={item.id} item={item} currency={currency} hasFullWidthProof />
        ))}
        {[...memorialById].map(
          ([id, memorial]) => memorial && <PrivateMemorialNotice key={id} memorial={memorial} />,
        )}
        <Notice
          tone="neutral"
          message="A cemetery may require permission before a plaque is fixed. It is worth asking them first."
        />
        <Card
          onLayout={(event) => (confirmationOffset.current = event.nativeEvent.layout.y)}
          style={styles.confirmation}
        >
          <Checkbox
            label="I have checked the spelling, dates and spacing"
            isChecked={isConfirmed}
            onChange={onConfirmedChange}
          />
          {isSubmitted && !isConfirmed && (
            <FieldError message={describeErrorCode('engraving_not_confirmed')} />
          )}
        </Card>
        <SectionTitle title="Payment" />
        <PriceSummary amounts={cart} currency={currency} />
        <View style={styles.assurance}>
          <Icon name="lock" size={20} color="textSecondary" />
          <Text variant="caption" color="textSecondary" style={styles.assuranceText}>
            You pay on a secure card page. Rosemary never sees your card number.
          </Text>
        </View>
      </ScrollView>
      <ScreenFooter>{renderFooter()}</ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xxl, gap: spacing.md },
  confirmation: { paddingVertical: spacing.md, gap: spacing.sm },
  assurance: { paddingHorizontal: spacing.md, flexDirection: 'row', gap: spacing.sm },
  assuranceText: { flex: 1 },
});
