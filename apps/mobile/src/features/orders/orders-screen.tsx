import { spacing } from '@rosemary/tokens';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../shared/components/badge';
import { Button } from '../../shared/components/button';
import { Card } from '../../shared/components/card';
import { StackHeader } from '../../shared/components/headers';
import { Icon } from '../../shared/components/icon';
import { MessageState } from '../../shared/components/message-state';
import { PullToRefresh } from '../../shared/components/pull-to-refresh';
import { Screen, useContentPadding } from '../../shared/components/screen';
import { Skeleton } from '../../shared/components/skeleton';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { formatPrice } from '../../shared/formatting/prices';
import { formatCount } from '../../shared/formatting/text';
import { AccountGate } from '../accounts/account-gate';
import { NextPageFooter, requestNextPage } from '../requests/next-page-footer';
import { QueryView } from '../requests/query-view';
import { useOrders, type OrderSummary } from './order-queries';
import { formatStatusDay, STATUS_PRESENTATION } from './order-status';

function joinDistinctNames(names: string[]): string {
  return [...new Set(names)].join(', ');
}

export default function OrdersScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Orders" />
      <AccountGate allowsUnverified>{() => <OrderList />}</AccountGate>
    </Screen>
  );
}

function OrderList(): ReactNode {
  const query = useOrders();
  const padding = useContentPadding();
  const skeleton = (
    <>
      <OrderCardSkeleton />
      <OrderCardSkeleton />
    </>
  );
  return (
    <QueryView query={query} skeleton={skeleton}>
      {(orders) =>
        orders.length === 0 ? (
          <MessageState
            icon="shipping"
            title="No orders yet"
            message="When you order a plaque, you can follow it here."
          >
            <Button label="See the plaques" onPress={() => router.dismissTo('/shop')} />
          </MessageState>
        ) : (
          <FlashList
            data={orders}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <OrderCard order={item} />}
            ListFooterComponent={<NextPageFooter query={query} />}
            onEndReached={() => requestNextPage(query)}
            refreshControl={<PullToRefresh onRefresh={query.refetch} />}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={padding}
          />
        )
      }
    </QueryView>
  );
}

function OrderCard({ order }: { order: OrderSummary }): ReactNode {
  const { label, tone } = STATUS_PRESENTATION[order.status];
  const plaqueCount = order.items.reduce((sum, { quantity }) => sum + quantity, 0);
  return (
    <Touchable onPress={() => router.navigate(`/orders/${order.id}`)} style={styles.item}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <Text variant="overline" color="primary">
            Order {order.number}
          </Text>
          <Text variant="numeric" color="textSecondary">
            {formatStatusDay(order.createdAt, 'short')}
          </Text>
        </View>
        <View style={styles.row}>
          <View style={styles.description}>
            <Text variant="heading" numberOfLines={2}>
              {joinDistinctNames(order.items.map(({ productName }) => productName))}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {formatCount(plaqueCount, 'plaque')} for{' '}
              {joinDistinctNames(order.items.map(({ memorialName }) => memorialName))}
            </Text>
          </View>
          <Icon name="forward" size={20} color="textSecondary" />
        </View>
        <View style={styles.row}>
          <Badge label={label} tone={tone} />
          <Text variant="bodyStrong">{formatPrice(order.totalCents, order.currency)}</Text>
        </View>
      </Card>
    </Touchable>
  );
}

function OrderCardSkeleton(): ReactNode {
  return (
    <Card style={styles.card}>
      <Skeleton width={110} height={16} />
      <Skeleton width="55%" height={20} />
      <Skeleton width="70%" height={16} />
      <View style={styles.row}>
        <Skeleton width={80} height={24} />
        <Skeleton width={70} height={20} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: spacing.md },
  card: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  description: { flex: 1 },
});
