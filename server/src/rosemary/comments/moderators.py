"""The members who moderate a memorial's comments: its owner and editors."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.comments.aggregates import MODERATOR_ROLES
from rosemary.core.events import LiveEvent, build_user_topic, enqueue_event, enqueue_user_events
from rosemary.memorials.models import MemorialMember


async def list_moderator_ids(session: AsyncSession, memorial_id: UUID) -> Sequence[UUID]:
    result = await session.scalars(
        select(MemorialMember.user_id).where(
            MemorialMember.memorial_id == memorial_id, MemorialMember.role.in_(MODERATOR_ROLES)
        )
    )
    return result.all()


async def notify_queue_change(session: AsyncSession, memorial_id: UUID, author_id: UUID) -> None:
    """Make the moderators and `author_id` refetch. Visitors do not learn of pending comments."""
    memorial_event = LiveEvent(resource="memorial", id=memorial_id)
    enqueue_event(session, build_user_topic(author_id), memorial_event)
    moderator_ids = await list_moderator_ids(session, memorial_id)
    enqueue_user_events(session, moderator_ids, memorial_event, LiveEvent(resource="memorials"))
