from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.memorials.errors import MemorialNotFoundError
from rosemary.memorials.models import Memorial


async def lock_memorial_row(session: AsyncSession, memorial_id: UUID) -> Memorial:
    """Lock the memorial for a write and return its current state. It checks no permission."""
    memorial = await session.get(
        Memorial, memorial_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if memorial is None:
        raise MemorialNotFoundError(f"Memorial {memorial_id} does not exist.")
    return memorial
