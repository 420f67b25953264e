import { radii, spacing } from '@rosemary/tokens';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Schemas } from '../../infrastructure/api/types';
import { Card } from '../../shared/components/card';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { formatPrice } from '../../shared/formatting/prices';
import { createStyleHook } from '../../shared/theme/theme';
import { PlaqueProof } from './plaque-proof';
import { WhitespaceNotice } from './whitespace-notice';

const THUMBNAIL_WIDTH = 108;

interface PlaqueSummaryProps {
  item: Schemas['CartItemResponse'] | Schemas['OrderItemResponse'];
  /** Shown above the engraving text. */
  warning?: ReactNode;
}

/** The card of a cart item or an order item. `children` follow its engraving text. */
export function PlaqueSummary({
  item,
  warning,
  children,
}: PropsWithChildren<PlaqueSummaryProps>): ReactNode {
  const styles = useStyles();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const isCartItem = 'product' in item;
  const memorialName = isCartItem ? item.memorial?.fullName : item.memorialName;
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
            aria-label={isEnlarged ? 'Shrink the proof' : 'Enlarge the proof'}
            onPress={() => setIsEnlarged(!isEnlarged)}
            style={{ width: isEnlarged ? '100%' : THUMBNAIL_WIDTH }}
          >
            <PlaqueProof proofSvg={item.proofSvg} />
          </Touchable>
        )}
        <View style={styles.title}>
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
          {isCartItem && (
            <Text variant="bodyStrong">{formatPrice(item.totalCents, item.product.currency)}</Text>
          )}
        </View>
      </View>
      {warning}
      <EngravingText text={item.engravingText} />
      {isCartItem && <WhitespaceNotice notices={item.notices} />}
      {children}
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
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  engraving: { gap: 6 },
  textBox: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.background },
  text: { fontSize: 15, lineHeight: 22 },
}));
