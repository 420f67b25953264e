"""The comments' part of an account purge."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.comments.aggregates import recalculate_aggregates
from rosemary.comments.models import Comment
from rosemary.comments.moderators import notify_queue_change


async def delete_user_comments(session: AsyncSession, user_id: UUID) -> None:
    """Delete every comment of `user_id` and recalculate the affected memorials.

    The caller holds their row locks.
    """
    statement = delete(Comment).where(Comment.author_id == user_id).returning(Comment.memorial_id)
    for memorial_id in set(await session.scalars(statement)):
        await recalculate_aggregates(session, memorial_id)
        await notify_queue_change(session, memorial_id, user_id)
