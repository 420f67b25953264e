"""Reads and changes timeline events. Every change runs under the memorial's row lock."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.core.database import AnySelect
from rosemary.core.errors import NotFoundError
from rosemary.core.json_rows import list_response_columns, load_json_rows
from rosemary.memorials.access import Permission, lock_memorial
from rosemary.memorials.conflicts import collect_changes
from rosemary.memorials.dates import PartialDate, truncate_date
from rosemary.memorials.models import MemorialIdParameter
from rosemary.memorials.versions import increment_content_version
from rosemary.timeline.errors import TimelineFullError
from rosemary.timeline.models import TimelineEvent
from rosemary.timeline.ordering import (
    find_insertion_index,
    insert_event,
    insert_event_by_date,
    is_in_date_order,
)
from rosemary.timeline.schemas import (
    TimelineEventCreate,
    TimelineEventResponse,
    TimelineEventUpdate,
)

MAX_EVENT_COUNT = 500
RESPONSE_COLUMNS = list_response_columns(TimelineEvent, TimelineEventResponse)
DATE_FIELDS = {"date", "date_precision", "approximate"}


async def load_events(session: AsyncSession, memorial_id: UUID) -> list[TimelineEvent]:
    query = select(TimelineEvent).where(TimelineEvent.memorial_id == memorial_id)
    return list(await session.scalars(query.order_by(TimelineEvent.sort_order)))


def build_timeline_query(memorial_id: MemorialIdParameter) -> AnySelect:
    query = select(*RESPONSE_COLUMNS).where(TimelineEvent.memorial_id == memorial_id)
    return query.order_by(TimelineEvent.sort_order)


async def list_events(session: AsyncSession, memorial_id: UUID) -> list[TimelineEventResponse]:
    rows = await load_json_rows(session, build_timeline_query(memorial_id))
    return [TimelineEventResponse.model_validate(row) for row in rows]


async def load_event(session: AsyncSession, event_id: UUID) -> TimelineEvent:
    event = await session.get(TimelineEvent, event_id, populate_existing=True)
    if event is None:
        raise NotFoundError(f"Timeline event {event_id} does not exist.")
    return event


async def lock_event(session: AsyncSession, event_id: UUID, user_id: UUID) -> TimelineEvent:
    """Lock the event's memorial for an edit by `user_id`, and reload the event under the lock."""
    event = await load_event(session, event_id)
    await lock_memorial(session, event.memorial_id, user_id, Permission.EDIT)
    return await load_event(session, event_id)


async def create_event(
    session: AsyncSession, memorial_id: UUID, event_id: UUID, request: TimelineEventCreate
) -> TimelineEvent:
    query = build_timeline_query(memorial_id).with_only_columns(
        TimelineEvent.date, TimelineEvent.date_precision, TimelineEvent.sort_order
    )
    rows = (await session.execute(query)).all()
    if len(rows) >= MAX_EVENT_COUNT:
        raise TimelineFullError(
            f"Memorial {memorial_id} has the maximum of {MAX_EVENT_COUNT} timeline events.",
            details={"limit": MAX_EVENT_COUNT},
        )
    event = TimelineEvent(id=event_id, memorial_id=memorial_id, **dict(request))
    event.date = truncate_date(event.date, event.date_precision)
    dates = (PartialDate(date, precision) for date, precision, _ in rows)
    index = find_insertion_index(dates, event.partial_date)
    event.sort_order = rows[index - 1].sort_order + 1 if index else 0
    await session.execute(
        update(TimelineEvent)
        .filter_by(memorial_id=memorial_id)
        .where(TimelineEvent.sort_order >= event.sort_order)
        .values(sort_order=TimelineEvent.sort_order + 1)
    )
    session.add(event)
    await increment_content_version(session, memorial_id)
    return event


async def update_event(
    session: AsyncSession, event: TimelineEvent, request: TimelineEventUpdate
) -> None:
    """Apply `request`. A timeline in date order stays in date order; a manual order is kept."""
    changes = collect_changes(event, request, request.previous)
    if not changes:
        return
    events = await load_events(session, event.memorial_id) if changes.keys() & DATE_FIELDS else []
    was_in_date_order = is_in_date_order(events)
    for name, value in changes.items():
        setattr(event, name, value)
    event.date = truncate_date(event.date, event.date_precision)
    if was_in_date_order and not is_in_date_order(events):
        events.remove(event)
        insert_event_by_date(events, event)
    await increment_content_version(session, event.memorial_id)


async def move_event(session: AsyncSession, event: TimelineEvent, after_id: UUID | None) -> None:
    events = await load_events(session, event.memorial_id)
    events.remove(event)
    preceding_ids = [None, *(item.id for item in events)]
    if after_id not in preceding_ids:
        raise NotFoundError(
            f"afterId {after_id} is not another event of this timeline.", field="afterId"
        )
    insert_event(events, preceding_ids.index(after_id), event)
    await increment_content_version(session, event.memorial_id)


async def delete_event(session: AsyncSession, event: TimelineEvent) -> None:
    await session.delete(event)
    await increment_content_version(session, event.memorial_id)
