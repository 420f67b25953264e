import { spacing, textStyles } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../shared/components/card';
import { Text } from '../../shared/components/text';
import { TimelineRow } from '../../shared/components/timeline-row';
import type { Order } from './order-queries';
import { formatStatusDay, STATUS_PRESENTATION, type OrderStatus } from './order-status';

const FULFILMENT_SEQUENCE: OrderStatus[] = [
  'pending_payment',
  'paid',
  'in_production',
  'shipped',
  'delivered',
];

/** Returns the past steps, then those still to come, which have no `at`. */
function listSteps(order: Order): { status: OrderStatus; at?: string }[] {
  const wasPaid = order.statusHistory.some(({ status }) => status === 'paid');
  const pastSteps = order.statusHistory.filter(
    ({ status }) => !wasPaid || status !== 'pending_payment',
  );
  const currentIndex = FULFILMENT_SEQUENCE.indexOf(order.status);
  const upcomingStatuses = currentIndex === -1 ? [] : FULFILMENT_SEQUENCE.slice(currentIndex + 1);
  return [...pastSteps, ...upcomingStatuses.map((status) => ({ status }))];
}

export function OrderTimeline({ order }: { order: Order }): ReactNode {
  return (
    <Card style={styles.card}>
      {listSteps(order).map(({ status, at }, index, steps) => {
        const { label } = STATUS_PRESENTATION[status];
        return (
          <TimelineRow
            key={status}
            isFirst={index === 0}
            isLast={index === steps.length - 1}
            isUpcoming={!at}
            firstLineHeight={textStyles.body.lineHeight}
          >
            <View
              accessible
              aria-label={`${label}, ${at ? formatStatusDay(at, 'long') : 'not yet'}`}
              style={styles.step}
            >
              <Text color={at ? 'text' : 'textSecondary'}>{label}</Text>
              {at !== undefined && (
                <Text variant="numeric" color="textSecondary">
                  {formatStatusDay(at, 'short')}
                </Text>
              )}
            </View>
          </TimelineRow>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xl },
  step: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
