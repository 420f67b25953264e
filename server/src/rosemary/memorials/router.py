from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from rosemary.accounts.closure import lock_open_account
from rosemary.accounts.dependencies import NewResourceId, VerifiedUser
from rosemary.core.context import Context
from rosemary.core.rate_limits import RateLimit, count_attempt
from rosemary.core.transactions import DatabaseSession
from rosemary.memorials import service
from rosemary.memorials.access import Permission, require_permission
from rosemary.memorials.models import Memorial
from rosemary.memorials.responses import build_memorial_response
from rosemary.memorials.schemas import MemorialCreate, MemorialResponse, MemorialUpdate

router = APIRouter(tags=["memorials"])

NEW_MEMORIALS_PER_USER = RateLimit("new_memorials", 200, timedelta(days=1))


@router.post("/memorials", status_code=201)
async def create_memorial(
    body: MemorialCreate,
    user: VerifiedUser,
    memorial_id: NewResourceId,
    session: DatabaseSession,
    context: Context,
) -> MemorialResponse:
    memorial = await session.get(Memorial, memorial_id)
    if memorial is None:
        await lock_open_account(session, user)
        await count_attempt(session, NEW_MEMORIALS_PER_USER, user.id)
        memorial = await service.create_memorial(session, memorial_id, user.id, body)
    else:
        await require_permission(session, memorial_id, user.id, Permission.MANAGE)
    return await build_memorial_response(session, context.settings, memorial, user.id)


@router.patch("/memorials/{memorial_id}")
async def update_memorial(
    memorial_id: UUID,
    body: MemorialUpdate,
    user: VerifiedUser,
    session: DatabaseSession,
    context: Context,
) -> MemorialResponse:
    memorial = await service.update_memorial(session, memorial_id, user.id, body)
    return await build_memorial_response(session, context.settings, memorial, user.id)
