"""Stops an author from commenting on one memorial."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.comments.errors import AuthorIsModeratorError
from rosemary.comments.models import BlockedAuthor, Comment, CommentStatus
from rosemary.comments.moderators import list_moderator_ids, notify_queue_change
from rosemary.comments.queries import build_status_filter
from rosemary.comments.service import lock_comment
from rosemary.core.database import get_current_time
from rosemary.memorials.access import Permission, lock_memorial, require_permission


async def block_author(
    session: AsyncSession, comment_id: UUID, moderator_id: UUID
) -> BlockedAuthor:
    """Block the author of `comment_id` and reject their pending comments on that memorial."""
    comment = await lock_comment(session, comment_id)
    memorial_id, author_id = comment.memorial_id, comment.author_id
    await require_permission(session, memorial_id, moderator_id, Permission.EDIT)
    if author_id in await list_moderator_ids(session, memorial_id):
        raise AuthorIsModeratorError(f"User {author_id} moderates memorial {memorial_id}.")
    blocked_author = await session.merge(
        BlockedAuthor(memorial_id=memorial_id, author_id=author_id, author_name=comment.author_name)
    )
    await session.flush()
    await session.execute(
        update(Comment)
        .where(
            build_status_filter(memorial_id, CommentStatus.PENDING), Comment.author_id == author_id
        )
        .values(status=CommentStatus.REJECTED, moderated_at=get_current_time())
    )
    await notify_queue_change(session, memorial_id, author_id)
    return blocked_author


async def list_blocked_authors(session: AsyncSession, memorial_id: UUID) -> Sequence[BlockedAuthor]:
    result = await session.scalars(
        select(BlockedAuthor)
        .where(BlockedAuthor.memorial_id == memorial_id)
        .order_by(BlockedAuthor.created_at.desc())
    )
    return result.all()


async def unblock_author(
    session: AsyncSession, memorial_id: UUID, author_id: UUID, moderator_id: UUID
) -> None:
    await lock_memorial(session, memorial_id, moderator_id, Permission.EDIT)
    if blocked_author := await session.get(BlockedAuthor, (memorial_id, author_id)):
        await session.delete(blocked_author)
        await notify_queue_change(session, memorial_id, author_id)
