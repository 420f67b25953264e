import { callApi } from '../../infrastructure/api/client';
import type { CreateOnce } from '../../infrastructure/api/use-create-once';
import { confirmReuse } from '../editor/confirm-reuse';
import { deleteComment, type Comment } from './comment-queries';

/** Returns the one comment that holds `body`, also after a lost response. */
export function createComment(
  memorialId: string,
  body: Pick<Comment, 'text' | 'rating'>,
  createOnce: CreateOnce,
): Promise<Comment> {
  const path = { memorial_id: memorialId };
  return createOnce({
    postResource: (header) =>
      callApi((api) =>
        api.POST('/memorials/{memorial_id}/comments', { params: { path, header }, body }),
      ),
    async reuseResource(comment, isRestored) {
      if (comment.text === body.text.trim() && comment.rating === body.rating) return true;
      // A comment cannot be updated, so an edited one replaces it.
      if (!isRestored || (await confirmReuse('tribute', comment.text, body.text))) {
        await deleteComment(comment.id);
      }
      return false;
    },
  });
}
