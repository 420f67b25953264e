from uuid import UUID

from fastapi import APIRouter

from rosemary.accounts.dependencies import CurrentUser, OptionalUser
from rosemary.core.context import Context
from rosemary.core.pagination import Page
from rosemary.core.transactions import DatabaseSession
from rosemary.memorial_detail import service
from rosemary.memorial_detail.schemas import MemorialDetail, MemorialListItem
from rosemary.memorials.access import Permission, require_permission

router = APIRouter(tags=["memorials"])


@router.get("/memorials")
async def list_memorials(
    user: CurrentUser, session: DatabaseSession, context: Context
) -> Page[MemorialListItem]:
    """List the memorials that the caller owns or was invited to, newest first."""
    items = await service.list_member_memorials(session, context.settings, user.id)
    return Page(items=items, next_cursor=None)


@router.get("/memorials/by-slug/{qr_slug}")
async def get_memorial_by_slug(
    qr_slug: str, user: OptionalUser, session: DatabaseSession, context: Context
) -> MemorialDetail:
    user_id = user.id if user else None
    access = await require_permission(session, qr_slug, user_id, Permission.VIEW)
    return await service.load_memorial_detail(session, context.settings, access)


@router.get("/memorials/{memorial_id}")
async def get_memorial(
    memorial_id: UUID, user: OptionalUser, session: DatabaseSession, context: Context
) -> MemorialDetail:
    user_id = user.id if user else None
    access = await require_permission(session, memorial_id, user_id, Permission.VIEW)
    return await service.load_memorial_detail(session, context.settings, access)
