"""Database access for the most frequent reads."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy.ext.asyncio import AsyncConnection

from rosemary.core.context import AppContext


@asynccontextmanager
async def open_autocommit_connection(context: AppContext) -> AsyncIterator[AsyncConnection]:
    """Yield a connection without BEGIN or COMMIT. A session would double the cost of one query."""
    async with context.engine.connect() as connection:
        yield await connection.execution_options(isolation_level="AUTOCOMMIT")
