import { spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../shared/components/button';
import { ButtonRow } from '../../shared/components/button-row';
import { MessageState } from '../../shared/components/message-state';
import { Text } from '../../shared/components/text';
import { goBack } from '../../shared/navigation';
import type { MemorialDetail } from '../memorials/memorial';
import { refreshMemorial } from '../memorials/memorial-queries';
import { QueryView } from '../requests/query-view';
import { approveComment, rejectComment } from './comment-actions';
import { CommentList } from './comment-list';
import { useCommentPages, type Comment, type QueueStatus } from './comment-queries';
import { QueueSkeleton } from './queue-skeleton';

interface ModerationQueueProps {
  memorial: MemorialDetail;
  status: QueueStatus;
}

export function ModerationQueue({ memorial, status }: ModerationQueueProps): ReactNode {
  const query = useCommentPages(memorial.id, status);
  const header = (
    <Text color="textSecondary" style={styles.header}>
      {status === 'pending'
        ? `Tributes to ${memorial.fullName} appear only after you approve them.`
        : 'Visitors can’t see these. You can still change your mind.'}
    </Text>
  );
  return (
    <QueryView query={query} skeleton={<QueueSkeleton />}>
      {(comments) =>
        comments.length === 0 ? (
          <EmptyQueue memorial={memorial} status={status} />
        ) : (
          <CommentList
            memorial={memorial}
            comments={comments}
            pagesQuery={query}
            header={header}
            // The key stops a recycled card from inheriting a button's pending state.
            renderButtons={(comment) => <DecisionButtons key={comment.id} comment={comment} />}
          />
        )
      }
    </QueryView>
  );
}

function EmptyQueue({ memorial, status }: ModerationQueueProps): ReactNode {
  const refreshQueue = (): Promise<void> => refreshMemorial(memorial.id);
  if (status === 'rejected') {
    return (
      <MessageState
        icon="hide"
        title="Nothing rejected"
        message="Tributes you reject or remove are kept here, in case you change your mind."
        onRefresh={refreshQueue}
      />
    );
  }
  return (
    <MessageState
      title="No comments waiting"
      message="New tributes will wait for you here."
      onRefresh={refreshQueue}
    >
      <Button label="Done" variant="secondary" onPress={goBack} />
    </MessageState>
  );
}

function DecisionButtons({ comment }: { comment: Comment }): ReactNode {
  const isPending = comment.status === 'pending';
  return (
    <ButtonRow>
      {isPending && (
        <Button
          label="Reject"
          accessibilityLabel={`Reject the tribute from ${comment.authorName}`}
          icon="close"
          variant="secondary"
          onPress={() => rejectComment(comment)}
          style={styles.button}
        />
      )}
      <Button
        label="Approve"
        accessibilityLabel={`Approve the tribute from ${comment.authorName}`}
        icon="check"
        variant={isPending ? 'primary' : 'secondary'}
        onPress={() => approveComment(comment)}
        style={styles.button}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.lg },
  button: { paddingHorizontal: spacing.sm },
});
