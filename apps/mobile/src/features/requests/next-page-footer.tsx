import { spacing } from '@rosemary/tokens';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { describeError } from '../../infrastructure/api/error-messages';
import { Notice } from '../../shared/components/notice';
import { useColors } from '../../shared/theme/theme';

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
        <Notice
          tone="danger"
          icon="error"
          message={describeError(query.error)}
          action={{ label: 'Retry', onPress: () => query.fetchNextPage() }}
        />
      )}
    </View>
  );
}
