from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.memorials.models import MemorialMember


async def list_member_ids(session: AsyncSession, memorial_id: UUID) -> Sequence[UUID]:
    query = select(MemorialMember.user_id).where(MemorialMember.memorial_id == memorial_id)
    return (await session.scalars(query)).all()
