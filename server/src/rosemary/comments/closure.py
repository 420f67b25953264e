"""The comments' part of closing and restoring an account."""

from uuid import UUID

from sqlalchemy import select, union
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.comments.aggregates import recalculate_aggregates
from rosemary.comments.models import Comment
from rosemary.comments.moderators import notify_queue_change
from rosemary.memorials.models import Memorial


async def recalculate_commented_memorials(session: AsyncSession, user_id: UUID) -> None:
    """Update ratings, counts and queues after a change to the `deleted_at` of `user_id`.

    Call it before locking any memorial. It locks the user's own memorials in the same ordered
    statement, so that two users who commented on each other's memorials cannot deadlock.
    """
    commented_ids = select(Comment.memorial_id).where(Comment.author_id == user_id).distinct()
    owned_ids = select(Memorial.id).where(Memorial.owner_id == user_id)
    await session.execute(
        select(Memorial.id)
        .where(Memorial.id.in_(union(commented_ids, owned_ids)))
        .order_by(Memorial.id)
        .with_for_update(key_share=True)
    )
    for memorial_id in await session.scalars(commented_ids):
        await recalculate_aggregates(session, memorial_id)
        await notify_queue_change(session, memorial_id, user_id)
