"""Checks the access of simultaneous requests with one query."""

from uuid import UUID

from rosemary.core.batched_queries import build_batched_query, load_batched_row
from rosemary.core.connections import open_autocommit_connection
from rosemary.core.context import AppContext
from rosemary.memorials.access import (
    ACCESS_QUERY,
    MemorialAccess,
    Permission,
    evaluate_permission,
    require_permission,
)
from rosemary.memorials.models import Memorial
from rosemary.memorials.slugs import normalize_slug

QUERY_BY_ID = build_batched_query(ACCESS_QUERY, Memorial.id)
QUERY_BY_SLUG = build_batched_query(ACCESS_QUERY, Memorial.qr_slug)


async def require_view_permission(
    context: AppContext, id_or_slug: UUID | str, user_id: UUID | None
) -> MemorialAccess:
    """Like `require_permission` with `Permission.VIEW`. The caller must hold no connection."""
    key = id_or_slug if isinstance(id_or_slug, UUID) else normalize_slug(id_or_slug)
    query = QUERY_BY_ID if isinstance(key, UUID) else QUERY_BY_SLUG
    if row := await load_batched_row(context, query, key, user_id=user_id):
        return evaluate_permission(row, key, user_id, Permission.VIEW)
    # This tells a purged memorial from an unknown one.
    async with open_autocommit_connection(context) as connection:
        return await require_permission(connection, key, user_id, Permission.VIEW)
