from uuid import UUID

from fastapi import APIRouter

from rosemary.accounts.dependencies import NewResourceId, OptionalUser, VerifiedUser
from rosemary.core.pagination import Page
from rosemary.core.transactions import DatabaseSession
from rosemary.memorials.access import Permission, lock_memorial, require_permission
from rosemary.timeline import service
from rosemary.timeline.models import TimelineEvent
from rosemary.timeline.schemas import (
    TimelineEventCreate,
    TimelineEventMove,
    TimelineEventResponse,
    TimelineEventUpdate,
)

router = APIRouter(tags=["timeline"])


@router.get("/memorials/{memorial_id}/timeline-events")
async def list_timeline_events(
    memorial_id: UUID, user: OptionalUser, session: DatabaseSession
) -> Page[TimelineEventResponse]:
    await require_permission(session, memorial_id, user.id if user else None, Permission.VIEW)
    return Page(items=await service.list_events(session, memorial_id), next_cursor=None)


@router.post("/memorials/{memorial_id}/timeline-events", status_code=201)
async def create_timeline_event(
    memorial_id: UUID,
    body: TimelineEventCreate,
    user: VerifiedUser,
    event_id: NewResourceId,
    session: DatabaseSession,
) -> TimelineEventResponse:
    await lock_memorial(session, memorial_id, user.id, Permission.EDIT)
    event = await session.get(TimelineEvent, event_id)
    if event is None:
        event = await service.create_event(session, memorial_id, event_id, body)
    return TimelineEventResponse.model_validate(event)


@router.patch("/timeline-events/{event_id}")
async def update_timeline_event(
    event_id: UUID, body: TimelineEventUpdate, user: VerifiedUser, session: DatabaseSession
) -> TimelineEventResponse:
    event = await service.lock_event(session, event_id, user.id)
    await service.update_event(session, event, body)
    return TimelineEventResponse.model_validate(event)


@router.post("/timeline-events/{event_id}/move")
async def move_timeline_event(
    event_id: UUID, body: TimelineEventMove, user: VerifiedUser, session: DatabaseSession
) -> Page[TimelineEventResponse]:
    """Move the event, and return the whole timeline in its new order."""
    event = await service.lock_event(session, event_id, user.id)
    await service.move_event(session, event, body.after_id)
    return Page(items=await service.list_events(session, event.memorial_id), next_cursor=None)


@router.delete("/timeline-events/{event_id}", status_code=204)
async def delete_timeline_event(
    event_id: UUID, user: VerifiedUser, session: DatabaseSession
) -> None:
    await service.delete_event(session, await service.lock_event(session, event_id, user.id))
