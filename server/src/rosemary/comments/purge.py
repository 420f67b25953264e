"""The comments' part of an account purge."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.comments.aggregates import recalculate_aggregates
from rosemary.comments.models import Comment
from rosemary.comments.moderators import notify_queue_change
from rosemary.memorials.models import Memorial


async def delete_user_comments(session: AsyncSession, user_id: UUID) -> None:
    """Delete every comment of `user_id` and recalculate the affected memorials.

    Call it before deleting the user: the cascade alone would leave ratings and counts stale.
    """
    result = await session.scalars(
        select(Memorial.id)
        .where(Memorial.id.in_(select(Comment.memorial_id).where(Comment.author_id == user_id)))
        .order_by(Memorial.id)
        .with_for_update(key_share=True)
    )
    memorial_ids = result.all()
    await session.execute(delete(Comment).where(Comment.author_id == user_id))
    for memorial_id in memorial_ids:
        await recalculate_aggregates(session, memorial_id)
        await notify_queue_change(session, memorial_id, user_id)
