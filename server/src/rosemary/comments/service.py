"""Creates, moderates and deletes comments, each under the memorial's row lock."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.models import User
from rosemary.comments.aggregates import recalculate_aggregates
from rosemary.comments.errors import AuthorBlockedError, CommentNotFoundError, CommentTakenDownError
from rosemary.comments.models import BlockedAuthor, Comment, CommentStatus
from rosemary.comments.moderators import list_moderator_ids, notify_queue_change
from rosemary.comments.schemas import CommentCreate
from rosemary.comments.tasks import schedule_moderation_mail
from rosemary.core.database import get_current_time
from rosemary.core.rate_limits import RateLimit, count_attempt
from rosemary.memorials.access import Permission, lock_memorial, require_permission
from rosemary.memorials.locking import lock_memorial_row

NEW_COMMENTS_PER_USER = RateLimit("new_comments", 60, timedelta(hours=1))


async def create_comment(
    session: AsyncSession, comment_id: UUID, memorial_id: UUID, author: User, request: CommentCreate
) -> Comment:
    """Store a comment, or return the one that an earlier request stored as `comment_id`."""
    memorial = await lock_memorial(session, memorial_id, author.id, Permission.VIEW)
    if comment := await session.get(Comment, comment_id):
        return comment
    is_moderator = author.id in await list_moderator_ids(session, memorial_id)
    blocked_author = await session.get(BlockedAuthor, (memorial_id, author.id))
    if blocked_author and not is_moderator:
        raise AuthorBlockedError(f"User {author.id} is blocked on memorial {memorial_id}.")
    await count_attempt(session, NEW_COMMENTS_PER_USER, author.id)
    comment = Comment(
        id=comment_id,
        memorial_id=memorial_id,
        author_id=author.id,
        author_name=author.display_name,
        **dict(request),
    )
    session.add(comment)
    await session.flush()
    if is_moderator:
        await set_comment_status(session, comment, CommentStatus.APPROVED)
    else:
        await notify_queue_change(session, memorial_id, author.id)
        await schedule_moderation_mail(session, memorial.owner_id)
    return comment


async def lock_comment(session: AsyncSession, comment_id: UUID) -> Comment:
    """Lock the comment's memorial and return the comment. It checks no permission."""
    comment = None
    query = select(Comment.memorial_id).where(Comment.id == comment_id)
    if memorial_id := await session.scalar(query):
        await lock_memorial_row(session, memorial_id)
        comment = await session.get(Comment, comment_id, populate_existing=True)
    if comment is None:
        raise CommentNotFoundError(f"Comment {comment_id} does not exist.")
    return comment


async def set_comment_status(
    session: AsyncSession, comment: Comment, status: CommentStatus
) -> None:
    """Move the locked `comment` to `status` and update everything that depends on it."""
    previous_status = comment.status
    if status is previous_status:
        return
    comment.status = status
    comment.moderated_at = None if status is CommentStatus.PENDING else get_current_time()
    if CommentStatus.APPROVED in (previous_status, status):
        await recalculate_aggregates(session, comment.memorial_id)
    await notify_queue_change(session, comment.memorial_id, comment.author_id)


async def moderate_comment(
    session: AsyncSession, comment_id: UUID, moderator_id: UUID, status: CommentStatus
) -> Comment:
    comment = await lock_comment(session, comment_id)
    await require_permission(session, comment.memorial_id, moderator_id, Permission.EDIT)
    if comment.is_taken_down:
        raise CommentTakenDownError(f"Comment {comment_id} was taken down by staff.")
    await set_comment_status(session, comment, status)
    return comment


async def delete_comment(session: AsyncSession, comment_id: UUID, user_id: UUID) -> None:
    """Delete a comment as a moderator, or as its author, who needs no access to the memorial."""
    comment = await lock_comment(session, comment_id)
    if comment.author_id != user_id:
        await require_permission(session, comment.memorial_id, user_id, Permission.EDIT)
    await session.delete(comment)
    await session.flush()
    if comment.status is CommentStatus.APPROVED:
        await recalculate_aggregates(session, comment.memorial_id)
    await notify_queue_change(session, comment.memorial_id, comment.author_id)
