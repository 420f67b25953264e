import { spacing } from '@rosemary/tokens';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';

import { PullToRefresh } from '../../shared/components/pull-to-refresh';
import { useContentPadding } from '../../shared/components/screen';
import type { MemorialDetail } from '../memorials/memorial';
import { refreshMemorial } from '../memorials/memorial-queries';
import { ErrorNotice } from '../requests/error-notice';
import { NextPageFooter, requestNextPage } from '../requests/next-page-footer';
import { CommentCard } from './comment-card';
import type { Comment, CommentPagesQuery } from './comment-queries';

interface CommentListProps {
  ref?: Ref<FlashListRef<Comment>>;
  memorial: MemorialDetail;
  comments: Comment[];
  pagesQuery: CommentPagesQuery | undefined;
  header?: ReactElement;
  renderButtons?: (comment: Comment) => ReactNode;
}

export function CommentList({
  ref,
  memorial,
  comments,
  pagesQuery,
  header,
  renderButtons,
}: CommentListProps): ReactNode {
  const padding = useContentPadding();
  return (
    <FlashList
      ref={ref}
      data={comments}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <CommentCard comment={item} memorial={memorial}>
          {renderButtons?.(item)}
        </CommentCard>
      )}
      // Scroll anchoring would insert a new first comment above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => pagesQuery && requestNextPage(pagesQuery)}
      onEndReachedThreshold={1}
      ListHeaderComponent={header}
      ListFooterComponent={pagesQuery && <NextPageStatus query={pagesQuery} />}
      refreshControl={<PullToRefresh onRefresh={() => refreshMemorial(memorial.id)} />}
      contentContainerStyle={{ ...padding, paddingTop: spacing.lg }}
    />
  );
}

function NextPageStatus({ query }: { query: CommentPagesQuery }): ReactNode {
  if (!query.isLoadingError) return <NextPageFooter query={query} />;
  // The list is showing the first page that came with the memorial.
  return (
    <ErrorNotice
      summary="Earlier tributes didn’t load."
      error={query.error}
      onRetry={query.refetch}
    />
  );
}
