import { sizes } from '@rosemary/tokens';
import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { useCurrentUser } from '../../infrastructure/session/session-store';
import { Button } from '../../shared/components/button';
import { StackHeader } from '../../shared/components/headers';
import { MessageState } from '../../shared/components/message-state';
import { FieldSkeleton, Skeleton } from '../../shared/components/skeleton';
import type { MemorialSummary } from '../memorials/memorial';
import { useMemorialList } from '../memorials/memorial-queries';
import { QueryView } from '../requests/query-view';
import type { DesignSource } from './design-draft';
import { useProducts } from './shop-queries';

const designerSkeleton = (
  <>
    <Skeleton width="88%" aspectRatio={1.5} alignSelf="center" marginBottom={sizes.control} />
    <FieldSkeleton height={88} />
    <FieldSkeleton />
    <FieldSkeleton />
  </>
);

/** The loading or error state of a `query` that the designer needs. */
export function DesignerFallback({
  query,
}: Pick<ComponentProps<typeof QueryView>, 'query'>): ReactNode {
  return (
    <>
      <StackHeader />
      <QueryView query={query} skeleton={designerSkeleton}>
        {() => null}
      </QueryView>
    </>
  );
}

interface DesignerLoaderProps {
  productId: string;
  /** Listed before the memorials that the user owns or was invited to. */
  defaultMemorial?: MemorialSummary;
  children: (source: Pick<DesignSource, 'product' | 'memorials'>) => ReactNode;
}

/** Loads the product and the memorials that a plaque can be designed for. */
export function DesignerLoader({
  productId,
  defaultMemorial,
  children,
}: DesignerLoaderProps): ReactNode {
  const productsQuery = useProducts();
  const memorialsQuery = useMemorialList();
  const userMemorials = useCurrentUser() ? memorialsQuery.data : [];
  if (!productsQuery.data) return <DesignerFallback query={productsQuery} />;
  if (!userMemorials) return <DesignerFallback query={memorialsQuery} />;

  const product = productsQuery.data.find(({ id }) => id === productId);
  if (!product) {
    return (
      <>
        <StackHeader />
        <MessageState title="We no longer make this plaque">
          <Button label="See the plaques" onPress={() => router.dismissTo('/shop')} />
        </MessageState>
      </>
    );
  }
  const otherMemorials = userMemorials
    .filter(({ id }) => id !== defaultMemorial?.id)
    .sort((first, second) => Number(second.role === 'owner') - Number(first.role === 'owner'));
  const memorials = defaultMemorial ? [defaultMemorial, ...otherMemorials] : otherMemorials;
  return children({ product, memorials });
}
