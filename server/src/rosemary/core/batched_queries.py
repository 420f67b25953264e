"""Answers the lookups of simultaneous requests with one query.

A batch closes before its query is sent, so each request sees every write that was committed
before it arrived.
"""

import asyncio
from collections.abc import Hashable
from typing import Any, NamedTuple

from sqlalchemy import SQLColumnExpression, any_, bindparam
from sqlalchemy.ext.asyncio import AsyncEngine

from rosemary.core.connections import open_autocommit_connection
from rosemary.core.context import AppContext
from rosemary.core.database import AnyRow, AnySelect


class BatchKey(NamedTuple):
    engine: AsyncEngine
    query: AnySelect
    parameters: tuple[tuple[str, Hashable], ...]


class Batch:
    """Collects keys until a connection is free, then loads their rows."""

    def __init__(self, context: AppContext, batch_key: BatchKey) -> None:
        self.keys: set[Hashable] = set()
        self.row_by_key = asyncio.create_task(self.load_rows(context, batch_key))

    async def load_rows(self, context: AppContext, batch_key: BatchKey) -> dict[Hashable, AnyRow]:
        try:
            async with open_autocommit_connection(context) as connection:
                del open_batches[batch_key]
                parameters = dict(batch_key.parameters, lookup_keys=list(self.keys))
                rows = await connection.execute(batch_key.query, parameters)
                return {row.lookup_key: row for row in rows}
        finally:
            # Still open only if no connection could be made.
            if open_batches.get(batch_key) is self:
                del open_batches[batch_key]


open_batches: dict[BatchKey, Batch] = {}


def build_batched_query(query: AnySelect, key_column: SQLColumnExpression[Any]) -> AnySelect:
    """Prepare `query` for `load_batched_row`. It has at most one row for each key."""
    query = query.add_columns(key_column.label("lookup_key"))
    return query.where(key_column == any_(bindparam("lookup_keys")))


async def load_batched_row(
    context: AppContext, query: AnySelect, key: Hashable, **parameters: Hashable
) -> AnyRow | None:
    """Return the row of `query` for `key`. The caller must hold no connection."""
    batch_key = BatchKey(context.engine, query, tuple(parameters.items()))
    if batch_key not in open_batches:
        open_batches[batch_key] = Batch(context, batch_key)
    batch = open_batches[batch_key]
    batch.keys.add(key)
    # The shield keeps one cancelled request from cancelling the others.
    return (await asyncio.shield(batch.row_by_key)).get(key)
