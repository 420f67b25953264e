import type { ListRowProps } from '../../shared/components/list-row';
import { showActionSheet } from '../../shared/feedback/feedback';
import { canEditMemorial, type MemorialDetail } from '../memorials/memorial';
import { openReportScreen } from '../reports/report-navigation';
import { confirmBlockAuthor, confirmDeleteComment, rejectComment } from './comment-actions';
import type { Comment } from './comment-queries';

export function showCommentMenu(comment: Comment, memorial: MemorialDetail, isOwn: boolean): void {
  const canModerate = !isOwn && canEditMemorial(memorial);
  const actions: (ListRowProps | false)[] = [
    canModerate &&
      comment.status === 'approved' && {
        label: 'Remove from the memorial',
        detail: 'You can bring it back in Moderation',
        icon: 'hide',
        onPress: () => rejectComment(comment),
      },
    !isOwn && {
      label: 'Report this tribute',
      icon: 'flag',
      onPress: () => openReportScreen(memorial.id, comment.id),
    },
    canModerate &&
      comment.authorId !== memorial.ownerId && {
        label: 'Block this person',
        icon: 'block',
        isDestructive: true,
        onPress: () => confirmBlockAuthor(comment),
      },
    (isOwn || comment.status === 'rejected') && {
      label: 'Delete',
      icon: 'delete',
      isDestructive: true,
      onPress: () => confirmDeleteComment(comment),
    },
  ];
  showActionSheet({
    title: isOwn ? 'Your tribute' : `Tribute from ${comment.authorName}`,
    actions: actions.filter((action) => action !== false),
  });
}
