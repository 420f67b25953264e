import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';

import { useCurrentUser } from '../../infrastructure/session/session-store';
import { Button } from '../../shared/components/button';
import { MessageState } from '../../shared/components/message-state';
import { ScreenFooter } from '../../shared/components/screen';
import type { MemorialDetail } from '../memorials/memorial';
import { refreshMemorial } from '../memorials/memorial-queries';
import { CommentList } from './comment-list';
import { useVisibleComments, type Comment } from './comment-queries';

export function CommentsTab({ memorial }: { memorial: MemorialDetail }): ReactNode {
  const { comments, pagesQuery } = useVisibleComments(memorial);
  const user = useCurrentUser();
  const listRef = useRef<FlashListRef<Comment>>(null);
  const [firstComment] = comments;
  const ownFirstCommentId = firstComment?.authorId === user?.id ? firstComment?.id : undefined;
  // Brings the comment that the user has just written into view.
  useEffect(() => {
    if (ownFirstCommentId) listRef.current?.scrollToTop();
  }, [ownFirstCommentId]);

  return (
    <>
      {firstComment ? (
        <CommentList
          ref={listRef}
          memorial={memorial}
          comments={comments}
          pagesQuery={pagesQuery}
        />
      ) : (
        <MessageState
          title="No tributes yet"
          message="A few words or a small memory can mean a great deal."
          onRefresh={() => refreshMemorial(memorial.id)}
        />
      )}
      <ScreenFooter>
        <Button
          label="Leave a tribute"
          icon="write"
          onPress={() => router.navigate(`/memorials/${memorial.id}/comments/new`)}
        />
      </ScreenFooter>
    </>
  );
}
