import { radii, spacing } from '@rosemary/tokens';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Schemas } from '../../infrastructure/api/types';
import { Card } from '../../shared/components/card';
import { Icon } from '../../shared/components/icon';
import { Skeleton } from '../../shared/components/skeleton';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { formatPrice } from '../../shared/formatting/prices';
import { createStyleHook } from '../../shared/theme/theme';
import { PlaqueProof } from './plaque-proof';
import { WhitespaceNotice } from './whitespace-notice';

const THUMBNAIL_WIDTH = 108;
const MIN_TITLE_WIDTH = 110;

interface PlaqueSummaryProps {
  item: Schemas['CartItemResponse'] | Schemas['OrderItemResponse'];
  /** Required for an order item. */
  orderId?: string;
  currency: string;
  hasFullWidthProof?: boolean;
  /** Shown above the engraving text. */
  warning?: ReactNode;
}

/** The card of a cart item or an order item. `children` follow its engraving text. */
export function PlaqueSummary({
  item,
  orderId,
  currency,
  hasFullWidthProof = false,
  warning,
  children,
}: PropsWithChildren<PlaqueSummaryProps>): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isCartItem = 'product' in item;
  const memorialName = isCartItem ? item.memorial?.fullName : item.memorialName;
  const proofRoute = isCartItem
    ? `/cart/${item.id}/proof`
    : `/orders/${orderId}/proof?itemId=${item.id}`;
  const options = [
    item.fontName,
    item.artworkName ?? 'No artwork',
    `Quantity\u00a0${item.quantity}`,
  ];
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {item.proofSvg !== null && (
          <Touchable
            aria-label="Enlarge the proof"
            onPress={() => router.navigate(proofRoute)}
            style={{ width: hasFullWidthProof ? '100%' : THUMBNAIL_WIDTH }}
          >
            <PlaqueProof proofSvg={item.proofSvg} />
            <View style={styles.zoomBadge}>
              <Icon name="zoomIn" size={18} color="primary" />
            </View>
          </Touchable>
        )}
        <View style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <Text role="heading" variant="heading">
            {isCartItem ? item.product.name : item.productName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {options.join(' · ')}
          </Text>
          {memorialName ? (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              For {memorialName}
            </Text>
          ) : null}
          <Text variant="bodyStrong">{formatPrice(item.totalCents, currency)}</Text>
        </View>
      </View>
      {warning}
      <EngravingText text={item.engravingText} />
      {isCartItem && !item.problem && <WhitespaceNotice notices={item.notices} />}
      {children}
    </Card>
  );
}

export function PlaqueSummarySkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Skeleton width={THUMBNAIL_WIDTH} aspectRatio={1.5} borderRadius={radii.small} />
        <View style={styles.title}>
          <Skeleton width="80%" height={20} marginBottom={spacing.sm} />
          <Skeleton width="55%" height={16} />
        </View>
      </View>
      <Skeleton width="60%" height={16} />
      <Skeleton height={90} />
    </Card>
  );
}

function EngravingText({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.engraving}>
      <Text variant="caption" color="textSecondary">
        {text === '' ? 'No words are engraved on this plaque' : 'Engraved exactly as written'}
      </Text>
      {text !== '' && (
        <View style={styles.textBox}>
          <Text selectable testID="engraving-text" variant="numeric" style={styles.text}>
            {text}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  zoomBadge: {
    position: 'absolute',
    end: -spacing.sm,
    bottom: -spacing.sm,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  engraving: { gap: 6 },
  textBox: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.background },
  text: { fontSize: 15, lineHeight: 22 },
}));
