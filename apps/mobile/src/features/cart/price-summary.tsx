import { spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../shared/components/card';
import { Text } from '../../shared/components/text';
import { formatPrice } from '../../shared/formatting/prices';
import { createStyleHook } from '../../shared/theme/theme';
import type { Cart } from './cart-queries';

interface PriceSummaryProps {
  amounts: Pick<Cart, 'subtotalCents' | 'shippingCents' | 'totalCents'>;
  currency: string;
}

/** The subtotal, shipping and total of a cart or an order. */
export function PriceSummary({ amounts, currency }: PriceSummaryProps): ReactNode {
  const styles = useStyles();
  const { subtotalCents, shippingCents, totalCents } = amounts;
  return (
    <Card style={styles.card}>
      <View accessible style={styles.row}>
        <Text color="textSecondary">Subtotal</Text>
        <Text>{formatPrice(subtotalCents, currency)}</Text>
      </View>
      <View accessible style={styles.row}>
        <Text color="textSecondary">Shipping</Text>
        <Text>
          {shippingCents === null ? 'Added at checkout' : formatPrice(shippingCents, currency)}
        </Text>
      </View>
      <View accessible style={[styles.row, styles.totalRow]}>
        <View>
          <Text variant="bodyStrong">Total</Text>
          <Text variant="caption" color="textSecondary">
            {shippingCents === null ? 'Before shipping' : 'Including tax'}
          </Text>
        </View>
        <Text variant="title">{formatPrice(totalCents, currency)}</Text>
      </View>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  totalRow: {
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
