"""The version that keys a memorial's ETags and caches."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.core.database import get_current_time
from rosemary.core.events import LiveEvent, build_memorial_topic, enqueue_event
from rosemary.memorials.models import Memorial


def notify_memorial_viewers(session: AsyncSession, memorial_id: UUID) -> None:
    """Make connected viewers refetch the memorial after `session` commits."""
    event = LiveEvent(resource="memorial", id=memorial_id)
    enqueue_event(session, build_memorial_topic(memorial_id), event)


async def increment_content_version(session: AsyncSession, memorial_id: UUID) -> None:
    """Record a change to the memorial's visible content. Every such change must call this."""
    await session.execute(
        update(Memorial)
        .where(Memorial.id == memorial_id)
        .values(content_version=Memorial.content_version + 1, updated_at=get_current_time())
    )
    notify_memorial_viewers(session, memorial_id)
