from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from rosemary.core.settings import Settings
from rosemary.memorial_detail.schemas import MemorialDetail, MemorialListItem
from rosemary.memorials.access import MemorialAccess
from rosemary.memorials.models import MEMORIAL_IS_AVAILABLE, Memorial, MemorialMember
from rosemary.memorials.responses import build_memorial_response, build_memorial_summary


async def load_memorial_detail(
    session: AsyncSession, settings: Settings, access: MemorialAccess
) -> MemorialDetail:
    memorial = await session.get_one(Memorial, access.memorial_id)
    response = await build_memorial_response(session, settings, memorial, access.user_id)
    return MemorialDetail(**dict(response), role=access.role)


async def list_member_memorials(
    session: AsyncSession, settings: Settings, user_id: UUID
) -> list[MemorialListItem]:
    rows = await session.execute(
        select(Memorial, MemorialMember.role)
        .join(MemorialMember)
        .where(MemorialMember.user_id == user_id, MEMORIAL_IS_AVAILABLE)
        .order_by(Memorial.created_at.desc())
        .options(defer(Memorial.obituary, raiseload=True))
    )
    return [
        MemorialListItem(**dict(build_memorial_summary(settings, memorial, user_id)), role=role)
        for memorial, role in rows
    ]
