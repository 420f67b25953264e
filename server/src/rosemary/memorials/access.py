"""The one module that decides who may do what with a memorial."""

from dataclasses import dataclass
from enum import Enum, auto
from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from rosemary.accounts.models import User
from rosemary.core.database import AnyRow
from rosemary.core.errors import ForbiddenError
from rosemary.memorials.errors import (
    MemorialNotFoundError,
    MemorialPrivateError,
    MemorialRemovedError,
)
from rosemary.memorials.locking import lock_memorial_row
from rosemary.memorials.models import IssuedSlug, MemberRole, Memorial, MemorialMember, Visibility
from rosemary.memorials.slugs import normalize_slug
from rosemary.subscriptions.entitlement import has_plus


class Permission(Enum):
    VIEW = auto()
    EDIT = auto()  # Change text, timeline and media; moderate comments.
    MANAGE = auto()  # Change visibility; invite, export, transfer and delete.
    RESTORE = auto()  # The only permission that applies to a deleted memorial.


PERMISSIONS_BY_ROLE: dict[MemberRole | None, set[Permission]] = {
    None: {Permission.VIEW},
    MemberRole.VIEWER: {Permission.VIEW},
    MemberRole.EDITOR: {Permission.VIEW, Permission.EDIT},
    MemberRole.OWNER: set(Permission),
}

ACCESS_QUERY = (
    select(
        Memorial.id,
        Memorial.owner_id,
        Memorial.qr_slug,
        Memorial.visibility,
        Memorial.content_version,
        Memorial.deleted_at,
        Memorial.taken_down_at,
        MemorialMember.role,
        User.plus_status,
        User.plus_period_end,
    )
    .join_from(Memorial, User, User.id == Memorial.owner_id)
    .outerjoin(
        MemorialMember,
        and_(
            MemorialMember.memorial_id == Memorial.id,
            MemorialMember.user_id == bindparam("user_id"),
        ),
    )
)
ACCESS_QUERY_BY_ID = ACCESS_QUERY.where(Memorial.id == bindparam("key"))
ACCESS_QUERY_BY_SLUG = ACCESS_QUERY.where(Memorial.qr_slug == bindparam("key"))
ISSUED_SLUG_QUERY = select(IssuedSlug.slug).where(IssuedSlug.slug == bindparam("key"))


@dataclass(frozen=True)
class MemorialAccess:
    memorial_id: UUID
    owner_id: UUID
    qr_slug: str
    visibility: Visibility
    content_version: int
    user_id: UUID | None
    role: MemberRole | None
    plus_enabled: bool


async def require_permission(
    session: AsyncSession | AsyncConnection,
    id_or_slug: UUID | str,
    user_id: UUID | None,
    permission: Permission,
) -> MemorialAccess:
    """Return the access of `user_id` (None if anonymous), or raise without `permission`."""
    key = id_or_slug if isinstance(id_or_slug, UUID) else normalize_slug(id_or_slug)
    query = ACCESS_QUERY_BY_ID if isinstance(key, UUID) else ACCESS_QUERY_BY_SLUG
    row = (await session.execute(query, {"key": key, "user_id": user_id})).one_or_none()
    if row is None:
        if isinstance(key, str) and await session.scalar(ISSUED_SLUG_QUERY, {"key": key}):
            raise MemorialRemovedError(f"Memorial {key} was removed.")
        raise MemorialNotFoundError(f"Memorial {key} does not exist.")
    return evaluate_permission(row, key, user_id, permission)


def evaluate_permission(
    row: AnyRow, key: UUID | str, user_id: UUID | None, permission: Permission
) -> MemorialAccess:
    """Decide from the `row` that `ACCESS_QUERY` returned for `key` and `user_id`."""
    is_permitted = permission in PERMISSIONS_BY_ROLE[row.role]
    is_restoring = permission is Permission.RESTORE and is_permitted
    if row.taken_down_at or (row.deleted_at and not is_restoring):
        raise MemorialRemovedError(f"Memorial {key} was removed.")
    if row.role is None and row.visibility is Visibility.PRIVATE:
        raise MemorialPrivateError(f"Memorial {key} is private.")
    if not is_permitted:
        raise ForbiddenError(f"Permission {permission.name} on memorial {key} is required.")
    owner = User(plus_status=row.plus_status, plus_period_end=row.plus_period_end)
    return MemorialAccess(
        row.id,
        row.owner_id,
        row.qr_slug,
        row.visibility,
        row.content_version,
        user_id,
        row.role,
        has_plus(owner),
    )


async def lock_memorial(
    session: AsyncSession, memorial_id: UUID, user_id: UUID, permission: Permission
) -> Memorial:
    """Lock the memorial's row for a write, then require `permission`.

    Checking under the lock means that a concurrent revocation, transfer or deletion is seen.
    """
    memorial = await lock_memorial_row(session, memorial_id)
    await require_permission(session, memorial_id, user_id, permission)
    return memorial
