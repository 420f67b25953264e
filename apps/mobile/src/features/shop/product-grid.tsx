import { radii, spacing } from '@rosemary/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '../../shared/components/button';
import { MessageState } from '../../shared/components/message-state';
import { PullToRefresh } from '../../shared/components/pull-to-refresh';
import { ScreenScrollView } from '../../shared/components/screen';
import { Skeleton } from '../../shared/components/skeleton';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { createStyleHook } from '../../shared/theme/theme';
import { usePlaqueFonts } from '../plaques/plaque-fonts';
import { PlaquePreview } from '../plaques/plaque-preview';
import { QueryView } from '../requests/query-view';
import { formatProductPrice, formatProductSize, type Product } from './product';
import { useProducts } from './shop-queries';

const MIN_CARD_WIDTH = 130;
// A narrower plaque is drawn smaller in proportion.
const FULL_PREVIEW_WIDTH_MM = 140;
const SKELETON_CARD_COUNT = 4;

/** Returns the width of one of two columns, or the full width when large text needs it. */
function useCardWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = width - 2 * spacing.screen;
  const columnWidth = Math.floor((contentWidth - spacing.md) / 2);
  return columnWidth >= MIN_CARD_WIDTH * fontScale ? columnWidth : contentWidth;
}

/** The catalogue. A product opens with `memorialId` chosen, if it is given. */
export function ProductGrid({ memorialId }: { memorialId?: string }): ReactNode {
  const styles = useStyles();
  const query = useProducts();
  const cardWidth = useCardWidth();
  // Loads the fonts while the catalogue is requested.
  usePlaqueFonts();

  const skeleton = (
    <View style={styles.grid}>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <View key={index} style={[styles.card, { width: cardWidth }]}>
          <View style={styles.picture} />
          <View style={[styles.details, { gap: spacing.md }]}>
            <Skeleton width="85%" height={20} />
            <Skeleton width="65%" height={14} />
            <Skeleton width="40%" height={16} />
          </View>
        </View>
      ))}
    </View>
  );
  return (
    <QueryView query={query} skeleton={skeleton}>
      {(products) =>
        products.length === 0 ? (
          <MessageState title="No plaques just now" message="Please look again soon.">
            <Button label="Look again" variant="secondary" onPress={query.refetch} />
          </MessageState>
        ) : (
          <ScreenScrollView refreshControl={<PullToRefresh onRefresh={query.refetch} />}>
            <View style={styles.grid}>
              {products.map((product) => (
                <ProductCard
                  key={product.id}
                  product={product}
                  memorialId={memorialId}
                  width={cardWidth}
                />
              ))}
            </View>
          </ScreenScrollView>
        )
      }
    </QueryView>
  );
}

interface ProductCardProps {
  product: Product;
  memorialId: string | undefined;
  width: number;
}

function ProductCard({ product, memorialId, width }: ProductCardProps): ReactNode {
  const styles = useStyles();
  const size = formatProductSize(product);
  const price = formatProductPrice(product);
  const scale = Math.min(1, product.widthMm / FULL_PREVIEW_WIDTH_MM);
  const params = memorialId ? { memorialId } : {};
  return (
    <Touchable
      aria-label={`${product.name}, ${size}, ${price}`}
      onPress={() => router.navigate({ pathname: `/products/${product.id}`, params })}
      style={[styles.card, { width }]}
    >
      <View aria-hidden style={styles.picture}>
        <View style={{ width: `${scale * 100}%` }}>
          <PlaquePreview layout={product.sampleLayout} label={product.name} />
        </View>
      </View>
      <View style={styles.details}>
        <Text variant="heading">{product.name}</Text>
        <Text variant="numeric" color="textSecondary">
          {size}
        </Text>
        <Text variant="bodyStrong" style={styles.price}>
          {price}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  picture: {
    paddingHorizontal: 14,
    aspectRatio: 1.1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  details: { flexGrow: 1, padding: 14, gap: 2 },
  price: { marginTop: 'auto', paddingTop: 6 },
}));
