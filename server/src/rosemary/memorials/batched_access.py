"""Checks the access of simultaneous requests with one query.

A batch closes before its query is sent, so each request sees every write that was committed
before it arrived.
"""

import asyncio
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, bindparam
from sqlalchemy.ext.asyncio import AsyncEngine

from rosemary.core.connections import open_autocommit_connection
from rosemary.core.context import AppContext
from rosemary.core.database import AnyRow
from rosemary.memorials.access import (
    ACCESS_QUERY,
    MemorialAccess,
    Permission,
    evaluate_permission,
    require_permission,
)
from rosemary.memorials.models import Memorial
from rosemary.memorials.slugs import normalize_slug

QUERY_BY_COLUMN_NAME = {
    column.key: ACCESS_QUERY.where(column == any_(bindparam("keys")))
    for column in (Memorial.id, Memorial.qr_slug)
}


class BatchKey(NamedTuple):
    engine: AsyncEngine
    column_name: str
    user_id: UUID | None


class AccessBatch:
    """Collects memorial ids or slugs until a connection is free, then loads their rows."""

    def __init__(self, context: AppContext, batch_key: BatchKey) -> None:
        self.memorial_keys: set[UUID | str] = set()
        self.row_by_key = asyncio.create_task(self.load_rows(context, batch_key))

    async def load_rows(self, context: AppContext, batch_key: BatchKey) -> dict[UUID | str, AnyRow]:
        try:
            async with open_autocommit_connection(context) as connection:
                del open_batches[batch_key]
                rows = await connection.execute(
                    QUERY_BY_COLUMN_NAME[batch_key.column_name],
                    {"keys": list(self.memorial_keys), "user_id": batch_key.user_id},
                )
                return {getattr(row, batch_key.column_name): row for row in rows}
        finally:
            # Still open only if no connection could be made.
            if open_batches.get(batch_key) is self:
                del open_batches[batch_key]


open_batches: dict[BatchKey, AccessBatch] = {}


async def require_view_permission(
    context: AppContext, id_or_slug: UUID | str, user_id: UUID | None
) -> MemorialAccess:
    """Like `require_permission` with `Permission.VIEW`. The caller must hold no connection."""
    key = id_or_slug if isinstance(id_or_slug, UUID) else normalize_slug(id_or_slug)
    batch_key = BatchKey(context.engine, "id" if isinstance(key, UUID) else "qr_slug", user_id)
    if batch_key not in open_batches:
        open_batches[batch_key] = AccessBatch(context, batch_key)
    batch = open_batches[batch_key]
    batch.memorial_keys.add(key)
    # The shield keeps one cancelled request from cancelling the others.
    if row := (await asyncio.shield(batch.row_by_key)).get(key):
        return evaluate_permission(row, key, user_id, Permission.VIEW)
    # This tells a purged memorial from an unknown one.
    async with open_autocommit_connection(context) as connection:
        return await require_permission(connection, key, user_id, Permission.VIEW)
