from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.memorials.access import Permission, lock_memorial, require_permission
from rosemary.memorials.conflicts import collect_changes
from rosemary.memorials.dates import reject_future_date, truncate_date
from rosemary.memorials.errors import PassingBeforeBirthError
from rosemary.memorials.models import MemberRole, Memorial, MemorialMember
from rosemary.memorials.name_index import INDEXED_FIELDS, update_name_index
from rosemary.memorials.schemas import MemorialCreate, MemorialUpdate
from rosemary.memorials.slugs import issue_slug
from rosemary.memorials.versions import increment_content_version


def normalize_life_dates(memorial: Memorial) -> None:
    """Truncate both dates to their precision; raise if they are in the future or out of order."""
    memorial.birth_date = truncate_date(memorial.birth_date, memorial.birth_date_precision)
    memorial.passing_date = truncate_date(memorial.passing_date, memorial.passing_date_precision)
    reject_future_date(memorial.birth, "birthDate")
    reject_future_date(memorial.passing, "passingDate")
    if memorial.passing.is_before(memorial.birth):
        raise PassingBeforeBirthError(
            f"passingDate {memorial.passing_date} is before birthDate {memorial.birth_date}.",
            field="passingDate",
        )


async def create_memorial(
    session: AsyncSession, memorial_id: UUID, owner_id: UUID, request: MemorialCreate
) -> Memorial:
    memorial = Memorial(id=memorial_id, owner_id=owner_id, **dict(request))
    normalize_life_dates(memorial)
    memorial.qr_slug = await issue_slug(session)
    session.add(memorial)
    await session.flush()
    session.add(MemorialMember(memorial_id=memorial.id, user_id=owner_id, role=MemberRole.OWNER))
    await session.flush()
    await update_name_index(session, memorial)
    return memorial


async def update_memorial(
    session: AsyncSession, memorial_id: UUID, user_id: UUID, request: MemorialUpdate
) -> Memorial:
    memorial = await lock_memorial(session, memorial_id, user_id, Permission.EDIT)
    changes = collect_changes(memorial, request, request.previous)
    if "visibility" in changes:
        await require_permission(session, memorial_id, user_id, Permission.MANAGE)
    if changes:
        for name, value in changes.items():
            setattr(memorial, name, value)
        normalize_life_dates(memorial)
        await increment_content_version(session, memorial_id)
    if changes.keys() & INDEXED_FIELDS:
        await update_name_index(session, memorial)
    return memorial
