import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { callApi } from '../../infrastructure/api/client';
import type { Schemas } from '../../infrastructure/api/types';
import { useCurrentUser } from '../../infrastructure/session/session-store';
import { canEditMemorial, type MemorialDetail } from '../memorials/memorial';
import { useMemorialList } from '../memorials/memorial-queries';

export type Comment = Schemas['CommentResponse'];
export type BlockedAuthor = Schemas['BlockedAuthorResponse'];
export type QueueStatus = Exclude<Comment['status'], 'approved'>;
/** `data` holds the comments of every loaded page. */
export type CommentPagesQuery = UseInfiniteQueryResult<Comment[]>;

function fetchCommentPage(
  memorialId: string,
  status: Comment['status'],
  cursor: string | null,
): Promise<Schemas['Page_CommentResponse_']> {
  const path = { memorial_id: memorialId };
  if (status === 'approved') {
    const params = { path, query: { cursor } };
    return callApi((api) => api.GET('/memorials/{memorial_id}/comments', { params }));
  }
  const params = { path, query: { status, cursor } };
  return callApi((api) => api.GET('/memorials/{memorial_id}/moderation-queue', { params }));
}

export function useCommentPages(
  memorialId: string,
  status: Comment['status'],
  { enabled = true } = {},
): CommentPagesQuery {
  return useInfiniteQuery({
    queryKey: ['memorial', memorialId, 'comments', status],
    queryFn: ({ pageParam }) => fetchCommentPage(memorialId, status, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    enabled,
  });
}

/** Fetches every page, because these comments precede the paged, published ones in one list. */
async function fetchOwnPendingComments(memorialId: string, cursor?: string): Promise<Comment[]> {
  const params = { path: { memorial_id: memorialId }, query: { cursor } };
  const { items, nextCursor } = await callApi((api) =>
    api.GET('/memorials/{memorial_id}/comments/mine', { params }),
  );
  if (nextCursor === null) return items;
  return [...items, ...(await fetchOwnPendingComments(memorialId, nextCursor))];
}

function useOwnPendingComments(memorial: MemorialDetail): Comment[] {
  // A moderator's comments are approved at once.
  const enabled = useCurrentUser() !== null && !canEditMemorial(memorial);
  const { data } = useQuery({
    queryKey: ['memorial', memorial.id, 'comments', 'mine'],
    queryFn: () => fetchOwnPendingComments(memorial.id),
    enabled,
  });
  return enabled && data ? data : [];
}

/**
 * Returns the user's pending comments, then the approved ones. `memorial` holds the first page,
 * which therefore needs no connection. `pagesQuery` is undefined when that page is the only one.
 */
export function useVisibleComments(memorial: MemorialDetail): {
  comments: Comment[];
  pagesQuery: CommentPagesQuery | undefined;
} {
  const isPaged = memorial.comments.nextCursor !== null;
  const query = useCommentPages(memorial.id, 'approved', { enabled: isPaged });
  const pagesQuery = isPaged ? query : undefined;
  const approvedComments = pagesQuery?.data ?? memorial.comments.items;
  // The two lists refetch separately, so a newly approved comment can be in both.
  const pendingComments = useOwnPendingComments(memorial).filter(
    (comment) => !approvedComments.some(({ id }) => id === comment.id),
  );
  return { comments: [...pendingComments, ...approvedComments], pagesQuery };
}

export function useBlockedAuthors(memorialId: string): UseQueryResult<BlockedAuthor[]> {
  const params = { path: { memorial_id: memorialId } };
  return useQuery({
    queryKey: ['memorial', memorialId, 'blocked-authors'],
    queryFn: () =>
      callApi((api) => api.GET('/memorials/{memorial_id}/blocked-authors', { params })),
    select: (page) => page.items,
  });
}

/** Returns 0 unless the user moderates the memorial. */
export function usePendingCommentCount(memorialId: string): number {
  return useMemorialList().data?.find(({ id }) => id === memorialId)?.pendingCommentCount ?? 0;
}

export async function deleteComment(commentId: string): Promise<void> {
  const params = { path: { comment_id: commentId } };
  await callApi((api) => api.DELETE('/comments/{comment_id}', { params }));
}
