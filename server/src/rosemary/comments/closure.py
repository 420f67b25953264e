"""The comments' part of closing and restoring an account."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.comments.aggregates import recalculate_aggregates
from rosemary.comments.models import Comment
from rosemary.comments.moderators import notify_queue_change


async def recalculate_commented_memorials(session: AsyncSession, user_id: UUID) -> None:
    """Update ratings, counts and queues after a change to the `deleted_at` of `user_id`.

    The caller holds the row lock of each memorial that `user_id` has commented on.
    """
    query = select(Comment.memorial_id).where(Comment.author_id == user_id).distinct()
    for memorial_id in await session.scalars(query):
        await recalculate_aggregates(session, memorial_id)
        await notify_queue_change(session, memorial_id, user_id)
