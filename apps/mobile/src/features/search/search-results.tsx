import { spacing } from '@rosemary/tokens';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { hasErrorCode } from '../../infrastructure/api/api-error';
import { describeError } from '../../infrastructure/api/error-messages';
import { Button } from '../../shared/components/button';
import { ListCardSegment } from '../../shared/components/list-card-segment';
import { PullToRefresh } from '../../shared/components/pull-to-refresh';
import { useContentPadding } from '../../shared/components/screen';
import { RowsSkeleton, Skeleton } from '../../shared/components/skeleton';
import { Text } from '../../shared/components/text';
import { formatCount } from '../../shared/formatting/text';
import { useAnnouncement } from '../../shared/hooks/use-announcement';
import { useColors } from '../../shared/theme/theme';
import type { MemorialSummary } from '../memorials/memorial';
import { MemorialRow } from '../memorials/memorial-row';
import { NextPageFooter, requestNextPage } from '../requests/next-page-footer';
import { QueryView } from '../requests/query-view';
import { SearchMessage } from './search-message';
import { useMemorialSearch, type SearchCriteria } from './search-queries';

interface SearchResultsProps {
  criteria: SearchCriteria;
  onClearYears: () => void;
}

export function SearchResults({ criteria, onClearYears }: SearchResultsProps): ReactNode {
  const { name, birthYear, deathYear } = criteria;
  const query = useMemorialSearch(criteria, useIsFocused());
  const padding = useContentPadding();
  const list = useRef<FlashListRef<MemorialSummary>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [name, birthYear, deathYear]);

  if (query.isLoadingError) {
    const isOffline = hasErrorCode(query.error, 'network_error');
    return (
      <SearchMessage
        title={isOffline ? 'No connection' : 'This didn’t load'}
        message={describeError(query.error)}
      >
        <Button label="Retry" icon="retry" onPress={query.refetch} />
      </SearchMessage>
    );
  }
  return (
    <QueryView query={query} skeleton={<ResultsSkeleton />}>
      {(memorials) =>
        memorials.length === 0 ? (
          <NoResults onClearYears={(birthYear ?? deathYear) ? onClearYears : undefined} />
        ) : (
          <FlashList
            ref={list}
            data={memorials}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
              <ListCardSegment index={index} rowCount={memorials.length}>
                <MemorialRow memorial={item} />
              </ListCardSegment>
            )}
            ListHeaderComponent={
              <ResultCount
                count={memorials.length}
                hasMore={query.hasNextPage}
                isOutdated={query.isPlaceholderData}
              />
            }
            ListFooterComponent={<NextPageFooter query={query} />}
            onEndReached={() => requestNextPage(query)}
            refreshControl={<PullToRefresh onRefresh={query.refetch} />}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={padding}
          />
        )
      }
    </QueryView>
  );
}

function ResultsSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={20} width={120} />
      <RowsSkeleton rowCount={3} hasPortraits />
    </>
  );
}

function NoResults({ onClearYears }: { onClearYears: (() => void) | undefined }): ReactNode {
  const advice = onClearYears ? '' : 'Try part of the name, or another name they were known by. ';
  return (
    <SearchMessage title="No memorials match" message={`${advice}Private memorials aren’t listed.`}>
      {onClearYears && (
        <Button label="Search all years" variant="secondary" onPress={onClearYears} />
      )}
    </SearchMessage>
  );
}

interface ResultCountProps {
  count: number;
  hasMore: boolean;
  isOutdated: boolean;
}

function ResultCount({ count, hasMore, isOutdated }: ResultCountProps): ReactNode {
  const colors = useColors();
  const label = `${hasMore ? 'More than ' : ''}${formatCount(count, 'memorial')}`;
  useAnnouncement(isOutdated ? undefined : label);
  return (
    <View style={styles.count}>
      <Text variant="overline" color="textSecondary" style={styles.countLabel}>
        {isOutdated ? 'Searching' : label}
      </Text>
      {isOutdated && <ActivityIndicator aria-hidden color={colors.primary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  count: { minHeight: 20, marginBottom: spacing.md, flexDirection: 'row', alignItems: 'center' },
  countLabel: { flex: 1 },
});
