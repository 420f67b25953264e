from uuid import UUID

from fastapi import APIRouter

from rosemary.accounts.dependencies import CurrentUser, VerifiedUser
from rosemary.core.transactions import DatabaseSession
from rosemary.memorials.access import Permission, lock_memorial, require_permission
from rosemary.memorials.models import Memorial
from rosemary.reminders import service, unsubscribe_page
from rosemary.reminders.schemas import ReminderResponse, ReminderUpdate

router = APIRouter(tags=["reminders"])
router.include_router(unsubscribe_page.router)


@router.get("/memorials/{memorial_id}/reminders")
async def get_reminders(
    memorial_id: UUID, user: CurrentUser, session: DatabaseSession
) -> ReminderResponse:
    await require_permission(session, memorial_id, user.id, Permission.VIEW)
    memorial = await session.get_one(Memorial, memorial_id)
    return await service.load_reminder(session, memorial, user.id)


@router.put("/memorials/{memorial_id}/reminders")
async def update_reminders(
    memorial_id: UUID, body: ReminderUpdate, user: VerifiedUser, session: DatabaseSession
) -> ReminderResponse:
    memorial = await lock_memorial(session, memorial_id, user.id, Permission.VIEW)
    await service.save_reminder(session, memorial, user.id, body)
    return await service.load_reminder(session, memorial, user.id)
