import { spacing } from '@rosemary/tokens';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '../../infrastructure/api/api-error';
import { Button } from '../../shared/components/button';
import { ListCard } from '../../shared/components/card';
import { StackHeader } from '../../shared/components/headers';
import { Icon } from '../../shared/components/icon';
import { MessageState } from '../../shared/components/message-state';
import { Notice } from '../../shared/components/notice';
import { PullToRefresh } from '../../shared/components/pull-to-refresh';
import { Screen, ScreenScrollView } from '../../shared/components/screen';
import { HeroSkeleton, RowsSkeleton } from '../../shared/components/skeleton';
import { Text } from '../../shared/components/text';
import { confirmAction } from '../../shared/feedback/feedback';
import { formatPrice } from '../../shared/formatting/prices';
import { useAnnouncement } from '../../shared/hooks/use-announcement';
import { AccountGate } from '../accounts/account-gate';
import { AddressText } from '../addresses/address-text';
import { PriceSummary } from '../cart/price-summary';
import { PlaqueSummary, PlaqueSummarySkeleton } from '../plaques/plaque-summary';
import { QueryView } from '../requests/query-view';
import { runAction } from '../requests/run-action';
import { OrderHero } from './order-hero';
import { cancelOrder, useOrder, type Order } from './order-queries';
import { NOTICE_BY_REFUND_STATUS, STATUS_PRESENTATION } from './order-status';
import { OrderTimeline } from './order-timeline';

async function confirmCancellation(order: Order): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Cancel this order?',
    message: `Nothing will be engraved, and we’ll refund the full ${formatPrice(order.totalCents, order.currency)} to your card. This can’t be undone.`,
    confirmLabel: 'Cancel and refund',
    cancelLabel: 'Keep the order',
    isDestructive: true,
  });
  if (isConfirmed) await cancelOrder(order.id);
}

export default function OrderScreen(): ReactNode {
  const query = useOrder(useLocalSearchParams<{ id: string }>().id);
  const skeleton = (
    <>
      <HeroSkeleton />
      <RowsSkeleton rowCount={2} />
      <PlaqueSummarySkeleton />
    </>
  );
  return (
    <Screen>
      <StackHeader title={query.data ? `Order ${query.data.number}` : 'Order'} />
      <AccountGate allowsUnverified>
        {() =>
          hasErrorCode(query.error, 'order_not_found', 'validation_failed') ? (
            <MessageState
              icon="shipping"
              title="We can’t find this order"
              message="It may have been placed with another account."
            >
              <Button label="See your orders" onPress={() => router.replace('/orders')} />
            </MessageState>
          ) : (
            <QueryView query={query} skeleton={skeleton}>
              {(order) => <OrderDetails order={order} onRefresh={query.refetch} />}
            </QueryView>
          )
        }
      </AccountGate>
    </Screen>
  );
}

function OrderDetails({
  order,
  onRefresh,
}: {
  order: Order;
  onRefresh: () => Promise<unknown>;
}): ReactNode {
  const { headline } = STATUS_PRESENTATION[order.status];
  const refundNotice = order.refundStatus && NOTICE_BY_REFUND_STATUS[order.refundStatus];
  useAnnouncement(refundNotice ? `${headline}. ${refundNotice.message}` : headline);
  return (
    // The key scrolls back to the hero when the status changes.
    <ScreenScrollView key={order.status} refreshControl={<PullToRefresh onRefresh={onRefresh} />}>
      <OrderHero order={order} />
      {refundNotice && <Notice {...refundNotice} />}
      <OrderTimeline order={order} />
      {order.items.map((item) => (
        <PlaqueSummary key={item.id} item={item} orderId={order.id} currency={order.currency} />
      ))}
      <ListCard>
        <View style={styles.row}>
          <Icon name="shipping" color="textSecondary" />
          <AddressText address={order.addressSnapshot} />
        </View>
        {order.cardLastDigits !== null && (
          <View style={styles.row}>
            <Icon name="card" color="textSecondary" />
            <Text style={styles.card}>Card ending {order.cardLastDigits}</Text>
          </View>
        )}
      </ListCard>
      <PriceSummary amounts={order} currency={order.currency} />
      {order.canCancel && (
        <Button
          label="Cancel order"
          variant="danger"
          onPress={() => runAction(() => confirmCancellation(order))}
        />
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14, flexDirection: 'row', gap: spacing.md },
  card: { flex: 1 },
});
