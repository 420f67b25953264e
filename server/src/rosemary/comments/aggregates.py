"""Keeps a memorial's rating and counts consistent with its comments."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import distinct_on, insert
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.comments.models import Comment, CommentCounter, CommentStatus
from rosemary.comments.queries import build_status_filter, count_comments
from rosemary.memorials.access import PERMISSIONS_BY_ROLE, Permission
from rosemary.memorials.models import Memorial
from rosemary.memorials.versions import increment_content_version

MODERATOR_ROLES = [
    role for role, permissions in PERMISSIONS_BY_ROLE.items() if Permission.EDIT in permissions
]


async def recalculate_aggregates(session: AsyncSession, memorial_id: UUID) -> None:
    """Recalculate the rating and the approved count after a change to the approved comments.

    The caller holds the memorial's row lock, so the result includes every earlier change.
    """
    latest_ratings = (
        select(Comment.rating)
        .ext(distinct_on(Comment.author_id))
        .where(
            build_status_filter(memorial_id, CommentStatus.APPROVED), Comment.rating.is_not(None)
        )
        .order_by(Comment.author_id, Comment.created_at.desc(), Comment.id.desc())
        .subquery()
    )
    result = await session.execute(select(func.avg(latest_ratings.c.rating), func.count()))
    rating_avg, rating_count = result.one()
    await session.execute(
        update(Memorial)
        .where(Memorial.id == memorial_id)
        .values(rating_avg=float(rating_avg or 0), rating_count=rating_count)
    )
    values = {"approved_count": await count_comments(session, memorial_id, CommentStatus.APPROVED)}
    await session.execute(
        insert(CommentCounter)
        .values(memorial_id=memorial_id, **values)
        .on_conflict_do_update(index_elements=[CommentCounter.memorial_id], set_=values)
    )
    await increment_content_version(session, memorial_id)
