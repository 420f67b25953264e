import { sizes, spacing } from '@rosemary/tokens';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../shared/components/button';
import { HeroCard } from '../../shared/components/hero-card';
import { Icon } from '../../shared/components/icon';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { showToast } from '../../shared/feedback/feedback';
import { runAction } from '../requests/run-action';
import { confirmPayment, type Order } from './order-queries';
import { describeOrderStatus, formatStatusDay, STATUS_PRESENTATION } from './order-status';

async function checkPayment(orderId: string): Promise<void> {
  const { status } = await confirmPayment(orderId);
  if (status === 'pending_payment') showToast('Still waiting for your bank');
}

async function copyTrackingNumber(trackingNumber: string): Promise<void> {
  await setStringAsync(trackingNumber);
  showToast('Tracking number copied');
}

export function OrderHero({ order }: { order: Order }): ReactNode {
  const { status, trackingNumber } = order;
  const { label, headline } = STATUS_PRESENTATION[status];
  const changedAt = order.statusHistory.at(-1)?.at ?? order.createdAt;
  const description = describeOrderStatus(order);
  return (
    <HeroCard hasWatermark={trackingNumber === null}>
      <View style={styles.text}>
        <Text variant="overline" color="heroAccent">
          {status === 'pending_payment' ? 'Ordered' : label} {formatStatusDay(changedAt, 'long')}
        </Text>
        <Text role="heading" variant="display" color="onHero" style={styles.headline}>
          {headline}
        </Text>
        {description !== undefined && <Text color="onHero">{description}</Text>}
        {trackingNumber !== null && (
          <Touchable
            aria-label={`Copy tracking number ${trackingNumber}`}
            onPress={() => void runAction(() => copyTrackingNumber(trackingNumber))}
            style={styles.tracking}
          >
            <Text variant="numeric" color="onHero" style={styles.trackingNumber}>
              Tracking {trackingNumber}
            </Text>
            <Icon name="copy" color="onHero" />
          </Touchable>
        )}
      </View>
      {status === 'pending_payment' && (
        <Button
          variant="hero"
          label="Check again"
          onPress={() => runAction(() => checkPayment(order.id))}
        />
      )}
      {status === 'payment_failed' && (
        <Button variant="hero" label="Go to your cart" onPress={() => router.navigate('/cart')} />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  text: { gap: 6 },
  headline: { fontSize: 28, lineHeight: 32 },
  tracking: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  trackingNumber: { flex: 1 },
});
