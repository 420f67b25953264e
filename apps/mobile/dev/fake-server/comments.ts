import type { Schemas } from '../../src/infrastructure/api/types';
import {
  createId,
  createPage,
  createTimestamp,
  requireItem,
  requireUser,
  slicePage,
  type Handlers,
} from './handlers';
import type { FakeMemorials } from './memorials';

type Comment = Schemas['CommentResponse'];

const PAGE_SIZE = 20;

export class FakeComments {
  items: Comment[] = [];
  blockedAuthors: Schemas['BlockedAuthorResponse'][] = [];

  constructor(private readonly memorials: FakeMemorials) {}

  createComment(memorial: { id: string }, fields: Partial<Comment> = {}): Comment {
    const comment: Comment = {
      id: createId(),
      memorialId: memorial.id,
      authorId: createId(),
      authorName: 'Henry',
      text: 'Fifty years of neighbours, and not one morning without a wave over the hedge.',
      rating: null,
      status: 'approved',
      createdAt: createTimestamp(),
      moderatedAt: null,
      ...fields,
    };
    this.items.unshift(comment);
    this.updateMemorial(memorial.id);
    return comment;
  }

  private listComments(memorialId: string, status: string): Comment[] {
    return this.items.filter((item) => item.memorialId === memorialId && item.status === status);
  }

  /** Copies the first page, the counts and the mean of all ratings into the stored memorial. */
  private updateMemorial(memorialId: string): void {
    const approvedComments = this.listComments(memorialId, 'approved');
    const ratings = approvedComments.flatMap(({ rating }) => rating ?? []);
    Object.assign(requireItem(this.memorials.items, memorialId), {
      comments: slicePage(approvedComments, PAGE_SIZE),
      commentCount: approvedComments.length,
      ratingCount: ratings.length,
      ratingAvg: ratings.reduce((sum, rating) => sum + rating, 0) / (ratings.length || 1),
      pendingCommentCount: this.listComments(memorialId, 'pending').length,
    });
  }

  private setStatus(commentId: string, status: Comment['status']): Comment {
    const comment = Object.assign(requireItem(this.items, commentId), { status });
    this.updateMemorial(comment.memorialId);
    return comment;
  }

  readonly handlers: Handlers = {
    list_comments: ({ path, query }) =>
      slicePage(this.listComments(path.memorial_id, 'approved'), PAGE_SIZE, query.cursor),
    list_own_pending_comments: ({ path, query, user }) =>
      slicePage(
        this.listComments(path.memorial_id, 'pending').filter(
          ({ authorId }) => authorId === user?.id,
        ),
        PAGE_SIZE,
        query.cursor,
      ),
    list_moderation_queue: ({ path, query }) => {
      const comments = this.listComments(path.memorial_id, query.status ?? 'pending');
      return { ...slicePage(comments, PAGE_SIZE, query.cursor), totalCount: comments.length };
    },
    create_comment: ({ path, body, user }) => {
      const { id: authorId, displayName: authorName } = requireUser(user);
      const memorial = requireItem(this.memorials.items, path.memorial_id);
      const status = memorial.ownerId === authorId ? 'approved' : 'pending';
      return this.createComment(memorial, { ...body, authorId, authorName, status });
    },
    approve_comment: ({ path }) => this.setStatus(path.comment_id, 'approved'),
    reject_comment: ({ path }) => this.setStatus(path.comment_id, 'rejected'),
    undo_comment_decision: ({ path }) => this.setStatus(path.comment_id, 'pending'),
    delete_comment: ({ path }) => {
      const comment = requireItem(this.items, path.comment_id);
      this.items = this.items.filter((item) => item !== comment);
      this.updateMemorial(comment.memorialId);
    },
    block_author: ({ path }) => {
      const { memorialId, authorId, authorName } = requireItem(this.items, path.comment_id);
      const blockedAuthor = { memorialId, authorId, authorName, createdAt: createTimestamp() };
      this.blockedAuthors.unshift(blockedAuthor);
      return blockedAuthor;
    },
    list_blocked_authors: ({ path }) =>
      createPage(this.blockedAuthors.filter(({ memorialId }) => memorialId === path.memorial_id)),
    unblock_author: ({ path }) => {
      this.blockedAuthors = this.blockedAuthors.filter(
        ({ memorialId, authorId }) =>
          memorialId !== path.memorial_id || authorId !== path.author_id,
      );
    },
  };
}
