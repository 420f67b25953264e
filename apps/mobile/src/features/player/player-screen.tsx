import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { StackHeader } from '../../shared/components/headers';
import { Screen } from '../../shared/components/screen';
import { Skeleton } from '../../shared/components/skeleton';
import { DeletedItemState } from '../media/deleted-item-state';
import { countGalleryItems } from '../media/media-item';
import { useGalleryItems } from '../media/media-queries';
import type { MemorialDetail } from '../memorials/memorial';
import { isAccessRefusal } from '../memorials/memorial-errors';
import { useMemorial } from '../memorials/memorial-queries';
import { MemorialQueryView } from '../memorials/memorial-query-view';
import { QueryView } from '../requests/query-view';
import { MediaViewer } from './media-viewer';

const PREFETCH_ITEM_COUNT = 5;
const SKELETON = <Skeleton width="100%" aspectRatio={1} marginTop="30%" />;

export default function PlayerScreen(): ReactNode {
  const { id, index } = useLocalSearchParams<{ id: string; index?: string }>();
  const { data: memorial, error } = useMemorial(id);
  if (memorial && !isAccessRefusal(error)) {
    return <GalleryPlayer memorial={memorial} initialIndex={Number(index) || 0} />;
  }
  return (
    <FallbackLayout>
      <MemorialQueryView memorialId={id} skeleton={SKELETON}>
        {() => null}
      </MemorialQueryView>
    </FallbackLayout>
  );
}

function FallbackLayout({ children }: PropsWithChildren): ReactNode {
  return (
    <Screen>
      <StackHeader leadingIcon="close" />
      {children}
    </Screen>
  );
}

interface GalleryPlayerProps {
  memorial: MemorialDetail;
  initialIndex: number;
}

function GalleryPlayer({ memorial, initialIndex }: GalleryPlayerProps): ReactNode {
  const [index, setIndex] = useState(initialIndex);
  const {
    data: items = [],
    error,
    hasNextPage,
    isFetching,
    fetchNextPage,
  } = useGalleryItems(memorial);
  const shouldFetchPage =
    hasNextPage && !isFetching && !error && index + PREFETCH_ITEM_COUNT >= items.length;
  useEffect(() => {
    if (shouldFetchPage) void fetchNextPage();
  }, [shouldFetchPage, fetchNextPage, items.length]);

  const item = items[index];
  if (item) {
    return (
      <Screen hasDarkTop>
        <MediaViewer
          title={memorial.fullName}
          items={items}
          totalCount={Math.max(countGalleryItems(memorial), items.length)}
          item={item}
          onIndexChange={setIndex}
        />
      </Screen>
    );
  }
  const query = {
    data: hasNextPage || isFetching ? undefined : items,
    error,
    refetch: fetchNextPage,
  };
  return (
    <FallbackLayout>
      <QueryView query={query} skeleton={SKELETON}>
        {() => <DeletedItemState />}
      </QueryView>
    </FallbackLayout>
  );
}
