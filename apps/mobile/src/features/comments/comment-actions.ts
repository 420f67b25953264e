/** Changes to existing comments, each with its confirmation or Undo. */
import { callApi } from '../../infrastructure/api/client';
import { confirmAction, showToast } from '../../shared/feedback/feedback';
import { playSuccessHaptic } from '../../shared/haptics';
import { refreshMemorial } from '../memorials/memorial-queries';
import { runAction } from '../requests/run-action';
import { deleteComment, type BlockedAuthor, type Comment } from './comment-queries';

const PATH_BY_STATUS = {
  approved: '/comments/{comment_id}/approve',
  rejected: '/comments/{comment_id}/reject',
  pending: '/comments/{comment_id}/undo',
} as const;

async function setCommentStatus(comment: Comment, status: Comment['status']): Promise<void> {
  const params = { path: { comment_id: comment.id } };
  await callApi((api) => api.POST(PATH_BY_STATUS[status], { params }));
  await refreshMemorial(comment.memorialId);
}

/** Shows `message` with an action that restores `comment.status`. */
function offerUndo(comment: Comment, message: string): void {
  showToast(message, {
    label: 'Undo',
    onPress: () => runAction(() => setCommentStatus(comment, comment.status)),
  });
}

export function approveComment(comment: Comment): Promise<void> {
  return runAction(async () => {
    await setCommentStatus(comment, 'approved');
    playSuccessHaptic();
    offerUndo(comment, 'Tribute approved');
  });
}

export function rejectComment(comment: Comment): Promise<void> {
  return runAction(async () => {
    await setCommentStatus(comment, 'rejected');
    offerUndo(comment, comment.status === 'approved' ? 'Tribute removed' : 'Tribute rejected');
  });
}

export async function confirmDeleteComment(comment: Comment): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Delete this tribute?',
    message: 'It will be gone for good. This can’t be undone.',
    confirmLabel: 'Delete tribute',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await runAction(async () => {
    await deleteComment(comment.id);
    await refreshMemorial(comment.memorialId);
    showToast('Tribute deleted');
  });
}

export async function confirmBlockAuthor(comment: Comment): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Block ${comment.authorName}?`,
    message:
      'They won’t be able to write on this memorial, and their waiting tributes will be rejected. Their published tributes stay until you remove them.',
    confirmLabel: 'Block',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await runAction(async () => {
    const params = { path: { comment_id: comment.id } };
    await callApi((api) => api.POST('/comments/{comment_id}/block-author', { params }));
    await refreshMemorial(comment.memorialId);
    showToast('They can’t write here any more');
  });
}

export function unblockAuthor({ memorialId, authorId }: BlockedAuthor): Promise<void> {
  return runAction(async () => {
    const params = { path: { memorial_id: memorialId, author_id: authorId } };
    await callApi((api) =>
      api.DELETE('/memorials/{memorial_id}/blocked-authors/{author_id}', { params }),
    );
    await refreshMemorial(memorialId);
    showToast('They can write here again');
  });
}
