import { spacing } from '@rosemary/tokens';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useColors } from '../../shared/theme/theme';
import { ErrorNotice } from './error-notice';

/** For `onEndReached`. After a failure, only the Retry of `NextPageFooter` requests the page. */
export function requestNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError)
    void query.fetchNextPage();
}

export function NextPageFooter({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  const colors = useColors();
  if (!query.isFetchingNextPage && !query.isFetchNextPageError) return null;
  return (
    <View style={{ paddingTop: spacing.lg }}>
      {query.isFetchingNextPage ? (
        <ActivityIndicator aria-label="Loading more" color={colors.primary} />
      ) : (
        <ErrorNotice error={query.error} onRetry={query.fetchNextPage} />
      )}
    </View>
  );
}
