"""Live-update events. They name what to refetch and carry no content."""

import logging
from collections.abc import Iterable
from itertools import product
from uuid import UUID

from pydantic_core import to_json
from redis.exceptions import RedisError
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.core.context import AppContext
from rosemary.core.schemas import ApiModel
from rosemary.core.settings import Settings

logger = logging.getLogger(__name__)


class LiveEvent(ApiModel):
    resource: str
    id: UUID | None = None


def build_channel_name(settings: Settings) -> str:
    """Return the Redis channel. Each of its messages lists the events of one transaction."""
    return f"{settings.redis_key_prefix}events"


def build_memorial_topic(memorial_id: UUID) -> str:
    return f"memorial:{memorial_id}"


def build_user_topic(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_pending_events(session: AsyncSession) -> set[tuple[str, str]]:
    """Return the (topic, JSON message) pairs to publish when `session` commits."""
    events: set[tuple[str, str]] = session.info.setdefault("pending_events", set())
    return events


def serialize_event(event: LiveEvent) -> str:
    return event.model_dump_json(exclude_none=True)


def enqueue_event(session: AsyncSession, topic: str, event: LiveEvent) -> None:
    get_pending_events(session).add((topic, serialize_event(event)))


def enqueue_user_events(
    session: AsyncSession, user_ids: Iterable[UUID], *events: LiveEvent
) -> None:
    """Send each of `events` to each of `user_ids`."""
    topics, messages = map(build_user_topic, user_ids), map(serialize_event, events)
    get_pending_events(session).update(product(topics, messages))


async def publish_events(context: AppContext, events: set[tuple[str, str]]) -> None:
    """Publish `events`. Without Redis they are dropped; clients refetch when they reconnect."""
    try:
        await context.redis.publish(build_channel_name(context.settings), to_json(events))
    except RedisError as error:
        logger.warning("Dropped %d live events: %s", len(events), type(error).__name__)
