import { spacing } from '@rosemary/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../infrastructure/session/session-store';
import { Badge } from '../../shared/components/badge';
import { Card } from '../../shared/components/card';
import { IconButton } from '../../shared/components/icon-button';
import { Avatar } from '../../shared/components/initial';
import { Text } from '../../shared/components/text';
import type { MemorialDetail } from '../memorials/memorial';
import { formatCommentAge } from './comment-age';
import { showCommentMenu } from './comment-menu';
import type { Comment } from './comment-queries';
import { RatingStars } from './rating';

/** One comment with its menu. `children` go below the text. */
export function CommentCard({
  comment,
  memorial,
  children,
}: PropsWithChildren<{ comment: Comment; memorial: MemorialDetail }>): ReactNode {
  const isOwn = useCurrentUser()?.id === comment.authorId;
  const authorName = isOwn ? 'You' : comment.authorName;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Avatar name={comment.authorName} />
        <View style={styles.summary}>
          <View style={styles.author}>
            <Text variant="bodyStrong">{authorName}</Text>
            <Text variant="caption" color="textSecondary">
              {formatCommentAge(comment.createdAt)}
            </Text>
          </View>
          {isOwn && comment.status === 'pending' ? (
            <Badge label="Awaiting approval" icon="clock" tone="accent" />
          ) : (
            comment.rating !== null && <RatingStars rating={comment.rating} />
          )}
        </View>
        <IconButton
          variant="plain"
          icon="more"
          label={isOwn ? 'Options for your tribute' : `Options for the tribute from ${authorName}`}
          onPress={() => showCommentMenu(comment, memorial, isOwn)}
          style={styles.menuButton}
        />
      </View>
      <Text variant="reading">{comment.text}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  author: { maxWidth: '100%' },
  menuButton: { marginHorizontal: -10 },
});
