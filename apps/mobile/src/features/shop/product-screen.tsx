import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '../../shared/components/screen';
import type { MemorialSummary } from '../memorials/memorial';
import { useMemorial } from '../memorials/memorial-queries';
import { addToCart } from './add-to-cart';
import { DesignerFallback, DesignerLoader } from './designer-loader';
import { PlaqueDesigner } from './plaque-designer';

export default function ProductScreen(): ReactNode {
  const { id, memorialId } = useLocalSearchParams<{ id: string; memorialId?: string }>();
  return (
    <Screen>
      {memorialId ? (
        <NewPlaqueForMemorial productId={id} memorialId={memorialId} />
      ) : (
        <NewPlaque productId={id} />
      )}
    </Screen>
  );
}

function NewPlaqueForMemorial(props: { productId: string; memorialId: string }): ReactNode {
  const query = useMemorial(props.memorialId);
  if (!query.data) return <DesignerFallback query={query} />;
  return <NewPlaque productId={props.productId} memorial={query.data} />;
}

interface NewPlaqueProps {
  productId: string;
  memorial?: MemorialSummary;
}

function NewPlaque({ productId, memorial }: NewPlaqueProps): ReactNode {
  return (
    <DesignerLoader productId={productId} defaultMemorial={memorial}>
      {(source) => (
        <PlaqueDesigner
          {...source}
          draftKey={`plaque:${memorial?.id ?? 'shop'}`}
          submitLabel="Add to cart"
          saveDesign={(values, createOnce) => addToCart(source.product, values, createOnce)}
          onSaved={() => router.replace('/cart')}
        />
      )}
    </DesignerLoader>
  );
}
