import { sizes, spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../shared/components/button';
import { ListCard } from '../../shared/components/card';
import { Avatar } from '../../shared/components/initial';
import { MessageState } from '../../shared/components/message-state';
import { PullToRefresh } from '../../shared/components/pull-to-refresh';
import { ScreenScrollView } from '../../shared/components/screen';
import { RowsSkeleton } from '../../shared/components/skeleton';
import { Text } from '../../shared/components/text';
import { formatTimestampDate } from '../../shared/formatting/timestamps';
import { QueryView } from '../requests/query-view';
import { unblockAuthor } from './comment-actions';
import { useBlockedAuthors, type BlockedAuthor } from './comment-queries';

export function BlockedAuthors({ memorialId }: { memorialId: string }): ReactNode {
  const query = useBlockedAuthors(memorialId);
  return (
    <QueryView query={query} skeleton={<RowsSkeleton rowCount={2} />}>
      {(authors) =>
        authors.length === 0 ? (
          <MessageState
            icon="people"
            title="Nobody is blocked"
            message="If someone is unkind, you can block them from the menu on their tribute."
            onRefresh={query.refetch}
          />
        ) : (
          <ScreenScrollView
            refreshControl={<PullToRefresh onRefresh={query.refetch} />}
            contentContainerStyle={styles.content}
          >
            <Text color="textSecondary">These people can’t write on this memorial.</Text>
            <ListCard>
              {authors.map((author) => (
                <BlockedAuthorRow key={author.authorId} author={author} />
              ))}
            </ListCard>
          </ScreenScrollView>
        )
      }
    </QueryView>
  );
}

function BlockedAuthorRow({ author }: { author: BlockedAuthor }): ReactNode {
  return (
    <View style={styles.row}>
      <Avatar name={author.authorName} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{author.authorName}</Text>
        <Text variant="caption" color="textSecondary">
          {formatTimestampDate(author.createdAt)}
        </Text>
      </View>
      <Button
        label="Unblock"
        accessibilityLabel={`Unblock ${author.authorName}`}
        variant="secondary"
        onPress={() => unblockAuthor(author)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg, gap: spacing.lg },
  row: {
    paddingVertical: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flexGrow: 100, flexBasis: 130 },
  button: { flexGrow: 1, minHeight: sizes.touchTarget },
});
