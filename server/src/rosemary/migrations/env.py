"""Runs migrations on `config.attributes["database_url"]`, or else on `DATABASE_URL`."""

import asyncio
import os

from alembic import context
from sqlalchemy import Connection, NullPool
from sqlalchemy.ext.asyncio import create_async_engine

from rosemary.core.database import Base, build_asyncpg_url
from rosemary.core.discovery import import_feature_modules


def apply_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
    engine = create_async_engine(build_asyncpg_url(database_url), poolclass=NullPool)
    async with engine.connect() as connection:
        await connection.run_sync(apply_migrations)


import_feature_modules("models")
asyncio.run(migrate_database())
